import type { Message, NewMessage } from '@frutear/core/messages';
import type { FailureCode } from '../i18n/texts/errors';
import { postMessage } from '../lib/api/messages';
import { createClientId } from '../lib/clientId';
import { getFailureCode, isTransientError } from '../lib/errors';
import { createUserStore } from './persistence';

export type MessageContent = Omit<NewMessage, 'clientId'>;

export interface OutboxEntry {
  clientId: string;
  walkId: string;
  content: MessageContent;
  /** `failed` entries are retried automatically. `refused` entries wait for the user. */
  status: 'sending' | 'failed' | 'refused';
  failureCode?: FailureCode;
}

/** Unsent messages, oldest first. */
export const useOutboxStore = createUserStore<{ entries: OutboxEntry[] }>('outbox', {
  entries: [],
});

let isFlushing = false;

const isQueued = (entry: OutboxEntry) => entry.status !== 'refused';

const findNextEntry = () => useOutboxStore.getState().entries.find(isQueued);

function updateEntries(predicate: (entry: OutboxEntry) => boolean, change: Partial<OutboxEntry>) {
  useOutboxStore.setState(({ entries }) => ({
    entries: entries.map((entry) => (predicate(entry) ? { ...entry, ...change } : entry)),
  }));
}

export function enqueueMessage(walkId: string, content: MessageContent) {
  const entry: OutboxEntry = { clientId: createClientId(), walkId, content, status: 'sending' };
  useOutboxStore.setState(({ entries }) => ({ entries: [...entries, entry] }));
}

export function retryEntry(clientId: string) {
  updateEntries((entry) => entry.clientId === clientId, { status: 'sending' });
}

export function removeEntry(clientId: string) {
  useOutboxStore.setState(({ entries }) => ({
    entries: entries.filter((entry) => entry.clientId !== clientId),
  }));
}

/** Posts queued entries one at a time. A transient failure stops the flush, to preserve their order. */
export async function flushOutbox(onSent: (message: Message) => void) {
  if (isFlushing) return;
  isFlushing = true;
  for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
    const { walkId, content, clientId } = entry;
    try {
      onSent(await postMessage(walkId, { ...content, clientId }));
      removeEntry(clientId);
    } catch (error) {
      const failureCode = getFailureCode(error);
      if (isTransientError(error)) {
        updateEntries(isQueued, { status: 'failed', failureCode });
        break;
      }
      updateEntries((other) => other.clientId === clientId, { status: 'refused', failureCode });
    }
  }
  isFlushing = false;
}
