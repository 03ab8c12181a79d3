import { SECOND_MS } from '@frutear/core/time';
import { walkStateAt, type WalkTimes } from '@frutear/core/walkState';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { fetchWalk } from '../../lib/api/walks';
import { PERSISTED_QUERY } from '../../lib/cache/queryClient';
import { queryKeys } from '../../lib/cache/queryKeys';
import { getServerTimeMs } from '../../lib/serverTime';
import { useConnectedSocket } from '../../stores/realtime';
import { useClockValue } from '../useClockValue';

export const WALK_POLL_INTERVAL_MS = 10 * SECOND_MS;

export function getWalkQueryOptions(walkId: string) {
  return queryOptions({
    ...PERSISTED_QUERY,
    queryKey: queryKeys.getWalkKey(walkId),
    queryFn: () => fetchWalk(walkId),
  });
}

export function useWalk(walkId: string) {
  const socket = useConnectedSocket();
  return useQuery({
    ...getWalkQueryOptions(walkId),
    staleTime: 0,
    refetchInterval: socket ? false : WALK_POLL_INTERVAL_MS,
  });
}

/** The walk's state by the server's clock. It changes at `startsAt` and `endsAt` without a refetch. */
export function useWalkState(walk: WalkTimes) {
  return useClockValue(() => walkStateAt(walk, getServerTimeMs()));
}
