import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { apiClient } from '../../../dev/apiClient';
import { changeEntry } from '../../support/hours';
import { createOrganization } from '../../support/people';
import { setPhoneClock } from '../support/clock';
import { press, type } from '../support/onFakeApi';
import { renderApp, reportConnected } from '../support/renderApp';
import { realSocket, standInPhone } from '../support/standInPhone';
import { delivered, lost } from './device';
import { entriesOnServer, serverAndDevices } from './serverAndDevices';

const server = serverAndDevices();
let ada;

beforeEach(async () => {
  ada = (await createOrganization(server)).admin;
  setPhoneClock();
});

async function signInWithCookie({ email, password }) {
  const web = { 'x-client': 'web' };
  const { headers } = await apiClient(server.url, null, web).try.post('/auth/sign-in', {
    email,
    password,
  });
  return apiClient(server.url, null, { ...web, cookie: headers.get('set-cookie').split(';')[0] });
}

test('the phone, with a Bearer token, and a browser, with a cookie, share one record', async () => {
  const phone = standInPhone({ serverUrl: server.url, openSocket: realSocket });
  renderApp(phone, { link: 'awaybook://log-hours' });
  await type('E-mail', ada.email);
  await type('Password', ada.password);
  await press('Sign in');
  await type('Note', 'From the phone');
  await press('Save');

  const browser = await signInWithCookie(ada);
  await waitFor(async () =>
    expect(await entriesOnServer(browser)).toMatchObject([{ note: 'From the phone' }]),
  );
  const withKeychainToken = apiClient(server.url, await phone.credentials.load());
  expect((await withKeychainToken.get('/me')).user.email).toBe(ada.email);

  await changeEntry(browser, (await entriesOnServer(browser))[0], { note: 'From the web' });
  expect(await screen.findByText(/From the web/)).toBeOnTheScreen();
});

test('10. Offline entry', async () => {
  let network = delivered;
  const httpAdapter = config => network(config);
  renderApp(standInPhone({ serverUrl: server.url, token: ada.token, httpAdapter }));
  await screen.findByText('No entries yet');

  network = lost;
  reportConnected(false);
  await press('Log hours');
  await press('Save');
  expect(await screen.findByText('Not synced yet')).toBeOnTheScreen();
  expect(screen.getByText(/1 entry will sync later/)).toBeOnTheScreen();

  network = delivered;
  reportConnected(true);
  await waitFor(() => expect(screen.queryByText('Not synced yet')).not.toBeOnTheScreen());
  expect(screen.queryByText(/You’re offline/)).not.toBeOnTheScreen();
  await waitFor(async () =>
    expect(await entriesOnServer(ada)).toMatchObject([{ date: '2027-01-15', hours: 8 }]),
  );
});

test('a read that keeps failing beside others that work is repeated only after a pause', async () => {
  const asked = [];
  const timesAsked = url => asked.filter(other => other === url).length;
  const httpAdapter = config => {
    asked.push(config.url);
    return config.url === '/leave-types' ? lost(config) : delivered(config);
  };
  renderApp(standInPhone({ serverUrl: server.url, token: ada.token, httpAdapter }));

  await waitFor(() => expect(timesAsked('/health')).toBeGreaterThanOrEqual(2));
  expect(timesAsked('/leave-types')).toBeLessThanOrEqual(timesAsked('/health') + 1);
});

test('a link opens its screen while the app is running', async () => {
  renderApp(standInPhone({ serverUrl: server.url, token: ada.token }));
  await screen.findByText('No entries yet');

  const [, follow] = Linking.addEventListener.mock.lastCall;
  act(() => follow({ url: 'awaybook://timesheet?week=2027-W01' }));
  expect(await screen.findByText('4 – 10 Jan')).toBeOnTheScreen();
  act(() => follow({ url: 'awaybook://account' }));
  expect(await screen.findByText(ada.email)).toBeOnTheScreen();
});
