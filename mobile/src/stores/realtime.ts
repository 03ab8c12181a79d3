import type { RealtimeSocket } from '../lib/socket';
import { createSessionStore } from './persistence';

interface RealtimeState {
  /** Null while disconnected. */
  socket: RealtimeSocket | null;
  /** The walk whose thread is on screen. */
  visibleThreadWalkId: string | null;
}

export const useRealtimeStore = createSessionStore<RealtimeState>({
  socket: null,
  visibleThreadWalkId: null,
});

export const useConnectedSocket = () => useRealtimeStore((state) => state.socket);
