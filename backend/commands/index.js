import { Command } from 'commander';
import { domains } from '../apps/index.js';
import { migrateDatabase } from '../database/migrate.js';
import { createPool } from '../database/pool.js';
import { createLogger } from '../logger.js';
import { parseSettings } from '../settings.js';

/** Wraps `action(context, ...commanderArguments)` as a commander action with a database pool. */
function withContext(action) {
  return async (...args) => {
    const settings = parseSettings(process.env);
    const logger = createLogger(settings, process.stderr);
    const pool = createPool(settings, logger);
    try {
      await migrateDatabase({ pool, logger });
      await action({ settings, logger, pool, domains }, ...args);
    } finally {
      await pool.end();
    }
  };
}

const program = new Command('npm run operator --').description(
  'Operator commands for the database at DATABASE_URL.',
);
for (const domain of domains) domain.addCommands?.(program, withContext);

await program.parseAsync().catch((error) => program.error(error.message));
