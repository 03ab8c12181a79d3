import type { Walk } from '@frutear/core/walks';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { updateSharing } from '../../lib/api/walks';
import { queryKeys } from '../../lib/cache/queryKeys';
import { updateCachedWalk } from '../../lib/cache/walkCache';
import { formatTime } from '../../lib/format/dates';
import { requirePrecisePermission } from '../../lib/location/locationService';
import { showDialog } from '../../stores/dialog';
import { setSharingWalk, useSharingHistoryStore, useSharingStore } from '../../stores/sharing';
import { useServices } from '../useServices';
import { clearServerSharing, SHARING_MUTATION_SCOPE } from './useSharingCleanup';

export function useSharingSwitch(walk: Walk) {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const isSharing = useSharingStore((state) => state.walkId === walk.id);

  const startMutation = useMutation({
    scope: SHARING_MUTATION_SCOPE,
    async mutationFn() {
      await requirePrecisePermission(location);
      // A device shares with one walk at a time.
      setSharingWalk(null);
      await clearServerSharing();
      await updateSharing(walk.id, true);
      await queryClient.cancelQueries({ queryKey: queryKeys.getWalkKey(walk.id) });
      updateCachedWalk(queryClient, walk.id, () => ({ sharing: true }));
      setSharingWalk(walk.id);
      useSharingHistoryStore.setState({ enabledWalkId: walk.id, hasSeenExplanation: true });
    },
  });

  function setSharing(shouldShare: boolean) {
    if (!shouldShare) return setSharingWalk(null);
    if (useSharingHistoryStore.getState().hasSeenExplanation) return startMutation.mutate();
    showDialog({
      title: t('together.explanationTitle'),
      message: t('together.explanation', { time: formatTime(walk.endsAt, walk.utcOffsetMin) }),
      actions: [{ label: t('together.start'), variant: 'primary', onPress: startMutation.mutate }],
    });
  }

  return { isSharing, isStarting: startMutation.isPending, setSharing };
}
