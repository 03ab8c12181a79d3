import type { Walk } from '@frutear/core/walks';
import { useCompanions } from '../../hooks/sharing/useCompanions';
import { InterpolatedWalker } from '../map/InterpolatedWalker';
import { MARKER_Z_INDEX } from '../map/mapContract';

const STALE_OPACITY = 0.45;

export function CompanionLayer({ walk }: { walk: Walk }) {
  return useCompanions(walk).map(({ presence, nickname, avatar, isStale }) => (
    <InterpolatedWalker
      key={presence.userId}
      point={presence}
      avatar={avatar}
      label={nickname}
      showsLabel
      opacity={isStale ? STALE_OPACITY : 1}
      zIndex={MARKER_Z_INDEX.companion}
    />
  ));
}
