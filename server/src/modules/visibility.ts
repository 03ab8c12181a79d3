// The one place that decides what a viewer may see. HTTP, sockets and e-mail all ask here.

import { sql, type SQLWrapper } from 'drizzle-orm';
import { blocks, reports } from '../db/schema/safety';
import { trees } from '../db/schema/trees';
import { attendance, messages, walks } from '../db/schema/walks';

/** An id, a placeholder for one, or a column that holds one. */
export type Person = string | SQLWrapper;

// As arrays, PostgreSQL reads these once for a viewer instead of once for each row.
const blockedBy = (viewer: Person) =>
  sql`array(select ${blocks.blockedId} from ${blocks} where ${blocks.blockerId} = ${viewer})`;
const blockersOf = (viewer: Person) =>
  sql`array(select ${blocks.blockerId} from ${blocks} where ${blocks.blockedId} = ${viewer})`;
const reportedBy = (viewer: Person) =>
  sql`array(select ${reports.targetId} from ${reports}
    where ${reports.reporterId} = ${viewer} and ${reports.status} <> 'dismissed')`;

/** Inside walks a block works both ways. */
export const strangersTo = (viewer: Person) =>
  sql<string[]>`(${blockedBy(viewer)} || ${blockersOf(viewer)})`;

export const walkerVisibleTo = (viewer: Person, walker: Person) =>
  sql`((${walker} = any(${strangersTo(viewer)})) is not true)`;

/** Outside walks it works for the blocker alone. */
export const walkerCountsFor = (viewer: Person, walker: Person) =>
  sql`(${walker} <> all(${blockedBy(viewer)}))`;

export const treeOnMap = sql`(${trees.status} = 'visible')`;

const matchBlockedTrees = (viewer: Person) => sql`(${trees.authorId} = any(${blockedBy(viewer)}))`;
const matchReportedTrees = (viewer: Person) => sql`(${trees.id} = any(${reportedBy(viewer)}))`;

export const treeVisibleTo = (viewer: Person) =>
  sql<boolean>`(${treeOnMap} and (${matchBlockedTrees(viewer)} or ${matchReportedTrees(viewer)}) is not true)`;

/** The trees on the map that `treeVisibleTo` excludes, as disjoint conditions that each fit an index. */
export function partitionExcludedTrees(viewer: Person) {
  return {
    blocked: sql`(${treeOnMap} and ${matchBlockedTrees(viewer)})`,
    reportedOnly: sql`(${treeOnMap} and ${matchReportedTrees(viewer)} and ${matchBlockedTrees(viewer)} is not true)`,
  };
}

const walkWelcomes = (viewer: Person) =>
  sql`(${walkerVisibleTo(viewer, walks.organiserId)} and ${walks.id} <> all(${reportedBy(viewer)}))`;

export const walkVisibleTo = (viewer: Person) =>
  sql<boolean>`(${walks.status} = 'visible' and ${walkWelcomes(viewer)})`;

/** Visible, or under review and attended: its attendees are told that much. */
export const walkKnownTo = (viewer: Person) =>
  sql`(${walkWelcomes(viewer)} and (${walks.status} = 'visible' or (${walks.status} = 'hidden' and exists(
    select from ${attendance} where ${attendance.walkId} = ${walks.id} and ${attendance.userId} = ${viewer}))))`;

/** For a viewer who attends the message's walk and can see that walk. */
export const messageVisibleTo = (viewer: Person) =>
  sql`(${messages.status} = 'visible' and ${walkerVisibleTo(viewer, messages.userId)}
    and ${messages.id} <> all(${reportedBy(viewer)}))`;
