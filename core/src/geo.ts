export interface Point {
  lat: number;
  lng: number;
}

/** `west` is greater than `east` when the box crosses the antimeridian. */
export interface Box {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const SAO_PAULO: Point = { lat: -23.5505, lng: -46.6333 };
export const WALKING_SPEED_MPS = 1.4;

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

export function distanceM(a: Point, b: Point): number {
  const haversine =
    Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
    Math.cos(a.lat * RADIANS) *
      Math.cos(b.lat * RADIANS) *
      Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function pathLengthM(path: readonly Point[]): number {
  return path.reduce((sum, point, index) => sum + distanceM(path[index - 1] ?? point, point), 0);
}

export function wrapLng(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

/** Good for the few kilometres of a walk, where the ground is as good as flat. */
export function offsetPoint(origin: Point, eastM: number, northM: number): Point {
  return {
    lat: Math.max(-90, Math.min(90, origin.lat + northM / METRES_PER_DEGREE)),
    lng: wrapLng(origin.lng + eastM / (METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS))),
  };
}

/** A box that holds every point within `radiusM` of the centre. */
export function boxAround(centre: Point, radiusM: number): Box {
  const latSpan = radiusM / METRES_PER_DEGREE;
  const south = Math.max(-90, centre.lat - latSpan);
  const north = Math.min(90, centre.lat + latSpan);
  const lngSpan = latSpan / Math.cos(Math.max(-south, north) * RADIANS);
  if (lngSpan >= 180) return { west: -180, south, east: 180, north };
  return { west: wrapLng(centre.lng - lngSpan), south, east: wrapLng(centre.lng + lngSpan), north };
}

export function boxHolds(box: Box, { lat, lng }: Point): boolean {
  if (lat < box.south || lat > box.north) return false;
  return box.west <= box.east
    ? lng >= box.west && lng <= box.east
    : lng >= box.west || lng <= box.east;
}

export function splitAtAntimeridian(box: Box): Box[] {
  if (box.west <= box.east) return [box];
  return [
    { ...box, east: 180 },
    { ...box, west: -180 },
  ];
}
