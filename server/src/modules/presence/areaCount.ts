import { AREA_MEMORY_MS, SMALLEST_SHOWN_COUNT } from '@frutear/core/presence';
import { and, count, eq, gt, isNull, lte } from 'drizzle-orm';
import { areaVisits, users } from '../../db/schema/accounts';
import { earlier } from '../../services/clock';
import type { Store } from '../../services/context';
import { walkerCountsFor } from '../visibility';

const isCounted = and(users.showInCount, isNull(users.suspendedAt));

/** Counts a walker into an area and returns its count, or nothing if they have not opted in. */
export async function visitArea({ db, clock }: Store, userId: string, geohash: string) {
  if (!(await db.$count(users, and(eq(users.id, userId), isCounted)))) return undefined;
  const visit = { geohash, seenAt: clock.now() };
  await db
    .insert(areaVisits)
    .values({ userId, ...visit })
    .onConflictDoUpdate({ target: areaVisits.userId, set: visit });
  const [area] = await db
    .select({ walkers: count() })
    .from(areaVisits)
    .innerJoin(users, eq(users.id, areaVisits.userId))
    .where(
      and(
        eq(areaVisits.geohash, geohash),
        gt(areaVisits.seenAt, earlier(clock.now(), AREA_MEMORY_MS)),
        isCounted,
        walkerCountsFor(userId, users.id),
      ),
    );
  return { geohash, count: area && area.walkers >= SMALLEST_SHOWN_COUNT ? area.walkers : null };
}

export async function clearOldVisits({ db, clock }: Store) {
  await db.delete(areaVisits).where(lte(areaVisits.seenAt, earlier(clock.now(), AREA_MEMORY_MS)));
}
