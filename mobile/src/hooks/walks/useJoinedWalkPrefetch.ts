import { HOUR_MS } from '@frutear/core/time';
import { useQueries } from '@tanstack/react-query';
import { getWalkQueryOptions } from './useWalk';
import { useWalkList } from './useWalkList';

/** Keeps the details of joined walks cached, so that they open offline. */
export function useJoinedWalkPrefetch() {
  const { walks = [] } = useWalkList('going');
  useQueries({
    queries: walks.map(({ id }) => ({
      ...getWalkQueryOptions(id),
      staleTime: HOUR_MS,
      notifyOnChangeProps: [],
    })),
  });
}
