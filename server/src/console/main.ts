import { Command } from 'commander';
import { unwrapped } from '../db/failures';
import { addImportCommands } from './importCommands';
import { addModerationCommands } from './moderationCommands';
import { harmless } from './output';

const program = new Command('npm run console --')
  .description("Frutear's staff console. It reads DATABASE_URL and DATA_DIR.")
  .option('--json', 'print JSON instead of tables')
  .option('--operator <name>', 'who to record as acting (default: your login name)')
  .configureHelp({ showGlobalOptions: true })
  .showHelpAfterError();
addModerationCommands(program);
addImportCommands(program);

try {
  await program.parseAsync();
} catch (failure) {
  const error = unwrapped(failure);
  console.error(
    `${harmless(error instanceof Error ? error.message : String(error))}\nNothing was changed.`,
  );
  process.exitCode = 1;
}
