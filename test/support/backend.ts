import { createWorld } from './world';

/** Starts the server with its own database, clock, SMTP server and tile source, for client tests. */
export async function startBackend(settings = {}) {
  const world = await createWorld(settings);
  return {
    url: world.url,
    clock: world.clock,
    database: world.database,
    smtp: world.smtp,
    tiles: world.tiles,
    guest: world.guest,
    getModules: () => world.server.modules,
    createUser: world.walker,
    createTree: world.tree,
    createWalk: world.walk,
    createLiveWalk: world.liveWalk,
    importStreets: world.streets,
    sendReports: world.report,
    runConsole: world.console,
    startServer: world.startServer,
    stopServer: world.stopServer,
    startProcess: world.startProcess,
    dispose: world.end,
  };
}
