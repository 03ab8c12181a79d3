import { hash, randomBytes } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@frutear/core/time';
import DataLoader from 'dataloader';
import { and, eq, lte } from 'drizzle-orm';
import { matchAnyText } from '../../db/arrayMatch';
import type { Queryable, Transaction } from '../../db/connection';
import { sessions } from '../../db/schema/accounts';
import { Refusal } from '../../errors';
import { earlier } from '../../services/clock';
import type { Store } from '../../services/context';
import { publish } from '../../services/events';
import { stopSharingEverywhere } from '../presence/sharing';

export interface Session {
  id: string;
  userId: string;
}

const LAPSES_AFTER_MS = 90 * DAY_MS;
// Recording each use would turn every read into a write.
const RECORD_USE_EVERY_MS = HOUR_MS;

const hashToken = (token: string) => hash('sha256', token);

export function bearerToken(header: string | undefined): string | undefined {
  return /^Bearer +(\S+)$/i.exec(header ?? '')?.[1];
}

export async function startSession(db: Queryable, userId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.insert(sessions).values({ tokenHash: hashToken(token), userId, lastUsedAt: now });
  return token;
}

/** Ends one session, or all of the user's, with their sockets and any sharing of position. */
export async function revokeSessions(tx: Transaction, userId: string, sessionId?: string) {
  await tx
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), sessionId ? eq(sessions.id, sessionId) : undefined));
  await publish(tx, 'sessions_revoked', { userId, sessionId });
  await stopSharingEverywhere(tx, userId);
}

export async function clearLapsedSessions({ db, clock }: Store) {
  await db.delete(sessions).where(lte(sessions.lastUsedAt, earlier(clock.now(), LAPSES_AFTER_MS)));
}

export function createSessions({ db, transaction, clock }: Store) {
  const sessionsQuery = db
    .select()
    .from(sessions)
    .where(matchAnyText(sessions.tokenHash, 'tokenHashes'))
    .prepare('sessions_by_token_hash');

  // Look-ups from one event-loop iteration share a query. Nothing is cached, so revocation is immediate.
  const sessionLoader = new DataLoader(
    async (tokenHashes: readonly string[]) => {
      const rows = await sessionsQuery.execute({ tokenHashes });
      return tokenHashes.map((tokenHash) => rows.find((row) => row.tokenHash === tokenHash));
    },
    { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate },
  );

  return {
    async authenticate(token: string | undefined): Promise<Session> {
      const session = token ? await sessionLoader.load(hashToken(token)) : undefined;
      const now = clock.now();
      const idleMs = now.getTime() - (session?.lastUsedAt.getTime() ?? 0);
      if (!session || idleMs >= LAPSES_AFTER_MS) throw new Refusal('unauthenticated');
      if (idleMs >= RECORD_USE_EVERY_MS) {
        await db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, session.id));
      }
      return session;
    },

    signOut: (session: Session, everywhere = false) =>
      transaction((tx) => revokeSessions(tx, session.userId, everywhere ? undefined : session.id)),
  };
}

export type Sessions = ReturnType<typeof createSessions>;
