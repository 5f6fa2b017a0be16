import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { startTestServer } from '../support/server.js';
import { expect, test, WEB_ROOT } from './support/fixtures.js';
import { button } from './support/pages.js';

test.use({ serviceWorkers: 'allow' });

/** Changes the page, and its revision in the service worker's list, as a new build would. */
async function release(webRoot, name) {
  const edit = async (file, pattern, replacement) =>
    writeFile(
      join(webRoot, file),
      (await readFile(join(webRoot, file), 'utf8')).replace(pattern, replacement),
    );
  await edit('index.html', /<body.*>/, `<body data-release="${name}">`);
  await edit('sw.js', /(index\.html.,.?revision.?:.)/, `$1${name}`);
}

test(
  'a new release is offered, and starts when the offer is taken',
  { tag: '@desktop' },
  async ({ server, page }, testInfo) => {
    const webRoot = testInfo.outputPath('web');
    await cp(WEB_ROOT, webRoot, {
      recursive: true,
      dereference: true,
      filter: file => !/\.(br|gz)$/.test(file),
    });
    const site = await startTestServer({ webRoot, beside: server });
    try {
      await page.goto(site.url);
      await page.waitForFunction(() => navigator.serviceWorker.controller);

      await release(webRoot, 'second');
      await page.reload();
      await button(page, 'Update').click();
      await expect(page.locator('body')).toHaveAttribute('data-release', 'second');
    } finally {
      await site.stop();
    }
  },
);
