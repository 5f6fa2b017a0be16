import { logHours } from '../support/hours.js';
import { createOrganization } from '../support/people.js';
import { expect, test } from './support/fixtures.js';
import { button, field, goTo, pickDate, pickTime, shown } from './support/pages.js';

const notesIn = (person, isoWeek) =>
  expect.poll(async () => (await person.get(`/weeks/${isoWeek}`)).entries.map(({ note }) => note));

async function beginEntry(opening, note) {
  const page = await opening;
  await button(page, 'Log hours').click();
  await field(page, 'Note').fill(note);
  return page;
}

/** Runs in the page, and gives the function that makes room again. */
function fillTheDisk() {
  const { put } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.put = () => {
    throw new DOMException('The disk is full.', 'QuotaExceededError');
  };
  return () => (IDBObjectStore.prototype.put = put);
}

/** Runs in the page: what a tap at a point would press just as the form has gone. */
function controlOnceUncovered(point) {
  const control = new Promise(resolve =>
    new MutationObserver(() =>
      resolve(document.elementFromPoint(...point).closest('a, button')?.textContent),
    ).observe(document.querySelector('[inert]'), { attributeFilter: ['inert'] }),
  );
  return { control };
}

test('an entry that the device can’t store stays in its form', async ({ server, openAs }) => {
  const { admin } = await createOrganization(server);
  const page = await beginEntry(openAs(admin, '/timesheet'), 'Wedding cake');
  const makeRoom = await page.evaluateHandle(fillTheDisk);
  await button(page, 'Save').click();
  await expect(shown(page, 'This device could not store the entry.')).toBeVisible();
  await expect(field(page, 'Note')).toHaveValue('Wedding cake');

  await makeRoom.evaluate(call => call());
  await button(page, 'Save').dblclick();
  await expect(page).toHaveURL(/\/timesheet/);
  await expect(button(page, /^Fri 15 Jan, /)).toContainText('Wedding cake');
  await expect(shown(page, 'Drafts')).toBeHidden();
  await notesIn(admin, '2027-W02').toEqual(['Wedding cake']);
});

test('saving gives the focus back, and leads to the entry’s own week', async ({
  server,
  openAs,
}) => {
  const { admin } = await createOrganization(server);
  const page = await beginEntry(openAs(admin, '/timesheet'), 'Rolls');
  await button(page, 'Save').press('Enter');
  await expect(button(page, 'Log hours')).toBeFocused();

  await beginEntry(page, 'Stocktaking');
  await pickDate(page, 'Date', '2027-01-05');
  await pickTime(page, 'Start', '08:00');
  await pickTime(page, 'End', '12:00');
  await button(page, 'Save').click();
  await expect(button(page, /^Tue 5 Jan, /)).toContainText('Stocktaking');
  await notesIn(admin, '2027-W01').toEqual(['Stocktaking']);
});

test('the keyboard does not reach the screen under a form', async ({ server, openAs }) => {
  const { admin } = await createOrganization(server);
  const page = await beginEntry(openAs(admin, '/timesheet'), 'Rolls');
  for (let presses = 0; presses < 20; presses++) {
    await page.keyboard.press('Shift+Tab');
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  }
});

test(
  'the second half of a double tap on Save presses nothing',
  { tag: '@phone' },
  async ({ server, openAs }) => {
    const { admin } = await createOrganization(server);
    const page = await beginEntry(openAs(admin, '/timesheet'), 'Rolls');
    const { x, y, width, height } = await button(page, 'Save').boundingBox();
    const tapped = await page.evaluateHandle(controlOnceUncovered, [x + width / 2, y + height / 2]);
    await button(page, 'Save').click({ delay: 400 });
    expect(await tapped.evaluate(({ control }) => control)).toBeUndefined();
    await goTo(page, 'Calendar');
    await expect(page).toHaveURL(/\/calendar/);
  },
);

test(
  'a tab that paints no more frames still sends its entry',
  { tag: '@phone' },
  async ({ server, openAs }) => {
    const { admin } = await createOrganization(server);
    const page = await beginEntry(openAs(admin), 'Rolls');
    await page.evaluate(() => {
      window.requestAnimationFrame = () => 0;
    });
    await page.keyboard.press('Enter');
    await notesIn(admin, '2027-W02').toEqual(['Rolls']);
  },
);

test(
  'a form takes the focus, and Escape asks before dropping an edit',
  { tag: '@phone' },
  async ({ server, openAs }) => {
    const { admin } = await createOrganization(server);
    await logHours(admin, '2027-01-11');
    const page = await openAs(admin, '/timesheet');
    await button(page, /^Mon 11 Jan, /).press('Enter');
    await expect(page.getByRole('heading', { name: 'Edit entry' })).toBeFocused();

    await field(page, 'Note').fill('Rolls');
    await page.keyboard.press('Escape');
    await button(page, 'Keep editing').click();
    await expect(field(page, 'Note')).toHaveValue('Rolls');
  },
);
