import type { Point } from '@frutear/core/geo';
import type { Stop, WalkRoute } from '@frutear/core/walks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatSchedule, type WalkSchedule } from '../../lib/format/dates';
import { formatRouteLength } from '../../lib/format/units';
import { radius } from '../../styles/tokens/shape';
import { Callout } from '../base/Callout';
import { Card } from '../base/Card';
import { FactRow } from '../base/FactRow';
import { RouteMap } from './RouteMap';

const MAP_STYLE = { height: 270, borderRadius: radius.card };

interface WalkOverviewProps {
  schedule: WalkSchedule;
  meet: Point;
  meetNote: string | null;
  stops: Stop[];
  route: WalkRoute | undefined;
  /** Appended to the card. */
  children: ReactNode;
}

/** The route map, and a card with the walk's time, meeting point and length. */
export function WalkOverview({
  schedule,
  meet,
  meetNote,
  stops,
  route,
  children,
}: WalkOverviewProps) {
  const { t } = useTranslation();
  const stopCountText = t('walk.stopCount', { count: stops.length });
  return (
    <>
      <RouteMap meet={meet} stops={stops} path={route?.path} isStatic style={MAP_STYLE} />
      <Card>
        <FactRow icon="clock-outline" text={formatSchedule(schedule)} isStrong />
        <FactRow icon="flag-outline" text={meetNote || t('walk.meetAtFlag')} />
        <FactRow
          icon="walk"
          text={route ? `${stopCountText} · ${formatRouteLength(route.distanceM)}` : stopCountText}
        />
        {route?.followsStreets === false && (
          <Callout tone="warning" message={t('walk.straightRoute')} />
        )}
        {children}
      </Card>
    </>
  );
}
