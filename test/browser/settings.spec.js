import { createBakery } from '../support/bakery.js';
import { expect, test } from './support/fixtures.js';
import { button, field, pickDate, pickOption, shown } from './support/pages.js';

test('someone goes from five days to four in the middle of booked leave', async ({
  server,
  openAs,
}) => {
  const { admin, ben, book, read } = await createBakery(server);
  const leave = await book('2027-02-22', '2027-03-05');

  const page = await openAs(admin, `/people/${ben.id}`);
  await button(page, 'Change pattern').click();
  await page.getByRole('radio', { name: 'From a date' }).click();
  await pickDate(page, 'From', '2027-03-01');
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await expect(shown(page, 'Mon to Thu · 32 h a week')).toBeVisible();
  await button(page, 'Save').click();

  await expect(shown(page, '10 → 9 days')).toBeVisible();
  expect((await read(leave)).days).toBe(10);
  await button(page, 'Save and recount').click();

  await expect(shown(page, '20 → 17 days')).toBeVisible();
  await button(page, 'Change the allowance').click();
  await expect(shown(page, '8 days left', { exact: true })).toBeVisible();
  expect((await read(leave)).days).toBe(9);
});

test(
  'an admin sees what deactivating cancels, and can reactivate',
  { tag: '@phone' },
  async ({ server, openAs }) => {
    const { admin, ben, book } = await createBakery(server);
    await book('2027-07-05', '2027-07-09');
    const page = await openAs(admin, `/people/${ben.id}`);
    const bens = await openAs(ben);

    await button(page, 'Deactivate').click();
    const question = page.getByRole('dialog', { name: 'Deactivate Ben Miller?' });
    await expect(question).toContainText(/1 request will be cancelled.*Mon 5 Jul – Fri 9 Jul/);
    await button(question, 'Deactivate').click();
    await expect(shown(bens, 'Your access to Bakery has ended')).toBeVisible();

    await button(page, 'Reactivate').click();
    await button(page.getByRole('dialog'), 'Reactivate').click();
    await expect(shown(bens, '20 days left')).toBeVisible();
  },
);

test(
  'a second country gets its calendar, its holidays and its people',
  { tag: '@desktop' },
  async ({ server, openAs }) => {
    const { admin, book, daysLeft } = await createBakery(server);
    await book('2027-10-11', '2027-10-15');

    const page = await openAs(admin, '/settings/holidays');
    await button(page, 'Add a calendar').click();
    await field(page, 'Name').fill('Madrid office');
    await button(page, 'Save').click();
    await button(page, 'Add public holidays').click();
    await page.getByRole('button', { name: 'Country: Germany' }).click();
    await page.getByRole('searchbox').fill('spain');
    await page.getByRole('radio', { name: 'Spain' }).click();
    await pickOption(page, 'Region', 'Madrid');
    await page.getByRole('checkbox', { name: 'Epiphany' }).uncheck();
    await page.getByRole('button', { name: /^Add \d+ holidays/ }).click();
    await expect(page.getByRole('button', { name: /Tue 12 Oct/ })).toBeVisible();
    await expect(shown(page, 'Epiphany')).toBeHidden();

    await button(page, 'Add people to Madrid office').click();
    await page.getByRole('checkbox', { name: 'Ben Miller' }).check();
    await button(page, 'Add 1 person').click();
    await button(page, 'Save and recount').click();
    await expect.poll(daysLeft).toBe(16);
  },
);
