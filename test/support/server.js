import { once } from 'node:events';
import { createServer } from 'node:http';
import { apiClient } from '../../dev/apiClient.js';
import { createScratchDatabase } from '../../dev/database.js';
import { createMailbox } from '../../dev/mailbox.js';
import { settableClock } from '../../dev/settableClock.js';
import { createPool } from '../../server/db/pool.js';
import { sql } from '../../server/db/sql.js';
import { builtWebApp } from '../../server/http/builtWebApp.js';
import { doChores } from '../../server/jobs/chores.js';
import { createLog } from '../../server/log.js';
import { startService } from '../../server/service.js';
import { addAccount } from './accounts.js';
import { waitFor } from './waitFor.js';

/** Friday 15 January 2027, in week 2027-W02. */
export const TEST_NOW = '2027-01-15T10:00:00Z';

export const TEST_SECRET_KEY = 'a key for tests, and for nothing else';

/**
 * Starts the real server on a loopback port, with a mailbox, a settable clock and a database of
 * its own. `beside` takes another test server whose database, clock and mailbox this one shares.
 */
export async function startTestServer({
  now = TEST_NOW,
  webRoot,
  settings,
  mailer,
  log,
  beside,
} = {}) {
  const database = beside?.database ?? (await createScratchDatabase('test'));
  const clock = beside?.clock ?? settableClock(now);
  const mailbox = beside?.mailbox ?? createMailbox();
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  const quietLog = log ?? createLog({ level: 'error' });
  const pool = createPool(database.url, quietLog, { max: 8 });
  const service = await startService({
    settings: {
      databaseUrl: database.url,
      publicUrl: url,
      mailFrom: 'Awaybook <awaybook@example.com>',
      secretKey: TEST_SECRET_KEY,
      supportUrl: null,
      trustProxy: 0,
      ...settings,
    },
    pool,
    clock,
    // The real one follows the wall clock, and would start chores in the middle of a test.
    timetable: [],
    server,
    log: quietLog,
    mailer: mailer ?? mailbox,
    webApp: webRoot ? builtWebApp(webRoot) : [],
  });
  const { db } = service.services;

  return {
    url,
    database,
    pool,
    db,
    clock,
    mailbox,
    anonymous: apiClient(url),
    addAccount: account => addAccount({ db, now: clock.now() }, account),
    doChores: () => doChores(service.services),

    /** Moves the clock to an instant, or to 10:00 UTC on a date, and keeps everyone signed in. */
    async travelTo(when) {
      clock.set(when.length === 10 ? `${when}T10:00:00Z` : when);
      await db.run(sql`update sessions set expires_at = ${clock.now()}::timestamptz + '30 days'`);
    },

    /** Waits until the queue is empty, then gives all the mail sent to an address. */
    async mailTo(address) {
      const waiting = sql`select from graphile_worker.jobs where task_identifier = 'sendMail'`;
      await waitFor(async () => !(await db.one(waiting)));
      return mailbox.messages.filter(message => message.to === address);
    },

    async stop() {
      await service.stop();
      await pool.end();
      if (!beside) await database.drop();
    },
  };
}
