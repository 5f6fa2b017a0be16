import { logHours } from '../support/hours.js';
import { createOrganization } from '../support/people.js';
import { expect, test } from './support/fixtures.js';
import { button, field, pickTime, shown } from './support/pages.js';

const WEEK = '/weeks/2027-W02';

const entryOn = (page, date) => page.getByRole('button', { name: new RegExp(`^${date}, `) });
const entriesOnServer = person => expect.poll(async () => (await person.get(WEEK)).entries);

async function swipeLeft(page, row, distance) {
  await row.hover();
  const { x, y, width } = await row.boundingBox();
  await page.mouse.move(x + width - 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + width - 20 - distance, y + 20, { steps: 8 });
  await page.mouse.up();
}

test('2. Logging hours', async ({ server, openAs }) => {
  const { admin } = await createOrganization(server);
  const page = await openAs(admin);

  await button(page, 'Log hours').click();
  await pickTime(page, 'Start', '08:00');
  await pickTime(page, 'End', '18:00');
  await field(page, 'Break').fill('30');
  await expect(field(page, 'Hours: 9.5 h')).toBeVisible();
  await button(page, 'Save').click();

  const entry = entryOn(page, 'Fri 15 Jan');
  await expect(entry.getByText('9.5 h', { exact: true })).toBeVisible();
  await expect(entry.getByText('1.5 h overtime')).toBeVisible();
  await entriesOnServer(admin).toMatchObject([{ hours: 9.5, overtimeHours: 1.5 }]);
});

test('11. Locked week', async ({ server, openAs }) => {
  const ben = await (await createOrganization(server)).join('Ben Miller');
  await logHours(ben, '2027-01-11');
  const page = await openAs(ben, '/timesheet');

  await button(page, 'Submit week').click();
  await button(page, 'Submit').click();
  await expect(shown(page, 'Waiting for Ada Baker')).toBeVisible();

  await entryOn(page, 'Mon 11 Jan').click();
  await expect(shown(page, 'This week is submitted and locked.')).toBeVisible();
  await expect(button(page, 'Save')).toBeHidden();
  await expect(button(page, 'Delete entry')).toBeHidden();
});

test(
  'a swipe deletes an entry, and Undo brings it back',
  { tag: '@phone' },
  async ({ server, openAs }) => {
    const { admin } = await createOrganization(server);
    await logHours(admin, '2027-01-11');
    const page = await openAs(admin, '/timesheet');

    await swipeLeft(page, entryOn(page, 'Mon 11 Jan'), 200);
    await entriesOnServer(admin).toEqual([]);
    await button(page, 'Undo').click();
    await entriesOnServer(admin).toMatchObject([{ hours: 8 }]);
  },
);

test(
  'the keyboard alone edits and deletes an entry',
  { tag: '@desktop' },
  async ({ server, openAs }) => {
    const { admin } = await createOrganization(server);
    await logHours(admin, '2027-01-11');
    const page = await openAs(admin, '/timesheet');

    await entryOn(page, 'Mon 11 Jan').press('Enter');
    await field(page, 'End').fill('1730');
    await field(page, 'End').press('Enter');
    await entriesOnServer(admin).toMatchObject([{ end: '17:30' }]);

    await entryOn(page, 'Mon 11 Jan').press('Enter');
    await field(page, 'Note').fill('Typed, but not worth a question');
    await button(page, 'Delete entry').press('Enter');
    await expect(page.getByRole('dialog')).toBeHidden();
    await entriesOnServer(admin).toEqual([]);
  },
);

test(
  'clocks in on one device, and out on another that is offline',
  { tag: '@phone' },
  async ({ server, openAs }) => {
    const { admin } = await createOrganization(server);
    const first = await openAs(admin);
    const second = await openAs(admin);
    await first.clock.setSystemTime('2027-01-15T11:05:00+01:00');
    await button(first, 'Clock in').click();
    await expect(shown(second, 'Clocked in at 11:05')).toBeVisible();

    await second.context().setOffline(true);
    await second.clock.setSystemTime('2027-01-15T17:35:00+01:00');
    await button(second, 'Clock out').click();
    await button(second, /^15 min break/).click();
    await expect(shown(second, '6 h 15 min of 40 h')).toBeVisible();
    await expect(shown(second, 'Not synced yet')).toBeVisible();

    await second.context().setOffline(false);
    await expect(shown(first, '6 h 15 min of 40 h')).toBeVisible();
  },
);

test(
  'a clock left running asks for its real end',
  { tag: '@phone' },
  async ({ server, openAs }) => {
    const { admin } = await createOrganization(server);
    await logHours(admin, '2027-01-13', { end: null });
    const page = await openAs(admin);

    await button(page, 'Set the end').click();
    await button(page, 'Save').click();
    await expect(shown(page, 'Enter an end such as 16:30.')).toBeVisible();
    await pickTime(page, 'End', '15:00');
    await button(page, 'Save').click();
    await entriesOnServer(admin).toMatchObject([{ date: '2027-01-13', hours: 6.5 }]);
  },
);

test(
  'an approver reopens a week, logs hours in it and approves it again',
  { tag: '@desktop' },
  async ({ server, openAs }) => {
    const { admin, join } = await createOrganization(server);
    const ben = await join('Ben Miller');
    await ben.post(`${WEEK}/submit`);
    await admin.post(`${WEEK}/approve`, { memberId: ben.id });
    const page = await openAs(admin, `/people/${ben.id}/timesheet`);

    await button(page, 'Reopen').click();
    await field(page, 'Comment').fill('Tuesday is missing');
    await button(page.getByRole('dialog'), 'Reopen').click();
    await page.getByRole('button', { name: 'Add hours for Tuesday 12 January' }).click();
    await expect(shown(page, 'For Ben Miller')).toBeVisible();
    await button(page, 'Save').click();

    await expect(entryOn(page, 'Tue 12 Jan')).toContainText('Logged by Ada Baker');
    await entriesOnServer(ben).toMatchObject([{ date: '2027-01-12', hours: 8 }]);

    await button(page, 'Submit week').click();
    await button(page, 'Submit and approve').click();
    await expect(shown(page, 'Approved by you')).toBeVisible();
  },
);

test(
  'Home keeps an old week in view until it is submitted, and a first night gets last night’s date',
  { tag: '@phone' },
  async ({ server, openAs }) => {
    const ben = await (await createOrganization(server)).join('Ben Miller');
    await logHours(ben, '2026-12-14');
    const page = await openAs(ben);
    await expect(button(page, /^14 – 20 Dec 2026/)).toContainText('Not submitted');

    await button(page, 'Log hours').click();
    await pickTime(page, 'Start', '22:00');
    await pickTime(page, 'End', '06:00');
    await shown(page, 'It was last night').click();
    await button(page, 'Save').click();
    await entriesOnServer(ben).toMatchObject([{ date: '2027-01-14', hours: 7.5 }]);
  },
);
