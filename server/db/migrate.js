import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

/** Brings the schema up to date. Processes that start together take turns. */
export async function migrate(pool, log) {
  const dbClient = await pool.connect();
  try {
    await runner({
      dbClient,
      dir: fileURLToPath(new URL('../migrations', import.meta.url)),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: message => log.debug(message),
    });
  } finally {
    dbClient.release();
  }
}
