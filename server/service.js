import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app.js';
import { createDatabase } from './db/database.js';
import { migrate } from './db/migrate.js';
import { startWorker } from './jobs/worker.js';
import { startLiveSockets } from './live/sockets.js';
import { createVault } from './secrets.js';

const DRAIN_MS = 10_000;

/** Lets the requests under way finish, then closes each connection as it falls idle. */
async function drain(server) {
  const closeIdle = setInterval(() => server.closeIdleConnections(), 50);
  const giveUp = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
  await once(server.close(), 'close');
  clearInterval(closeIdle);
  clearTimeout(giveUp);
}

/**
 * Migrates, then runs the API, the web app, the live sockets and the job worker on what is handed
 * in. The pool stays the caller's to end.
 */
export async function startService({
  settings,
  pool,
  mailer,
  clock,
  timetable,
  log,
  webApp,
  server = createServer(),
}) {
  const vault = createVault(settings.secretKey);
  const services = { settings, pool, clock, log, vault, db: createDatabase(pool) };

  await migrate(pool, log);
  const worker = await startWorker(services, { mailer, timetable });
  const live = await startLiveSockets(server, services);
  server.on('request', createApp(services, webApp));
  // Longer than a proxy keeps an idle connection, so that it never reuses one that is closing.
  server.keepAliveTimeout = 65_000;
  if (!server.listening) await once(server.listen(settings.port, settings.host), 'listening');

  async function stop() {
    await Promise.all([drain(server), live.stop(), worker.stop()]);
  }
  return { services, stop };
}
