import { logHours } from '../support/hours.js';
import { createTeam } from '../support/team.js';
import { expect, test } from './support/fixtures.js';
import { button, pickOption, shown } from './support/pages.js';

test('a lead goes away and the deputy decides', async ({ server, openAs }) => {
  const { lena, omar, ben, types, ask } = await createTeam(server);
  const holiday = await ask(lena, '2027-01-18', '2027-01-22');
  const lead = await openAs(lena, `/requests/${holiday.id}`);
  await button(lead, 'Name a deputy').click();
  await pickOption(lead, 'Deputy', 'Omar Other');
  await button(lead, 'Save').click();
  await expect(button(lead, 'Remove Omar Other as deputy, Mon 18 Jan – Fri 22 Jan')).toBeVisible();
  await button(lead, 'Back').click();
  await expect(shown(lead, 'History')).toBeVisible();
  await expect(shown(lead, 'Who approves while you are away?')).toBeHidden();

  await server.travelTo('2027-01-19');
  const { id } = await ask(ben, '2027-03-01');
  await ask(ben, '2027-04-01', '2027-04-01', { leaveTypeId: types.unpaid });
  const deputy = await openAs(omar);
  await deputy.getByRole('button', { name: /^Ben Bun/ }).click();
  await button(deputy, 'Approve').click();
  await expect(shown(deputy, 'Nothing is waiting for you')).toBeVisible();
  expect(await ben.get(`/requests/${id}`)).toMatchObject({
    status: 'approved',
    reviewerId: omar.id,
  });
});

test('a sick call is recorded from My team', { tag: '@phone' }, async ({ server, openAs }) => {
  const { lena, cleo } = await createTeam(server);
  await logHours(cleo, '2027-01-08');
  const page = await openAs(lena, '/team');
  const count = name => page.getByRole('checkbox', { name });
  await expect(count('Last week not submitted: 1')).toBeVisible();

  await page.getByRole('button', { name: /^Ben Bun/ }).click();
  await page.getByRole('button', { name: /^Record sickness/ }).click();
  await expect(page.getByRole('heading', { name: 'Record sickness' })).toBeVisible();
  await button(page, 'Record sickness').last().click();
  await expect(page.getByRole('button', { name: /^From Fri 15 Jan/ })).toBeVisible();

  await button(page, 'Back').click();
  await count('Away: 1').click();
  await expect(page.getByRole('button', { name: /^(Ben|Cleo)/ })).toHaveText([/Ben Bun/]);
});

test(
  'a notice leads to its item, also once that is decided',
  { tag: '@phone' },
  async ({ server, openAs }) => {
    const { admin, lena, ben, ask } = await createTeam(server);
    await admin.post(`/requests/${(await ask(ben, '2027-03-01')).id}/approve`);
    const page = await openAs(lena);

    await button(page, 'Inbox, 1 new').click();
    const notice = page.getByRole('button', { name: /^Ben Bun asks/ });
    await expect.poll(() => lena.get('/notices/unread')).toEqual({ count: 0 });
    await expect(notice).toContainText('New');

    await notice.click();
    await expect(page.getByRole('dialog', { name: 'No longer waiting' })).toContainText(
      /Approved.*Ada Baker/,
    );
  },
);
