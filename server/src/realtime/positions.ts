import { areaReport, positionReport } from '@frutear/core/presence';
import type { Modules } from '../modules';
import { visitArea } from '../modules/presence/areaCount';
import { type PresenceOutlet, WalkPositions } from '../modules/presence/walkPositions';
import type { Sockets, WalkerSocket } from './sockets';

const SWEEP_EVERY_MS = 500;

/** Walk-together and the walker count. Returns how to stop. */
export function relayPositions({ send, receive, inOrder }: Sockets, { context, circles }: Modules) {
  const { events, clock } = context;
  const nowMs = () => clock.now().getTime();
  const liveWalks = new Map<string, WalkPositions>();
  const lastWalkOf = new WeakMap<WalkerSocket, string>();
  const outlet: PresenceOutlet = {
    show: (viewerIds, presence) => send(viewerIds, 'presence', presence),
    hide: (viewerIds, { walkId, userId }) => send(viewerIds, 'presence:gone', { walkId, userId }),
  };

  receive('presence', positionReport, async (socket, report) => {
    const newcomer = lastWalkOf.get(socket) !== report.walkId;
    if (await circles.announce({ ...report, userId: socket.data.userId, newcomer }))
      lastWalkOf.set(socket, report.walkId);
  });

  receive('area:here', areaReport, async (socket, { geohash }) => {
    const area = await visitArea(context, socket.data.userId, geohash);
    if (area) socket.emit('area:count', area);
  });

  events.on('position', ({ newcomer, ...presence }) =>
    inOrder(presence.walkId, async () => {
      const positions =
        liveWalks.get(presence.walkId) ??
        new WalkPositions(await circles.load(presence.walkId), outlet);
      liveWalks.set(presence.walkId, positions);
      positions.record(presence, newcomer, nowMs());
    }),
  );

  // Events come in commit order, so a circle is reloaded before any position that followed its change.
  const reloadCircle = ({ walkId }: { walkId: string }) =>
    inOrder(walkId, async () =>
      liveWalks.get(walkId)?.refresh(nowMs(), await circles.load(walkId)),
    );
  events
    .prependListener('sharers_changed', reloadCircle)
    .prependListener('walk_changed', reloadCircle);
  events.on('deaf', () => liveWalks.clear());

  const sweep = setInterval(() => {
    for (const [walkId, positions] of liveWalks) {
      positions.refresh(nowMs());
      if (positions.isEmpty) liveWalks.delete(walkId);
    }
  }, SWEEP_EVERY_MS);
  return () => clearInterval(sweep);
}
