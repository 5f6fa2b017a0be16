import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { assertRefused, assertStatuses } from '../../support/assertions.js';
import { createBakery } from '../../support/bakery.js';
import { openLiveSocket } from '../../support/liveSocket.js';
import { createOrganization } from '../../support/people.js';

const server = serverForThisFile();

const idsOf = records => records.map(record => record.id);

test('a leaving date first shows, and then cancels, later leave, and shortens what spans it', async () => {
  const { admin, ben, book, ask, read } = await createBakery(server);
  const spanning = await book('2027-05-31', '2027-06-04');
  const later = await ask('2027-07-05', '2027-07-09');

  const tried = await admin.patch(`/members/${ben.id}?dryRun=true`, { endDate: '2027-06-01' });
  assert.deepEqual(idsOf(tried.cancelled), [later.id]);
  assert.deepEqual(
    tried.recounted.map(({ daysBefore, days }) => [daysBefore, days]),
    [[5, 2]],
  );
  assert.equal((await read(later)).status, 'pending');

  await admin.patch(`/members/${ben.id}`, { endDate: '2027-06-01' });
  assert.equal((await read(later)).status, 'cancelled');
  assert.equal((await read(spanning)).days, 2);
});

test('access lasts through the leaving date in the organization’s time zone', async () => {
  const { join } = await createOrganization(server);
  const ben = await join('Ben Miller', { endDate: '2027-01-20' });
  await server.travelTo('2027-01-20T22:55:00Z');
  await ben.get('/requests');
  await server.travelTo('2027-01-20T23:00:00Z');
  assertRefused(await ben.try.get('/requests'), 403);
});

test('deactivation ends access at once and keeps the history; reactivation brings it back', async () => {
  const { admin, ben, book, read } = await createBakery(server);
  const past = await book('2027-01-04', '2027-01-05');
  const later = await book('2027-03-01');
  const socket = await openLiveSocket(server, ben);

  const { cancelled, active } = await admin.patch(`/members/${ben.id}`, { active: false });
  assert.deepEqual([idsOf(cancelled), active], [[later.id], false]);
  assertRefused(await ben.try.get('/requests'), 403);
  await socket.hears('me');
  socket.close();
  assert.deepEqual(idsOf((await admin.get('/members', { status: 'left' })).items), [ben.id]);

  await admin.patch(`/members/${ben.id}`, { active: true });
  assert.deepEqual(
    [(await read(past)).status, (await read(later)).status],
    ['approved', 'cancelled'],
  );
});

test('reactivation drops a leaving date that has passed, and no other', async () => {
  const { admin } = await createOrganization(server);
  for (const [endDate, afterwards] of [
    ['2027-01-14', null],
    ['2027-01-15', '2027-01-15'],
  ]) {
    const { id } = await admin.post('/members', { name: 'Dora', endDate });
    assert.equal((await admin.patch(`/members/${id}`, { active: true })).endDate, afterwards);
  }
});

test('a later start date recounts leave before it, and nobody leaves before they start', async () => {
  const { admin, ben, book, read } = await createBakery(server);
  const leave = await book('2027-02-01', '2027-02-05');
  await admin.patch(`/members/${ben.id}`, { startDate: '2027-02-04' });
  assert.deepEqual(await read(leave).then(({ days, status }) => [days, status]), [2, 'approved']);
  assertRefused(
    await admin.try.patch(`/members/${ben.id}`, { endDate: '2027-02-03' }),
    422,
    /start date/,
  );
});

test('a leaving date must lie within ten years, while a start date need not', async () => {
  const { admin } = await createOrganization(server);
  const { id } = await admin.post('/members', { name: 'Dora', startDate: '1985-09-01' });
  assertRefused(
    await admin.try.patch(`/members/${id}`, { endDate: '2037-01-16' }),
    422,
    /10 years/,
  );
});

test('when an approver goes, what waited for them moves on or takes effect', async () => {
  const { admin, ben, join, ask, leave } = await createBakery(server);
  const lena = await join('Lena Lead', { role: 'approver' });
  await admin.patch(`/members/${ben.id}`, { approverId: lena.id });
  const bens = await ask('2027-02-01');
  const admins = await admin.post('/requests', leave('2027-02-02'));

  await admin.patch(`/members/${lena.id}`, { active: false });
  assert.deepEqual(idsOf((await admin.get('/approvals')).items), [bens.id]);
  assert.equal((await admin.get(`/requests/${admins.id}`)).status, 'approved');
});

test('the last admin cannot be removed, demoted, deactivated or given a leaving date', async () => {
  const { admin, join } = await createOrganization(server);
  await admin.post('/members', { name: 'Admin with no login', role: 'admin' });
  await join('Admin Leaving', { role: 'admin', endDate: '2027-12-31' });
  const herself = `/members/${admin.id}`;

  for (const change of [{ role: 'approver' }, { active: false }, { endDate: '2030-01-01' }]) {
    assertRefused(await admin.try.patch(herself, change), 422, /someone else an admin/);
  }
  assertRefused(await admin.try.delete(herself), 422, /someone else an admin/);

  await join('Otto Owner', { role: 'admin' });
  assert.equal((await admin.patch(herself, { role: 'employee' })).role, 'employee');
});

test('of two admins who demote each other at once, one stays', async () => {
  const { admin, join } = await createOrganization(server);
  const otto = await join('Otto Owner', { role: 'admin' });
  const answers = await Promise.all([
    admin.try.patch(`/members/${otto.id}`, { role: 'employee' }),
    otto.try.patch(`/members/${admin.id}`, { role: 'employee' }),
  ]);
  assertStatuses(answers, [200, 403]);
});
