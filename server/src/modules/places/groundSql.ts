import { METRES_PER_DEGREE, type Point } from '@frutear/core/geo';
import { sql, type SQLWrapper } from 'drizzle-orm';

export function centreParameters({ lat, lng }: Point) {
  return { lat, lng, lngScale: Math.cos((lat * Math.PI) / 180) };
}

type Centre = Record<keyof ReturnType<typeof centreParameters>, number | SQLWrapper>;

/** Flat-earth distance, which within 15 km is off by a few metres at most and costs no sines. */
export function metresFrom(centre: Centre, lat: SQLWrapper, lng: SQLWrapper) {
  const lngGap = sql`(180 - abs(180 - abs(${lng} - ${centre.lng})))`;
  return sql<number>`((point(${lngGap} * ${centre.lngScale}, ${lat} - ${centre.lat}) <-> point(0, 0)) * ${METRES_PER_DEGREE})`;
}
