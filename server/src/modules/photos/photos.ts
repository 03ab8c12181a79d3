import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { idField } from '@frutear/core/fields';
import { DAY_MS } from '@frutear/core/time';
import { and, eq, isNotNull, isNull, lt, ne, notExists, or } from 'drizzle-orm';
import type { Transaction } from '../../db/connection';
import { photos, trees } from '../../db/schema/trees';
import { found, Refusal } from '../../errors';
import { earlier } from '../../services/clock';
import type { Context } from '../../services/context';
import { treeOnMap } from '../visibility';
import { photoPath } from './photoPath';
import { reencodePhoto } from './reencode';

/** A photo's row is written before its file and removed after it, so no file is ever forgotten. */
export function createPhotos({ db, config, clock, limits, log }: Context) {
  const pathOf = (photoId: string) => photoPath(config.DATA_DIR, photoId);
  const urlOf = (photoId: string) => `${config.PUBLIC_URL}/photos/${photoId}.jpg`;

  function storageFailed(failure: unknown): never {
    log.error({ failure }, 'the photo folder cannot be used');
    throw new Refusal('storage_unavailable');
  }

  async function upload(ownerId: string, original: Buffer) {
    await limits.photos.spend(ownerId);
    const jpeg = await reencodePhoto(original);
    const id = randomUUID();
    await mkdir(dirname(pathOf(id)), { recursive: true }).catch(storageFailed);
    await db.insert(photos).values({ id, ownerId, createdAt: clock.now() });
    await writeFile(pathOf(id), jpeg, { flush: true }).catch(storageFailed);
    const ownerWasDeleted =
      (await db.$count(photos, and(eq(photos.id, id), isNotNull(photos.ownerId)))) === 0;
    if (ownerWasDeleted) {
      await rm(pathOf(id), { force: true });
      throw new Refusal('unauthenticated');
    }
    return { url: urlOf(id) };
  }

  async function read(photoId: string): Promise<Buffer> {
    const [photo] = await db
      .select({ id: photos.id })
      .from(photos)
      .leftJoin(trees, eq(trees.photoId, photos.id))
      .where(
        and(eq(photos.id, photoId), isNotNull(photos.ownerId), or(isNull(trees.id), treeOnMap)),
      );
    return readFile(pathOf(found(photo).id)).catch(storageFailed);
  }

  /** The id behind `url`, if this walker uploaded it and no other tree has it. */
  async function claim(
    tx: Transaction,
    ownerId: string,
    url: string,
    treeId: string,
  ): Promise<string> {
    const id = idField.safeParse(/([^/]{36})\.jpg$/.exec(url)?.[1]).data;
    if (!id || url !== urlOf(id)) throw new Refusal('unknown_photo', { field: 'photoUrl' });
    const [own] = await tx
      .select()
      .from(photos)
      .where(and(eq(photos.id, id), eq(photos.ownerId, ownerId)))
      .for('update');
    const usedElsewhere = await tx.$count(trees, and(eq(trees.photoId, id), ne(trees.id, treeId)));
    if (!own || usedElsewhere) throw new Refusal('unknown_photo', { field: 'photoUrl' });
    return id;
  }

  async function discard(tx: Transaction, photoId: string) {
    await tx.update(photos).set({ ownerId: null }).where(eq(photos.id, photoId));
  }

  async function discardUnattached() {
    const attached = db.select().from(trees).where(eq(trees.photoId, photos.id));
    await db
      .update(photos)
      .set({ ownerId: null })
      .where(and(lt(photos.createdAt, earlier(clock.now(), DAY_MS)), notExists(attached)));
  }

  /** Never fails its caller: what is left is already out of sight, and housekeeping tries again. */
  async function eraseDiscarded() {
    try {
      for (const { id } of await db.select().from(photos).where(isNull(photos.ownerId))) {
        await rm(pathOf(id), { force: true });
        await db.delete(photos).where(eq(photos.id, id));
      }
    } catch (failure) {
      log.error({ failure }, 'discarded photos could not be erased');
    }
  }

  return { urlOf, upload, read, claim, discard, discardUnattached, eraseDiscarded };
}

export type Photos = ReturnType<typeof createPhotos>;
