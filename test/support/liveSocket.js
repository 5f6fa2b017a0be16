import { once } from 'node:events';
import WebSocket from 'ws';
import { waitFor } from './waitFor.js';

/** Opens a person's live socket and keeps what it receives. */
export async function openLiveSocket(server, { token }) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/api/live`, {
    headers: { authorization: `Bearer ${token}` },
  });
  const messages = [];
  socket.on('message', data => messages.push(JSON.parse(data)));
  await once(socket, 'open');
  const kinds = () => messages.flatMap(message => message.kinds);
  return {
    messages,
    kinds,
    hears: kind => waitFor(() => kinds().includes(kind)),
    closeCode: once(socket, 'close').then(([code]) => code),
    close: () => socket.close(),
  };
}
