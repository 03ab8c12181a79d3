import { boxAround, distanceM, offsetPoint, SAO_PAULO } from '@frutear/core/geo';
import { DAY_MS } from '@frutear/core/time';
import type { TreeSetting } from '@frutear/core/trees';
import { trees } from '@frutear/server/db/schema/trees';
import type { Modules } from '@frutear/server/modules/index';
import { earlier } from '@frutear/server/services/clock';
import { eq } from 'drizzle-orm';
import seedrandom from 'seedrandom';

const TREES = 360;
const SPREAD_M = 1600;
const SETTINGS: TreeSetting[] = [
  'sidewalk',
  'sidewalk',
  'sidewalk',
  'sidewalk',
  'square',
  'private',
];
const COMMON_FRUITS = [
  'mango',
  'mango',
  'pitanga',
  'pitanga',
  'mulberry',
  'guava',
  'avocado',
  'loquat',
  'jeriva',
];

export async function plantSampleTrees(modules: Modules, authorIds: string[]) {
  const { db, clock } = modules.context;
  const random = seedrandom('trees');
  const pick = <Item>(items: Item[]) => items[Math.floor(random() * items.length)]!;
  const fruits = [...(await modules.catalogue.current()).byId.keys(), ...COMMON_FRUITS];
  const streets = (await modules.streets.around(boxAround(SAO_PAULO, SPREAD_M))).filter(
    ({ kind }) => kind === 'street',
  );
  let kerbs = streets.flatMap(({ lines }) => lines.flat()).map(([lng, lat]) => ({ lat, lng }));

  for (let planted = 0; planted < TREES; planted++) {
    // Thicker towards the centre, where the map opens.
    const [reachM, angle] = [SPREAD_M * random() ** 0.7, random() * 2 * Math.PI];
    const wish = offsetPoint(SAO_PAULO, reachM * Math.cos(angle), reachM * Math.sin(angle));
    const kerb = kerbs.reduce(
      (best, other) => (distanceM(other, wish) < distanceM(best, wish) ? other : best),
      kerbs[0] ?? wish,
    );
    kerbs = kerbs.filter((other) => distanceM(other, kerb) > 45);

    const spot = offsetPoint(kerb, 4 * Math.cos(angle), 4 * Math.sin(angle));
    const { id } = await modules.trees.mark(pick(authorIds), {
      ...spot,
      speciesId: pick(fruits),
      setting: pick(SETTINGS),
      allowDuplicate: true,
    });
    const lastConfirmedAt = earlier(clock.now(), random() ** 3 * 500 * DAY_MS);
    const history = {
      confirmations: 1 + Math.floor(random() * 8),
      lastConfirmedAt,
      createdAt: earlier(lastConfirmedAt, 40 * DAY_MS),
    };
    await db.update(trees).set(history).where(eq(trees.id, id));
  }
}
