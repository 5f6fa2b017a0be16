import { createBakery } from '../support/bakery.js';
import { expect, test } from './support/fixtures.js';
import { button, shown } from './support/pages.js';
import { requestRow } from './support/requests.js';

test('sick on holiday, and the days given back', async ({ server, openAs }) => {
  const { admin, ben, book, daysLeft } = await createBakery(server);
  await book('2027-08-02', '2027-08-06');
  await server.travelTo('2027-08-04');

  const page = await openAs(ben, '/report-sick');
  await page.getByRole('radio', { name: 'Yesterday' }).click();
  await expect(shown(page, 'This falls on 2 days of leave')).toBeVisible();
  await button(page, 'Report sick').last().click();
  await button(page, 'Mark recovered').click();
  await page.getByRole('radio', { name: 'Today' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'You are reported sick')).toBeHidden();
  expect(await daysLeft()).toBe(15);

  const [sick] = (await ben.get('/requests')).items;
  const queue = await openAs(admin, `/approvals?item=${sick.id}`);
  await button(queue, 'Give days back').last().click();

  await requestRow(page, 'Mon 2 Aug – Fri 6 Aug').click();
  await expect(shown(page, '2 days given back')).toBeVisible();
  await expect(shown(page, '17 days left')).toBeVisible();
});

test(
  'sickness is reported in two taps, and Still sick moves its end',
  { tag: '@phone' },
  async ({ server, openAs }) => {
    const { ben } = await createBakery(server);
    const page = await openAs(ben);
    await button(page, 'Report sick').click();
    await expect(shown(page, 'No approval is needed.')).toBeVisible();
    await button(page, 'Report sick').click();
    await expect(shown(page, 'From Fri 15 Jan')).toBeVisible();

    await button(page, 'Still sick').click();
    await button(page, 'Save').click();
    await expect(shown(page, 'Fri 15 Jan – Sat 16 Jan')).toBeVisible();
  },
);
