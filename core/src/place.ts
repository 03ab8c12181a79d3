import { MINUTE_MS } from './time';

/** A point's city and clock, at one instant. */
export interface Place {
  city: string;
  timeZone: string;
  utcOffsetMin: number;
  month: number;
  instant: string;
}

/** What a clock on the wall shows at that offset from UTC, as "2027-10-31T22:00". */
export function wallClock(instant: Date | string | number, utcOffsetMin: number): string {
  return new Date(new Date(instant).getTime() + utcOffsetMin * MINUTE_MS)
    .toISOString()
    .slice(0, 16);
}

export function wallClockMonth(wall: string): number {
  return Number(wall.slice(5, 7));
}

export interface StreetName {
  name: string;
  lat: number;
  lng: number;
  /** Degrees clockwise to turn the label so that it lies along the street, upright. */
  angle: number;
}
