import { woke } from '../../../src/store/connection';
import { keepDraft, selectDrafts } from '../../../src/store/drafts';
import { selectUnsentCount } from '../../../src/store/queue/slice';
import { forgetAccount, signIn, signOut } from '../../../src/store/session/actions';
import { selectExpired, selectMe } from '../../../src/store/session/slice';
import { createOrganization } from '../../support/people';
import { waitFor } from '../../support/waitFor';
import { setPhoneClock } from '../support/clock';
import { delivered, lost } from './device';
import { entriesOnServer, serverAndDevices } from './serverAndDevices';

const server = serverAndDevices();
let ada, ben, phone;

// Ben has a sent entry, an unsent one and a draft on the phone. Ada, his admin, could log for him.
beforeEach(async () => {
  const { admin, join } = await createOrganization(server);
  [ada, ben] = [admin, await join('Ben Miller')];
  setPhoneClock();
  phone = await server.device(ben);
  await phone.save({ note: 'early shift' });
  await phone.send();
  await phone.entries();
  phone.network = lost;
  await phone.save({ note: 'late shift', date: '2027-01-12' });
  await phone.dispatch(keepDraft({ id: 'a', kind: 'leave', values: { reason: 'a wedding' } }));
});

async function signInOnPhone({ email, password }) {
  phone.network = delivered;
  const { token } = await server.anonymous.post('/auth/sign-in', { email, password });
  await phone.dispatch(signIn(token));
}

async function everythingStored() {
  const { storage } = phone.phone;
  return JSON.stringify(await storage.getMany(await storage.getAllKeys()));
}

test('signing out leaves nothing on the device but the unsent entry', async () => {
  expect(await everythingStored()).toMatch(/early shift/);
  await phone.dispatch(signOut());

  expect(await phone.phone.credentials.load()).toBeNull();
  expect(await everythingStored()).toMatch(/late shift/);
  expect(await everythingStored()).not.toMatch(/early shift|wedding|Ben Miller|Bakery/);
});

test('the next person sees and sends none of it, and its owner’s return sends it', async () => {
  await phone.dispatch(signOut());
  await signInOnPhone(ada);
  await phone.send();
  expect(await phone.entries()).toEqual([]);
  expect(await entriesOnServer(ben)).toHaveLength(1);

  await phone.dispatch(signOut());
  await signInOnPhone(ben);
  await waitFor(() => phone.select(selectUnsentCount) === 0);
  expect(await entriesOnServer(ben)).toHaveLength(2);
});

test('signing out with a connection revokes the token', async () => {
  phone.network = delivered;
  await phone.dispatch(signOut());
  expect((await ben.try.get('/me')).status).toBe(401);
});

test('a revoked sign-in returns to Sign in, and keeps the unsent entry and the draft', async () => {
  await ben.post('/auth/sign-out', {});
  await phone.reconnect();
  expect(phone.select(selectMe)).toBeNull();
  expect(phone.select(selectExpired)).toBe(true);

  await signInOnPhone(ben);
  await phone.send();
  expect(phone.select(selectDrafts)).toMatchObject([{ values: { reason: 'a wedding' } }]);
  expect(await phone.entries()).toMatchObject([{ hours: 8 }, { note: 'late shift', hours: 8 }]);
});

test('signing out holds on a full disk', async () => {
  phone.phone.storage.setItem = () => Promise.reject(new Error('The disk is full.'));
  await phone.restart();
  await phone.dispatch(signOut());

  await phone.restart();
  expect(phone.select(selectMe)).toBeNull();
  expect(await everythingStored()).not.toMatch(/early shift|Ben Miller/);
});

test('a sign-in that was said to have failed does not open at the next start', async () => {
  await phone.dispatch(signOut());
  phone.network = delivered;
  await phone.restart();
  phone.network = lost;
  await expect(phone.dispatch(signIn(ada.token))).rejects.toMatchObject({ offline: true });

  phone.network = delivered;
  await phone.restart();
  expect(phone.select(selectMe)).toBeNull();
});

test('an entry saved as the sign-in ends is not reported as stored', async () => {
  await phone.dispatch(signOut());
  await expect(phone.save()).rejects.toThrow('Sign in and try again');
});

/** Sends the unsent entry, and holds the server's answer back until `meanwhile` has run. */
function sendAround(meanwhile) {
  phone.network = config => {
    if (config.method !== 'put') return lost(config);
    phone.network = lost;
    return delivered(config).finally(meanwhile);
  };
  return phone.send();
}

test('an answer that arrives after signing out is not stored', async () => {
  await sendAround(() => phone.dispatch(signOut()));
  expect(await everythingStored()).not.toMatch(/version/);

  await signInOnPhone(ben);
  expect(await phone.send()).toEqual({ unsent: 0, refused: 0 });
  expect(await entriesOnServer(ben)).toHaveLength(2);
});

test('a late refusal of the old token does not end the new sign-in', async () => {
  await ben.post('/auth/sign-out', {});
  await sendAround(() => signInOnPhone(ben));
  expect(phone.select(selectMe)).not.toBeNull();
});

test('a deleted account leaves nothing behind', async () => {
  await phone.dispatch(forgetAccount(phone.select(selectMe).user.id));
  expect(await everythingStored()).not.toMatch(/accounts/);
});

test('offline, today moves on at the organization’s midnight, across a restart too', async () => {
  setPhoneClock('2027-01-15T22:50:00Z');
  await phone.restart();
  expect(phone.select(selectMe).today).toBe('2027-01-15');

  setPhoneClock('2027-01-15T23:01:00Z');
  phone.dispatch(woke());
  await waitFor(() => phone.select(selectMe).today === '2027-01-16');

  setPhoneClock('2027-01-20T12:00:00Z');
  await phone.restart();
  expect(phone.select(selectMe).today).toBe('2027-01-20');
});
