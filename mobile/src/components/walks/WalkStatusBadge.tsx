import type { WalkSummary } from '@frutear/core/walks';
import { useTranslation } from 'react-i18next';
import { useWalkState } from '../../hooks/walks/useWalk';
import { Badge } from '../base/Badge';

export function WalkStatusBadge({ walk }: { walk: WalkSummary }) {
  const { t } = useTranslation();
  const state = useWalkState(walk);
  if (state === 'live') return <Badge tone="live" label={t('walk.states.live')} />;
  if (state === 'cancelled') return <Badge tone="danger" label={t('walk.states.cancelled')} />;
  if (state === 'ended') return <Badge tone="neutral" label={t('walk.states.ended')} />;
  if (walk.attending) return <Badge tone="positive" label={t('walk.states.going')} />;
  if (walk.attendeeCount >= walk.capacity)
    return <Badge tone="neutral" label={t('walk.states.full')} />;
  return null;
}
