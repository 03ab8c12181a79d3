import { once } from 'node:events';
import { basename } from 'node:path';
import { users } from '@frutear/server/db/schema/accounts';
import { streetImports } from '@frutear/server/db/schema/geography';
import { trees } from '@frutear/server/db/schema/trees';
import { walks } from '@frutear/server/db/schema/walks';
import type { Modules } from '@frutear/server/modules/index';
import { readExtract } from '@frutear/server/modules/streets/osmExtract';
import { importStreets } from '@frutear/server/modules/streets/streetImport';
import { setTreeStatus } from '@frutear/server/modules/trees/tallies';
import { and, inArray, isNull, like } from 'drizzle-orm';
import { madeUpNeighbourhood } from '../neighbourhood';
import { plantSampleTrees } from './trees';
import { sampleWalkers } from './walkers';
import { refreshSampleWalks } from './walks';

const isSampleStreets = like(streetImports.name, 'sample %');

/** The old sample would stand in the middle of the new streets' blocks. */
function clearSample({ context }: Modules, walkerIds: string[]) {
  return context.transaction(async (tx) => {
    await tx.delete(streetImports).where(isSampleStreets);
    await tx.delete(walks).where(like(walks.clientId, 'sample %'));
    const planted = await tx
      .select()
      .from(trees)
      .where(and(inArray(trees.authorId, walkerIds), isNull(trees.clientId)));
    for (const { id } of planted) await setTreeStatus(tx, id, 'deleted');
  });
}

/** Seeds once for each choice of streets. A database that has real users is left alone. */
export async function seed(modules: Modules, streetsFile: string | undefined) {
  const { db, events } = modules.context;
  const [seeded] = await db.select().from(streetImports).where(isSampleStreets);
  const testLogins = await db.$count(users, like(users.email, '%@frutear.test'));
  if (!seeded && testLogins === 0 && (await db.$count(users)) > 0) return undefined;

  const walkerIds = await sampleWalkers(modules.context);
  const name = `sample ${streetsFile ? basename(streetsFile) : 'neighbourhood'}`;
  if (seeded?.name !== name) {
    const features = streetsFile ? await readExtract(streetsFile) : madeUpNeighbourhood();
    await clearSample(modules, walkerIds);
    await Promise.all([
      once(events, 'streets_changed'),
      importStreets(modules.context, name, features),
    ]);
    await plantSampleTrees(modules, walkerIds);
  }
  return refreshSampleWalks(modules, walkerIds);
}
