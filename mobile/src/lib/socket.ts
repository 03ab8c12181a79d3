import type { AppEvents, ServerEvents } from '@frutear/core/realtime';
import { io, type Socket } from 'socket.io-client';
import { API_URL } from './config';

export type RealtimeSocket = Socket<ServerEvents, AppEvents>;

const MAX_RECONNECT_DELAY_MS = 10_000;

/** Connects with `token`, and reconnects with backoff until `closeSocket` is called. */
export function openSocket(token: string, onTokenRejected: () => void) {
  const socket: RealtimeSocket = io(API_URL, {
    transports: ['websocket'],
    // Browsers cannot set handshake headers, and send `auth` instead.
    extraHeaders: { Authorization: `Bearer ${token}` },
    auth: { token },
    reconnectionDelay: 500,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    forceNew: true,
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO does not reconnect after a server-side disconnect or a refused handshake.
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') retryTimer = setTimeout(() => socket.connect());
  });
  socket.on('connect_error', ({ message }) => {
    if (message === 'unauthenticated') onTokenRejected();
    else if (!socket.active)
      retryTimer = setTimeout(() => socket.connect(), MAX_RECONNECT_DELAY_MS);
  });

  function closeSocket() {
    clearTimeout(retryTimer);
    socket.removeAllListeners().disconnect();
  }

  return { socket, closeSocket };
}
