import type { Message } from '@frutear/core/messages';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import useLatestCallback from 'use-latest-callback';
import { deleteMessage } from '../../lib/api/messages';
import { removeCachedMessage } from '../../lib/cache/walkCache';
import { showDialog } from '../../stores/dialog';
import { useCurrentUser } from '../account/useCurrentUser';
import { useSafetyActions } from '../useSafetyActions';

/** Returns a stable function that shows a message's actions, so that memoized rows do not re-render. */
export function useMessageMenu() {
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const { showReportDialog, showBlockDialog } = useSafetyActions();
  const deletion = useMutation({
    mutationFn: ({ walkId, id }: Message) => deleteMessage(walkId, id),
    onSuccess: (_reply, { walkId, id }) => removeCachedMessage(queryClient, walkId, id),
  });

  return useLatestCallback(function showMessageMenu(message: Message) {
    const { id, userId, author, waveCode } = message;
    if (!userId || !author) return;
    const text = waveCode ? t(`messages.waves.${waveCode}`) : (message.text ?? '');
    if (userId === user.id) {
      showDialog({
        title: t('messages.deleteTitle'),
        message: text,
        actions: [
          { label: t('common.delete'), variant: 'danger', onPress: () => deletion.mutate(message) },
        ],
      });
      return;
    }
    showDialog({
      title: author.nickname,
      message: text,
      actions: [
        { label: t('safety.report'), onPress: () => showReportDialog('message', id) },
        { label: t('safety.block'), onPress: () => showBlockDialog(userId, author.nickname) },
      ],
      dismissLabel: t('common.close'),
    });
  });
}
