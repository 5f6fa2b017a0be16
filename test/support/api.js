import { after, afterEach, before } from 'node:test';
import { createScratchDatabase } from '../../dev/database.js';
import { startTestServer, TEST_NOW } from './server.js';
import { startServerProcess } from './serverProcess.js';

/** One server for a test file. Each test makes its own organization, and starts on the same day. */
export function serverForThisFile(options) {
  const server = {};
  before(async () => Object.assign(server, await startTestServer(options)));
  afterEach(() => server.clock.set(options?.now ?? TEST_NOW));
  after(() => server.stop());
  return server;
}

/** The production entry for a test file, as a process on the real clock, with its `database`. */
export function processForThisFile(options) {
  const server = {};
  before(async () => {
    server.database = await createScratchDatabase('test');
    Object.assign(server, await startServerProcess(server.database, options));
  });
  after(async () => {
    await server.stop();
    await server.database.drop();
  });
  return server;
}
