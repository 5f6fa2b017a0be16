import pg from 'pg';
import { CHANNEL } from './announce.js';

const RETRY_MS = 500;

/** Hears every process's announcements. `onGap` follows a reconnect, when some may have been missed. */
export async function listenForAnnouncements({ settings, log }, { onAnnouncement, onGap }) {
  let client;
  let retry;
  let stopped = false;

  async function connect() {
    client = new pg.Client({
      connectionString: settings.databaseUrl,
      connectionTimeoutMillis: 10_000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 30_000,
    });
    client.on('error', err => log.warn({ err }, 'live updates interrupted'));
    client.on('notification', ({ payload }) => onAnnouncement(JSON.parse(payload)));
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    client.once('end', reconnectSoon);
  }

  function reconnectSoon() {
    if (!stopped) retry = setTimeout(() => connect().then(onGap, reconnectSoon), RETRY_MS);
  }

  await connect();
  return {
    stop() {
      stopped = true;
      clearTimeout(retry);
      return client.end();
    },
  };
}
