import { and, eq } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/connection';
import { attendance, departures, type WalkRow, walks } from '../../db/schema/walks';
import { found, Refusal } from '../../errors';
import { type Person, walkKnownTo } from '../visibility';

export const seatOf = (userId: Person, walkId: Person) =>
  and(eq(attendance.walkId, walkId), eq(attendance.userId, userId));

export const departureOf = (userId: string, walkId: string) =>
  and(eq(departures.walkId, walkId), eq(departures.userId, userId));

export const selectKnownWalk = (db: Queryable, viewerId: Person, walkId: Person) =>
  db
    .select()
    .from(walks)
    .where(and(eq(walks.id, walkId), walkKnownTo(viewerId)));

export function requireNotUnderReview(walk: Pick<WalkRow, 'status'>): void {
  if (walk.status === 'hidden') throw new Refusal('walk_under_review');
}

/** Every change to a walk or its seats holds this lock, so they happen one at a time. */
export async function lockWalk(
  tx: Transaction,
  viewerId: string,
  walkId: string,
): Promise<WalkRow> {
  await tx.select({ id: walks.id }).from(walks).where(eq(walks.id, walkId)).for('no key update');
  // A second statement, which sees a block that was committed while the first one waited.
  const walk = found((await selectKnownWalk(tx, viewerId, walkId))[0]);
  requireNotUnderReview(walk);
  return walk;
}

export async function lockOwnWalk(
  tx: Transaction,
  organiserId: string,
  walkId: string,
): Promise<WalkRow> {
  const walk = await lockWalk(tx, organiserId, walkId);
  if (walk.organiserId !== organiserId) throw new Refusal('forbidden');
  return walk;
}

export function walksEverJoined(db: Queryable, userId: string) {
  return db
    .select({ walkId: attendance.walkId })
    .from(attendance)
    .where(eq(attendance.userId, userId))
    .union(
      db
        .select({ walkId: departures.walkId })
        .from(departures)
        .where(eq(departures.userId, userId)),
    );
}

export async function attendeeIds(db: Queryable, walkId: string): Promise<string[]> {
  const seats = await db
    .select({ userId: attendance.userId })
    .from(attendance)
    .where(eq(attendance.walkId, walkId));
  return seats.map(({ userId }) => userId);
}

export async function wasRemoved(db: Queryable, userId: string, walkId: string): Promise<boolean> {
  return (await db.$count(departures, and(departureOf(userId, walkId), departures.removed))) > 0;
}
