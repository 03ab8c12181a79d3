import * as z from 'zod/mini';
import type { Box } from './geo';
import { characterCount, cleanLine, cleanText } from './text';

export const idField = z.guid().check(z.toLowerCase());
export const latField = z.number().check(z.gte(-90), z.lte(90));
export const lngField = z.number().check(z.gte(-180), z.lte(180));
export const pointField = z.object({ lat: latField, lng: lngField });
export const geohashField = z
  .string()
  .check(z.trim(), z.toLowerCase(), z.regex(/^[\db-hjkmnp-z]{1,12}$/, 'expected a geohash'));

/** Chosen by the sender, so that a request sent twice creates one thing. */
export const clientIdField = z
  .string()
  .check(z.regex(/^[ -~]{1,100}$/, 'expected 1 to 100 ASCII characters'));

function typedField(clean: (typed: string) => string, min: number, max: number) {
  const fits = (text: string) => characterCount(text) >= min && characterCount(text) <= max;
  return z
    .string()
    .check(z.overwrite(clean), z.refine(fits, `expected ${min} to ${max} characters`));
}

export const lineField = (min: number, max: number) => typedField(cleanLine, min, max);
export const textField = (min: number, max: number) => typedField(cleanText, min, max);

// Number('') is 0, which would quietly put a blank coordinate on the equator.
const toNumber = (text: string) => (text.trim() === '' ? NaN : Number(text));

/** A number as it arrives in a query string. */
export function queryNumber(field: z.core.$ZodType<number, number>) {
  return z.pipe(z.pipe(z.string(), z.transform(toNumber)), field);
}

export const pointQuery = { lat: queryNumber(latField), lng: queryNumber(lngField) };

const boxEdges = z
  .tuple([lngField, latField, lngField, latField], 'expected west,south,east,north')
  .check(z.refine(([, south, , north]) => south <= north, 'south must not be above north'));

/** "W,S,E,N" as it arrives in a query string. */
export const boxQuery = z.pipe(
  z.pipe(
    z.pipe(
      z.string(),
      z.transform((text): unknown => text.split(',').map(toNumber)),
    ),
    boxEdges,
  ),
  z.transform(([west, south, east, north]): Box => ({ west, south, east, north })),
);
