export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const later = (from: Date, ms: number) => new Date(from.getTime() + ms);
export const earlier = (from: Date, ms: number) => later(from, -ms);
