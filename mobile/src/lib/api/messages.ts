import type { Message, MessagePage, NewMessage } from '@frutear/core/messages';
import { convertPageToRange, type MessageRange } from '@frutear/core/thread';
import { getJson, sendJson } from './http';
import { getWalkPath } from './walks';

const getMessagesPath = (walkId: string) => `${getWalkPath(walkId)}/messages`;

export async function fetchLatestMessages(walkId: string): Promise<MessageRange> {
  const page = await getJson<MessagePage>(getMessagesPath(walkId));
  return convertPageToRange(page, page.lastSeq);
}

export async function fetchOlderMessages(
  walkId: string,
  throughSeq: number,
): Promise<MessageRange> {
  const page = await getJson<MessagePage>(getMessagesPath(walkId), { before: throughSeq + 1 });
  return convertPageToRange(page, throughSeq);
}

/** Fetches every page with `seq > afterSeq`. */
export async function fetchMessagesAfter(walkId: string, afterSeq: number): Promise<MessageRange> {
  const messages: Message[] = [];
  let page: MessagePage;
  do {
    page = await getJson<MessagePage>(getMessagesPath(walkId), {
      after: messages.at(-1)?.seq ?? afterSeq,
    });
    messages.push(...page.messages);
  } while (page.more);
  return { messages, afterSeq, throughSeq: page.lastSeq };
}

export const postMessage = (walkId: string, message: NewMessage) =>
  sendJson<Message>('POST', getMessagesPath(walkId), message);

export const deleteMessage = (walkId: string, messageId: string) =>
  sendJson('DELETE', `${getMessagesPath(walkId)}/${messageId}`);

export const markThreadRead = (walkId: string, seq: number) =>
  sendJson('PUT', `${getMessagesPath(walkId)}/read`, { seq });
