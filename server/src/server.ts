import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import type { Config } from './config';
import { OperatorError } from './errors';
import { createHttpApp } from './http';
import { createHttpServer } from './httpServer';
import { createModules } from './modules';
import { startBackgroundWork } from './modules/background';
import { relayPositions } from './realtime/positions';
import { openSockets } from './realtime/sockets';
import { relayUpdates } from './realtime/updates';
import { openStore, type Services } from './services/context';
import { createLimits } from './services/limits';
import { startListener } from './services/listener';

const DRAIN_MS = 10_000;

export async function startServer(config: Config, services: Services) {
  const store = await openStore(config.DATABASE_URL, services, 'server');
  const listener = await startListener(config.DATABASE_URL, services.log);
  const keyOf = (text: string) =>
    createHmac('sha256', config.SECRET_KEY).update(text).digest('base64url');
  const { events, isHearing } = listener;
  const modules = createModules({
    ...store,
    ...services,
    config,
    events,
    isHearing,
    keyOf,
    limits: createLimits(store.pool, keyOf),
  });

  const httpServer = createHttpServer(createHttpApp(modules));
  const sockets = openSockets(httpServer, modules);
  relayUpdates(sockets, modules);
  const stopPositions = relayPositions(sockets, modules);

  /** Takes no new requests, lets those under way finish, then lets go of everything. */
  async function stop() {
    stopPositions();
    const closeFinished = setInterval(() => httpServer.closeIdleConnections(), 50);
    const giveUp = setTimeout(() => httpServer.closeAllConnections(), DRAIN_MS);
    await sockets.io.close();
    clearInterval(closeFinished);
    clearTimeout(giveUp);
    await listener.stop();
    await modules.signIn.stop();
    await store.close();
  }

  try {
    await once(httpServer.listen(config.PORT, config.HOST), 'listening');
  } catch (error) {
    await stop();
    throw new OperatorError(`Cannot listen at HOST and PORT (${String(error)}).`);
  }
  await startBackgroundWork(modules);
  return { modules, stop };
}

export type RunningServer = Awaited<ReturnType<typeof startServer>>;
