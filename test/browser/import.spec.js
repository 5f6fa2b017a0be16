import { balanceFor } from '../support/balances.js';
import { createOrganization } from '../support/people.js';
import { csv, staffList } from '../support/spreadsheets.js';
import { expect, test } from './support/fixtures.js';
import { button, expectAccessible, shown } from './support/pages.js';

async function chooseFile(page, buttonName, lines) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, buttonName).click(),
  ]);
  await chooser.setFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer: csv(...lines) });
}

test('A spreadsheet of 120 people comes in', { tag: '@desktop' }, async ({ server, openAs }) => {
  const { admin, types } = await createOrganization(server, { allowance: 25 });
  const page = await openAs(admin, '/settings/import');
  const lines = staffList(120);

  await chooseFile(page, 'Choose a file', lines.with(49, lines[49].replace('12,5', 'lots')));
  await expect(shown(page, 'Which date is 01/04/2021?')).toBeVisible();
  await page.getByRole('radio', { name: '1 April 2021' }).click();
  await expect(shown(page, 'Row 50, Ivo Olsen')).toBeVisible();
  await expect(shown(page, 'Annual leave left: “lots” is not a number')).toBeVisible();
  await expect(button(page, 'Import 120 people')).toBeDisabled();

  await chooseFile(page, 'Change file', lines);
  await expect(shown(page, '6 new teams')).toBeVisible();
  await expect(button(page, 'Read Staff no. as: Ignored')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Import 120 people').click();
  await expect(shown(page, '120 members added, 6 teams created.')).toBeVisible();

  const [member] = (await admin.get('/members', { search: 'person8@' })).items;
  expect(member).toMatchObject({
    team: 'Shop',
    approverName: 'Amir Müller',
    startDate: '2021-04-09',
  });
  expect(await balanceFor(admin, types.annual, { memberId: member.id })).toMatchObject({
    allowance: 27.5,
    remaining: 12.5,
  });
  expect((await admin.get('/invites')).total).toBe(0);
  await expect(button(page, 'Invite them')).toBeVisible();
});
