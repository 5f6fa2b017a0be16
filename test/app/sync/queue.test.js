import { selectOffline } from '../../../src/store/connection';
import { applyAgain, discardChange } from '../../../src/store/queue/actions';
import { selectUnsentCount } from '../../../src/store/queue/slice';
import { createOrganization } from '../../support/people';
import { waitFor } from '../../support/waitFor';
import { delivered, lost, unanswered } from './device';
import { entriesOnServer, serverAndDevices } from './serverAndDevices';

const server = serverAndDevices();
let ada, phone;

beforeEach(async () => {
  ada = (await createOrganization(server)).admin;
  phone = await server.device(ada);
});

/** Gives both the phone and a laptop the same saved entry, then cuts the phone off. */
async function sharedEntry() {
  const laptop = await server.device(ada);
  await phone.save({ note: 'first' });
  await phone.send();
  const [entry] = await phone.entries();
  phone.network = lost;
  return { laptop, entry };
}

const answering = (status, data) => config =>
  status < 400
    ? Promise.resolve({ status, data, headers: {}, config })
    : Promise.reject({ response: { status, data, headers: {} } });

test('an entry made offline outlives a restart, and is sent unasked once the server is back', async () => {
  phone.network = lost;
  await phone.save({ end: '18:00' });
  await phone.restart();
  expect(await phone.entries()).toMatchObject([{ end: '18:00', unsent: true }]);
  expect(phone.select(selectOffline)).toBe(true);

  phone.network = delivered;
  await waitFor(() => phone.select(selectUnsentCount) === 0);
  expect(await entriesOnServer(ada)).toMatchObject([{ hours: 9.5 }]);
});

test('a lost answer causes no duplicate, and later edits build on the entry', async () => {
  phone.network = unanswered;
  await phone.save({ note: 'first' });
  expect(await phone.send()).toEqual({ unsent: 1, refused: 0 });
  await phone.save({ note: 'second' }, (await phone.entries())[0]);

  expect(await phone.reconnect()).toEqual({ unsent: 0, refused: 0 });
  expect(await entriesOnServer(ada)).toMatchObject([{ note: 'second' }]);
});

test('an entry that is confirmed while its form is open does not conflict with itself', async () => {
  phone.network = lost;
  await phone.save({ note: 'first' });
  const [inTheForm] = await phone.entries();
  await phone.reconnect();
  await phone.save({ note: 'second' }, inTheForm);

  expect(await phone.send()).toEqual({ unsent: 0, refused: 0 });
  expect(await entriesOnServer(ada)).toMatchObject([{ note: 'second' }]);
});

test('an entry that is refused while its form is open is replaced by what the form saves', async () => {
  await sharedEntry();
  const id = await phone.save({ note: 'overlaps' });
  const inTheForm = (await phone.entries()).find(entry => entry.id === id);
  await phone.reconnect();
  await phone.save({ note: 'Tuesday', date: '2027-01-12' }, inTheForm);
  await phone.send();

  expect(phone.refused()).toEqual([]);
  expect(await entriesOnServer(ada)).toMatchObject([{ note: 'first' }, { note: 'Tuesday' }]);
});

test('changes keep their order, so hours freed by one can be taken by the next', async () => {
  const { entry } = await sharedEntry();
  await phone.delete(entry);
  await phone.save({ note: 'second' });

  expect(await phone.reconnect()).toEqual({ unsent: 0, refused: 0 });
  expect(await entriesOnServer(ada)).toMatchObject([{ note: 'second' }]);
});

test('a refused entry needs attention until it is discarded, and holds up no other', async () => {
  await sharedEntry();
  await phone.save({ note: 'overlaps', start: '09:00' });
  await phone.save({ note: 'Tuesday', date: '2027-01-12' });
  await phone.reconnect();
  await phone.restart();

  expect(await entriesOnServer(ada)).toMatchObject([{ note: 'first' }, { note: 'Tuesday' }]);
  expect(phone.refused()).toMatchObject([{ values: { note: 'overlaps' } }]);
  await phone.dispatch(discardChange(phone.refused()[0]));
  expect(phone.refused()).toEqual([]);
});

