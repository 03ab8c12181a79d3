import { useTranslation } from 'react-i18next';
import { Button } from '../../components/base/Button';
import { EmptyState } from '../../components/base/EmptyState';
import { Screen } from '../../components/base/Screen';
import { PlannerFrame } from '../../components/planner/PlannerFrame';
import type { PlannerStepName, StackScreenProps } from '../../lib/routes';
import { useWalkDraftStore } from '../../stores/drafts';
import { DetailsStep } from './DetailsStep';
import { MeetingStep } from './MeetingStep';
import { ReviewStep } from './ReviewStep';
import { StopsStep } from './StopsStep';

const STEP_COMPONENTS = {
  PlanDetails: DetailsStep,
  PlanMeeting: MeetingStep,
  PlanStops: StopsStep,
  PlanReview: ReviewStep,
};

export function PlannerScreen({ route, navigation }: StackScreenProps<PlannerStepName>) {
  const { t } = useTranslation();
  const { draftId } = route.params;
  const draft = useWalkDraftStore((drafts) =>
    Object.hasOwn(drafts, draftId) ? drafts[draftId] : undefined,
  );
  const Step = STEP_COMPONENTS[route.name];

  // Browser history can lead to a draft that was already published or discarded.
  if (!draft) {
    return (
      <Screen title={t('planner.title')}>
        <EmptyState icon="walk" title={t('planner.draftClosed')}>
          <Button
            label={t('planner.seeWalks')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Walks' })}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <PlannerFrame draftId={draftId} draft={draft} step={route.name}>
      <Step draftId={draftId} draft={draft} />
    </PlannerFrame>
  );
}
