import type { Walk } from '@frutear/core/walks';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/base/Button';
import { Callout } from '../../components/base/Callout';
import { FactRow } from '../../components/base/FactRow';
import { QueryFallback } from '../../components/base/QueryFallback';
import { Footer, ScrollBody } from '../../components/base/Screen';
import { Typography } from '../../components/base/Typography';
import type { PlannerStepProps } from '../../components/planner/PlannerFrame';
import { StopsCard } from '../../components/walks/StopsCard';
import { WalkOverview } from '../../components/walks/WalkOverview';
import { useDraftPlace } from '../../hooks/planner/useDraftPlace';
import { useDraftRoute } from '../../hooks/planner/useDraftRoute';
import { useDraftSubmission } from '../../hooks/planner/useDraftSubmission';
import { Failure } from '../../lib/errors';
import type { PlannerStepName } from '../../lib/routes';
import { showErrorToast } from '../../lib/toast';
import { getDraftSchedule } from '../../lib/walkDraft';
import { setDraftRefusal, setWalkDraft } from '../../stores/drafts';

const STEP_BY_FIELD: Partial<Record<string, PlannerStepName>> = {
  title: 'PlanDetails',
  startsAt: 'PlanDetails',
  capacity: 'PlanDetails',
  meetLat: 'PlanMeeting',
  meetNote: 'PlanMeeting',
  treeIds: 'PlanStops',
};

export function ReviewStep({ draftId, draft }: PlannerStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const placeQuery = useDraftPlace(draft);
  const { route, stops } = useDraftRoute(draft);
  const submission = useDraftSubmission(draftId, draft);
  if (!placeQuery.data) return <QueryFallback query={placeQuery} />;
  const schedule = getDraftSchedule(draft, placeQuery.data);

  function handleSuccess(walk: Walk) {
    navigation.dispatch(StackActions.popToTop());
    navigation.navigate('Walk', { walkId: walk.id });
    setWalkDraft(draftId, undefined);
  }

  function handleError(error: Error) {
    const step = error instanceof Failure && STEP_BY_FIELD[error.details.field ?? ''];
    if (!step) return showErrorToast(error);
    setDraftRefusal(draftId, error);
    navigation.dispatch(StackActions.popTo(step, { draftId }));
  }

  return (
    <>
      <ScrollBody>
        <Typography variant="heading">{draft.title}</Typography>
        <WalkOverview
          schedule={schedule}
          meet={draft.meet}
          meetNote={draft.meetNote.trim()}
          stops={stops}
          route={route}
        >
          <FactRow
            icon="account-group-outline"
            text={t('planner.capacitySummary', { capacity: draft.capacity })}
          />
        </WalkOverview>
        <Callout message={draft.original ? t('planner.editEffect') : t('planner.publishEffect')} />
        <StopsCard stops={stops} legsM={route?.legsM} />
      </ScrollBody>
      <Footer>
        <Button
          label={draft.original ? t('planner.saveChanges') : t('planner.publish')}
          isBusy={submission.isPending}
          onPress={() =>
            submission.mutate(schedule, { onSuccess: handleSuccess, onError: handleError })
          }
        />
      </Footer>
    </>
  );
}
