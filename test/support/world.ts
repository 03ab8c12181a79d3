import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseConfig } from '@frutear/server/config';
import { startServer } from '@frutear/server/server';
import { createLog } from '@frutear/server/services/log';
import { smtpMailer } from '@frutear/server/services/mailer';
import { httpTileSource } from '@frutear/server/services/tileSource';
import getPort from 'get-port';
import { apiClient } from './client';
import { createTestDatabase } from './database';
import { makers } from './makers';
import { runEntry } from './processes';
import { startSmtp } from './smtp';
import { startTileServer } from './tileServer';

function movableClock() {
  let aheadMs = 0;
  return {
    now: () => new Date(Date.now() + aheadMs),
    advance: (ms) => (aheadMs += ms),
    set: (instant) => (aheadMs = new Date(instant).getTime() - Date.now()),
  };
}

/** The real server on a database of its own, handed a movable clock, and local SMTP and tile servers. */
export async function createWorld(moreSettings = {}) {
  const [database, smtp, tiles, port, dataDir] = await Promise.all([
    createTestDatabase(),
    startSmtp(),
    startTileServer(),
    getPort(),
    mkdtemp(join(tmpdir(), 'frutear-')),
  ]);
  const url = `http://127.0.0.1:${port}`;
  const settings = {
    DATABASE_URL: database.url,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Frutear <hello@frutear.test>',
    PUBLIC_URL: url,
    SECRET_KEY: 'a key for tests, long enough to be accepted',
    HOST: '127.0.0.1',
    PORT: String(port),
    DATA_DIR: dataDir,
    TILE_URL: tiles.url,
    ...moreSettings,
  };
  const config = parseConfig(settings);
  const processes = [];

  const world = {
    ...{ url, database, smtp, tiles, dataDir, settings },
    clock: movableClock(),
    guest: apiClient(url),
    logged: '',
    server: undefined,

    async startServer() {
      world.server = await startServer(config, {
        clock: world.clock,
        mailer: smtpMailer(config.SMTP_URL, config.MAIL_FROM),
        tileSource: httpTileSource(config.TILE_URL, url),
        log: createLog({ write: (line) => (world.logged += line) }),
      });
    },

    async stopServer() {
      await world.server?.stop();
      world.server = undefined;
    },

    /** One more server on the same database: the production entry, in its own process, on real time. */
    async startProcess(overrides = {}, entry = 'server/src/main.ts') {
      const PORT = overrides.PORT ?? String(await getPort());
      const run = runEntry(entry, [], { ...settings, TZ: 'UTC', PORT, ...overrides });
      processes.push(run);
      return Object.assign(await run.printed('is listening'), { url: `http://127.0.0.1:${PORT}` });
    },

    console: (...args) =>
      runEntry('server/src/console/main.ts', args, {
        DATABASE_URL: database.url,
        DATA_DIR: dataDir,
      }).exited,

    async end() {
      await Promise.all([world.stopServer(), ...processes.map((run) => run.stop())]);
      await Promise.all([
        smtp.stop(),
        tiles.stop(),
        database.drop(),
        // A tile whose request was aborted can still be written to `dataDir`.
        rm(dataDir, { recursive: true, force: true, maxRetries: 5 }),
      ]);
    },
  };
  await world.startServer();
  return Object.assign(world, makers(world));
}
