import { SAO_PAULO, WALKING_SPEED_MPS } from '@frutear/core/geo';
import { WAVE_CODES } from '@frutear/core/messages';
import { pointAlong } from '@frutear/core/path';
import { AREA_GEOHASH_LENGTH, PUBLISH_EVERY_MS } from '@frutear/core/presence';
import { SECOND_MS } from '@frutear/core/time';
import type { Walk } from '@frutear/core/walks';
import { startSession } from '@frutear/server/modules/auth/sessions';
import type { Context } from '@frutear/server/services/context';
import axios from 'axios';
import ngeohash from 'ngeohash';
import { io } from 'socket.io-client';

const SPACING_M = 70;
const WAVE_EVERY_TICKS = 30;

/** Simulated attendees, who pace the live walk's route and wave, through the API as an app would. */
export async function startCompanions(
  { db, clock, config }: Context,
  walkId: string,
  userIds: string[],
) {
  const baseURL = config.PUBLIC_URL;
  for (const [index, userId] of userIds.entries()) {
    const token = await startSession(db, userId, clock.now());
    const api = axios.create({
      baseURL: `${baseURL}/walks/${walkId}`,
      headers: { Authorization: `Bearer ${token}` },
    });
    const socket = io(baseURL, { transports: ['websocket'], auth: { token }, forceNew: true });
    let ticks = 0;

    async function step() {
      const { data: walk } = await api.get<Walk>('');
      if (!walk.sharing) await api.put('/sharing', { sharing: true });
      const walkedM =
        ((index + 1) * SPACING_M + (ticks++ * PUBLISH_EVERY_MS * WALKING_SPEED_MPS) / SECOND_MS) %
        (2 * walk.distanceM);
      const { lat, lng } = pointAlong(walk.path, Math.min(walkedM, 2 * walk.distanceM - walkedM));
      socket.emit('presence', { walkId, lat, lng });
      socket.emit('area:here', {
        geohash: ngeohash.encode(SAO_PAULO.lat, SAO_PAULO.lng, AREA_GEOHASH_LENGTH),
      });
      if (ticks % WAVE_EVERY_TICKS === 6 + index * 10) {
        await api.post('/messages', {
          waveCode:
            WAVE_CODES[(index + Math.ceil(ticks / WAVE_EVERY_TICKS) * 3) % WAVE_CODES.length],
        });
      }
    }

    // Once the walk ends, or the companion is taken out of it, the API refuses and they go home.
    const stepOrLeave = () => step().catch(() => clearInterval(pacing));
    const pacing: NodeJS.Timeout = setInterval(stepOrLeave, PUBLISH_EVERY_MS);
    await stepOrLeave();
  }
}
