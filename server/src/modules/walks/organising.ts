import { walkStateAt } from '@frutear/core/walkState';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/connection';
import { type WalkRow, walks } from '../../db/schema/walks';
import { Refusal } from '../../errors';
import type { Store } from '../../services/context';
import { publish } from '../../services/events';
import { postNotice } from '../messages/append';
import { lockOwnWalk } from './access';
import { queueWalkMail } from './mailQueue';

export function requireScheduled(walk: WalkRow, now: Date): void {
  const state = walkStateAt(walk, now.getTime());
  if (state !== 'scheduled') throw new Refusal(state === 'live' ? 'walk_started' : 'walk_closed');
}

export async function reviseWalk(tx: Transaction, walk: WalkRow, change: Partial<WalkRow>) {
  await tx
    .update(walks)
    .set({ ...change, revision: walk.revision + 1 })
    .where(eq(walks.id, walk.id));
  await publish(tx, 'walk_changed', { walkId: walk.id });
}

export const fromOrganiser = (walk: WalkRow, createdAt: Date) => ({
  walkId: walk.id,
  userId: walk.organiserId,
  createdAt,
});

export async function callOff({ clock, jobs }: Store, tx: Transaction, walk: WalkRow) {
  await reviseWalk(tx, walk, { cancelledAt: clock.now() });
  await postNotice(tx, fromOrganiser(walk, clock.now()), { code: 'cancelled' });
  await queueWalkMail(jobs, tx, walk.id, 'cancelled', walk.organiserId);
}

export function cancelWalk(store: Store, organiserId: string, walkId: string) {
  return store.transaction(async (tx) => {
    const walk = await lockOwnWalk(tx, organiserId, walkId);
    if (walk.cancelledAt) return;
    requireScheduled(walk, store.clock.now());
    await callOff(store, tx, walk);
  });
}

export function endWalkEarly({ transaction, clock }: Store, organiserId: string, walkId: string) {
  return transaction(async (tx) => {
    const walk = await lockOwnWalk(tx, organiserId, walkId);
    const now = clock.now();
    if (walkStateAt(walk, now.getTime()) !== 'live') throw new Refusal('walk_not_live');
    await reviseWalk(tx, walk, { endsAt: now });
    await postNotice(tx, fromOrganiser(walk, now), { code: 'ended_early' });
  });
}
