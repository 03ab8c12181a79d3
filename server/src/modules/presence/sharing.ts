import { walkStateAt } from '@frutear/core/walkState';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/connection';
import { attendance } from '../../db/schema/walks';
import { found, Refusal } from '../../errors';
import type { Store } from '../../services/context';
import { publish } from '../../services/events';
import { seatOf, selectKnownWalk } from '../walks/access';

export function setSharing(
  { transaction, clock }: Store,
  userId: string,
  walkId: string,
  sharing: boolean,
) {
  return transaction(async (tx) => {
    const walk = found((await selectKnownWalk(tx, userId, walkId))[0]);
    const { rowCount } = await tx.update(attendance).set({ sharing }).where(seatOf(userId, walkId));
    if (!rowCount) throw new Refusal('forbidden');
    const isLive = walk.status === 'visible' && walkStateAt(walk, clock.now().getTime()) === 'live';
    if (sharing && !isLive) throw new Refusal('walk_not_live');
    await publish(tx, 'sharers_changed', { walkId });
  });
}

async function stopSharing(tx: Transaction, seats: SQL) {
  const stopped = await tx
    .update(attendance)
    .set({ sharing: false })
    .where(and(seats, attendance.sharing))
    .returning({ walkId: attendance.walkId });
  for (const seat of stopped) await publish(tx, 'sharers_changed', seat);
}

export const stopSharingEverywhere = (tx: Transaction, userId: string) =>
  stopSharing(tx, eq(attendance.userId, userId));
export const stopAllSharingIn = (tx: Transaction, walkId: string) =>
  stopSharing(tx, eq(attendance.walkId, walkId));
