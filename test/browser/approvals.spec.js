import { logHours } from '../support/hours.js';
import { createTeam } from '../support/team.js';
import { expect, test } from './support/fixtures.js';
import { button, expectAccessible, field, goTo, shown } from './support/pages.js';
import { dayButton, requestRow } from './support/requests.js';

const rowOf = (page, words) => page.getByRole('button', { name: words });

test('6. Approval', async ({ server, openAs }) => {
  const { lena, ben, ask } = await createTeam(server);
  await ask(ben, '2027-01-22', '2027-01-25');
  const approver = await openAs(lena);
  const requester = await openAs(ben, '/requests');
  await expect(requestRow(requester, 'Fri 22 Jan')).toContainText('Waiting');

  await rowOf(approver, /^Ben Bun Annual leave · 2 days/).click();
  await expect(approver.getByRole('group', { name: 'After: 18 days' })).toBeVisible();
  await button(approver, 'Approve').click();
  await expect(shown(approver, 'Nothing is waiting for you')).toBeVisible();

  await expect(requestRow(requester, 'Fri 22 Jan')).toContainText('Approved');
  await goTo(requester, 'Calendar');
  const friday = dayButton(requester, '2027-01-22');
  await expect(friday).toHaveAccessibleName(/Ben Bun: Annual leave/);
  await expect(friday).toContainText(/BB|Ben B/);
});

test('7. Rejection comment', async ({ server, openAs }) => {
  const { lena, ben, ask } = await createTeam(server);
  const { id } = await ask(ben, '2027-01-22');
  const approver = await openAs(lena, `/approvals?item=${id}`);

  await button(approver, 'Reject').click();
  const sheet = approver.getByRole('dialog', { name: 'Reject this request?' });
  await button(sheet, 'Reject').click();
  await expect(shown(sheet, 'Write a comment, so that they know why.')).toBeVisible();
  expect((await ben.get(`/requests/${id}`)).status).toBe('pending');

  await field(sheet, 'Comment').fill('Busy week');
  await button(sheet, 'Reject').click();
  await expect(shown(approver, 'Nothing is waiting for you')).toBeVisible();

  const requester = await openAs(ben, '/requests');
  await expect(requestRow(requester, 'Fri 22 Jan')).toContainText(/Rejected.*Busy week/);
});

test(
  'a week shows its entries, and several items are approved at once',
  { tag: '@desktop' },
  async ({ server, openAs }) => {
    const { lena, ben, cleo, ask } = await createTeam(server, { minPresent: 2 });
    await logHours(ben, '2027-01-04', { end: '18:00' });
    await ben.post('/weeks/2027-W01/submit');
    const { id } = await ask(cleo, '2027-03-01');
    const page = await openAs(lena, '/approvals');

    await expect(rowOf(page, /^Cleo Crust/)).toContainText('Team short');
    await rowOf(page, /^Ben Bun Week/).click();
    await expect(page.getByRole('group', { name: 'Monday 4 January' })).toContainText(
      '08:00 – 18:00',
    );
    await expectAccessible(page);
    await button(page, 'Close').click();

    await page.getByRole('checkbox', { name: 'Select all' }).click();
    await button(page, 'Approve 2').click();
    await cleo.post(`/requests/${id}/cancel`);
    await button(page.getByRole('dialog'), 'Approve 2').click();
    await expect(page.getByRole('dialog', { name: '1 of 2 approved' })).toContainText(
      /Cleo Crust.*Not approved.*Ben Bun.*Approved/s,
    );
    await button(page, 'Done').click();

    await page.getByRole('radio', { name: 'Decided' }).click();
    await expect(rowOf(page, /^Ben Bun Week/)).toContainText('Approved');
  },
);

test(
  'a double click decides one item and not the next, and the filter stays',
  { tag: '@desktop' },
  async ({ server, openAs }) => {
    const { lena, ben, cleo, ask } = await createTeam(server);
    await ask(ben, '2027-03-01');
    await ask(cleo, '2027-04-01');
    const page = await openAs(lena, '/approvals?kind=leave');

    await button(page, 'Approve').dblclick({ delay: 100 });
    await expect(button(page.getByRole('region', { name: 'Cleo Crust' }), 'Approve')).toBeEnabled();
    expect(await lena.get('/approvals/count')).toEqual({ count: 1 });
    await expect(button(page, 'Kind: Requests')).toBeVisible();
  },
);
