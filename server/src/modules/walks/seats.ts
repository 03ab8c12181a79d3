import { walkStateAt } from '@frutear/core/walkState';
import type { Transaction } from '../../db/connection';
import { attendance, departures } from '../../db/schema/walks';
import { found, Refusal } from '../../errors';
import type { Context, Store } from '../../services/context';
import { publish } from '../../services/events';
import { postNotice } from '../messages/append';
import {
  attendeeIds,
  departureOf,
  lockOwnWalk,
  lockWalk,
  seatOf,
  selectKnownWalk,
  wasRemoved,
} from './access';

export async function joinWalk(
  { transaction, clock, limits }: Context,
  userId: string,
  walkId: string,
) {
  await limits.joins.spend(userId);
  await transaction(async (tx) => {
    const walk = await lockWalk(tx, userId, walkId);
    const seated = await attendeeIds(tx, walkId);
    if (seated.includes(userId)) return;
    const state = walkStateAt(walk, clock.now().getTime());
    if (state === 'ended' || state === 'cancelled') throw new Refusal('walk_closed');
    if (await wasRemoved(tx, userId, walkId)) throw new Refusal('removed_from_walk');
    if (seated.length >= walk.capacity) throw new Refusal('walk_full');

    await tx.insert(attendance).values({ walkId, userId, joinedAt: clock.now() });
    await publish(tx, 'walk_changed', { walkId });
    // Those who are sharing their position must know that someone new could see it.
    if (state === 'live')
      await postNotice(tx, { walkId, userId, createdAt: clock.now() }, { code: 'joined' });
  });
}

export async function vacateSeat(tx: Transaction, userId: string, walkId: string) {
  const { rowCount } = await tx.delete(attendance).where(seatOf(userId, walkId));
  if (!rowCount) return;
  await tx.insert(departures).values({ walkId, userId, removed: false }).onConflictDoNothing();
  await publish(tx, 'walk_changed', { walkId, formerId: userId });
}

export function leaveWalk({ transaction }: Store, userId: string, walkId: string) {
  return transaction(async (tx) => {
    const walk = found((await selectKnownWalk(tx, userId, walkId))[0]);
    if (walk.organiserId === userId) throw new Refusal('organiser_cannot_leave');
    await vacateSeat(tx, userId, walkId);
  });
}

export function removeAttendee(
  { transaction }: Store,
  organiserId: string,
  walkId: string,
  userId: string,
) {
  return transaction(async (tx) => {
    await lockOwnWalk(tx, organiserId, walkId);
    if (userId === organiserId) throw new Refusal('organiser_cannot_leave');
    await vacateSeat(tx, userId, walkId);
    // Also for someone who left a moment before, to dodge it.
    await tx.update(departures).set({ removed: true }).where(departureOf(userId, walkId));
  });
}
