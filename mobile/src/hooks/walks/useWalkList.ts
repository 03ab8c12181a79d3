import { MINUTE_MS } from '@frutear/core/time';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchNearbyWalks, fetchOwnWalks } from '../../lib/api/walks';
import { PERSISTED_QUERY } from '../../lib/cache/queryClient';
import { queryKeys } from '../../lib/cache/queryKeys';
import { roundPoint } from '../../lib/map/viewport';
import { useConnectedSocket } from '../../stores/realtime';
import { useWalkerStore } from '../../stores/walker';
import { WALK_POLL_INTERVAL_MS } from './useWalk';

export const WALK_FILTERS = ['nearby', 'going', 'past'] as const;
export type WalkFilter = (typeof WALK_FILTERS)[number];

export function useWalkList(filter: WalkFilter) {
  const socket = useConnectedSocket();
  const walkerPosition = useWalkerStore((state) => state.position);
  // About 1 km of precision is enough for the 15 km search radius.
  const searchCenter = roundPoint(walkerPosition, 2);
  const isNearby = filter === 'nearby';

  const query = useInfiniteQuery({
    ...(!isNearby && PERSISTED_QUERY),
    queryKey: queryKeys.getWalkListKey(filter, isNearby ? searchCenter : undefined),
    queryFn: ({ pageParam }) =>
      isNearby ? fetchNearbyWalks(searchCenter, pageParam) : fetchOwnWalks(filter, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    // No socket event announces a new walk, or that a walk has moved from "going" to "past".
    refetchInterval: socket ? MINUTE_MS : WALK_POLL_INTERVAL_MS,
  });
  const walks = useMemo(() => query.data?.pages.flatMap((page) => page.walks), [query.data]);
  return { query, walks };
}

export function useUnreadCount(): number {
  const { walks: goingWalks = [] } = useWalkList('going');
  const { walks: pastWalks = [] } = useWalkList('past');
  // A walk is briefly in both lists when it ends.
  const walksById = new Map([...goingWalks, ...pastWalks].map((walk) => [walk.id, walk]));
  return [...walksById.values()].reduce(
    (sum, walk) => sum + (walk.status === 'hidden' ? 0 : walk.unreadCount),
    0,
  );
}
