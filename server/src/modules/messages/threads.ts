import {
  type Message,
  type MessagePage,
  MESSAGES_PER_PAGE,
  type NewMessage,
} from '@frutear/core/messages';
import { threadIsOpen } from '@frutear/core/walkState';
import { and, asc, desc, eq, getTableColumns, gt, lt, type SQL, sql } from 'drizzle-orm';
import { brokenConstraint } from '../../db/failures';
import { users } from '../../db/schema/accounts';
import { attendance, messages, walks } from '../../db/schema/walks';
import { found, Refusal } from '../../errors';
import type { Context } from '../../services/context';
import { requireAllowedText } from '../publicText';
import { messageVisibleTo, walkKnownTo, walkVisibleTo } from '../visibility';
import { requireNotUnderReview, seatOf } from '../walks/access';
import { createAppender } from './append';
import { setMessageStatus } from './messageStatus';

const viewer = sql.placeholder('viewerId');
const walk = sql.placeholder('walkId');

const { status: _status, ...shownColumns } = getTableColumns(messages);
const author = { nickname: users.nickname, avatar: users.avatar };
const withAuthor = { ...shownColumns, author };

function shownTo(
  viewerId: string | null,
  row: Omit<Message, 'createdAt'> & { createdAt: Date },
): Message {
  return {
    ...row,
    clientId: row.userId === viewerId ? row.clientId : null,
    createdAt: row.createdAt.toISOString(),
  };
}

export function createThreads({ db, transaction, clock, limits }: Context) {
  const append = createAppender(db);
  const select = (which: SQL | undefined) =>
    db
      .select(withAuthor)
      .from(messages)
      .leftJoin(users, eq(users.id, messages.userId))
      .where(which);

  const { startsAt, endsAt, cancelledAt, status, lastSeq } = walks;
  const seatQuery = db
    .select({ startsAt, endsAt, cancelledAt, status, lastSeq, author })
    .from(walks)
    .leftJoin(attendance, seatOf(viewer, walks.id))
    .leftJoin(users, eq(users.id, attendance.userId))
    .where(and(eq(walks.id, walk), walkKnownTo(viewer)))
    .prepare('thread_seat');

  const pageQuery = (order: typeof asc) =>
    select(
      and(
        eq(messages.walkId, walk),
        gt(messages.seq, sql.placeholder('after')),
        lt(messages.seq, sql.placeholder('before')),
        messageVisibleTo(viewer),
      ),
    )
      .orderBy(order(messages.seq))
      .limit(MESSAGES_PER_PAGE + 1);
  const forwards = pageQuery(asc).prepare('thread_forwards');
  const backwards = pageQuery(desc).prepare('thread_backwards');

  const mayRead = and(
    eq(attendance.walkId, messages.walkId),
    walkVisibleTo(attendance.userId),
    messageVisibleTo(attendance.userId),
  );
  const deliveryQuery = db
    .select({
      ...withAuthor,
      readerIds: sql<
        string[]
      >`to_json(array(select ${attendance.userId} from ${attendance} where ${mayRead}))`,
    })
    .from(messages)
    .innerJoin(walks, eq(walks.id, messages.walkId))
    .leftJoin(users, eq(users.id, messages.userId))
    .where(eq(messages.id, sql.placeholder('messageId')))
    .prepare('message_delivery');

  async function requireSeat(viewerId: string, walkId: string) {
    const thread = found((await seatQuery.execute({ viewerId, walkId }))[0]);
    if (!thread.author) throw new Refusal('forbidden');
    requireNotUnderReview(thread);
    return thread;
  }

  async function page(
    viewerId: string,
    walkId: string,
    range: { after?: number; before?: number },
  ): Promise<MessagePage> {
    const thread = await requireSeat(viewerId, walkId);
    const bounds = {
      after: range.after ?? 0,
      before: Math.min(range.before ?? Infinity, thread.lastSeq + 1),
    };
    const rows = await (range.after === undefined ? backwards : forwards).execute({
      viewerId,
      walkId,
      ...bounds,
    });
    return {
      messages: rows
        .slice(0, MESSAGES_PER_PAGE)
        .sort((a, b) => a.seq - b.seq)
        .map((row) => shownTo(viewerId, row)),
      more: rows.length > MESSAGES_PER_PAGE,
      lastSeq: thread.lastSeq,
    };
  }

  async function post(userId: string, walkId: string, message: NewMessage): Promise<Message> {
    const thread = await requireSeat(userId, walkId);
    try {
      if (!threadIsOpen(thread, clock.now().getTime())) throw new Refusal('thread_closed');
      requireAllowedText({ text: message.text });
      await limits.messages.spend(userId);
      const stored = await append(
        { walkId, userId, createdAt: clock.now() },
        { kind: message.waveCode ? 'wave' : 'text', ...message },
      );
      return shownTo(userId, { ...stored, author: thread.author });
    } catch (error) {
      // A repeat gets the first result, even if a new message would now be refused.
      const mayBeRepeat =
        error instanceof Refusal || brokenConstraint(error) === 'messages_by_client_id';
      if (!mayBeRepeat || !message.clientId) throw error;
      const [first] = await select(
        and(
          eq(messages.userId, userId),
          eq(messages.walkId, walkId),
          eq(messages.clientId, message.clientId),
        ),
      );
      if (!first) throw error;
      return shownTo(userId, first);
    }
  }

  /** A message that the viewer can see in a thread that they can read. */
  async function findVisible(viewerId: string, messageId: string) {
    const message = found(
      (await select(and(eq(messages.id, messageId), messageVisibleTo(viewerId))))[0],
    );
    const [thread] = await seatQuery.execute({ viewerId, walkId: message.walkId });
    return found(thread?.author && thread.status === 'visible' ? message : undefined);
  }

  async function remove(userId: string, walkId: string, messageId: string) {
    await requireSeat(userId, walkId);
    const message = await findVisible(userId, messageId);
    if (message.userId !== userId || message.kind === 'notice') throw new Refusal('forbidden');
    await transaction((tx) => setMessageStatus(tx, messageId, 'deleted'));
  }

  async function markRead(userId: string, walkId: string, seq: number) {
    const readSeq = Math.min(seq, (await requireSeat(userId, walkId)).lastSeq);
    await db
      .update(attendance)
      .set({ readSeq })
      .where(and(seatOf(userId, walkId), lt(attendance.readSeq, readSeq)));
  }

  /** Who may read a new message at this moment: its sender's copy, and everyone else's. */
  async function deliveries(messageId: string): Promise<{ to: string[]; message: Message }[]> {
    return (await deliveryQuery.execute({ messageId })).flatMap(({ readerIds, ...row }) => [
      { to: readerIds.filter((id) => id !== row.userId), message: shownTo(null, row) },
      { to: readerIds.filter((id) => id === row.userId), message: shownTo(row.userId, row) },
    ]);
  }

  return { page, post, findVisible, remove, markRead, deliveries };
}

export type Threads = ReturnType<typeof createThreads>;
