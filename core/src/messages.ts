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
  waveCode: string | null;
  notice: Notice | null;
  createdAt: string;
}

export interface ThreadEvents {
  'message:new': (message: Message) => void;
  wave: (message: Message) => void;
  'message:removed': (removed: { walkId: string; id: string; messageId: string }) => void;
}
