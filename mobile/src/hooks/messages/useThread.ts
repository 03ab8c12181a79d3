import { mergeRange, type Thread, trimThread } from '@frutear/core/thread';
import { SECOND_MS } from '@frutear/core/time';
import { type QueryClient, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  fetchLatestMessages,
  fetchMessagesAfter,
  fetchOlderMessages,
} from '../../lib/api/messages';
import { PERSISTED_QUERY } from '../../lib/cache/queryClient';
import { queryKeys } from '../../lib/cache/queryKeys';
import { useConnectedSocket } from '../../stores/realtime';

const POLL_INTERVAL_MS = 3 * SECOND_MS;

/** Refetches the whole loaded range, because removals and blocks change older messages too. */
async function syncThread(queryClient: QueryClient, walkId: string): Promise<Thread> {
  const readCachedThread = () => queryClient.getQueryData<Thread>(queryKeys.getThreadKey(walkId));
  const cached = readCachedThread();
  const range = await (cached
    ? fetchMessagesAfter(walkId, cached.afterSeq)
    : fetchLatestMessages(walkId));
  // The socket may have delivered newer messages during the request.
  return mergeRange(readCachedThread(), range);
}

export function useThread(walkId: string) {
  const queryClient = useQueryClient();
  const socket = useConnectedSocket();

  const query = useQuery({
    ...PERSISTED_QUERY,
    queryKey: queryKeys.getThreadKey(walkId),
    queryFn: () => syncThread(queryClient, walkId),
    staleTime: 0,
    refetchInterval: socket ? false : POLL_INTERVAL_MS,
  });

  const olderMutation = useMutation({
    mutationFn: (throughSeq: number) => fetchOlderMessages(walkId, throughSeq),
    onSuccess(range) {
      // The page is dropped if the thread was trimmed meanwhile, because it would leave a gap.
      queryClient.setQueryData<Thread>(queryKeys.getThreadKey(walkId), (thread) =>
        thread?.afterSeq === range.throughSeq ? mergeRange(thread, range) : thread,
      );
    },
  });

  // Trimming on unmount bounds the cost of the next sync.
  useEffect(() => {
    return () => {
      queryClient.setQueryData<Thread>(
        queryKeys.getThreadKey(walkId),
        (thread) => thread && trimThread(thread),
      );
    };
  }, [queryClient, walkId]);

  function loadOlderMessages() {
    const afterSeq = query.data?.afterSeq ?? 0;
    if (afterSeq > 0 && !olderMutation.isPending) olderMutation.mutate(afterSeq);
  }

  return { query, loadOlderMessages, isLoadingOlder: olderMutation.isPending };
}
