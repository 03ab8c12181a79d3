import { REPORT_REASONS, type ReportTarget } from '@frutear/core/reports';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { blockUser, sendReport } from '../lib/api/safety';
import { refreshVisibleContent } from '../lib/cache/queryClient';
import { showToast } from '../lib/toast';
import { showDialog } from '../stores/dialog';

/** Report and block dialogs. `onDone` runs after the server accepts the request. */
export function useSafetyActions() {
  const queryClient = useQueryClient();

  function handleSuccess(toastText: string) {
    showToast(toastText);
    void refreshVisibleContent(queryClient);
  }

  const reportMutation = useMutation({
    mutationFn: sendReport,
    onSuccess: () => handleSuccess(t('safety.reported')),
  });
  const blockMutation = useMutation({
    mutationFn: blockUser,
    onSuccess: () => handleSuccess(t('safety.blocked')),
  });

  function showReportDialog(targetType: ReportTarget, targetId: string, onDone?: () => void) {
    showDialog({
      title: t(`safety.reportTitle.${targetType}`),
      message: t(`safety.reportEffect.${targetType}`),
      actions: REPORT_REASONS.map((reason) => ({
        label: t(`safety.reasons.${reason}`),
        onPress: () =>
          reportMutation.mutate({ targetType, targetId, reason }, { onSuccess: () => onDone?.() }),
      })),
    });
  }

  function showBlockDialog(userId: string, nickname: string, onDone?: () => void) {
    showDialog({
      title: t('safety.blockTitle', { nickname }),
      message: t('safety.blockEffect'),
      actions: [
        {
          label: t('safety.block'),
          variant: 'danger',
          onPress: () => blockMutation.mutate(userId, { onSuccess: () => onDone?.() }),
        },
      ],
    });
  }

  return { showReportDialog, showBlockDialog };
}
