import { distanceM, type Point, wrapLng } from './geo';

export interface Heading extends Point {
  /** Degrees clockwise from north. */
  bearing: number;
}

/** Where someone is, and which way they face, `metres` along a path. Past its end, at its end. */
export function pointAlong(path: readonly Point[], metres: number): Heading {
  let from = path[0]!;
  let left = metres;
  let bearing = 180;
  for (const to of path) {
    const lengthM = distanceM(from, to);
    if (lengthM === 0) continue;
    const north = to.lat - from.lat;
    const east = wrapLng(to.lng - from.lng);
    bearing =
      ((Math.atan2(east * Math.cos((from.lat * Math.PI) / 180), north) * 180) / Math.PI + 360) %
      360;
    if (left < lengthM) {
      return {
        lat: from.lat + (north * left) / lengthM,
        lng: wrapLng(from.lng + (east * left) / lengthM),
        bearing,
      };
    }
    left -= lengthM;
    from = to;
  }
  return { lat: from.lat, lng: from.lng, bearing };
}
