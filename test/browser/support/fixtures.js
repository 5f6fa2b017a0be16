import { test as base, expect } from '@playwright/test';
import { resolve } from 'node:path';
import { startTestServer, TEST_NOW } from '../../support/server.js';
import { matchClock, openAs } from './devices.js';

export const WEB_ROOT = resolve(process.env.WEB_ROOT ?? 'dist');

export const test = base.extend({
  /** Further settings for the server. Each different value starts a worker of its own. */
  serverSettings: [{}, { scope: 'worker', option: true }],

  server: [
    async ({ serverSettings }, provide) => {
      const server = await startTestServer({ webRoot: WEB_ROOT, settings: serverSettings });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  /** Readies a browser for this test, which then fails on any uncaught error in it. */
  async watch({ server }, provide) {
    const errors = [];
    server.clock.set(TEST_NOW);
    await provide(async context => {
      context.on('weberror', event => errors.push(event.error().stack));
      await matchClock(context, server);
      return context;
    });
    expect(errors).toEqual([]);
  },

  context: async ({ context, watch }, provide) => provide(await watch(context)),

  /**
   * `openAs(person, address?)` gives a page on which that person is signed in. The first is the
   * test's own `page`; each further one is in a browser of its own, like a second device.
   */
  async openAs({ page, browser, server, watch }, provide) {
    const unused = [page];
    const others = [];
    async function anotherDevice() {
      others.push(await watch(await browser.newContext()));
      return others.at(-1).newPage();
    }

    await provide(async (person, address, onServer = server) => {
      const theirs = unused.pop() ?? (await anotherDevice());
      await matchClock(theirs.context(), server);
      await openAs(theirs, onServer, person, address);
      return theirs;
    });
    await Promise.all(others.map(context => context.close()));
  },
});

export { expect };
