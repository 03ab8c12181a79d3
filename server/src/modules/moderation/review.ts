import { REPORT_TARGETS } from '@frutear/core/reports';
import { and, between, desc, eq, sql } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/connection';
import { users } from '../../db/schema/accounts';
import { reports, staffActions } from '../../db/schema/safety';
import { nameSuggestions } from '../../db/schema/species';
import { trees } from '../../db/schema/trees';
import { messages, walks } from '../../db/schema/walks';
import { found, OperatorError } from '../../errors';
import type { Store } from '../../services/context';
import { photoPath } from '../photos/photoPath';
import { lockContent } from '../safety/content';

const MESSAGES_EITHER_SIDE = 5;

const said = sql<string>`coalesce(${messages.text}, ${messages.waveCode}, ${messages.notice}->>'code')`;

/** Everything that waits for a moderator, the most reported first. */
export async function reviewQueue({ db }: Store) {
  const reported = await db
    .select({
      id: reports.targetId,
      type: sql<string>`case when ${trees.id} is not null then 'tree' when ${walks.id} is not null then 'walk' else 'message' end`,
      status: sql<string>`coalesce(${trees.status}, ${walks.status}, ${messages.status})`,
      reports: sql<number>`count(*)::int`,
      reasons: sql<string>`string_agg(distinct ${reports.reason}::text, ', ')`,
      content: sql<string>`coalesce(${trees.speciesId}, ${walks.title}, ${said})`,
    })
    .from(reports)
    .leftJoin(trees, eq(trees.id, reports.treeId))
    .leftJoin(walks, eq(walks.id, reports.walkId))
    .leftJoin(messages, eq(messages.id, reports.messageId))
    .where(eq(reports.status, 'open'))
    .groupBy(reports.targetId, trees.id, walks.id, messages.id)
    .orderBy(sql`count(*) desc, min(${reports.createdAt})`);
  const { id, speciesId, name, region, status, createdAt } = nameSuggestions;
  const suggestions = await db
    .select({ id, speciesId, name, region })
    .from(nameSuggestions)
    .where(eq(status, 'pending'))
    .orderBy(createdAt);
  return { reported, suggestions };
}

export async function lockAnyContent(tx: Transaction, id: string) {
  for (const type of REPORT_TARGETS) {
    const item = await lockContent(tx, type, id);
    if (item) return { type, ...item };
  }
  throw new OperatorError(`No tree, walk or message has the id ${id}.`);
}

function threadAround(db: Queryable, walkId: string, seq: number) {
  return db
    .select({
      seq: messages.seq,
      id: messages.id,
      from: users.nickname,
      said,
      status: messages.status,
    })
    .from(messages)
    .leftJoin(users, eq(users.id, messages.userId))
    .where(
      and(
        eq(messages.walkId, walkId),
        between(messages.seq, seq - MESSAGES_EITHER_SIDE, seq + MESSAGES_EITHER_SIDE),
      ),
    )
    .orderBy(messages.seq);
}

const DESCRIBE = {
  async tree(db: Queryable, id: string, dataDir: string) {
    const { speciesId, setting, lat, lng, confirmations, photoId, createdAt } = found(
      (await db.select().from(trees).where(eq(trees.id, id)))[0],
    );
    return {
      details: {
        speciesId,
        setting,
        lat,
        lng,
        confirmations,
        photo: photoId && photoPath(dataDir, photoId),
        createdAt,
      },
    };
  },
  async walk(db: Queryable, id: string) {
    const { title, meetNote, meetLat, meetLng, startsAt, endsAt, cancelledAt, lastSeq } = found(
      (await db.select().from(walks).where(eq(walks.id, id)))[0],
    );
    return {
      details: { title, meetNote, meetLat, meetLng, startsAt, endsAt, cancelledAt },
      thread: await threadAround(db, id, lastSeq),
    };
  },
  async message(db: Queryable, id: string) {
    const { walkId, seq, text, waveCode, createdAt } = found(
      (await db.select().from(messages).where(eq(messages.id, id)))[0],
    );
    return {
      details: { walkId, seq, text, waveCode, createdAt },
      thread: await threadAround(db, walkId, seq),
    };
  },
};

export function showContent({ transaction }: Store, id: string, dataDir: string) {
  return transaction(async (tx) => {
    const { type, status, authorId } = await lockAnyContent(tx, id);
    const [author] = authorId ? await tx.select().from(users).where(eq(users.id, authorId)) : [];
    const { details, ...context } = await DESCRIBE[type](tx, id, dataDir);
    return {
      item: { id, type, status, authorId, author: author?.nickname ?? null, ...details },
      reports: await tx
        .select({
          at: reports.createdAt,
          reason: reports.reason,
          status: reports.status,
          reporterId: reports.reporterId,
        })
        .from(reports)
        .where(eq(reports.targetId, id))
        .orderBy(reports.createdAt),
      ...context,
    };
  });
}

export function recentActions({ db }: Store, limit: number) {
  const { id, createdAt: at, operator, action, subject, userId } = staffActions;
  return db
    .select({ at, operator, action, subject, userId })
    .from(staffActions)
    .orderBy(desc(id))
    .limit(limit);
}
