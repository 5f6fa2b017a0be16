// Opens each registered screen by its deep link, as someone in the sample bakery who may see it.
import { screen, waitFor } from '@testing-library/react-native';
import { ActivityIndicator } from 'react-native';
import { apiClient } from '../../../dev/apiClient';
import { SAMPLE_PASSWORD, SAMPLE_PEOPLE } from '../../../dev/sample/people';
import { ROUTES } from '../../../src/navigation/routes';
import { DatePicker } from '../../../src/platform/phone/DatePicker';
import { TimePicker } from '../../../src/platform/phone/TimePicker';
import { signUp, typeIdsOf } from '../../support/people';
import { setPhoneClock } from '../support/clock';
import { nativeFaults } from '../support/nativeFaults';
import { startRealServer } from '../support/realServer';
import { renderApp } from '../support/renderApp';
import { standInPhone } from '../support/standInPhone';
import { delivered, startDevice } from '../sync/device';

let server, visitors, params, queries, lenasStorage;

async function signIn({ email }) {
  const credentials = { email, password: SAMPLE_PASSWORD };
  return apiClient(server.url, (await server.anonymous.post('/auth/sign-in', credentials)).token);
}

async function storageWithRefusedEntry(person) {
  const device = await startDevice(server, person);
  await device.save({ note: 'Overlaps the early shift' });
  expect(await device.send()).toMatchObject({ unsent: 0 });
  expect(device.refused()).toHaveLength(1);
  device.stop();
  return device.phone.storage;
}

beforeAll(async () => {
  // The screens are compiled while the server fills its database.
  [server] = await Promise.all([
    startRealServer({ sample: true }),
    ...ROUTES.map(route => route.load?.()),
  ]);
  setPhoneClock();
  const { lena, tomas, maya } = SAMPLE_PEOPLE;
  const [member, approver, admin] = await Promise.all([lena, tomas, maya].map(signIn));
  const newcomer = await signUp(server);
  const { code } = await admin.post('/invites', { email: newcomer.email, role: 'employee' });

  visitors = { member, approver, admin, newcomer, signedIn: member, Join: newcomer };
  params = {
    id: (await member.get('/requests')).items[0].id,
    memberId: (await member.get('/me')).member.id,
    leaveTypeId: (await typeIdsOf(member)).annual,
  };
  queries = { Join: `?code=${code}`, ResetPassword: '?token=from-the-mail' };
  lenasStorage = await storageWithRefusedEntry(member);
});
afterAll(() => server.stop());

/** A network that knows how many requests are under way, and which have failed. */
function watchedNetwork() {
  const network = { underWay: 0, failed: [] };
  network.carry = config => {
    network.underWay += 1;
    // Compiling a library can hold this process up for longer than the app would wait.
    const answer = delivered({ ...config, timeout: 0 }).finally(() => (network.underWay -= 1));
    answer.catch(({ message }) => network.failed.push(`${config.url}: ${message}`));
    return answer;
  };
  return network;
}

test.each(ROUTES)('$name opens on a phone', async ({ name, path, access = 'member' }) => {
  const consoleError = jest.spyOn(console, 'error').mockClear();
  const network = watchedNetwork();
  const phone = standInPhone({
    serverUrl: server.url,
    token: (visitors[name] ?? visitors[access])?.token,
    httpAdapter: network.carry,
    DatePicker,
    TimePicker,
    ...(name === 'NeedsAttention' && { storage: lenasStorage }),
  });
  const address = path.replace(/:(\w+)/g, (_, param) => params[param]) + (queries[name] ?? '');
  renderApp(phone, { link: `awaybook://${address}` });

  await waitFor(() => {
    // React reports a crash as an error too, and nothing more would then be drawn.
    if (consoleError.mock.calls.length > 0) return;
    expect(network.underWay).toBe(0);
    expect(screen.UNSAFE_queryAllByType(ActivityIndicator).length).toBe(0);
    expect(screen.queryAllByRole('heading').length).toBeGreaterThan(0);
  });

  expect(consoleError.mock.calls).toEqual([]);
  expect(network.failed).toEqual([]);
  expect(screen.UNSAFE_root.findAll(node => node.props.route?.name === name).length).not.toBe(0);
  expect(nativeFaults(screen.toJSON())).toEqual([]);
});
