import { userInfo } from 'node:os';
import type { Command } from 'commander';
import { parseStorageConfig, readEnvironment } from '../config';
import { createModerator, type Moderator } from '../modules/moderation/moderator';
import { systemClock } from '../services/clock';
import { openStore, type Store } from '../services/context';
import { createLog } from '../services/log';
import { formatReport, type Report } from './output';

interface Desk {
  store: Store;
  moderator: Moderator;
  dataDir: string;
}

/** A command's action: opens the database, does the work and prints its report. */
export function action<Arguments extends unknown[]>(
  work: (desk: Desk, ...given: Arguments) => Promise<Report>,
) {
  return async function run(this: Command, ...given: Arguments) {
    const { DATABASE_URL, DATA_DIR } = parseStorageConfig(readEnvironment());
    const { json = false, operator = userInfo().username } = this.optsWithGlobals<{
      json?: boolean;
      operator?: string;
    }>();
    const store = await openStore(
      DATABASE_URL,
      { clock: systemClock, log: createLog(process.stderr) },
      'console',
    );
    try {
      console.log(
        formatReport(
          await work(
            { store, moderator: createModerator(store, operator), dataDir: DATA_DIR },
            ...given,
          ),
          json,
        ),
      );
    } finally {
      await store.close();
    }
  };
}
