import type { Message } from '@frutear/core/messages';
import { insertMessage, removeMessage, type Thread } from '@frutear/core/thread';
import type { WalkPage, WalkSummary, WalkUnderReview } from '@frutear/core/walks';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { refreshQueries } from './queryClient';
import { queryKeys } from './queryKeys';

type CachedWalk = WalkSummary | WalkUnderReview;

/** Applies `getChange` to the walk in its detail query and in every cached list. */
export function updateCachedWalk(
  queryClient: QueryClient,
  walkId: string,
  getChange: (walk: WalkSummary) => Partial<WalkSummary>,
) {
  const applyChange = (walk: CachedWalk): CachedWalk =>
    walk.id === walkId && walk.status !== 'hidden' ? { ...walk, ...getChange(walk) } : walk;

  queryClient.setQueryData<CachedWalk>(
    queryKeys.getWalkKey(walkId),
    (walk) => walk && applyChange(walk),
  );
  queryClient.setQueriesData<InfiniteData<WalkPage>>(
    { queryKey: queryKeys.walkLists },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({ ...page, walks: page.walks.map(applyChange) })),
      },
  );
}

export async function refreshWalk(queryClient: QueryClient, walkId: string) {
  void refreshQueries(queryClient, queryKeys.walkLists);
  void refreshQueries(queryClient, queryKeys.getThreadKey(walkId));
  await refreshQueries(queryClient, queryKeys.getWalkKey(walkId));
}

/** Refetches the tree queries, and each cached walk that has `treeId` as a stop. */
export function refreshTree(queryClient: QueryClient, treeId: string) {
  void refreshQueries(queryClient, queryKeys.trees);
  for (const [, walk] of queryClient.getQueriesData<CachedWalk>({
    queryKey: queryKeys.walkDetails,
  })) {
    if (walk && walk.status !== 'hidden' && walk.treeIds.includes(treeId))
      void refreshWalk(queryClient, walk.id);
  }
}

export function addCachedMessage(queryClient: QueryClient, message: Message) {
  const queryKey = queryKeys.getThreadKey(message.walkId);
  const thread = queryClient.getQueryData<Thread>(queryKey);
  if (thread) queryClient.setQueryData(queryKey, insertMessage(thread, message));
  else void refreshQueries(queryClient, queryKey);
}

export function removeCachedMessage(queryClient: QueryClient, walkId: string, messageId: string) {
  queryClient.setQueryData<Thread>(
    queryKeys.getThreadKey(walkId),
    (thread) => thread && removeMessage(thread, messageId),
  );
  // The unread count may change, and an in-flight response may still contain the message.
  void refreshWalk(queryClient, walkId);
}
