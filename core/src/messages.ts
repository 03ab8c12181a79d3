import * as z from 'zod/mini';
import { clientIdField, textField } from './fields';
import type { Walker } from './profile';

/** What the server itself says in a thread. A `joined` notice's author is the one who joined. */
export type Notice =
  | { code: 'time_changed'; startsAt: string; endsAt: string; utcOffsetMin: number }
  | { code: 'place_changed' | 'route_changed' | 'cancelled' | 'ended_early' | 'joined' };

export interface Message {
  id: string;
  walkId: string;
  seq: number;
  userId: string | null;
  author: Omit<Walker, 'id'> | null;
  kind: 'text' | 'wave' | 'notice';
  text: string | null;
  waveCode: WaveCode | null;
  notice: Notice | null;
  /** Given to the sender alone. */
  clientId: string | null;
  createdAt: string;
}

export interface ThreadEvents {
  'message:new': (message: Message) => void;
  wave: (message: Message) => void;
  'message:removed': (removed: { walkId: string; messageId: string }) => void;
}

export const MESSAGE_MAX_LENGTH = 280;
export const MESSAGES_PER_PAGE = 100;

export const WAVE_CODES = [
  'on_my_way',
  'running_late',
  'here',
  'wait_for_me',
  'found_fruit',
  'need_a_bag',
  'heading_home',
  'thanks',
] as const;
export type WaveCode = (typeof WAVE_CODES)[number];

export const newMessage = z
  .object({
    text: z.optional(textField(1, MESSAGE_MAX_LENGTH)),
    waveCode: z.optional(z.enum(WAVE_CODES, `expected one of ${WAVE_CODES.join(', ')}`)),
    clientId: z.optional(clientIdField),
  })
  .check(
    z.refine(({ text, waveCode }) => !text !== !waveCode, {
      path: ['text'],
      error: 'expected either text or waveCode',
    }),
  );
export type NewMessage = z.output<typeof newMessage>;

export interface MessagePage {
  /** Oldest first. */
  messages: Message[];
  /** Whether there are more in the direction that was asked for. */
  more: boolean;
  /** The thread's newest `seq` when the page was read. */
  lastSeq: number;
}
