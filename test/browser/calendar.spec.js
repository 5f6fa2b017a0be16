import { createEmptyBakery } from '../support/bakery.js';
import { expect, test } from './support/fixtures.js';
import {
  button,
  expectAccessible,
  field,
  goTo,
  isDesktop,
  pickOption,
  shown,
} from './support/pages.js';

test('8. Sick privacy', async ({ server, openAs }) => {
  const { admin, join } = await createEmptyBakery(server);
  const [tom, bea] = await Promise.all([join('Tom Miller'), join('Bea Ortiz')]);

  const toms = await openAs(tom, '/report-sick');
  await field(toms, 'Note (optional)').fill('Migraine');
  await field(toms, 'Note (optional)').press('Enter');
  await expect(button(toms, 'Mark recovered')).toBeVisible();
  expect((await admin.get('/approvals')).items).toEqual([]);

  const beas = await openAs(bea);
  await expect(shown(beas, 'Tom Miller')).toBeVisible();
  await expect(shown(beas, 'Absent')).toBeVisible();
  await goTo(beas, 'Calendar');
  await button(beas, 'Friday 15 January 2027, Tom Miller: Absent').click();
  const day = beas.getByRole(isDesktop(beas) ? 'region' : 'dialog', { name: 'Friday 15 January' });
  await expect(day).toContainText(/Tom Miller\s*Absent/);
  expect(await beas.content()).not.toMatch(/Migraine|Sick leave/);
  await expectAccessible(beas);
});

test(
  'the calendar opens on one’s own team, and its filters survive a reload',
  { tag: '@phone' },
  async ({ server, openAs }) => {
    const { admin, join, hire, record } = await createEmptyBakery(server);
    const { id: teamId } = await admin.post('/teams', { name: 'Ovens' });
    const tom = await join('Tom Miller', { teamId });
    await record(tom, 'home', '2027-02-10');
    for (const name of ['Bea Ortiz', 'Kim Park', 'Sam Lee', 'Wim Maas']) {
      await record(await hire(name), 'annual', '2027-02-10');
    }

    const page = await openAs(tom, '/calendar');
    const day = page.getByRole('button', { name: /^Wednesday 10 February 2027/ });
    await button(page, 'Next month').click();
    await expect(day).toHaveAccessibleName(/2027, Tom Miller: Work from home$/);

    await pickOption(page, 'Team', 'All teams');
    await expect(day).toHaveText(/10\s*BO\s*KP\s*\+3/);

    await pickOption(page, 'Leave type', 'Annual leave');
    await expect(page).toHaveURL(/leaveTypeId=/);
    await page.reload();
    await expect(day).toHaveText(/10\s*BO\s*KP\s*\+2/);
  },
);

test('Home names the absent first, and says when more work at home', async ({ server, openAs }) => {
  const { join, hire, record } = await createEmptyBakery(server);
  for (const name of ['Abe', 'Bea', 'Cem', 'Dan', 'Eva', 'Fay', 'Gus']) {
    await record(await hire(`${name} Home`), 'home', '2027-01-15');
    await record(await hire(`Zoe ${name}`), 'annual', '2027-01-15');
  }

  const page = await openAs(await join('Tom Miller'));
  await expect(shown(page, 'Zoe Dan')).toBeVisible();
  await expect(shown(page, 'Abe Home, Bea Home, Cem Home and others')).toBeVisible();
  await button(page, 'See everyone who is away').click();
  await expect(page).toHaveURL(/\/calendar/);
});
