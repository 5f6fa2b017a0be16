import { createRequire } from 'node:module';
import { logDays, logHours } from '../support/hours.js';
import { signUp } from '../support/people.js';
import { createTeam, nameDeputy } from '../support/team.js';
import { turnOnTwoFactor } from '../support/twoFactor.js';
import { expect, test } from './support/fixtures.js';
import { expectAccessible, isDesktop, shown } from './support/pages.js';
import { signInWithPassword } from './support/signIn.js';

// The app's files are written for bundlers, and Playwright compiles those to CommonJS.
const { routeNamed, ROUTES } = createRequire(import.meta.url)('../../src/navigation/routes');

const MEANT_FOR_MACHINES = /\d{4}-(\d\d-|W)\d\d|[\da-f]{8}-[\da-f]{4}|undefined|null|NaN|\[object/;

async function fillBakery(server) {
  const { admin, types, lena, ben, cleo, ask } = await createTeam(server);
  await admin.patch('/organization', { timeBankFrom: '2027-01-04' });
  await admin.post('/holidays', { date: '2027-01-01', name: 'New Year’s Day' });
  for (const person of [admin, ben]) {
    await logDays(person, '2027-01-04', '2027-01-08', { end: '17:30' });
    await logHours(person, '2027-01-11', { end: '18:00', note: 'Wedding cake' });
    await person.post('/weeks/2027-W01/submit');
  }
  await lena.post('/weeks/2027-W01/approve', { memberId: ben.id });
  await admin.post(`/requests/${(await ask(lena, '2027-01-15')).id}/approve`);
  await ask(lena, '2027-02-01');
  await ask(cleo, '2027-01-14', '2027-01-15', { leaveTypeId: types.sick });
  await nameDeputy(admin, lena, { startDate: '2027-01-20' });
  const request = await ask(admin, '2027-01-20', '2027-01-22', { reason: 'Skiing' });
  return { admin, types, ben, request };
}

/** By screen: something that it shows once its data is there, and any parts of its address. */
const memberScreens = ({ types, ben, request }) => ({
  Home: ['Lena Lead'],
  Timesheet: ['Wedding cake'],
  Calendar: ['Annual leave'],
  Requests: ['Wed 20 Jan'],
  More: ['Ada Baker'],
  LogHours: ['Break'],
  RequestLeave: ['New Year’s Day'],
  ReportSick: ['First sick day'],
  Request: ['Skiing', { id: request.id }],
  Balance: ['17 days', { leaveTypeId: types.annual }],
  TimeBank: ['+5 h'],
  NeedsAttention: ['Nothing needs your attention'],
  Inbox: ['Lena Lead'],
  Approvals: ['Mon 1 Feb'],
  Deputies: ['Lena Lead'],
  MyTeam: ['Lena Lead'],
  Person: ['Ovens', { memberId: ben.id }],
  MemberTimesheet: ['Wedding cake', { memberId: ben.id }],
  Reports: ['Ben Bun'],
  Settings: ['Leave types'],
  Members: ['Ben Bun'],
  Teams: ['Ovens'],
  LeaveTypes: ['20 days a year'],
  Holidays: ['New Year’s Day'],
  Organization: ['Berlin'],
  ImportMembers: ['Choose a file'],
  Account: ['Change password'],
  Security: ['Two-factor sign-in is off'],
  Help: ['You are the admin here'],
  NotFound: ['There is nothing at this address'],
});

const NEWCOMER_SCREENS = { Start: ['Berlin'], Join: ['Invitation code'] };

const SIGNED_OUT_SCREENS = {
  SignUp: ['Your name'],
  ForgottenPassword: ['Send the link'],
  ResetPassword: ['Save password', {}, '?token=mailed'],
  SignIn: ['New to Awaybook?'],
};

/** Runs in the browser, and does to the app what the Back button does. */
function moveWithoutLoading(address) {
  window.history.replaceState(null, '', address);
  window.dispatchEvent(new PopStateEvent('popstate'));
}

test('every screen is accessible, and shows no id or raw date', async ({ server, openAs }) => {
  test.slow();
  const unseen = new Set(ROUTES.map(route => route.name));
  const [bakery, newcomer] = await Promise.all([fillBakery(server), signUp(server)]);

  const check = (page, name, text) =>
    test.step(name, async () => {
      await expect(page).toHaveTitle(`${routeNamed(name).title} · Awaybook`);
      const screen = page.locator('main, [role=dialog]');
      await expect(shown(screen, text).first()).toBeVisible();
      await expect(page.getByRole('progressbar', { name: /^Loading/ })).toHaveCount(0);
      expect(await page.innerText('body')).not.toMatch(MEANT_FOR_MACHINES);
      await expectAccessible(page);
      unseen.delete(name);
    });

  async function visit(person, screens) {
    const page = await openAs(person);
    // Between them, the two widths also cover both themes.
    await page.emulateMedia({ colorScheme: isDesktop(page) ? 'light' : 'dark' });
    for (const [name, [text, params, query = '']] of Object.entries(screens)) {
      const path = routeNamed(name).path.replace(/:(\w+)/, (_, key) => params[key]);
      await page.evaluate(moveWithoutLoading, `/${path}${query}`);
      await check(page, name, text);
    }
    return page;
  }

  await visit(bakery.admin, memberScreens(bakery));
  await visit(newcomer, NEWCOMER_SCREENS);
  const page = await visit(null, SIGNED_OUT_SCREENS);
  await signInWithPassword(page, await turnOnTwoFactor(server, newcomer));
  await check(page, 'SecondFactor', 'E-mail me a code');

  expect([...unseen], 'screens that this test does not visit').toEqual([]);
});
