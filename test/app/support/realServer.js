import { fork } from 'node:child_process';
import { once } from 'node:events';
import { apiClient } from '../../../dev/apiClient';

/** The real server on a database of its own. It works with the helpers in test/support/people. */
export async function startRealServer() {
  const child = fork(require.resolve('./serverMain.js'));
  const exited = once(child, 'exit');
  const [url] = await Promise.race([once(child, 'message'), exited]);
  if (typeof url !== 'string') throw new Error('The server did not start.');

  async function stop() {
    child.disconnect();
    await exited;
  }
  return { url, anonymous: apiClient(url), stop };
}
