import { distanceM } from '@frutear/core/geo';
import { meetingPoint } from '@frutear/core/walkRules';
import type { WalkSummary } from '@frutear/core/walks';
import { useTranslation } from 'react-i18next';
import { useWalkState } from '../../hooks/walks/useWalk';
import { formatSchedule } from '../../lib/format/dates';
import { formatDistance } from '../../lib/format/units';
import { useWalkerStore } from '../../stores/walker';
import { Badge } from '../base/Badge';
import { TouchableCard } from '../base/Card';
import { Icon } from '../base/Icon';
import { Row } from '../base/Layout';
import { AvatarIcon, FruitIcon } from '../base/SpriteIcons';
import { Typography } from '../base/Typography';
import { WalkStatusBadge } from './WalkStatusBadge';

const MAX_ICON_COUNT = 3;
const SPACE_BETWEEN = { justifyContent: 'space-between' } as const;

export function WalkCard({ walk, onPress }: { walk: WalkSummary; onPress: () => void }) {
  const { t } = useTranslation();
  const state = useWalkState(walk);
  const walkerPosition = useWalkerStore((walker) => walker.position);
  const speciesIds = [
    ...new Set(walk.stops.filter((stop) => stop.available).map((stop) => stop.speciesId)),
  ];
  const isOpen = state === 'scheduled' || state === 'live';
  const facts = [
    t('walk.meetsAway', {
      distance: formatDistance(distanceM(walkerPosition, meetingPoint(walk))),
    }),
    t('walk.stopCount', { count: walk.stops.length }),
    formatDistance(walk.distanceM),
  ];
  return (
    <TouchableCard onPress={onPress}>
      <Row gap="xs" wraps style={SPACE_BETWEEN}>
        <Typography variant="label" colour="accent">
          {formatSchedule(walk)}
        </Typography>
        <Row gap="xs">
          {walk.unreadCount > 0 && (
            <Badge tone="positive" label={t('walk.unreadCount', { count: walk.unreadCount })} />
          )}
          <WalkStatusBadge walk={walk} />
        </Row>
      </Row>
      <Typography variant="heading">{walk.title}</Typography>
      <Row gap="xs">
        <Icon name="map-marker-outline" size={16} colour="muted" />
        <Typography variant="caption" colour="muted">
          {facts.join(' · ')}
        </Typography>
      </Row>
      <Row gap="xs" wraps style={SPACE_BETWEEN}>
        <Row gap="xs">
          {speciesIds.slice(0, MAX_ICON_COUNT).map((speciesId) => (
            <FruitIcon key={speciesId} speciesId={speciesId} scale={1.25} />
          ))}
        </Row>
        <Row>
          <Row gap="none">
            {walk.attendees.slice(0, MAX_ICON_COUNT).map(({ avatar }, index) => (
              <AvatarIcon key={index} avatar={avatar} scale={1.25} />
            ))}
          </Row>
          <Typography variant="caption" colour="muted">
            {isOpen
              ? t('walk.seatsLeft', { count: walk.capacity - walk.attendeeCount })
              : t('walk.peopleCount', { count: walk.attendeeCount })}
          </Typography>
        </Row>
      </Row>
    </TouchableCard>
  );
}
