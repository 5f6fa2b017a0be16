import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { assertRefused } from '../../support/assertions.js';
import { createBakery } from '../../support/bakery.js';

const server = serverForThisFile();

test('a rejection needs a comment, which the owner sees, and frees the days', async () => {
  const { admin, ask, read, daysLeft } = await createBakery(server);
  const { id } = await ask('2027-03-10');
  assertRefused(await admin.try.post(`/requests/${id}/reject`, { comment: ' ' }), 422, /comment/);
  await admin.post(`/requests/${id}/reject`, { comment: 'Busy week' });

  const { status, reviewerId, reviewComment, actions } = await read({ id });
  assert.deepEqual([status, reviewerId, reviewComment], ['rejected', admin.id, 'Busy week']);
  assert.deepEqual(actions, ['askAgain']);
  assert.equal(await daysLeft(), 20);
  assert.equal((await ask('2027-03-10')).status, 'pending');
});

test('cancelling a waiting request keeps it in the list, and deleting removes it', async () => {
  const { ben, ask, book } = await createBakery(server);
  await ben.post(`/requests/${(await ask('2027-03-10')).id}/cancel`);
  await ben.delete(`/requests/${(await ask('2027-03-11')).id}`);
  assertRefused(await ben.try.delete(`/requests/${(await book('2027-03-12')).id}`), 422);
  const { items } = await ben.get('/requests');
  assert.deepEqual(
    items.map(({ status }) => status),
    ['approved', 'cancelled'],
  );
});

test('a cancellation holds its days until it is approved, and the history tells each step', async () => {
  const { admin, ben, book, read, daysLeft } = await createBakery(server, { allowance: 3 });
  const { id } = await book('2027-03-10', '2027-03-12');
  for (const [person, step, status, left] of [
    [ben, 'cancel', 'cancel_requested', 0],
    [admin, 'reject', 'approved', 0],
    [ben, 'cancel', 'cancel_requested', 0],
    [ben, 'withdraw', 'approved', 0],
    [ben, 'cancel', 'cancel_requested', 0],
    [admin, 'approve', 'cancelled', 3],
  ]) {
    const answer = await person.post(`/requests/${id}/${step}`, { comment: 'As discussed' });
    assert.deepEqual([answer.status, await daysLeft()], [status, left]);
  }
  assert.deepEqual(
    (await read({ id })).history.map(line => `${line.actorName} ${line.action}`),
    [
      'Ben Miller requested',
      'Ada Baker approved',
      'Ben Miller cancellationRequested',
      'Ada Baker cancellationRejected',
      'Ben Miller cancellationRequested',
      'Ben Miller cancellationWithdrawn',
      'Ben Miller cancellationRequested',
      'Ada Baker cancelled',
    ],
  );
});

test('a second decision, and one on a status that has moved on, answer 409', async () => {
  const { admin, ben, book, read } = await createBakery(server);
  const { id } = await book('2027-03-10');
  assertRefused(await admin.try.post(`/requests/${id}/approve`), 409);
  assertRefused(await admin.try.post(`/requests/${id}/reject`, { comment: 'No' }), 409);

  await ben.post(`/requests/${id}/cancel`);
  assertRefused(
    await admin.try.post(`/requests/${id}/approve`, { expectedStatus: 'pending' }),
    409,
  );
  assert.equal((await read({ id })).status, 'cancel_requested');
});

test('a decision on days that have since been recounted answers 409', async () => {
  const { admin, ask } = await createBakery(server);
  const { id, version } = await ask('2027-06-14', '2027-06-18');
  await admin.post('/holidays', { date: '2027-06-14', name: 'Founding day' });
  assertRefused(await admin.try.post(`/requests/${id}/approve`, { expectedVersion: version }), 409);
});

test('new dates are held with the old ones, shared days once, until approval cancels the old', async () => {
  const { admin, ben, leave, ask, book, read, daysLeft } = await createBakery(server);
  const old = await book('2027-08-02', '2027-08-06');
  const newDates = ['2027-08-05', '2027-08-10', { replacesId: old.id }];
  const preview = await ben.post('/requests/preview', leave(...newDates));
  assert.deepEqual([preview.days, preview.remaining, preview.onceApproved.remaining], [4, 13, 16]);

  const change = await ask(...newDates);
  assert.deepEqual([(await read(old)).status, await daysLeft()], ['approved', 13]);

  await admin.post(`/requests/${change.id}/approve`);
  const { status, replacedBy, history } = await read(old);
  assert.deepEqual([status, replacedBy.id, await daysLeft()], ['cancelled', change.id, 16]);
  assert.equal(history.at(-1).comment, 'Now Thu 5 Aug – Tue 10 Aug 2027.');
});

test('leave can be shortened with nothing left, and a rejection leaves it as it was', async () => {
  const { admin, ask, book, read, daysLeft } = await createBakery(server, { allowance: 5 });
  const old = await book('2027-08-02', '2027-08-06');
  const change = await ask('2027-08-02', '2027-08-03', { replacesId: old.id });
  await admin.post(`/requests/${change.id}/reject`, { comment: 'The rota is set' });
  assert.deepEqual([(await read(old)).status, await daysLeft()], ['approved', 0]);
});

test('only approved leave has its dates changed: one change at a time, of the same type', async () => {
  const { types, ask, tryToAsk, book } = await createBakery(server);
  const tryChange = fields => tryToAsk('2027-09-01', '2027-09-01', fields);
  const [waiting, { id: replacesId }] = [await ask('2027-07-01'), await book('2027-08-02')];
  assertRefused(await tryChange({ replacesId: waiting.id }), 422, /Only approved/);
  assertRefused(await tryChange({ replacesId, leaveTypeId: types.unpaid }), 422, /keep the type/);
  await ask('2027-08-03', '2027-08-03', { replacesId });
  assertRefused(await tryChange({ replacesId }), 422, /already waiting/);
});

test('cancelling the old leave cancels its waiting new dates too', async () => {
  const { admin, ben, ask, book, read, daysLeft } = await createBakery(server);
  const old = await book('2027-08-02', '2027-08-06');
  const change = await ask('2027-08-09', '2027-08-10', { replacesId: old.id });
  await ben.post(`/requests/${old.id}/cancel`);
  await admin.post(`/requests/${old.id}/approve`);
  assert.deepEqual([(await read(change)).status, await daysLeft()], ['cancelled', 20]);
  assertRefused(await admin.try.post(`/requests/${change.id}/approve`), 409);
});
