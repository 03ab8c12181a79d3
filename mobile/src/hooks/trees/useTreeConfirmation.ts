import { fixObstacle, walkerObstacle } from '@frutear/core/confirmation';
import type { Tree } from '@frutear/core/trees';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { t } from 'i18next';
import { confirmTree } from '../../lib/api/trees';
import { refreshQueries } from '../../lib/cache/queryClient';
import { queryKeys } from '../../lib/cache/queryKeys';
import { Failure } from '../../lib/errors';
import {
  convertToGpsFix,
  type LocationFix,
  requirePrecisePermission,
} from '../../lib/location/locationService';
import { getServerTimeMs } from '../../lib/serverTime';
import { showToast } from '../../lib/toast';
import { saveLastFix, useLastFixStore } from '../../stores/lastFix';
import { useClockValue } from '../useClockValue';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';

/** A stale fix does not disable Confirm, because pressing it reads a new one. */
function getFreshFixObstacle(tree: Tree, fix: LocationFix | null) {
  const obstacle = fix && fixObstacle(tree, convertToGpsFix(fix));
  return obstacle === 'stale_fix' ? null : obstacle;
}

export function useTreeConfirmation(tree: Tree) {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const lastFix = useLastFixStore((state) => state.fix);

  const disabledReason = useClockValue(() => {
    const userObstacle = walkerObstacle(tree, getServerTimeMs());
    if (userObstacle) return userObstacle;
    return isOnline ? getFreshFixObstacle(tree, lastFix) : 'offline';
  });

  const mutationKey = ['confirmation', tree.id];
  const mutation = useMutation({
    mutationKey,
    async mutationFn() {
      await requirePrecisePermission(location);
      const fix = await location.readFix();
      saveLastFix(fix);
      const gpsFix = convertToGpsFix(fix);
      const obstacle = fixObstacle(tree, gpsFix);
      if (obstacle === 'stale_fix') throw new Failure(obstacle);
      // `disabledReason` shows the obstacle, and the position is not sent to the server.
      if (obstacle) return null;
      return confirmTree(tree.id, gpsFix);
    },
    onSuccess(confirmedTree) {
      if (!confirmedTree) return;
      queryClient.setQueryData(queryKeys.getTreeKey(tree.id), confirmedTree);
      void refreshQueries(queryClient, queryKeys.trees);
      void notificationAsync(NotificationFeedbackType.Success);
      showToast(t('tree.confirmed'));
    },
  });

  function requestConfirmation() {
    // The second press of a double tap can arrive before `isPending` has disabled the button.
    if (queryClient.isMutating({ mutationKey }) === 0) mutation.mutate();
  }

  return { disabledReason, isConfirming: mutation.isPending, requestConfirmation };
}
