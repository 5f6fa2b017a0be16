import { changeEntry, logHours } from '../support/hours.js';
import { createOrganization } from '../support/people.js';
import { expect, test } from './support/fixtures.js';
import { button, expectAccessible, field, goTo, pickDate, shown } from './support/pages.js';
import { signInWithPassword } from './support/signIn.js';

const entriesOf = async person => (await person.get('/weeks/2027-W02')).entries;

/** The server falls silent while the device still has its network. */
const cutOffServer = context => context.route('**/api/**', route => route.abort());

async function logDay(page, note, date) {
  await button(page, 'Log hours').click();
  if (date) await pickDate(page, 'Date', date);
  await field(page, 'Note').fill(note);
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Timesheet' })).toBeVisible();
  await expect(field(page, 'Note')).toBeHidden();
}

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('10. Offline entry', async ({ server, openAs, context }) => {
    const { admin, types } = await createOrganization(server, { allowance: 20 });
    await admin.post('/requests', {
      leaveTypeId: types.annual,
      startDate: '2027-04-16',
      endDate: '2027-04-19',
    });
    const page = await openAs(admin);
    await expect(shown(page, '18 days left')).toBeVisible();
    await page.waitForFunction(() => navigator.serviceWorker.controller);

    await context.setOffline(true);
    await logDay(page, 'In the cellar');
    await expect(shown(page, 'Not synced yet')).toBeVisible();

    await page.reload();
    await expect(shown(page, 'Not synced yet')).toBeVisible();
    await expect(shown(page, 'You’re offline. 1 entry will sync later.')).toBeVisible();
    await expectAccessible(page);
    await goTo(page, 'Requests');
    await expect(shown(page, 'Fri 16 Apr – Mon 19 Apr').first()).toBeVisible();
    await goTo(page, 'Home');
    await expect(shown(page, '18 days left')).toBeVisible();
    await goTo(page, 'Timesheet');
    await expect(shown(page, 'Not synced yet')).toBeVisible();

    await context.setOffline(false);
    await expect(shown(page, 'Not synced yet')).toBeHidden({ timeout: 20_000 });
    await expect(shown(page, 'You’re offline.')).toBeHidden();
    expect(await entriesOf(admin)).toMatchObject([{ note: 'In the cellar', hours: 8 }]);
  });
});

test(
  'an edit that lost a conflict waits beside the server’s version',
  { tag: '@phone' },
  async ({ server, openAs }) => {
    const { admin } = await createOrganization(server);
    const entry = await logHours(admin, '2027-01-14');
    const page = await openAs(admin, `/log-hours?id=${entry.id}&date=${entry.date}`);
    await field(page, 'Note').fill('Stayed for the delivery');
    await changeEntry(admin, entry, { end: '15:00' });
    await button(page, 'Save').click();
    await button(page, 'See why').click();

    await expect(page.getByRole('group', { name: 'Your version' })).toContainText('08:00 – 16:30');
    await expect(page.getByRole('group', { name: 'In the timesheet' })).toContainText(
      '08:00 – 15:00',
    );
    await page.reload();
    await expect(button(page, 'Apply again')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Apply again').click();

    await expect(shown(page, 'Nothing needs your attention')).toBeVisible();
    await expect
      .poll(() => entriesOf(admin))
      .toMatchObject([{ end: '16:30', note: 'Stayed for the delivery' }]);
  },
);

test(
  'two tabs lose nothing, and sign out together',
  { tag: '@desktop' },
  async ({ server, openAs, context }) => {
    const { admin } = await createOrganization(server);
    const first = await openAs(admin);
    const second = await context.newPage();
    await second.goto('/');
    await expect(shown(second, 'No entries yet')).toBeVisible();

    await cutOffServer(context);
    await second.bringToFront();
    await logDay(second, 'Second tab', '2027-01-12');
    await first.bringToFront();
    await logDay(first, 'First tab', '2027-01-11');
    await expect(shown(second, 'First tab')).toBeVisible();
    await expect(shown(first, 'Second tab')).toBeVisible();

    await button(first, 'Sign out').click();
    await expect(first.getByRole('dialog')).toContainText('You have 2 entries not synced yet');
    await button(first, 'Sign out anyway').click();
    await expect(second).toHaveURL('/sign-in');
    await first.close();

    // The cookie outlived that sign-out, and must not let the next person in.
    await context.unrouteAll();
    await second.reload();
    await expect(button(second, 'Sign in')).toBeVisible();
    expect((await admin.try.get('/me')).status).toBe(401);

    await signInWithPassword(second, admin);
    const week = async () => (await second.request.get('/api/weeks/2027-W02')).json();
    await expect
      .poll(week)
      .toMatchObject({ entries: [{ note: 'First tab' }, { note: 'Second tab' }] });
  },
);
