import { PUBLISH_EVERY_MS } from '@frutear/core/presence';
import { useEffect } from 'react';
import type { LocationFix, LocationService } from '../../lib/location/locationService';
import { saveLastFix, useLastFixStore } from '../../stores/lastFix';
import { useConnectedSocket } from '../../stores/realtime';
import { useIsAppActive } from '../useIsAppActive';
import { useServices } from '../useServices';

/** Returns null without GPS signal. A stationary device's watch emits nothing, so it is read directly. */
async function getCurrentFix(location: LocationService): Promise<LocationFix | null> {
  const { fix } = useLastFixStore.getState();
  if (fix && Date.now() - fix.timestampMs < PUBLISH_EVERY_MS) return fix;
  return location.readFix().catch(() => null);
}

/** Publishes the GPS position to `walkId` immediately and then periodically, in the foreground only. */
export function usePositionPublisher(walkId: string) {
  const { location } = useServices();
  const socket = useConnectedSocket();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isAppActive) return;
    // If the watch cannot start, `getCurrentFix` still reads a fix for each publication.
    const subscription = location.watchFixes(saveLastFix).catch(() => null);
    return () => void subscription.then((unsubscribe) => unsubscribe?.());
  }, [isAppActive, location]);

  useEffect(() => {
    if (!isAppActive || !socket) return;
    let isCancelled = false;

    async function publishPosition() {
      const fix = await getCurrentFix(location);
      if (!fix || isCancelled) return;
      saveLastFix(fix);
      socket?.emit('presence', { walkId, lat: fix.lat, lng: fix.lng });
    }

    void publishPosition();
    const timer = setInterval(publishPosition, PUBLISH_EVERY_MS);
    return () => {
      isCancelled = true;
      clearInterval(timer);
    };
  }, [isAppActive, socket, location, walkId]);
}
