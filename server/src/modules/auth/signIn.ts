import { randomInt } from 'node:crypto';
import type { SignedIn } from '@frutear/core/auth';
import type { Locale } from '@frutear/core/locale';
import {
  CODE_LENGTH,
  CODE_LIFETIME_S,
  CODE_TRIES,
  type CodeSent,
  RESEND_COOLDOWN_S,
} from '@frutear/core/signIn';
import { SECOND_MS, secondsUntil } from '@frutear/core/time';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import { loginCodes } from '../../db/schema/accounts';
import { Refusal } from '../../errors';
import { later } from '../../services/clock';
import type { Context, Store } from '../../services/context';
import { openAccount } from '../accounts/profile';
import { createCodeHasher } from './codeHasher';
import { codeMail } from './codeMail';
import { startSession } from './sessions';

export function createSignIn({ db, transaction, clock, mailer, limits, keyOf, log }: Context) {
  const hasher = createCodeHasher(keyOf);
  const codeOf = (email: string) => eq(loginCodes.emailKey, keyOf(email));

  /** One statement, so that of any number of parallel requests one wins. Returns its undo. */
  async function claimCooldown(email: string, locale: Locale) {
    const now = clock.now();
    const resendAt = later(now, RESEND_COOLDOWN_S * SECOND_MS);
    const { rowCount } = await db
      .insert(loginCodes)
      .values({ emailKey: keyOf(email), locale, expiresAt: now, resendAt })
      .onConflictDoUpdate({
        target: loginCodes.emailKey,
        set: { resendAt },
        setWhere: lte(loginCodes.resendAt, now),
      });
    if (!rowCount) {
      const [held] = await db.select().from(loginCodes).where(codeOf(email));
      const waitS = secondsUntil(held?.resendAt.getTime() ?? 0, clock.now().getTime());
      throw new Refusal('code_cooldown', { retryAfterS: Math.max(1, waitS) });
    }
    return () =>
      db
        .update(loginCodes)
        .set({ resendAt: now })
        .where(and(codeOf(email), eq(loginCodes.resendAt, resendAt)));
  }

  async function mailCode(email: string, code: string, locale: Locale) {
    try {
      await mailer.send(codeMail(email, code, locale));
    } catch (failure) {
      log.error({ failure }, 'a sign-in code could not be mailed');
      await limits.codesPerAddress.refund(email);
      throw new Refusal('mail_unavailable');
    }
  }

  async function sendCode(email: string, locale: Locale, network: string): Promise<CodeSent> {
    const releaseCooldown = await claimCooldown(email, locale);
    try {
      await limits.wrongGuesses.refuseIfSpent(email);
      await limits.codesPerNetwork.spend(network);
      await limits.codesPerAddress.spend(email);
      const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
      const codeHash = await hasher.hash(email, code);
      await mailCode(email, code, locale);
      // Stored last, so that a mail that fails leaves the earlier code working.
      const expiresAt = later(clock.now(), CODE_LIFETIME_S * SECOND_MS);
      await db
        .update(loginCodes)
        .set({ codeHash, expiresAt, locale, attempts: 0 })
        .where(codeOf(email));
    } catch (error) {
      await releaseCooldown();
      throw error;
    }
    return { resendInS: RESEND_COOLDOWN_S, expiresInS: CODE_LIFETIME_S };
  }

  async function verifyCode(email: string, code: string): Promise<SignedIn> {
    // Both counters are committed before the comparison, so parallel guesses cannot share a try.
    const [live] = await db
      .update(loginCodes)
      .set({ attempts: sql`${loginCodes.attempts} + 1` })
      .where(
        and(
          codeOf(email),
          lt(loginCodes.attempts, CODE_TRIES),
          gt(loginCodes.expiresAt, clock.now()),
        ),
      )
      .returning();
    if (!live?.codeHash) throw new Refusal('code_expired');
    const { codeHash, attempts, locale } = live;
    await limits.wrongGuesses.spend(email);

    if (!(await hasher.matches(email, code, codeHash))) {
      const triesLeft = CODE_TRIES - attempts;
      throw new Refusal(triesLeft > 0 ? 'wrong_code' : 'code_expired', { triesLeft });
    }
    await limits.wrongGuesses.refund(email);

    return transaction(async (tx) => {
      const used = await tx
        .delete(loginCodes)
        .where(and(codeOf(email), eq(loginCodes.codeHash, codeHash)));
      if (!used.rowCount) throw new Refusal('code_expired');
      const user = await openAccount(tx, email, locale, clock.now());
      return { token: await startSession(tx, user.id, clock.now()), user };
    });
  }

  return { sendCode, verifyCode, stop: hasher.stop };
}

export async function clearExpiredCodes({ db, clock }: Store) {
  await db
    .delete(loginCodes)
    .where(and(lte(loginCodes.expiresAt, clock.now()), lte(loginCodes.resendAt, clock.now())));
}
