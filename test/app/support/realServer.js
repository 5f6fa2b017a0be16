/* eslint-env jest */
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { apiClient } from '../../../dev/apiClient.js';

/**
 * Runs `startTestServer(options)` as a process of its own, filled with the sample bakery if `sample`
 * is among them. It works with test/support/people.
 */
export async function startRealServer(options = {}) {
  const child = fork('test/app/support/serverMain.js', [JSON.stringify(options)], { execArgv: [] });
  const exited = once(child, 'exit');
  const [url] = await Promise.race([once(child, 'message'), exited]);
  if (typeof url !== 'string') throw new Error('The server did not start.');

  async function stop() {
    child.disconnect();
    await exited;
  }
  return { url, anonymous: apiClient(url), stop };
}

/** One server for the tests of a file or a `describe`, ready once they run. */
export function sharedRealServer() {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startRealServer());
  });
  afterAll(() => server.stop());
  return server;
}
