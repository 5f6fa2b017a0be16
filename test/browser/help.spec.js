import { once } from 'node:events';
import { createServer } from 'node:http';
import { supportPage } from '../../dev/supportPage.js';
import { createOrganization } from '../support/people.js';
import { startTestServer } from '../support/server.js';
import { expect, test as base, WEB_ROOT } from './support/fixtures.js';
import { shown } from './support/pages.js';

const test = base.extend({
  async serverWithSupport({ server }, provide) {
    const support = createServer(supportPage);
    await once(support.listen(0, '127.0.0.1'), 'listening');
    const supportUrl = `http://127.0.0.1:${support.address().port}/widget?team=7#chat`;
    const configured = await startTestServer({
      beside: server,
      webRoot: WEB_ROOT,
      settings: { supportUrl },
    });
    await provide(configured);
    await configured.stop();
    support.close();
  },
});

test(
  'Help opens the support page with the e-mail filled in, and needs a connection',
  { tag: '@desktop' },
  async ({ serverWithSupport, openAs }) => {
    const { admin } = await createOrganization(serverWithSupport);
    const email = admin.email.replace('@', '+rye&spelt@');
    await admin.post('/account/email', { email, password: admin.password });
    const page = await openAs(admin, '/help', serverWithSupport);
    const frame = page.getByTitle('Support');
    await expect(frame.contentFrame().getByText(email)).toBeVisible();
    await expect(frame).toHaveAttribute('sandbox', /allow-scripts/);

    await page.context().setOffline(true);
    await expect(shown(page, 'Support needs a connection')).toBeVisible();
    await page.context().setOffline(false);
    await expect(frame.contentFrame().getByText(email)).toBeVisible();
  },
);

test(
  'with no support page, Help shows how to reach the admins',
  { tag: '@phone' },
  async ({ server, openAs }) => {
    const { admin, join } = await createOrganization(server);
    const page = await openAs(await join('Ben Miller'), '/help');
    await expect(page.getByRole('button', { name: `Ada Baker ${admin.email}` })).toBeVisible();
  },
);
