import type { EventEmitter } from 'node:events';
import type { Presence } from '@frutear/core/presence';
import { sql, type SQLWrapper } from 'drizzle-orm';
import type { Queryable } from '../db/connection';

export const EVENT_CHANNEL = 'frutear';

/** What processes tell each other: ids, or a single position. */
export interface EventPayloads {
  message_posted: { walkId: string; messageId: string };
  /** `onlyFor` is a reporter: the message stays for everyone else. */
  message_removed: { walkId: string; messageId: string; onlyFor?: string };
  /** `formerId` is someone who has just lost their seat, and must hear of it too. */
  walk_changed: { walkId: string; formerId?: string };
  sharers_changed: { walkId: string };
  position: Presence & { newcomer: boolean };
  /** Without a `sessionId`, all of the user's. */
  sessions_revoked: { userId: string; sessionId?: string };
  view_changed: { userId: string };
  tree_changed: { treeId: string };
  species_changed: null;
  streets_changed: null;
  cities_changed: null;
}

export type EventName = keyof EventPayloads;

/** `deaf` and `hearing` bracket a time in which this process may have missed events. */
export type Events = EventEmitter<
  { [Name in EventName]: [EventPayloads[Name]] } & { deaf: []; hearing: [] }
>;

export function encodeEvent<Name extends EventName>(
  name: Name,
  payload: EventPayloads[Name],
): string {
  return JSON.stringify([name, payload]);
}

/** Publishes from within another statement, which saves a round trip. */
export const notification = (encoded: string | SQLWrapper) =>
  sql`pg_notify(${EVENT_CHANNEL}, ${encoded})`;

/** Inside a transaction, the event goes out on commit and not at all on rollback. */
export async function publish<Name extends EventName>(
  db: Queryable,
  name: Name,
  payload: EventPayloads[Name],
) {
  await db.execute(sql`select ${notification(encodeEvent(name, payload))}`);
}
