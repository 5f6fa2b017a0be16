import { setTimeout as pause } from 'node:timers/promises';

/** Gives the first truthy result of `check`, asking again until there is one. */
export async function waitFor(check, { seconds = 30 } = {}) {
  const deadline = Date.now() + seconds * 1000;
  do {
    const result = await check();
    if (result) return result;
    await pause(15);
  } while (Date.now() < deadline);
  throw new Error(`Still waiting after ${seconds} s for ${check}`);
}
