import { boxAround, distanceM, type Point } from '@frutear/core/geo';
import { WALK_LIMITS } from '@frutear/core/walks';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/base/Button';
import { Callout } from '../../components/base/Callout';
import { KeyboardResizingView } from '../../components/base/KeyboardViews';
import { ListRow } from '../../components/base/ListRow';
import { Footer } from '../../components/base/Screen';
import { TextField } from '../../components/base/TextField';
import { PointPicker } from '../../components/map/PointPicker';
import type { PlannerStepProps } from '../../components/planner/PlannerFrame';
import { useServerFieldError } from '../../hooks/planner/useDraftSubmission';
import { fetchTreesInView } from '../../lib/api/trees';
import { queryKeys } from '../../lib/cache/queryKeys';
import { ZOOM } from '../../lib/map/viewport';
import { validatePublicText } from '../../lib/textValidation';
import { updateWalkDraft } from '../../stores/drafts';

/** An early check for the form. The server also counts the trees that this user cannot see. */
function useIsNearPrivateTree(point: Point): boolean {
  const box = boxAround(point, 2 * WALK_LIMITS.clearOfPrivateTreeM);
  const { data } = useQuery({
    queryKey: queryKeys.getTreesInViewKey(box, null),
    queryFn: () => fetchTreesInView(box, null),
  });
  return (
    data?.trees.some(
      (tree) =>
        tree.setting === 'private' && distanceM(tree, point) <= WALK_LIMITS.clearOfPrivateTreeM,
    ) ?? false
  );
}

export function MeetingStep({ draftId, draft }: PlannerStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getServerError = useServerFieldError(draftId);
  const [showsErrors, setShowsErrors] = useState(false);
  const isNearPrivateTree = useIsNearPrivateTree(draft.meet);
  const pointError = isNearPrivateTree
    ? t('errors.private_meeting_point')
    : getServerError('meetLat');
  const noteError = validatePublicText(draft.meetNote, { min: 0, max: WALK_LIMITS.noteLength });

  function submitStep() {
    if (pointError || noteError) setShowsErrors(true);
    else navigation.navigate('PlanStops', { draftId });
  }

  return (
    <KeyboardResizingView style={{ flex: 1 }}>
      <PointPicker
        point={draft.meet}
        label={t('walk.meetingPoint')}
        symbol="flag"
        initialZoom={ZOOM.street}
        onChange={(meet) => updateWalkDraft(draftId, { meet })}
      />
      <Footer>
        <ListRow
          title={t('planner.meetingTitle')}
          description={`${t('planner.meetingHint')} ${t('map.pinHint')}`}
        />
        {pointError && <Callout tone="error" message={pointError} />}
        <TextField
          label={t('planner.note')}
          placeholder={t('planner.notePlaceholder')}
          value={draft.meetNote}
          onChangeText={(meetNote) => updateWalkDraft(draftId, { meetNote })}
          error={(showsErrors && noteError) || getServerError('meetNote')}
          enterKeyHint="done"
        />
        <Button label={t('planner.toStops')} onPress={submitStep} />
      </Footer>
    </KeyboardResizingView>
  );
}