test('in a conflict the server wins, until the person applies their version again', async () => {
  const { laptop, entry } = await sharedEntry();
  await phone.save({ note: 'phone' }, entry);
  await laptop.save({ note: 'laptop' }, entry);
  await laptop.send();
  await phone.reconnect();

  expect(await phone.entries()).toMatchObject([{ note: 'laptop' }]);
  const [change] = phone.refused();
  expect(change).toMatchObject({
    values: { note: 'phone' },
    refusal: { current: { note: 'laptop' } },
  });

  await phone.dispatch(applyAgain(change));
  await phone.send();
  expect(await entriesOnServer(ada)).toMatchObject([{ id: entry.id, note: 'phone' }]);
  expect(phone.refused()).toEqual([]);
});

test('an edit of an entry deleted elsewhere can be applied again as a new entry', async () => {
  const { laptop, entry } = await sharedEntry();
  await phone.save({ note: 'phone' }, entry);
  await laptop.delete(entry);
  await laptop.send();
  await phone.reconnect();
  expect(await entriesOnServer(ada)).toEqual([]);

  await phone.dispatch(applyAgain(phone.refused()[0]));
  await phone.send();
  expect(await entriesOnServer(ada)).toMatchObject([{ note: 'phone' }]);
});

test('an entry deleted before it was accepted is not brought back by a late copy', async () => {
  const { entry } = await sharedEntry();
  const id = await phone.save({ note: 'overlaps' });
  const mistake = (await phone.entries()).find(other => other.id === id);
  await phone.delete(mistake);
  expect(await phone.reconnect()).toEqual({ unsent: 0, refused: 0 });

  await ada.delete(`/entries/${entry.id}`, { version: entry.version });
  await ada.try.put(`/entries/${id}`, mistake);
  expect(await entriesOnServer(ada)).toEqual([]);
});

test('a week locked in the meantime keeps the edit beside the entry as it stands', async () => {
  const { entry } = await sharedEntry();
  await phone.save({ note: 'too late' }, entry);
  await ada.post('/weeks/2027-W02/submit', {});
  await phone.reconnect();

  expect(phone.refused()).toMatchObject([
    { values: { note: 'too late' }, refusal: { conflict: false, current: { note: 'first' } } },
  ]);
});

test.each([
  ['a Wi-Fi sign-in page', answering(200, '<html>Welcome</html>')],
  ['a proxy’s refusal', answering(404, '<html>Not found</html>')],
  ['a fault in the server', answering(500, { error: { code: 'fault', message: 'Sorry.' } })],
  ['a rate limit', answering(429, { error: { code: 'tooMany', message: 'Wait.' } })],
])('%s neither confirms nor refuses a change', async (_what, network) => {
  const { entry } = await sharedEntry();
  phone.network = network;
  await phone.delete(entry);
  await phone.save({ note: 'second' });
  expect(await phone.send()).toEqual({ unsent: 2, refused: 0 });

  await phone.reconnect();
  expect(await entriesOnServer(ada)).toMatchObject([{ note: 'second' }]);
});

test('an entry confirmed after the week was last read still shows offline', async () => {
  await phone.entries();
  await phone.save({ note: 'first' });
  await phone.send();
  phone.network = lost;
  await phone.restart();

  expect(await phone.entries()).toMatchObject([{ note: 'first', hours: 8 }]);
});

test('an entry that the device can’t store is not taken, and the person is told', async () => {
  phone.phone.storage.setItem = () => Promise.reject(new Error('The disk is full.'));
  await phone.restart();

  await expect(phone.save()).rejects.toThrow('Free up some space');
  expect(await phone.entries()).toEqual([]);
});
