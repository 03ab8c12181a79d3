import { parseConfig, readEnvironment } from './config';
import { OperatorError } from './errors';
import { startServer } from './server';
import { systemClock } from './services/clock';
import { createLog } from './services/log';
import { smtpMailer } from './services/mailer';
import { httpTileSource } from './services/tileSource';

const log = createLog();

try {
  const config = parseConfig(readEnvironment());
  const server = await startServer(config, {
    mailer: smtpMailer(config.SMTP_URL, config.MAIL_FROM),
    tileSource: httpTileSource(config.TILE_URL, config.PUBLIC_URL),
    clock: systemClock,
    log,
  });
  log.info({ host: config.HOST, port: config.PORT }, 'Frutear is listening');

  // Node's own report of a crash would print the error's message, and with it users' data.
  process.on('uncaughtException', (failure) => {
    log.fatal({ failure }, 'the server crashed');
    process.exit(1);
  });
  await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  await server.stop();
  process.exit(0);
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exit(1);
}
