import { FADES_AFTER_MS, GONE_AFTER_MS } from '@frutear/core/presence';
import { SECOND_MS } from '@frutear/core/time';
import type { Walk } from '@frutear/core/walks';
import { getServerTimeMs } from '../../lib/serverTime';
import { useSharingStore } from '../../stores/sharing';
import { useClockValue } from '../useClockValue';

/** The other attendees of `walk` whose last position is newer than GONE_AFTER_MS. */
export function useCompanions(walk: Walk) {
  const { walkId, positions } = useSharingStore();
  const nowS = useClockValue(() => Math.floor(getServerTimeMs() / SECOND_MS));
  if (walkId !== walk.id) return [];

  return walk.attendees.flatMap(({ id, nickname, avatar }) => {
    const presence = id && positions[id];
    if (!presence) return [];
    const ageMs = nowS * SECOND_MS - presence.ts;
    return ageMs < GONE_AFTER_MS
      ? [{ presence, nickname, avatar, isStale: ageMs >= FADES_AFTER_MS }]
      : [];
  });
}
