import { walkStateAt } from '@frutear/core/walkState';
import { eq } from 'drizzle-orm';
import { loginCodes, users } from '../../db/schema/accounts';
import { confirmations, trees } from '../../db/schema/trees';
import { walks } from '../../db/schema/walks';
import type { Context } from '../../services/context';
import { publish } from '../../services/events';
import { revokeSessions } from '../auth/sessions';
import type { Photos } from '../photos/photos';
import { walksEverJoined } from '../walks/access';
import { callOff } from '../walks/organising';

/**
 * One transaction, in which the foreign keys remove or unname everything not handled here. Photo
 * files go after it; if the process dies first, housekeeping erases them at the next start.
 */
export async function deleteAccount(context: Context, photos: Photos, userId: string) {
  await context.transaction(async (tx) => {
    // The lock makes anything else that is being written in this user's name wait, then fail.
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('update');
    if (!user) return;
    await revokeSessions(tx, userId);

    const organised = await tx
      .update(walks)
      .set({ clientId: null })
      .where(eq(walks.organiserId, userId))
      .returning();
    for (const walk of organised) {
      if (walkStateAt(walk, context.clock.now().getTime()) !== 'scheduled') continue;
      await callOff(context, tx, { ...walk, organiserId: null });
    }
    for (const { walkId } of await walksEverJoined(tx, userId))
      await publish(tx, 'walk_changed', { walkId });

    await tx
      .update(trees)
      .set({ authorId: null, photoId: null, clientId: null })
      .where(eq(trees.authorId, userId));
    await tx
      .update(confirmations)
      .set({ userId: null, lat: null, lng: null, distanceM: null })
      .where(eq(confirmations.userId, userId));
    await tx.delete(loginCodes).where(eq(loginCodes.emailKey, context.keyOf(user.email)));
    await context.jobs.forgetUser(tx, userId);
    await tx.delete(users).where(eq(users.id, userId));
  });
  await photos.eraseDiscarded();
}
