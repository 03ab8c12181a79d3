import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PLANNER_STEPS, type PlannerStepName } from '../../lib/routes';
import type { WalkDraft } from '../../lib/walkDraft';
import { Screen } from '../base/Screen';
import { Typography } from '../base/Typography';
import { space } from '../../styles/tokens/spacing';

export interface PlannerStepProps {
  draftId: string;
  draft: WalkDraft;
}

export function PlannerFrame({
  draftId,
  draft,
  step,
  children,
}: PlannerStepProps & { step: PlannerStepName; children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stepIndex = PLANNER_STEPS.indexOf(step);
  const previousStep = PLANNER_STEPS[stepIndex - 1];
  return (
    <Screen
      title={draft.original ? t('walk.edit') : t('planner.title')}
      // After a reload the earlier steps are not on the stack, and `popTo` adds them.
      onBack={
        previousStep && (() => navigation.dispatch(StackActions.popTo(previousStep, { draftId })))
      }
      actions={
        <Typography variant="caption" colour="muted" style={{ marginRight: space.md - 4 }}>
          {t('planner.step', { number: stepIndex + 1, total: PLANNER_STEPS.length })}
        </Typography>
      }
    >
      {children}
    </Screen>
  );
}
