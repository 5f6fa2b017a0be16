import { createOrganization } from '../support/people.js';
import { createTeam } from '../support/team.js';
import { expect, test } from './support/fixtures.js';
import { button, field, shown } from './support/pages.js';
import { dayButton } from './support/requests.js';

const MOST_TABS = 15;

async function press(page, ...keys) {
  for (const key of keys) await page.keyboard.press(key);
}

/** Tabs on to a control, which must not be far away, and presses Enter on it. */
async function tabAndEnter(control) {
  const isFocused = () => control.evaluate(element => element === document.activeElement);
  for (let tabs = 0; tabs < MOST_TABS && !(await isFocused()); tabs++) {
    await press(control.page(), 'Tab');
  }
  await expect(control).toBeFocused();
  await expect(control).toHaveCSS('outline-style', 'solid');
  await press(control.page(), 'Enter');
}

const title = (page, name) => page.getByRole('heading', { name, level: 1 });

/** Home takes the focus as it opens, so a key pressed before then may go astray. */
async function atHome(opening) {
  const page = await opening;
  await expect(title(page, /^Good /)).toBeFocused();
  return page;
}

test('Escape closes a picker, then its form, and the focus goes back each time', async ({
  server,
  openAs,
}) => {
  const page = await atHome(openAs((await createOrganization(server)).admin));
  await tabAndEnter(button(page, 'Log hours'));
  await tabAndEnter(button(page, 'Date: Fri 15 Jan'));
  await expect(field(page, 'Type a date')).toBeVisible();

  await press(page, 'Escape');
  await expect(button(page, 'Date: Fri 15 Jan')).toBeFocused();
  await press(page, 'Escape');
  await expect(button(page, 'Log hours')).toBeFocused();
});

test(
  'leave is requested and approved by keyboard alone',
  { tag: '@desktop' },
  async ({ server, openAs }) => {
    const { ben, lena } = await createTeam(server);
    const page = await atHome(openAs(ben));
    await tabAndEnter(button(page, 'Request leave'));
    await tabAndEnter(dayButton(page, '2027-01-15'));
    await press(page, 'ArrowDown', 'ArrowLeft', 'Enter');
    await expect(button(page, 'Last day: Thu 21 Jan')).toBeVisible();
    await tabAndEnter(button(page, 'Send request'));
    await expect(shown(page, 'Request sent')).toBeVisible();

    const lenas = await atHome(openAs(lena));
    await lenas.getByRole('link', { name: 'Approvals' }).press('Enter');
    await expect(title(lenas, 'Approvals')).toBeFocused();
    await tabAndEnter(button(lenas, 'Approve'));
    await expect(shown(lenas, 'Nothing is waiting for you')).toBeVisible();
  },
);

test(
  'a picker opened from a dialog is ready for typing',
  { tag: '@desktop' },
  async ({ server, openAs }) => {
    const page = await openAs(
      (
        await createOrganization(server)
      ).admin,
      '/settings/organization?edit=general',
    );
    await tabAndEnter(button(page, 'Time zone: Berlin'));
    await expect(page.getByRole('searchbox')).toBeFocused();
    await page.keyboard.type('lisb');
    await expect(page.getByRole('radio')).toHaveText([/^Lisbon/]);
    await press(page, 'ArrowDown', 'Enter');
    await expect(button(page, 'Time zone: Lisbon')).toBeFocused();
  },
);
