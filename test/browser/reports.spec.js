import { readFile } from 'node:fs/promises';
import { createEmptyBakery } from '../support/bakery.js';
import { logHours } from '../support/hours.js';
import { expect, test } from './support/fixtures.js';
import { button, goTo, pickDate, pickOption, shown } from './support/pages.js';

async function downloadedLines(page, buttonName) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, buttonName).click(),
  ]);
  return (await readFile(await file.path(), 'utf8')).trimEnd().split('\r\n');
}

const bar = (page, name) => page.getByRole('img', { name, exact: true });

test('12. Reports', async ({ server, openAs }) => {
  const { admin, hire, record } = await createEmptyBakery(server);
  await record(await hire('Tom Miller'), 'annual', '2027-04-16', '2027-04-20');
  await record(await hire('Zoë Ortiz'), 'unpaid', '2027-04-29', '2027-05-04');

  const page = await openAs(admin);
  await goTo(page, 'Reports');
  await pickDate(page, 'From', '2027-04-01');
  await expect(button(page, 'To: Fri 30 Apr')).toBeVisible();
  await expect(bar(page, 'Annual leave: 3 days').locator('rect').last()).toBeVisible();
  await expect(bar(page, 'Unpaid leave: 2 days')).toBeVisible();
  await expect(shown(page, 'Zoë Ortiz')).toBeVisible();

  const [heading, ...rows] = await downloadedLines(page, 'Export CSV');
  expect(heading).toMatch(/^\uFEFFName,E-mail,Team,Annual leave \(days\),Unpaid leave \(days\),/);
  expect(rows).toEqual([
    `Ada Baker,${admin.email},,0,0,0,0,0,0,0`,
    'Tom Miller,,,3,0,0,0,0,0,0',
    'Zoë Ortiz,,,0,2,0,0,0,0,0',
  ]);
});

test(
  'last month’s hours are exported for payroll',
  { tag: '@phone' },
  async ({ server, openAs }) => {
    const { admin } = await createEmptyBakery(server);
    await logHours(admin, '2026-12-31', { end: '18:00' });
    await logHours(admin, '2027-01-04');

    const page = await openAs(admin, '/reports');
    await pickOption(page, 'Period', 'Last month');
    await expect(bar(page, 'Worked: 9.5 h')).toBeVisible();

    const [, ...rows] = await downloadedLines(page, 'Payroll CSV');
    expect(rows).toEqual([
      `Ada Baker,${admin.email},,2026-12-31,08:00,18:00,No,30,570,9.5,90,1.5,Office,2026-W53,draft,`,
    ]);
  },
);

test(
  'a picker keeps the keyboard inside it, closes on Escape and gives the focus back',
  { tag: '@desktop' },
  async ({ server, openAs }) => {
    const { admin } = await createEmptyBakery(server);
    const page = await openAs(admin, '/reports');
    const opener = page.getByRole('button', { name: /^Period/ });
    const picker = page.getByRole('dialog', { name: 'Period' });

    await opener.press('Enter');
    await picker.getByRole('radio', { name: 'Last year' }).press('Tab');
    await expect(picker.locator(':focus')).toBeAttached();
    await page.keyboard.press('Escape');
    await expect(opener).toBeFocused();

    await opener.press('Enter');
    await picker.getByRole('radio', { name: 'Last year' }).press('Space');
    await expect(opener).toHaveAccessibleName('Period: Last year');
    await expect(picker).toBeHidden();
  },
);
