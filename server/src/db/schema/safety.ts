import { REPORT_REASONS } from '@frutear/core/reports';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { creditedToUser, ownedByUser } from './accounts';
import { id, instant } from './columns';
import { trees } from './trees';
import { messages, walks } from './walks';

export const blocks = pgTable(
  'blocks',
  { blockerId: ownedByUser().notNull(), blockedId: ownedByUser().notNull() },
  (block) => [
    primaryKey({ columns: [block.blockerId, block.blockedId] }),
    index('blocks_by_blocked').on(block.blockedId),
    check('blocks_someone_else', sql`${block.blockerId} <> ${block.blockedId}`),
  ],
);

export const reportReason = pgEnum('report_reason', REPORT_REASONS);
export const reportStatus = pgEnum('report_status', ['open', 'upheld', 'dismissed']);

export const reports = pgTable(
  'reports',
  {
    id: id(),
    reporterId: creditedToUser(),
    treeId: uuid().references(() => trees.id, { onDelete: 'cascade' }),
    walkId: uuid().references(() => walks.id, { onDelete: 'cascade' }),
    messageId: uuid().references(() => messages.id, { onDelete: 'cascade' }),
    targetId: uuid()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(tree_id, walk_id, message_id)`),
    reason: reportReason().notNull(),
    status: reportStatus().notNull().default('open'),
    createdAt: instant().notNull(),
  },
  (report) => [
    uniqueIndex('reports_standing')
      .on(report.reporterId, report.targetId)
      .where(sql`${report.status} <> 'dismissed'`),
    index('reports_by_target').on(report.targetId),
    index('reports_by_message').on(report.messageId),
    check(
      'reports_one_target',
      sql`num_nonnulls(${report.treeId}, ${report.walkId}, ${report.messageId}) = 1`,
    ),
  ],
);

export const staffActions = pgTable('staff_actions', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  operator: text().notNull(),
  action: text().notNull(),
  /** What was acted on, unless that is an account. Never a user's own words. */
  subject: text(),
  userId: creditedToUser(),
  createdAt: instant().notNull(),
});
