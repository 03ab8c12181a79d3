import type { Message } from '@frutear/core/messages';
import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect, useRef } from 'react';
import { refreshQueries, refreshVisibleContent } from '../lib/cache/queryClient';
import {
  addCachedMessage,
  refreshTree,
  refreshWalk,
  removeCachedMessage,
  updateCachedWalk,
} from '../lib/cache/walkCache';
import { checkServerHealth } from '../lib/connectivity';
import { openSocket, type RealtimeSocket } from '../lib/socket';
import { showToast } from '../lib/toast';
import { useRealtimeStore } from '../stores/realtime';
import { endSession } from '../stores/session';
import { clearPresences, recordPresence, removePresence } from '../stores/sharing';
import { useCurrentUser } from './account/useCurrentUser';
import { useIsAppActive } from './useIsAppActive';
import { useIsOnline } from './useIsOnline';

function bindConnectionEvents(socket: RealtimeSocket, queryClient: QueryClient) {
  socket.on('connect', () => {
    // Events may have been missed while disconnected.
    clearPresences();
    void refreshQueries(queryClient);
    void checkServerHealth();
    useRealtimeStore.setState({ socket });
  });
  socket.on('disconnect', () => {
    useRealtimeStore.setState({ socket: null });
    void checkServerHealth();
  });
}

function bindCacheEvents(socket: RealtimeSocket, queryClient: QueryClient) {
  socket.on('message:removed', ({ walkId, messageId }) =>
    removeCachedMessage(queryClient, walkId, messageId),
  );
  socket.on('walk:changed', ({ walkId }) => void refreshWalk(queryClient, walkId));
  socket.on('tree:changed', ({ treeId }) => refreshTree(queryClient, treeId));
  socket.on('species:changed', () => void refreshQueries(queryClient));
  socket.on('refresh', () => void refreshVisibleContent(queryClient));
}

/** Holds the session's socket and applies its events to the query cache and the stores. */
export function useRealtime(token: string, openThread: (walkId: string) => void) {
  const queryClient = useQueryClient();
  const userId = useCurrentUser().id;
  const socketRef = useRef<RealtimeSocket>(null);

  useEffect(() => {
    function handleMessage(message: Message) {
      const { walkId, waveCode, author } = message;
      addCachedMessage(queryClient, message);
      if (message.userId === userId || useRealtimeStore.getState().visibleThreadWalkId === walkId)
        return;
      updateCachedWalk(queryClient, walkId, ({ unreadCount }) => ({
        unreadCount: unreadCount + 1,
      }));
      if (waveCode && author)
        showToast(`${author.nickname}: ${t(`messages.waves.${waveCode}`)}`, () =>
          openThread(walkId),
        );
    }

    const { socket, closeSocket } = openSocket(token, () => void endSession('revoked'));
    socketRef.current = socket;
    bindConnectionEvents(socket, queryClient);
    bindCacheEvents(socket, queryClient);
    socket.on('message:new', handleMessage).on('wave', handleMessage);
    socket.on('presence', recordPresence).on('presence:gone', removePresence);
    return closeSocket;
  }, [token, userId, queryClient, openThread]);

  // Skips the remaining backoff delay when the app resumes or the network returns.
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const canConnect = isOnline && isAppActive;
  const couldConnect = useRef(canConnect);
  useEffect(() => {
    const socket = socketRef.current;
    if (canConnect && !couldConnect.current && socket?.disconnected) socket.disconnect().connect();
    couldConnect.current = canConnect;
  }, [canConnect]);
}
