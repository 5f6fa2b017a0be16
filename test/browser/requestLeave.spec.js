import { createBakery } from '../support/bakery.js';
import { expect, test } from './support/fixtures.js';
import { button, expectAccessible, field, goTo, shown } from './support/pages.js';
import { dayButton, pickDays, requestRow } from './support/requests.js';

const figure = (page, name) => page.getByRole('group', { name, exact: true });

test('3. Leave over a weekend', async ({ server, openAs }) => {
  const { ben, daysLeft } = await createBakery(server);
  const page = await openAs(ben);
  await button(page, 'Request leave').click();
  await dayButton(page, '2027-01-22').click();
  await dayButton(page, '2027-01-25').click();
  await expect(figure(page, 'This request: 2 days')).toBeVisible();
  await expect(figure(page, 'Left afterwards: 18 days')).toBeVisible();
  await expect(shown(page, 'Goes to Ada Baker for approval.')).toBeVisible();

  await button(page, 'Send request').click();
  await expect(requestRow(page, 'Fri 22 Jan – Mon 25 Jan')).toContainText(/2 days.*Waiting/);
  expect(await daysLeft()).toBe(18);
});

test('4. Half day', async ({ server, openAs }) => {
  const { ben, daysLeft } = await createBakery(server);
  const page = await openAs(ben, '/request-leave');
  await dayButton(page, '2027-01-20').click();
  await page.getByRole('radio', { name: 'Morning' }).click();
  await expect(figure(page, 'This request: 0.5 days')).toBeVisible();

  await button(page, 'Send request').click();
  await expect(requestRow(page, 'Wed 20 Jan, morning')).toContainText('0.5 days');
  expect(await daysLeft()).toBe(19.5);
});

test('5. Over-balance block', async ({ server, openAs }) => {
  const { ben } = await createBakery(server, { allowance: 1 });
  const page = await openAs(ben, '/request-leave');
  await dayButton(page, '2027-01-18').click();
  await dayButton(page, '2027-01-20').click();
  await expect(page.getByRole('alert')).toContainText(/needs 3 days.*balance.*has 1 day left/);
  await expect(button(page, 'Send request')).toBeDisabled();

  await dayButton(page, '2027-01-18').click();
  await expect(figure(page, 'Left afterwards: 0 days')).toBeVisible();
  await expect(button(page, 'Send request')).toBeEnabled();
});

test(
  'the month marks holidays, days off and bookings, and costs each year',
  { tag: '@desktop' },
  async ({ server, openAs }) => {
    const { admin, ben, ask } = await createBakery(server);
    await admin.post('/holidays', { date: '2027-12-31', name: 'New Year’s Eve' });
    await ask('2027-12-20', '2027-12-20', { endHalf: true });
    const page = await openAs(ben, '/request-leave');
    await pickDays(page, '2027-12-28', '2028-01-04');

    await expect(dayButton(page, '2027-12-31')).toHaveAccessibleName(/New Year’s Eve/);
    await expect(dayButton(page, '2027-12-19')).toHaveAccessibleName(/day off/);
    await expect(dayButton(page, '2027-12-20')).toHaveAccessibleName(
      /leave \(waiting\) in the morning/,
    );
    await expect(figure(page, 'Left in 2027: 16.5 days')).toContainText('after 3 days');
    await expect(figure(page, 'Left in 2028: 18 days')).toContainText('after 2 days');
    await expectAccessible(page);
  },
);

test(
  'a draft is resumed, and sent once although an answer is lost',
  { tag: '@phone' },
  async ({ server, openAs }) => {
    const { ben } = await createBakery(server);
    const page = await openAs(ben, '/request-leave');
    await dayButton(page, '2027-01-27').click();
    await field(page, 'Reason (optional)').fill('Moving house');
    await button(page, 'Close').click();
    await goTo(page, 'Requests');
    await requestRow(page, 'Wed 27 Jan').filter({ hasText: 'Not sent' }).click();

    const loseAnswer = route => route.fetch().then(() => route.abort());
    await page.route('**/api/requests', loseAnswer, { times: 1 });
    await Promise.all([page.waitForEvent('requestfailed'), button(page, 'Send request').click()]);
    await expect(button(page, 'Send request')).toHaveAttribute('aria-busy', 'false');
    await button(page, 'Send request').click();

    await expect(requestRow(page, 'Wed 27 Jan')).toContainText(['Waiting']);
    await expect(shown(page, 'Not sent')).toBeHidden();
    expect((await ben.get('/requests')).items).toMatchObject([{ reason: 'Moving house' }]);
  },
);
