// Runs before the watcher starts, so that a database problem ends the command.
import { createDevelopmentDatabaseIfMissing, DatabaseSetupError } from './database.js';

await createDevelopmentDatabaseIfMissing().catch(error => {
  console.error(error instanceof DatabaseSetupError ? error.message : error);
  process.exit(1);
});
