import type { Server as HttpServer } from 'node:http';
import type { AppEvents, ServerEvents } from '@frutear/core/realtime';
import { Server, type Socket } from 'socket.io';
import * as z from 'zod';
import { Refusal } from '../errors';
import type { Modules } from '../modules';
import { bearerToken, type Session } from '../modules/auth/sessions';

type Incoming = Record<keyof AppEvents, (payload: unknown) => void>;
export type WalkerSocket = Socket<Incoming, ServerEvents, never, Session>;

const LARGEST_FRAME_BYTES = 4096;
const MOST_SOCKETS_PER_WALKER = 20;

/** Signed-in sockets, each in a room named by its walker's id. */
export function openSockets(httpServer: HttpServer, { context, sessions }: Modules) {
  const { events, limits, log } = context;
  const io = new Server<Incoming, ServerEvents, never, Session>(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: LARGEST_FRAME_BYTES,
    connectTimeout: 10_000,
    // A dead link on a street with bad signal should be noticed soon, so that polling takes over.
    pingInterval: 15_000,
    pingTimeout: 10_000,
  });

  function socketsIn(room: string): WalkerSocket[] {
    return [...(io.sockets.adapter.rooms.get(room) ?? [])].flatMap(
      (id) => io.sockets.sockets.get(id) ?? [],
    );
  }

  function authenticate({ handshake }: WalkerSocket) {
    const token: unknown = handshake.auth.token;
    return sessions.authenticate(
      typeof token === 'string' ? token : bearerToken(handshake.headers.authorization),
    );
  }

  async function admit(socket: WalkerSocket) {
    socket.data = await authenticate(socket);
    if (!context.isHearing()) throw new Refusal('unavailable');
    if (socketsIn(socket.data.userId).length >= MOST_SOCKETS_PER_WALKER)
      throw new Refusal('rate_limited');
  }

  io.use((socket, next) => {
    admit(socket).then(
      () => next(),
      (error: unknown) => next(new Error(error instanceof Refusal ? error.code : 'unavailable')),
    );
  });
  io.on('connection', (socket) => {
    void socket.join(socket.data.userId);
    // A revocation between the first check and joining the room would have missed this socket.
    authenticate(socket).catch(() => socket.conn.close());
  });

  events.on('sessions_revoked', ({ userId, sessionId }) => {
    for (const socket of socketsIn(userId))
      if (!sessionId || socket.data.id === sessionId) socket.disconnect(true);
  });

  /** After events may have been missed. Apps reconnect by themselves, and catch up when they do. */
  function dropAll() {
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
  }
  events.on('deaf', dropAll);

  const queues = new Map<string, Promise<void>>();

  return {
    io,
    socketsIn,

    send<Name extends keyof ServerEvents>(
      rooms: string[],
      name: Name,
      ...payload: Parameters<ServerEvents[Name]>
    ) {
      const present = rooms.filter((room) => io.sockets.adapter.rooms.has(room));
      // To Socket.IO, no rooms means everyone.
      if (present.length > 0)
        (io.to(present) as { emit(name: Name, ...args: unknown[]): void }).emit(name, ...payload);
    },

    /** Handles an event from apps. One that is malformed or over the rate limit is ignored. */
    receive<Payload>(
      name: keyof AppEvents,
      schema: z.core.$ZodType<Payload>,
      handle: (socket: WalkerSocket, payload: Payload) => Promise<void>,
    ) {
      io.on('connection', (socket) =>
        socket.on(name, async (raw: unknown) => {
          try {
            await limits.socketEvents.spend(socket.data.userId);
            const payload = z.safeParse(schema, raw);
            if (payload.success) await handle(socket, payload.data);
          } catch (failure) {
            if (!(failure instanceof Refusal))
              log.error({ failure, event: name }, 'a socket event failed');
          }
        }),
      );
    },

    /** Runs one walk's deliveries in the order that their events came. */
    inOrder(walkId: string, deliver: () => Promise<void>) {
      const turn = (queues.get(walkId) ?? Promise.resolve())
        .then(deliver)
        .catch((failure: unknown) => {
          log.error({ failure }, 'a delivery failed');
          events.emit('deaf');
        })
        .finally(() => queues.get(walkId) === turn && queues.delete(walkId));
      queues.set(walkId, turn);
    },
  };
}

export type Sockets = ReturnType<typeof openSockets>;
