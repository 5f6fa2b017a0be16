import { createBakery } from '../support/bakery.js';
import { logDays } from '../support/hours.js';
import { expect, test } from './support/fixtures.js';
import { button, expectAccessible, field, pickOption, shown } from './support/pages.js';

const rowFor = (page, name) => page.getByRole('button', { name });

test('Carry-over is read from the statement', async ({ server, openAs }) => {
  await server.travelTo('2026-12-01');
  const { admin, ben, types, book } = await createBakery(server);
  await admin.patch(`/leave-types/${types.annual}`, { carryOverMaxDays: 5, carryOverMonths: 3 });
  await book('2026-12-07', '2026-12-22');
  await book('2027-02-08', '2027-02-10');

  await server.travelTo('2027-03-01');
  const page = await openAs(ben);
  await expect(shown(page, '2 days to take by Wed 31 Mar')).toBeVisible();
  await rowFor(page, /^Annual leave 22 days left/).click();
  await expect(shown(page, 'Carried over from 2026')).toBeVisible();
  await expect(field(page, 'Carried over: +5')).toBeVisible();

  await server.travelTo('2027-04-01');
  await page.reload();
  await expect(page.getByRole('heading', { name: '20 days left' })).toBeVisible();
  await expect(field(page, 'Expired: −2')).toBeVisible();
  await button(page, 'Previous year').click();
  await expect(shown(page, '5 days moved to 2027 and 3 days expired')).toBeVisible();
});

test('Overtime is earned, approved and taken as a day off', async ({ server, openAs }) => {
  const { admin, ben } = await createBakery(server);
  await admin.patch('/organization', { timeBankFrom: '2027-01-11' });
  await logDays(ben, '2027-01-11', '2027-01-15', { end: '18:30' });
  const week = await ben.post('/weeks/2027-W02/submit');

  const page = await openAs(ben, '/time-bank');
  await expect(shown(page, '+10 h once approved')).toBeVisible();
  const adminsPage = await openAs(admin, `/approvals?item=${week.id}`);
  await button(adminsPage, 'Approve').click();
  await expect(page.getByRole('heading', { name: '+10 h in the bank' })).toBeVisible();
  await expect(shown(page, '50 h worked, 40 h target')).toBeVisible();

  await button(page, 'Request time off').click();
  await rowFor(page, /^Friday 22 January 2027/).click();
  await button(page, 'Send request').click();
  await expect(button(page, 'Send request')).toBeHidden();
  await page.goto('/time-bank');
  await expect(shown(page, 'Time off in lieu, waiting')).toBeVisible();
  await expect(page.getByRole('heading', { name: '+2 h in the bank' })).toBeVisible();
});

test(
  'An admin sets a personal allowance, makes an adjustment and reverses it',
  { tag: '@desktop' },
  async ({ server, openAs }) => {
    const { admin, ben, types } = await createBakery(server);
    const page = await openAs(admin, `/balances/${types.annual}?memberId=${ben.id}`);
    const expectLeft = days =>
      expect(page.getByRole('heading', { name: `${days} days left` })).toBeVisible();

    await rowFor(page, /^Set a personal allowance/).click();
    await field(page, 'Days a year').fill('16');
    await button(page, 'Save allowance').click();
    await expectLeft(16);

    await rowFor(page, /^Make an adjustment/).click();
    await page.getByRole('radio', { name: 'Take away' }).click();
    await field(page, 'Days').fill('1,5');
    await button(page, 'Save adjustment').click();
    await expect(shown(page, 'Say why')).toBeVisible();
    await field(page, 'Reason').fill('Paid out');
    await button(page, 'Save adjustment').click();
    await expectLeft(14.5);

    await button(page, 'Reverse −1.5 days').click();
    await button(page, 'Reverse it').click();
    await expect(shown(page, 'Reverses “Paid out”')).toBeVisible();
    await expectLeft(16);
  },
);

test(
  'A leave type is made from a starting point, restated in words, and archived',
  { tag: '@phone' },
  async ({ server, openAs }) => {
    const { admin } = await createBakery(server);
    const page = await openAs(admin, '/settings/leave-types');
    await button(page, 'Add a leave type').click();
    await rowFor(page, /^Training/).click();
    await field(page, 'Days a year').fill('6');
    await page.getByRole('switch', { name: 'Unused days carry over' }).click();
    await pickOption(page, 'Take them by', 'End of March');
    await expect(
      shown(
        page,
        '6 days a year. Up to 5 days can be carried into the next year, to be taken by the end of March.',
      ),
    ).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Add leave type').click();

    await rowFor(page, /^Training/).click();
    await expect(field(page, 'Days a year')).toHaveValue('6');
    await button(page, 'More settings').click();
    await button(page, 'Archive').click();
    await expect(button(page, 'Restore Training')).toBeVisible();
  },
);
