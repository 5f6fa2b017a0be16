import assert from 'node:assert/strict';
import { after, afterEach, before } from 'node:test';
import { startTestServer, TEST_NOW } from './server.js';

/** One server for a test file. Each test makes its own organization, and starts on the same day. */
export function serverForThisFile(options) {
  const server = {};
  before(async () => Object.assign(server, await startTestServer(options)));
  afterEach(() => server.clock.set(options?.now ?? TEST_NOW));
  after(() => server.stop());
  return server;
}

/** Takes the answer of `person.try.…`, and checks its status and, if given, its message. */
export function assertRefused({ status, body }, expectedStatus, message = /./) {
  assert.equal(status, expectedStatus, JSON.stringify(body));
  assert.match(body.error.message, message);
}
