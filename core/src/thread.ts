import { type Message, type MessagePage, MESSAGES_PER_PAGE } from './messages';

/** The part of a walk's thread that a client has loaded. */
export interface Thread {
  /** Sorted by `seq`, without duplicates. */
  messages: Message[];
  /** Messages with `seq <= afterSeq` are not loaded. 0 means that the thread is complete. */
  afterSeq: number;
}

/** Every visible message with `afterSeq < seq <= throughSeq`, as read from the server. */
export interface MessageRange extends Thread {
  throughSeq: number;
}

/** Converts a page that was read backwards from `throughSeq`. */
export function convertPageToRange(page: MessagePage, throughSeq: number): MessageRange {
  const [oldest] = page.messages;
  const afterSeq = page.more && oldest ? oldest.seq - 1 : 0;
  return { messages: page.messages, afterSeq, throughSeq };
}

/** Replaces the messages inside `range`, which drops those that the server no longer returns. */
export function mergeRange(thread: Thread | undefined, range: MessageRange): Thread {
  const loaded = thread?.messages ?? [];
  return {
    messages: [
      ...loaded.filter(({ seq }) => seq <= range.afterSeq),
      ...range.messages,
      ...loaded.filter(({ seq }) => seq > range.throughSeq),
    ],
    afterSeq: Math.min(thread?.afterSeq ?? Infinity, range.afterSeq),
  };
}

export function insertMessage(thread: Thread, message: Message): Thread {
  if (message.seq <= thread.afterSeq) return thread;
  return mergeRange(thread, {
    messages: [message],
    afterSeq: message.seq - 1,
    throughSeq: message.seq,
  });
}

export function removeMessage(thread: Thread, messageId: string): Thread {
  return { ...thread, messages: thread.messages.filter(({ id }) => id !== messageId) };
}

/** Keeps the newest page of messages. */
export function trimThread(thread: Thread): Thread {
  const newestDropped = thread.messages.at(-MESSAGES_PER_PAGE - 1);
  if (!newestDropped) return thread;
  return { messages: thread.messages.slice(-MESSAGES_PER_PAGE), afterSeq: newestDropped.seq };
}
