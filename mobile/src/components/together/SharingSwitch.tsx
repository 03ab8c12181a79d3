import { FADES_AFTER_MS } from '@frutear/core/presence';
import type { Walk } from '@frutear/core/walks';
import { useTranslation } from 'react-i18next';
import { useSharingSwitch } from '../../hooks/sharing/useSharingSwitch';
import { useClockValue } from '../../hooks/useClockValue';
import { useCompanions } from '../../hooks/sharing/useCompanions';
import { useWalkState } from '../../hooks/walks/useWalk';
import { formatDay, formatTime, formatZoneSuffix } from '../../lib/format/dates';
import { useLastFixStore } from '../../stores/lastFix';
import { useConnectedSocket } from '../../stores/realtime';
import { SwitchRow } from '../base/SwitchRow';

export function SharingSwitch({ walk }: { walk: Walk }) {
  const { t } = useTranslation();
  const state = useWalkState(walk);
  const socket = useConnectedSocket();
  const companionCount = useCompanions(walk).length;
  const lastFix = useLastFixStore((store) => store.fix);
  const hasRecentFix = useClockValue(
    () => lastFix !== null && Date.now() - lastFix.timestampMs < FADES_AFTER_MS,
  );
  const { isSharing, isStarting, setSharing } = useSharingSwitch(walk);
  const formatWalkTime = (instant: string) =>
    formatTime(instant, walk.utcOffsetMin) + formatZoneSuffix(walk);

  function getStatusText() {
    if (state === 'scheduled')
      return t('together.opensAt', {
        day: formatDay(walk.startsAt, walk.utcOffsetMin),
        time: formatWalkTime(walk.startsAt),
      });
    if (state !== 'live') return t('together.closed');
    if (!isSharing) return t('together.invitation');
    if (!socket) return t('together.reconnecting');
    if (!hasRecentFix) return t('together.waitingForGps');
    return `${t('together.viewerCount', { count: companionCount })} ${t('together.stopsAt', { time: formatWalkTime(walk.endsAt) })}`;
  }

  return (
    <SwitchRow
      title={t('together.title')}
      description={getStatusText()}
      isOn={isSharing || isStarting}
      isDisabled={state !== 'live' || isStarting}
      onChange={setSharing}
    />
  );
}
