import { addressFor, TEST_PASSWORD } from '../support/people.js';
import { startTestServer } from '../support/server.js';
import { expect, test, WEB_ROOT } from './support/fixtures.js';
import { button, field, goTo, pickTime, shown } from './support/pages.js';
import { dayButton } from './support/requests.js';

const press = (page, name) => button(page, name).last().click();

async function createAccount(page, name) {
  await field(page, 'Your name').fill(name);
  await field(page, 'Password').fill(TEST_PASSWORD);
  await press(page, 'Create account');
}

async function setUpBakery(nora, url) {
  await nora.goto(`${url}/sign-up`);
  await field(nora, 'E-mail').fill(addressFor('Nora'));
  await createAccount(nora, 'Nora Berg');
  await field(nora, 'Organization name').fill('Bakery');
  await press(nora, 'Create organization');

  await press(nora, /^Set the yearly allowance/);
  await field(nora, 'Days a year').fill('20');
  await press(nora, 'Save');
  await expect(shown(nora, '20 days left')).toBeVisible();
}

async function inviteForFourDays(nora, email) {
  await press(nora, /^Invite your people/);
  await press(nora, 'Invite someone');
  await field(nora, 'Name').fill('Ben Miller');
  await field(nora, 'E-mail').fill(email);
  await nora.getByRole('switch', { name: 'Part-time, or other days' }).click();
  await press(nora, 'Send invitation');
  await nora.getByRole('checkbox', { name: 'Monday' }).click();
  await press(nora, 'Save');
  await press(nora, 'Change the allowance');
  await press(nora, 'Done');
}

async function requestLeave(ben, from, to, left) {
  await press(ben, 'Request leave');
  await dayButton(ben, from).click();
  await dayButton(ben, to).click();
  await press(ben, 'Send request');
  await expect(shown(ben, left)).toBeVisible();
}

async function liveAWeek(ben) {
  await requestLeave(ben, '2027-01-18', '2027-01-20', '14 days left');
  await requestLeave(ben, '2027-01-26', '2027-01-28', '11 days left');

  await press(ben, 'Report sick');
  await expect(shown(ben, 'First sick day')).toBeVisible();
  await press(ben, 'Report sick');
  await expect(shown(ben, 'You are reported sick')).toBeVisible();

  await press(ben, 'Log hours');
  await pickTime(ben, 'End', '11:50');
  await press(ben, 'Save');
  await press(ben, /^Fill 3 empty days/);
  await expect(shown(ben, '3 days filled')).toBeVisible();
  await press(ben, 'Submit week');
  await press(ben, 'Submit');
  await expect(shown(ben, 'Week submitted')).toBeVisible();
}

async function decide(nora) {
  await press(nora, /Mon 18 Jan/);
  await press(nora, 'Approve');
  await expect(shown(nora, 'Request approved')).toBeVisible();

  await press(nora, /Tue 26 Jan/);
  await press(nora, 'Reject');
  await nora.getByRole('textbox').last().fill('Busy week');
  await press(nora, /^Reject/);
  await expect(shown(nora, 'Request rejected')).toBeVisible();

  await press(nora, /9 h 20 min/);
  await press(nora, 'Approve');
  await expect(shown(nora, 'Week approved')).toBeVisible();
}

test(
  'two people go from signing up to decided requests, and a restart keeps their balances',
  { tag: '@phone' },
  async ({ page: nora, browser, watch, server: beside }) => {
    test.slow();
    const ben = await (await watch(await browser.newContext())).newPage();
    const email = addressFor('Ben');
    const start = () => startTestServer({ webRoot: WEB_ROOT, beside });
    let server = await start();

    try {
      await setUpBakery(nora, server.url);
      await inviteForFourDays(nora, email);

      const [invitation] = await server.mailTo(email);
      await ben.goto(invitation.text.match(/http\S+/)[0]);
      await createAccount(ben, 'Ben Miller');
      await press(ben, 'Join Bakery');
      await expect(shown(ben, '16 days left')).toBeVisible();

      await liveAWeek(ben);
      await nora.goto(`${server.url}/approvals`);
      await decide(nora);

      // The new server has another port, so nothing that the browsers stored can answer for it.
      await server.stop();
      server = await start();

      await ben.goto(server.url);
      await expect(button(ben, 'Annual leave 14 days left 16 in all · 2 approved')).toBeVisible();
      await goTo(ben, 'Timesheet');
      await expect(shown(ben, 'Approved by Nora Berg')).toBeVisible();

      await nora.goto(server.url);
      await expect(shown(nora, '20 days left')).toBeVisible();
      await goTo(nora, 'My team');
      await shown(nora, 'Ben Miller').click();
      await expect(shown(nora, '14 days left')).toBeVisible();
      await expect(shown(nora, 'Ben Miller is reported sick')).toBeVisible();
    } finally {
      await ben.context().close();
      await server.stop();
    }
  },
);
