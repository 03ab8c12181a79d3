import { distanceM, type Point } from '@frutear/core/geo';
import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { fetchRoute } from '../../lib/api/geography';
import { formatDistance } from '../../lib/format/units';
import { showToast } from '../../lib/toast';
import { showDialog } from '../../stores/dialog';
import { getWalkerPosition, setWalkerPosition, startTrip } from '../../stores/walker';

const JUMP_THRESHOLD_M = 3000;

/** Returns the function that sends the avatar to a destination. */
export function useWalkerRouting() {
  const { mutate } = useMutation({
    mutationFn: (destination: Point) => fetchRoute(getWalkerPosition(), destination),
    meta: { hasOwnErrorDisplay: true },
  });

  function routeWalker(destination: Point) {
    // Per-call callbacks run only for the latest call, so a slow response cannot override a newer tap.
    mutate(destination, {
      onSuccess: startTrip,
      onError() {
        startTrip([getWalkerPosition(), destination]);
        showToast(t('map.walkingStraight'));
      },
    });
  }

  return function sendWalker(destination: Point) {
    const straightDistanceM = distanceM(getWalkerPosition(), destination);
    if (straightDistanceM <= JUMP_THRESHOLD_M) return routeWalker(destination);
    showDialog({
      title: t('map.jumpTitle'),
      message: t('map.jumpMessage', { distance: formatDistance(straightDistanceM) }),
      actions: [
        { label: t('map.jump'), variant: 'primary', onPress: () => setWalkerPosition(destination) },
      ],
    });
  };
}
