import type { Walker } from '@frutear/core/profile';
import { and, eq, gt, inArray } from 'drizzle-orm';
import type { Queryable } from '../../db/connection';
import { users } from '../../db/schema/accounts';
import { blocks } from '../../db/schema/safety';
import { walks } from '../../db/schema/walks';
import { invalidField, Refusal } from '../../errors';
import type { Context, Store } from '../../services/context';
import { publish } from '../../services/events';
import { walkerColumns } from '../accounts/profile';
import { walksEverJoined } from '../walks/access';
import { vacateSeat } from '../walks/seats';

const walksInCommon = (db: Queryable, oneId: string, otherId: string) =>
  db
    .select()
    .from(walks)
    .where(
      and(
        inArray(walks.id, walksEverJoined(db, oneId)),
        inArray(walks.id, walksEverJoined(db, otherId)),
      ),
    );

export async function blockWalker(
  { transaction, limits, clock }: Context,
  blockerId: string,
  blockedId: string,
) {
  if (blockerId === blockedId) throw invalidField('userId', 'you cannot block yourself');
  await limits.blocks.spend(blockerId);
  await transaction(async (tx) => {
    // Locked first, so that neither joins the other's walk while the block is being made.
    const organised = await tx
      .select()
      .from(walks)
      .where(and(inArray(walks.organiserId, [blockerId, blockedId]), gt(walks.endsAt, clock.now())))
      .orderBy(walks.id)
      .for('no key update');
    const shared = await walksInCommon(tx, blockerId, blockedId);
    // A block hides a person's trees, so a stranger could use one to learn which they are.
    if (shared.length === 0 && !(await tx.$count(walks, eq(walks.organiserId, blockedId))))
      throw new Refusal('not_found');

    await tx.insert(blocks).values({ blockerId, blockedId }).onConflictDoNothing();
    for (const { id, organiserId } of shared) {
      if (organiserId === blockerId) await vacateSeat(tx, blockedId, id);
      if (organiserId === blockedId) await vacateSeat(tx, blockerId, id);
    }
    for (const { id } of [...shared, ...organised])
      await publish(tx, 'walk_changed', { walkId: id });
    await publish(tx, 'view_changed', { userId: blockerId });
  });
}

export function unblockWalker({ transaction }: Store, blockerId: string, blockedId: string) {
  return transaction(async (tx) => {
    const { rowCount } = await tx
      .delete(blocks)
      .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
    if (!rowCount) return;
    for (const { id } of await walksInCommon(tx, blockerId, blockedId))
      await publish(tx, 'walk_changed', { walkId: id });
    await publish(tx, 'view_changed', { userId: blockerId });
  });
}

export function listBlocked({ db }: Store, blockerId: string): Promise<Walker[]> {
  return db
    .select(walkerColumns)
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(eq(blocks.blockerId, blockerId))
    .orderBy(users.nickname);
}
