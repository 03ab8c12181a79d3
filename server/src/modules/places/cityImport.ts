import { cleanLine } from '@frutear/core/text';
import { eq } from 'drizzle-orm';
import * as z from 'zod';
import { cityOutlines, type Position } from '../../db/schema/geography';
import { OperatorError } from '../../errors';
import type { Store } from '../../services/context';
import { publish } from '../../services/events';
import { boundsOf } from '../streets/squares';

const NAME_PROPERTIES = ['name', 'nome', 'nm_mun'];

const degrees = (limit: number) =>
  z
    .number()
    .refine(
      (value) => Math.abs(value) <= limit,
      'expected longitude and latitude in degrees (WGS 84)',
    );
const position = z
  .tuple([degrees(180), degrees(90)], z.number())
  .transform(([lng, lat]): Position => [lng, lat]);
const polygon = z.array(z.array(position).min(3)).min(1);

const cityName = z
  .record(z.string(), z.unknown())
  .transform(
    (properties) =>
      Object.entries(properties).find(([key]) =>
        NAME_PROPERTIES.includes(key.trim().toLowerCase()),
      )?.[1],
  )
  .pipe(
    z
      .string('expected the city\'s name in "name", "nome" or "NM_MUN"')
      .overwrite(cleanLine)
      .min(1, 'the name is empty'),
  );

const feature = z.object({
  type: z.literal('Feature'),
  properties: cityName,
  geometry: z.discriminatedUnion(
    'type',
    [
      z.object({ type: z.literal('Polygon'), coordinates: polygon }),
      z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygon).min(1) }),
    ],
    'expected a Polygon or MultiPolygon',
  ),
});

const geoJson = z.discriminatedUnion(
  'type',
  [feature, z.object({ type: z.literal('FeatureCollection'), features: z.array(feature).min(1) })],
  'expected a GeoJSON Feature or FeatureCollection',
);

function parseOutlines(text: string) {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    throw new OperatorError(`The file is not JSON in UTF-8 (${String(error)}).`);
  }
  const { data, error } = geoJson.safeParse(json);
  if (error) {
    const { path, message } = error.issues[0]!;
    throw new OperatorError(
      `The file does not hold city outlines. At ${path.join('.') || 'the top'}: ${message}.`,
    );
  }
  return (data.type === 'Feature' ? [data] : data.features).map(
    ({ properties: name, geometry }) => {
      const rings =
        geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
      return { name, rings, ...boundsOf(rings) };
    },
  );
}

/** Replaces the outlines imported under this name, and returns how many there now are. */
export async function importCities(
  { transaction }: Store,
  importName: string,
  text: string,
): Promise<number> {
  const outlines = parseOutlines(text);
  await transaction(async (tx) => {
    await tx.delete(cityOutlines).where(eq(cityOutlines.importName, importName));
    for (const outline of outlines)
      await tx.insert(cityOutlines).values({ importName, ...outline });
    await publish(tx, 'cities_changed', null);
  });
  return outlines.length;
}
