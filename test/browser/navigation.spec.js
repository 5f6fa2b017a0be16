import { createOrganization } from '../support/people.js';
import { expect, test } from './support/fixtures.js';
import { button, goTo, isDesktop, shown } from './support/pages.js';
import { signInWithPassword } from './support/signIn.js';

async function expectScreen(page, address, title) {
  await expect(page).toHaveURL(address);
  await expect(page).toHaveTitle(`${title} · Awaybook`);
}

test('an address survives a look at Sign up, a reload and signing in', async ({ server, page }) => {
  const { admin } = await createOrganization(server);
  await page.goto('/timesheet?week=2026-W53');
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.getByRole('link', { name: 'Create an account' }).click();
  await expect(button(page, 'Create account')).toBeVisible();
  await page.reload();
  await page.getByRole('link', { name: 'Sign in' }).click();
  await expect(button(page, 'Sign in')).toBeVisible();

  await signInWithPassword(page, admin);
  await expectScreen(page, '/timesheet?week=2026-W53', 'Timesheet');
});

test('Back and Forward retrace each step, and skip a form that was saved', async ({
  server,
  openAs,
}) => {
  const { admin } = await createOrganization(server);
  const page = await openAs(admin);
  await button(page, 'Log hours').click();
  await expectScreen(page, '/log-hours', 'Log hours');
  await button(page, 'Save').click();
  await expectScreen(page, /\/timesheet/, 'Timesheet');
  await goTo(page, 'Requests');
  await goTo(page, 'Settings');
  await expectScreen(page, '/settings', 'Settings');

  await page.goBack();
  if (!isDesktop(page)) {
    await expectScreen(page, '/more', 'More');
    await page.goBack();
  }
  await expectScreen(page, '/requests', 'My requests');
  await page.goBack();
  await expectScreen(page, /\/timesheet/, 'Timesheet');
  await page.goBack();
  await expectScreen(page, '/', 'Home');
  await page.reload();
  await expect(button(page, 'Report sick')).toBeVisible();
  await page.goForward();
  await expectScreen(page, /\/timesheet/, 'Timesheet');
});

test(
  'team screens appear once there is a team',
  { tag: '@desktop' },
  async ({ server, openAs }) => {
    const { admin, join } = await createOrganization(server);
    const page = await openAs(admin);
    const teamLinks = page
      .getByRole('navigation')
      .getByRole('link', { name: /Approvals|My team|Inbox/ });
    await expect(shown(page, 'No entries yet')).toBeVisible();
    await expect(teamLinks).toHaveCount(0);

    await join('Ben Miller');
    await expect(teamLinks).toHaveCount(3);
  },
);

test(
  'a forbidden page, an unknown one and a crash each show a way back',
  { tag: '@phone' },
  async ({ server, openAs }) => {
    const { join } = await createOrganization(server);
    const page = await openAs(await join('Ben Miller'), '/settings/members');
    await expect(shown(page, 'This page is for admins')).toBeVisible();
    await button(page, 'Go to Home').click();
    await expectScreen(page, '/', 'Home');

    await page.goto('/no/such/page');
    await expectScreen(page, '/no/such/page', 'Page not found');
    await button(page, 'Go to Home').click();

    await page.route('**/api/notices', route => route.fulfill({ json: { items: [null] } }));
    await button(page, 'Inbox').click();
    await expect(shown(page, 'Something went wrong')).toBeVisible();
    await button(page, 'Go back').click();

    await page.route('**/assets/LogHoursScreen*', route => route.abort(), { times: 1 });
    await button(page, 'Log hours').click();
    await expect(shown(page, 'Check your connection.')).toBeVisible();
    await button(page, 'Try again').click();
    await expect(button(page, 'Save')).toBeVisible();
  },
);

test(
  'the first load is under 300 kB of scripts, and can be installed',
  { tag: '@phone' },
  async ({ server, openAs, context }) => {
    const scripts = [];
    context.on('response', response => response.url().endsWith('.js') && scripts.push(response));
    const page = await openAs((await createOrganization(server)).admin);
    await expect(shown(page, 'No entries yet')).toBeVisible();

    for (const encoding of ['br', 'gzip']) {
      let bytes = 0;
      for (const script of scripts) {
        const served = await fetch(script.url(), { headers: { 'Accept-Encoding': encoding } });
        expect(Buffer.from(await served.arrayBuffer()).equals(await script.body())).toBe(true);
        bytes += Number(served.headers.get('Content-Length'));
      }
      expect(bytes).toBeGreaterThan(100_000);
      expect(bytes).toBeLessThan(300_000);
    }

    const devTools = await context.newCDPSession(page);
    const { errors, data } = await devTools.send('Page.getAppManifest');
    expect(errors).toEqual([]);
    expect(JSON.parse(data)).toMatchObject({ name: 'Awaybook', display: 'standalone' });
  },
);
