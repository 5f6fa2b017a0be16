import { STATUS_CODES } from 'node:http';
import { WebSocketServer } from 'ws';
import { identify } from '../access/caller.js';
import { credentialsOf } from '../http/credentials.js';
import { createAudience } from './audience.js';
import { listenForAnnouncements } from './listener.js';

const PING_MS = 30_000;
const RECHECK_MS = 300_000;

/** Drops the sockets that did not answer the last ping, and keeps proxies from closing the rest. */
function heartbeat(sockets) {
  const silent = new WeakSet();
  return setInterval(() => {
    for (const socket of sockets.clients) {
      if (silent.has(socket)) socket.terminate();
      silent.add(socket);
      socket.once('pong', () => silent.delete(socket)).ping();
    }
  }, PING_MS);
}

/** Serves the WebSocket at /api/live. */
export async function startLiveSockets(server, services) {
  const { db, clock, settings } = services;
  const sockets = new WebSocketServer({ noServer: true, maxPayload: 1024 });
  const audience = createAudience(services);
  const announcements = await listenForAnnouncements(services, {
    onAnnouncement: audience.deliver,
    onGap: audience.refreshAll,
  });
  const timers = [heartbeat(sockets), setInterval(audience.recheckAll, RECHECK_MS)];

  const isOwnOrigin = ({ origin, host }) =>
    [undefined, settings.publicUrl, `http://${host}`].includes(origin);

  server.on('upgrade', async (req, connection, head) => {
    const refuse = status =>
      connection.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\n\r\n`, () =>
        connection.destroy(),
      );
    connection.on('error', () => connection.destroy());

    if (req.url.split('?')[0] !== '/api/live') {
      // The server may have been handed in with other sockets on it.
      return server.listenerCount('upgrade') === 1 && refuse(404);
    }
    const { token, fromCookie } = credentialsOf(req);
    if (fromCookie && !isOwnOrigin(req.headers)) return refuse(403);
    const caller = await identify(db, token, clock.now()).catch(() => null);
    if (!caller?.user) return refuse(caller ? 401 : 503);

    return sockets.handleUpgrade(req, connection, head, socket => {
      socket.on('error', () => socket.terminate());
      audience.add(socket, token, caller);
    });
  });

  return {
    stop() {
      timers.forEach(clearInterval);
      sockets.close();
      sockets.clients.forEach(socket => socket.terminate());
      return announcements.stop();
    },
  };
}
