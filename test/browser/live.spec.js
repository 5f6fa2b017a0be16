import { startRealServer } from '../app/support/realServer.js';
import { logHours } from '../support/hours.js';
import { createOrganization } from '../support/people.js';
import { expect, test, WEB_ROOT } from './support/fixtures.js';
import { button, shown } from './support/pages.js';
import { signInWithPassword } from './support/signIn.js';

test(
  'two people on two server processes see each other’s changes',
  { tag: '@desktop' },
  async ({ server, openAs }) => {
    const other = await startRealServer({
      webRoot: WEB_ROOT,
      beside: { database: server.database },
    });
    try {
      const { admin, join } = await createOrganization(server);
      const ben = await join('Ben Miller');
      await logHours(ben, '2027-01-04');
      const adasPage = await openAs(admin, '/approvals');
      const bensPage = await openAs(ben, '/timesheet?week=2027-W01', other);

      await button(bensPage, 'Submit week').click();
      await bensPage
        .getByRole('dialog')
        .getByRole('button', { name: /^Submit/ })
        .click();
      await expect(adasPage.getByRole('link', { name: 'Approvals, 1 waiting' })).toBeVisible();

      await button(adasPage, 'Approve').click();
      await expect(shown(bensPage, /^Approved/).first()).toBeVisible();
    } finally {
      await other.stop();
    }
  },
);

test(
  'what changed while the socket was down is caught up on',
  { tag: '@phone' },
  async ({ server, openAs, page }) => {
    const { admin } = await createOrganization(server);
    const sockets = [];
    await page.routeWebSocket('**/api/live', socket => sockets.push(socket));
    await openAs(admin);
    await expect(shown(page, 'No entries yet')).toBeVisible();
    await page.waitForLoadState('networkidle');

    await logHours(admin, '2027-01-14');
    await sockets[0].close();
    await expect(shown(page, '32 h to go')).toBeVisible();
  },
);

test(
  'a revoked sign-in leads to Sign in at once, and then back',
  { tag: '@phone' },
  async ({ server, openAs }) => {
    const { admin } = await createOrganization(server);
    const page = await openAs(admin, '/timesheet?week=2026-W53');
    await expect(button(page, 'Log hours')).toBeVisible();

    await admin.post('/auth/sign-out', {});
    await expect(shown(page, /You have been signed out/)).toBeVisible();
    await signInWithPassword(page, admin);
    await expect(page).toHaveURL('/timesheet?week=2026-W53');
  },
);
