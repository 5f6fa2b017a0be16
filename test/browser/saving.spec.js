import { createOrganization } from '../support/people.js';
import { expect, test } from './support/fixtures.js';
import { button, field, pickDate, pickTime, shown } from './support/pages.js';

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
