import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { updateSharing } from '../../lib/api/walks';
import { isTransientError } from '../../lib/errors';
import { useSharingHistoryStore, useSharingStore } from '../../stores/sharing';
import { useIsOnline } from '../useIsOnline';

/** Serializes the start and stop requests, so that they reach the server in order. */
export const SHARING_MUTATION_SCOPE = { id: 'sharing' };

/** Clears the server's `sharing` flag of a walk that this device no longer publishes to. */
export async function clearServerSharing() {
  const { enabledWalkId } = useSharingHistoryStore.getState();
  if (!enabledWalkId || enabledWalkId === useSharingStore.getState().walkId) return;
  try {
    await updateSharing(enabledWalkId, false);
  } catch (error) {
    // Any other refusal means that the user no longer attends the walk.
    if (isTransientError(error)) throw error;
  }
  useSharingHistoryStore.setState({ enabledWalkId: null });
}

/** Sharing stops on the device immediately. This tells the server, also after an outage or a restart. */
export function useSharingCleanup() {
  const isOnline = useIsOnline();
  const isSharing = useSharingStore((state) => state.walkId !== null);
  const { mutate } = useMutation({
    scope: SHARING_MUTATION_SCOPE,
    mutationFn: clearServerSharing,
    retry: 2,
    meta: { hasOwnErrorDisplay: true },
  });
  useEffect(() => {
    if (isOnline && !isSharing) mutate();
  }, [isOnline, isSharing, mutate]);
}
