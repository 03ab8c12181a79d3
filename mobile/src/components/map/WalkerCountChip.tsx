import { AREA_GEOHASH_LENGTH } from '@frutear/core/presence';
import { SECOND_MS } from '@frutear/core/time';
import { encode } from 'ngeohash';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useConnectedSocket } from '../../stores/realtime';
import { useWalkerStore } from '../../stores/walker';
import { MapChip } from './MapChip';

const REPORT_INTERVAL_MS = 30 * SECOND_MS;

/** Reports the avatar's geohash and shows its walker count. Render it only after the user opts in. */
export function WalkerCountChip() {
  const { t } = useTranslation();
  const socket = useConnectedSocket();
  const isAppActive = useIsAppActive();
  const geohash = useWalkerStore(({ position }) =>
    encode(position.lat, position.lng, AREA_GEOHASH_LENGTH),
  );
  const [area, setArea] = useState<{ geohash: string; count: number | null }>();

  useEffect(() => {
    if (!socket || !isAppActive) return;
    const reportArea = () => socket.emit('area:here', { geohash });
    socket.on('area:count', setArea);
    reportArea();
    const timer = setInterval(reportArea, REPORT_INTERVAL_MS);
    return () => {
      socket.off('area:count', setArea);
      clearInterval(timer);
    };
  }, [socket, isAppActive, geohash]);

  if (area?.geohash !== geohash) return null;
  return (
    <MapChip
      icon="walk"
      label={
        area.count === null ? t('map.fewWalkers') : t('map.walkerCount', { count: area.count })
      }
    />
  );
}
