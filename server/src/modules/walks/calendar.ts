import ical, { ICalAlarmType, ICalEventStatus } from 'ical-generator';
import { found } from '../../errors';
import type { Context } from '../../services/context';
import { requireNotUnderReview, selectKnownWalk } from './access';
import { walkUrl } from './walkViews';

const ALARM_BEFORE_S = 3600;

/** The id is the walk's and the sequence its revision, so adding it again updates the same event. */
export async function calendarFile(
  { db, config, clock }: Context,
  viewerId: string,
  walkId: string,
): Promise<string> {
  const walk = found((await selectKnownWalk(db, viewerId, walkId))[0]);
  requireNotUnderReview(walk);
  const url = walkUrl(config, walkId);
  const calendar = ical({ prodId: { company: 'Frutear', product: 'Frutear' } });
  calendar.createEvent({
    id: `${walk.id}@frutear`,
    sequence: walk.revision,
    stamp: clock.now(),
    start: walk.startsAt,
    end: walk.endsAt,
    summary: walk.title,
    description: url,
    url,
    location: {
      title: walk.meetNote ?? `${walk.meetLat.toFixed(5)}, ${walk.meetLng.toFixed(5)}`,
      geo: { lat: walk.meetLat, lon: walk.meetLng },
    },
    status: walk.cancelledAt ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    alarms: [{ type: ICalAlarmType.display, trigger: ALARM_BEFORE_S }],
  });
  return calendar.toString();
}
