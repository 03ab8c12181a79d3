import type { Point } from '@frutear/core/geo';
import { wallClock, wallClockMonth } from '@frutear/core/place';
import { MINUTE_MS } from '@frutear/core/time';
import { tzOffset } from '@date-fns/tz';
import tzLookup from '@photostructure/tz-lookup';
import { earlier } from '../../services/clock';

export const timeZoneAt = ({ lat, lng }: Point): string => tzLookup(lat, lng);

export const utcOffsetMin = (timeZone: string, instant: Date): number =>
  tzOffset(timeZone, instant);

export function monthAt(point: Point, instant: Date): number {
  return wallClockMonth(wallClock(instant, utcOffsetMin(timeZoneAt(point), instant)));
}

/** The instant at which clocks in the zone show `wall`, such as "2027-10-31T22:00". */
export function instantOf(wall: string, timeZone: string): Date {
  const asIfUtc = new Date(`${wall}Z`);
  const usingOffsetAt = (instant: Date) =>
    earlier(asIfUtc, utcOffsetMin(timeZone, instant) * MINUTE_MS);
  // Twice, because the first guess may fall on the other side of a change of the clocks.
  return usingOffsetAt(usingOffsetAt(asIfUtc));
}
