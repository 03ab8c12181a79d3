import { randomUUID } from 'node:crypto';
import type { Notice } from '@frutear/core/messages';
import { eq, sql } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/connection';
import { messages, walks } from '../../db/schema/walks';
import { encodeEvent, notification } from '../../services/events';

type Row = typeof messages.$inferSelect;
type Origin = Pick<Row, 'walkId' | 'userId' | 'createdAt'>;
type Content = Pick<Row, 'kind'> & Partial<Pick<Row, 'text' | 'waveCode' | 'notice' | 'clientId'>>;

/**
 * Numbers, stores and announces a message in one statement. It holds the walk's row until it
 * commits, so messages commit, and are announced, in the order of their numbers.
 */
export function createAppender(db: Queryable) {
  const given = (name: keyof Row) => sql`${sql.placeholder(name)}`;
  const numbered = db.$with('numbered').as(
    db
      .update(walks)
      .set({ lastSeq: sql`${walks.lastSeq} + 1` })
      .where(eq(walks.id, given('walkId')))
      .returning({ seq: walks.lastSeq }),
  );
  const statement = db
    .with(numbered)
    .insert(messages)
    .values({
      id: given('id'),
      walkId: given('walkId'),
      seq: sql`(select * from ${numbered})`,
      userId: given('userId'),
      kind: given('kind'),
      text: given('text'),
      waveCode: given('waveCode'),
      notice: given('notice'),
      clientId: given('clientId'),
      createdAt: given('createdAt'),
    })
    .returning({ seq: messages.seq, announced: notification(sql.placeholder('event')) })
    .prepare('append_message');

  return async function append(
    origin: Origin,
    { kind, text = null, waveCode = null, notice = null, clientId = null }: Content,
  ) {
    const message = { id: randomUUID(), ...origin, kind, text, waveCode, notice, clientId };
    const event = encodeEvent('message_posted', { walkId: origin.walkId, messageId: message.id });
    const [stored] = await statement.execute({ ...message, event });
    return { ...message, seq: stored!.seq };
  };
}

export async function postNotice(tx: Transaction, origin: Origin, notice: Notice) {
  await createAppender(tx)(origin, { kind: 'notice', notice });
}
