import { join } from 'node:path';
import { parseConfig, readEnvironment } from '@frutear/server/config';
import { OperatorError } from '@frutear/server/errors';
import { type RunningServer, startServer } from '@frutear/server/server';
import { systemClock } from '@frutear/server/services/clock';
import { createLog } from '@frutear/server/services/log';
import { httpTileSource } from '@frutear/server/services/tileSource';
import concurrently from 'concurrently';
import getPort, { portNumbers } from 'get-port';
import { startCompanions } from './companions';
import { createDatabaseIfMissing, developmentDatabaseUrl } from './database';
import { drawnTileSource } from './drawnTiles';
import { startMailbox } from './mailbox';
import { seed } from './sample/seed';
import { TEST_LOGINS } from './sample/walkers';

const freePortFrom = (first: number) => getPort({ port: portNumbers(first, first + 20) });

async function runExpo(port: number, apiUrl: string) {
  const env = {
    EXPO_PUBLIC_API_URL: apiUrl,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    BROWSER: 'none',
  };
  const expo = {
    command: `expo start --web --port ${port}`,
    cwd: join(import.meta.dirname, 'app'),
    env,
  };
  await concurrently([expo], { raw: true }).result.catch(() => (process.exitCode = 1));
}

async function develop() {
  const environment = readEnvironment();
  const port = environment.PORT || String(await freePortFrom(4000));
  const config = parseConfig({
    ...environment,
    PORT: port,
    DATABASE_URL: developmentDatabaseUrl(),
    DATA_DIR: environment.DATA_DIR || join(import.meta.dirname, 'data'),
    PUBLIC_URL: `http://${environment.HOST || '127.0.0.1'}:${port}`,
    SECRET_KEY: environment.SECRET_KEY || 'a key for development, which guards nothing',
    // Required, but unused: the dev mailbox takes the mail.
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'hello@frutear.test',
  });
  await createDatabaseIfMissing(config.DATABASE_URL);

  const [mailboxPort, appPort] = [await freePortFrom(4025), await freePortFrom(8081)];
  const server: RunningServer = await startServer(config, {
    mailer: await startMailbox(mailboxPort),
    tileSource: environment.TILE_URL
      ? httpTileSource(config.TILE_URL, config.PUBLIC_URL)
      : drawnTileSource(() => server.modules.streets),
    clock: systemClock,
    log: createLog(),
  });
  const liveWalk = await seed(server.modules, environment.STREETS_FILE);
  if (liveWalk)
    await startCompanions(server.modules.context, liveWalk.walkId, liveWalk.companionIds);

  console.log(`
Frutear is running.
  App          http://localhost:${appPort}/app
  API          ${config.PUBLIC_URL}
  Mailbox      http://127.0.0.1:${mailboxPort} (codes are printed here too)
  Test logins  ${liveWalk ? `${TEST_LOGINS.join(', ')}, or any new address` : 'none: this database has users of its own, so it was not seeded'}
`);
  await runExpo(appPort, config.PUBLIC_URL);
  await server.stop();
}

try {
  await develop();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
}
process.exit();
