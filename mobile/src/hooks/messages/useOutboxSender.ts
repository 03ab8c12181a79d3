import { SECOND_MS } from '@frutear/core/time';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { addCachedMessage } from '../../lib/cache/walkCache';
import { flushOutbox, useOutboxStore } from '../../stores/outbox';
import { useIsOnline } from '../useIsOnline';

const RETRY_INTERVAL_MS = 5 * SECOND_MS;

/** Flushes the outbox when a message is queued, when connectivity changes, and periodically. */
export function useOutboxSender() {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const hasSendingEntries = useOutboxStore(({ entries }) =>
    entries.some(({ status }) => status === 'sending'),
  );

  useEffect(() => {
    const sendEntries = () => void flushOutbox((message) => addCachedMessage(queryClient, message));
    sendEntries();
    const timer = setInterval(sendEntries, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [queryClient, isOnline, hasSendingEntries]);
}
