import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { apiClient } from '../../dev/apiClient.js';
import { systemClock } from '../../server/clock.js';
import { TEST_SECRET_KEY } from './server.js';
import { waitFor } from './waitFor.js';

// What follows `exec node` in the start script.
const START_ARGUMENTS = JSON.parse(readFileSync('package.json')).scripts.start.split(' ').slice(2);

export async function freePort() {
  const probe = createServer();
  await once(probe.listen(0, '127.0.0.1'), 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Runs the production entry as a process of its own, on the real clock. Its mail server is down. */
export async function startServerProcess(database, { port, env } = {}) {
  const ownPort = port ?? (await freePort());
  const url = `http://127.0.0.1:${ownPort}`;
  const child = spawn(process.execPath, START_ARGUMENTS, {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: database.url,
      PUBLIC_URL: url,
      HOST: '127.0.0.1',
      PORT: ownPort,
      SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
      MAIL_FROM: 'awaybook@example.com',
      SECRET_KEY: TEST_SECRET_KEY,
      ...env,
    },
  });
  let output = '';
  child.stdout.on('data', data => (output += data));
  const exited = once(child, 'exit');
  await waitFor(() => output.includes('is listening'));

  return {
    url,
    port: ownPort,
    pid: child.pid,
    clock: systemClock,
    anonymous: apiClient(url),
    output: () => output,
    /** Gives the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
