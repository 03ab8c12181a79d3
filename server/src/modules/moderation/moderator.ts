import { idField } from '@frutear/core/fields';
import { cleanEmail } from '@frutear/core/signIn';
import { foldText } from '@frutear/core/text';
import { and, eq, ne } from 'drizzle-orm';
import type { Transaction } from '../../db/connection';
import { users } from '../../db/schema/accounts';
import { reports, staffActions } from '../../db/schema/safety';
import { nameSuggestions, species } from '../../db/schema/species';
import { found, OperatorError } from '../../errors';
import type { Store } from '../../services/context';
import { publish } from '../../services/events';
import { revokeSessions } from '../auth/sessions';
import { CONTENT } from '../safety/content';
import { queueWalkMail } from '../walks/mailQueue';
import { lockAnyContent } from './review';

/** A moderator's decisions. Each is recorded in the transaction that carries it out. */
export function createModerator({ transaction, clock, jobs }: Store, operator: string) {
  function recorded(
    action: string,
    work: (tx: Transaction) => Promise<{ subject?: string; userId?: string }>,
  ) {
    return transaction(async (tx) => {
      const entry = { action, ...(await work(tx)) };
      await tx.insert(staffActions).values({ ...entry, operator, createdAt: clock.now() });
      return entry;
    });
  }

  const judgeContent = (id: string, verdict: 'remove' | 'restore') =>
    recorded(verdict, async (tx) => {
      const { type, status } = await lockAnyContent(tx, id);
      const removing = verdict === 'remove';
      const settled = await tx
        .update(reports)
        .set({ status: removing ? 'upheld' : 'dismissed' })
        .where(and(eq(reports.targetId, id), ne(reports.status, 'dismissed')))
        .returning();
      // What its author deleted stays deleted, whatever the verdict.
      await CONTENT[type].setStatus(
        tx,
        id,
        status === 'deleted' ? status : removing ? 'removed' : 'visible',
      );
      if (removing && type === 'walk' && status !== 'removed')
        await queueWalkMail(jobs, tx, id, 'withdrawn');
      for (const { reporterId } of settled)
        if (reporterId) await publish(tx, 'view_changed', { userId: reporterId });
      return { subject: `${type} ${id}` };
    });

  const judgeSuggestion = (id: string, verdict: 'accept' | 'reject') =>
    recorded(verdict, async (tx) => {
      const [suggestion] = await tx
        .update(nameSuggestions)
        .set({ status: `${verdict}ed` })
        .where(and(eq(nameSuggestions.id, id), eq(nameSuggestions.status, 'pending')))
        .returning();
      if (!suggestion) throw new OperatorError(`No pending name suggestion has the id ${id}.`);
      if (verdict === 'accept') {
        const { speciesId, name, region } = suggestion;
        const { regionalNames } = found(
          (
            await tx.select().from(species).where(eq(species.id, speciesId)).for('no key update')
          )[0],
        );
        const isNew = !regionalNames.some(
          (known) =>
            foldText(known.name) === foldText(name) && foldText(known.region) === foldText(region),
        );
        if (isNew)
          await tx
            .update(species)
            .set({ regionalNames: [...regionalNames, { name, region }] })
            .where(eq(species.id, speciesId));
        await publish(tx, 'species_changed', null);
      }
      return { subject: `suggestion ${id}` };
    });

  const setSeason = (speciesId: string, seasonMonths: number[]) =>
    recorded('set months', async (tx) => {
      const { rowCount } = await tx
        .update(species)
        .set({ seasonMonths })
        .where(eq(species.id, speciesId));
      if (!rowCount) {
        const known = await tx.select({ id: species.id }).from(species).orderBy(species.id);
        throw new OperatorError(
          `No species has the id ${speciesId}. The ids are: ${known.map(({ id }) => id).join(', ')}.`,
        );
      }
      await publish(tx, 'species_changed', null);
      return { subject: `${speciesId} ${seasonMonths.join(',')}` };
    });

  const judgeAccount = (idOrEmail: string, verdict: 'suspend' | 'reinstate') =>
    recorded(verdict, async (tx) => {
      const id = idField.safeParse(idOrEmail.trim()).data;
      const [user] = await tx
        .update(users)
        .set({ suspendedAt: verdict === 'suspend' ? clock.now() : null })
        .where(id ? eq(users.id, id) : eq(users.email, cleanEmail(idOrEmail)))
        .returning();
      if (!user) throw new OperatorError(`No account has the id or e-mail address ${idOrEmail}.`);
      if (verdict === 'suspend') await revokeSessions(tx, user.id);
      return { userId: user.id };
    });

  return { judgeContent, judgeSuggestion, setSeason, judgeAccount };
}

export type Moderator = ReturnType<typeof createModerator>;
