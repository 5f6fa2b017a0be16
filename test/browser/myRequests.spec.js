import { createBakery } from '../support/bakery.js';
import { expect, test } from './support/fixtures.js';
import { button, field, shown } from './support/pages.js';
import { dayButton, requestRow } from './support/requests.js';

const choose = (page, action) =>
  page.getByRole('button', { name: new RegExp(`^${action}`) }).click();
const confirm = (page, name) => button(page.getByRole('dialog'), name).click();

test(
  'approved leave is shortened, and a cancellation asked for and withdrawn',
  { tag: '@desktop' },
  async ({ server, openAs }) => {
    const { admin, ben, book, read, daysLeft } = await createBakery(server);
    const week = await book('2027-08-02', '2027-08-06');
    const page = await openAs(ben, `/requests?id=${week.id}`);
    await choose(page, 'Change dates');
    await dayButton(page, '2027-08-02').click();
    await dayButton(page, '2027-08-04').click();
    await expect(page.getByRole('group', { name: 'Left afterwards: 17 days' })).toBeVisible();
    await button(page, 'Send request').click();
    await expect(shown(page, 'New dates are waiting')).toBeVisible();

    await admin.post(`/requests/${(await read(week)).replacedBy.id}/approve`);
    const shortened = requestRow(page, 'Mon 2 Aug – Wed 4 Aug');
    await expect(shortened).toContainText('Approved');
    expect(await daysLeft()).toBe(17);

    await shortened.click();
    await choose(page, 'Ask to cancel');
    await confirm(page, 'Ask to cancel');
    await expect(shortened).toContainText('Waiting to cancel');
    await choose(page, 'Withdraw cancellation');
    await expect(shortened).toContainText('Approved');
  },
);

test(
  'a rejected request is asked again, prefilled, and then deleted',
  { tag: '@phone' },
  async ({ server, openAs }) => {
    const { admin, ben, ask } = await createBakery(server);
    const { id } = await ask('2027-03-10', '2027-03-11', { reason: 'A wedding' });
    await admin.post(`/requests/${id}/reject`, { comment: 'Busy week' });
    const page = await openAs(ben, '/requests');
    const rows = requestRow(page, 'Wed 10 Mar – Thu 11 Mar');
    await rows.click();
    await expect(shown(page, 'Rejected by Ada Baker')).toBeVisible();

    await choose(page, 'Ask again');
    await expect(field(page, 'Reason (optional)')).toHaveValue('A wedding');
    await button(page, 'Send request').click();
    await expect(shown(page, 'Waiting for Ada Baker')).toBeVisible();
    await choose(page, 'Delete request');
    await confirm(page, 'Delete');
    await expect(shown(page, 'Request deleted')).toBeVisible();
    expect((await ben.get('/requests')).items).toMatchObject([{ id }]);
  },
);
