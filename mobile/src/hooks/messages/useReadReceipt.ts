import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { markThreadRead } from '../../lib/api/messages';
import { updateCachedWalk } from '../../lib/cache/walkCache';
import { useRealtimeStore } from '../../stores/realtime';
import { useIsAppActive } from '../useIsAppActive';
import { useIsOnline } from '../useIsOnline';

/** Marks the thread as read through `newestSeq` while it is on screen. */
export function useReadReceipt(walkId: string, newestSeq: number, unreadCount: number) {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const isVisible = isFocused && isAppActive;

  const { mutate } = useMutation({
    mutationFn: (seq: number) => markThreadRead(walkId, seq),
    meta: { hasOwnErrorDisplay: true },
    onSuccess: () => updateCachedWalk(queryClient, walkId, () => ({ unreadCount: 0 })),
  });

  useEffect(() => {
    if (!isVisible) return;
    useRealtimeStore.setState({ visibleThreadWalkId: walkId });
    return () => useRealtimeStore.setState({ visibleThreadWalkId: null });
  }, [isVisible, walkId]);

  // `unreadCount` is a dependency because a walk refetch can overtake the receipt and restore it.
  useEffect(() => {
    if (isVisible && isOnline && newestSeq > 0) mutate(newestSeq);
  }, [isVisible, isOnline, newestSeq, unreadCount, mutate]);
}
