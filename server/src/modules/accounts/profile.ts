import { randomInt } from 'node:crypto';
import type { Locale } from '@frutear/core/locale';
import type { Me, ProfileChange } from '@frutear/core/profile';
import { and, eq, gt } from 'drizzle-orm';
import type { Queryable } from '../../db/connection';
import { areaVisits, users } from '../../db/schema/accounts';
import { attendance, walks } from '../../db/schema/walks';
import { found, Refusal } from '../../errors';
import type { Store } from '../../services/context';
import { publish } from '../../services/events';
import { requireAllowedText } from '../publicText';

const NICKNAME_FRUITS = [
  'Pitanga',
  'Uvaia',
  'Caju',
  'Ingá',
  'Figo',
  'Amora',
  'Araçá',
  'Cambuci',
  'Goiaba',
  'Jambo',
  'Romã',
  'Acerola',
];

/** All that one walker ever learns of another. */
export const walkerColumns = { id: users.id, nickname: users.nickname, avatar: users.avatar };

const ownColumns = {
  ...walkerColumns,
  email: users.email,
  showInCount: users.showInCount,
  walkEmails: users.walkEmails,
  locale: users.locale,
};

/** The account of an address that has just been proved, made now if it is new. */
export async function openAccount(
  db: Queryable,
  email: string,
  locale: Locale,
  now: Date,
): Promise<Me> {
  const nickname = `${NICKNAME_FRUITS[randomInt(NICKNAME_FRUITS.length)]} ${randomInt(1, 100)}`;
  const [account] = await db
    .insert(users)
    .values({ email, nickname, locale, createdAt: now })
    // The idle update locks the row, so a suspension cannot slip in before the session exists.
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning({ ...ownColumns, suspendedAt: users.suspendedAt });
  const { suspendedAt, ...me } = found(account);
  if (suspendedAt) throw new Refusal('account_suspended');
  return me;
}

export async function readProfile({ db }: Store, userId: string): Promise<Me> {
  const [me] = await db.select(ownColumns).from(users).where(eq(users.id, userId));
  return found(me);
}

export async function changeProfile(
  store: Store,
  userId: string,
  change: ProfileChange,
): Promise<Me> {
  if (Object.keys(change).length === 0) return readProfile(store, userId);
  requireAllowedText({ nickname: change.nickname });
  return store.transaction(async (tx) => {
    const [me] = await tx
      .update(users)
      .set(change)
      .where(eq(users.id, userId))
      .returning(ownColumns);
    if (change.showInCount === false)
      await tx.delete(areaVisits).where(eq(areaVisits.userId, userId));
    if (change.nickname || change.avatar) {
      const rosters = await tx
        .select({ walkId: walks.id })
        .from(attendance)
        .innerJoin(walks, eq(walks.id, attendance.walkId))
        .where(and(eq(attendance.userId, userId), gt(walks.endsAt, store.clock.now())));
      for (const roster of rosters) await publish(tx, 'walk_changed', roster);
    }
    return found(me);
  });
}
