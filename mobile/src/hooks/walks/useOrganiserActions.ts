import type { Walk } from '@frutear/core/walks';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { cancelWalk, endWalk } from '../../lib/api/walks';
import { createCopyDraft, createEditDraft, type WalkDraft } from '../../lib/walkDraft';
import { showDialog } from '../../stores/dialog';
import { initWalkDraft } from '../../stores/drafts';
import { useWalkMutation } from './useWalkMutation';

/** The label and handler of each organiser action, for buttons and menus. */
export function useOrganiserActions(walk: Walk) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cancelMutation = useWalkMutation(walk.id, cancelWalk);
  const endMutation = useWalkMutation(walk.id, endWalk);

  function openPlanner(draftId: string, draft: WalkDraft) {
    initWalkDraft(draftId, draft);
    navigation.navigate('PlanDetails', { draftId });
  }

  function showCancelDialog() {
    showDialog({
      title: t('walk.cancelTitle'),
      message: t('walk.cancelEffect'),
      actions: [{ label: t('walk.cancel'), variant: 'danger', onPress: cancelMutation.mutate }],
    });
  }

  function showEndDialog() {
    showDialog({
      title: t('walk.endTitle'),
      message: t('walk.endEffect'),
      actions: [{ label: t('walk.end'), variant: 'danger', onPress: endMutation.mutate }],
    });
  }

  return {
    editAction: {
      label: t('walk.edit'),
      onPress: () => openPlanner(`edit-${walk.id}`, createEditDraft(walk)),
    },
    copyAction: {
      label: t('walk.planAgain'),
      onPress: () => openPlanner(`copy-${walk.id}`, createCopyDraft(walk)),
    },
    cancelAction: { label: t('walk.cancel'), onPress: showCancelDialog },
    endAction: { label: t('walk.end'), onPress: showEndDialog },
  };
}
