import { randomUUID } from 'node:crypto';
import { fixObstacle, type GpsFix, walkerObstacle } from '@frutear/core/confirmation';
import { distanceM } from '@frutear/core/geo';
import { DUPLICATE_WITHIN_M, type NewTree, type Tree } from '@frutear/core/trees';
import { and, eq, sql } from 'drizzle-orm';
import ngeohash from 'ngeohash';
import type { Transaction } from '../../db/connection';
import { confirmations, trees } from '../../db/schema/trees';
import { found, invalidField, Refusal } from '../../errors';
import type { Context } from '../../services/context';
import type { Photos } from '../photos/photos';
import type { Catalogue } from '../species/catalogue';
import { treeVisibleTo } from '../visibility';
import { circle, inCircle, nearestFirst } from './nearby';
import { addToTallies, setTreeStatus, type TreeRow } from './tallies';
import { lastConfirmationBy, type TreeDetails } from './treeDetails';

/** Marking, confirming, changing and deleting trees. */
export function createTrees(
  { transaction, clock, limits }: Context,
  details: TreeDetails,
  catalogue: Catalogue,
  photos: Photos,
) {
  async function lockVisible(tx: Transaction, viewerId: string, treeId: string): Promise<TreeRow> {
    const [tree] = await tx
      .select()
      .from(trees)
      .where(and(eq(trees.id, treeId), treeVisibleTo(viewerId)))
      .for('no key update');
    return found(tree);
  }

  async function mark(
    authorId: string,
    { speciesId, lat, lng, setting, photoUrl, allowDuplicate, clientId }: NewTree,
  ): Promise<Tree> {
    if (!(await catalogue.current()).byId.get(speciesId)?.active)
      throw invalidField('speciesId', 'not in the catalogue');
    await limits.trees.spend(authorId);

    const treeId = await transaction(async (tx) => {
      // Marks of one species take turns, so that two at once cannot both pass the checks below.
      await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${speciesId}))`);
      const [repeated] = clientId
        ? await tx
            .select()
            .from(trees)
            .where(and(eq(trees.authorId, authorId), eq(trees.clientId, clientId)))
        : [];
      if (repeated) return repeated.id;

      const [twin] = await tx
        .select({ id: trees.id })
        .from(trees)
        .where(and(inCircle, eq(trees.speciesId, speciesId), treeVisibleTo(authorId)))
        .orderBy(nearestFirst)
        .limit(1)
        .execute(circle({ lat, lng }, DUPLICATE_WITHIN_M));
      if (twin && !allowDuplicate) throw new Refusal('duplicate_tree', { treeId: twin.id });

      const id = randomUUID();
      const photoId = photoUrl ? await photos.claim(tx, authorId, photoUrl, id) : null;
      const place = { lat, lng, geohash: ngeohash.encode(lat, lng) };
      const [tree] = await tx
        .insert(trees)
        .values({
          id,
          speciesId,
          authorId,
          ...place,
          setting,
          photoId,
          clientId,
          lastConfirmedAt: clock.now(),
          createdAt: clock.now(),
        })
        .returning();
      await addToTallies(tx, found(tree), 1);
      return id;
    });
    return details.one(authorId, treeId);
  }

  async function confirm(userId: string, treeId: string, fix: GpsFix): Promise<Tree> {
    await limits.confirmations.spend(userId);
    await transaction(async (tx) => {
      // Read after the lock, so that the second tap of a double tap sees the first.
      const tree = await lockVisible(tx, userId, treeId);
      const [last] = await tx
        .select({ at: lastConfirmationBy(userId) })
        .from(trees)
        .where(eq(trees.id, treeId));
      const now = clock.now();
      const standing = {
        mine: tree.authorId === userId,
        myConfirmationAt: last?.at?.toISOString() ?? null,
      };
      const obstacle = walkerObstacle(standing, now.getTime()) ?? fixObstacle(tree, fix);
      if (obstacle) throw new Refusal(obstacle);
      await tx.insert(confirmations).values({
        treeId,
        userId,
        lat: fix.lat,
        lng: fix.lng,
        distanceM: distanceM(tree, fix),
        createdAt: now,
      });
      await tx
        .update(trees)
        .set({ confirmations: tree.confirmations + 1, lastConfirmedAt: now })
        .where(eq(trees.id, treeId));
    });
    return details.one(userId, treeId);
  }

  async function replacePhoto(
    tx: Transaction,
    userId: string,
    treeId: string,
    photoUrl: string | null,
  ) {
    const tree = await lockVisible(tx, userId, treeId);
    if (tree.authorId !== userId) throw new Refusal('forbidden');
    const photoId = photoUrl === null ? null : await photos.claim(tx, userId, photoUrl, treeId);
    await tx.update(trees).set({ photoId }).where(eq(trees.id, treeId));
    if (tree.photoId && tree.photoId !== photoId) await photos.discard(tx, tree.photoId);
  }

  async function setPhoto(userId: string, treeId: string, photoUrl: string | null): Promise<Tree> {
    await transaction((tx) => replacePhoto(tx, userId, treeId, photoUrl));
    await photos.eraseDiscarded();
    return details.one(userId, treeId);
  }

  async function remove(userId: string, treeId: string) {
    await transaction(async (tx) => {
      await replacePhoto(tx, userId, treeId, null);
      await setTreeStatus(tx, treeId, 'deleted');
    });
    await photos.eraseDiscarded();
  }

  return { mark, confirm, setPhoto, remove };
}
