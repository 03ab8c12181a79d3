import type { Tree } from '@frutear/core/trees';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { confirmations, trees } from '../../db/schema/trees';
import { found } from '../../errors';
import type { Store } from '../../services/context';
import { type Cursor, cutPage, pagedBy } from '../paging';
import type { Photos } from '../photos/photos';
import type { Places } from '../places/places';
import { type Person, treeVisibleTo } from '../visibility';
import { fadedBefore, isFaded, viewer } from './treeSql';

const TREES_PER_PAGE = 30;

export function lastConfirmationBy(walker: Person): SQL<Date | null> {
  const theirs = and(eq(confirmations.userId, walker), eq(confirmations.treeId, trees.id));
  return sql`(select max(${confirmations.createdAt}) from ${confirmations} where ${theirs})`.mapWith(
    confirmations.createdAt,
  );
}

export function createTreeDetails({ db, clock }: Store, places: Places, photos: Photos) {
  // The author is never selected: a person's trees outline where they live.
  const select = (which: SQL | undefined) =>
    db
      .select({
        id: trees.id,
        speciesId: trees.speciesId,
        lat: trees.lat,
        lng: trees.lng,
        geohash: trees.geohash,
        setting: trees.setting,
        photoId: trees.photoId,
        confirmations: trees.confirmations,
        lastConfirmedAt: trees.lastConfirmedAt,
        createdAt: trees.createdAt,
        faded: isFaded,
        mine: sql<boolean>`${trees.authorId} is not distinct from ${viewer}`,
        myConfirmationAt: lastConfirmationBy(viewer),
      })
      .from(trees)
      .where(and(which, treeVisibleTo(viewer)));
  const byId = select(eq(trees.id, sql.placeholder('treeId'))).prepare('tree_by_id');

  async function describe({
    photoId,
    ...row
  }: Awaited<ReturnType<typeof select>>[number]): Promise<Tree> {
    return {
      ...row,
      status: 'visible',
      photoUrl: photoId && photos.urlOf(photoId),
      city: await places.cityAt(row),
      lastConfirmedAt: row.lastConfirmedAt.toISOString(),
      myConfirmationAt: row.myConfirmationAt?.toISOString() ?? null,
      createdAt: row.createdAt.toISOString(),
    };
  }

  return {
    async one(viewerId: string, treeId: string): Promise<Tree> {
      const [row] = await byId.execute({ viewerId, treeId, fadedBefore: fadedBefore(clock.now()) });
      return describe(found(row));
    },

    async markedBy(viewerId: string, cursor?: Cursor) {
      const paging = pagedBy(trees.createdAt, trees.id, 'newest', cursor);
      const own = await select(and(eq(trees.authorId, viewerId), paging.where))
        .orderBy(...paging.orderBy)
        .limit(TREES_PER_PAGE + 1)
        .execute({ viewerId, fadedBefore: fadedBefore(clock.now()) });
      const { rows, next } = cutPage(own, TREES_PER_PAGE, (row) => row.createdAt);
      return { trees: await Promise.all(rows.map(describe)), next };
    },
  };
}

export type TreeDetails = ReturnType<typeof createTreeDetails>;
