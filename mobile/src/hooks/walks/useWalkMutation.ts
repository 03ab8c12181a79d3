import { useMutation, useQueryClient } from '@tanstack/react-query';
import { refreshWalk } from '../../lib/cache/walkCache';

/** A mutation that refetches the walk afterwards. A refusal also means that the cached walk is stale. */
export function useWalkMutation<Variables = void>(
  walkId: string,
  sendRequest: (walkId: string, variables: Variables) => Promise<unknown>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(walkId, variables),
    onSettled: () => void refreshWalk(queryClient, walkId),
  });
}
