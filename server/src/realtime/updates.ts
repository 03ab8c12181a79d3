import { idField } from '@frutear/core/fields';
import * as z from 'zod';
import type { Modules } from '../modules';
import { attendeeIds } from '../modules/walks/access';
import type { Sockets } from './sockets';

const WATCHING = 'watching ';

/** Passes messages and changes on to the sockets that may know of them. */
export function relayUpdates(
  { io, send, receive, inOrder, socketsIn }: Sockets,
  { context, threads, walkViews }: Modules,
) {
  const { db, events } = context;

  events.on('message_posted', ({ walkId, messageId }) =>
    inOrder(walkId, async () => {
      for (const { to, message } of await threads.deliveries(messageId))
        send(to, message.kind === 'wave' ? 'wave' : 'message:new', message);
    }),
  );

  events.on('message_removed', ({ walkId, messageId, onlyFor }) =>
    inOrder(walkId, async () => {
      send(onlyFor ? [onlyFor] : await attendeeIds(db, walkId), 'message:removed', {
        walkId,
        messageId,
      });
    }),
  );

  events.on('walk_changed', ({ walkId, formerId }) =>
    inOrder(walkId, async () => {
      const watchers = WATCHING + walkId;
      send(
        [...(await attendeeIds(db, walkId)), ...(formerId ? [formerId] : []), watchers],
        'walk:changed',
        { walkId },
      );
      for (const socket of socketsIn(watchers)) {
        if (!(await walkViews.isKnown(socket.data.userId, walkId))) await socket.leave(watchers);
      }
    }),
  );

  receive('walk:watch', z.object({ walkId: idField }), async (socket, { walkId }) => {
    if (!(await walkViews.isKnown(socket.data.userId, walkId))) return;
    for (const room of socket.rooms) if (room.startsWith(WATCHING)) void socket.leave(room);
    await socket.join(WATCHING + walkId);
  });

  events.on('view_changed', ({ userId }) => send([userId], 'refresh'));
  events.on('tree_changed', (change) => io.emit('tree:changed', change));
  events.on('species_changed', () => io.emit('species:changed'));
}
