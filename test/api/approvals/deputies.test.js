import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { assertRefused } from '../../support/assertions.js';
import { logHours } from '../../support/hours.js';
import { inboxOf, textsInInbox } from '../../support/inbox.js';
import { createOrganization } from '../../support/people.js';
import { idsInQueue, queueOf } from '../../support/queue.js';
import { createTeam, nameDeputy } from '../../support/team.js';

const server = serverForThisFile();

test('a deputy has the queue from the first day through the last, beside the approver', async () => {
  const { lena, omar, ben, ask } = await createTeam(server);
  const { id } = await ask(ben, '2027-03-01');
  await nameDeputy(lena, omar, { startDate: '2027-01-18', endDate: '2027-01-22' });

  const queues = [];
  for (const date of ['2027-01-17', '2027-01-18', '2027-01-22', '2027-01-23']) {
    await server.travelTo(date);
    queues.push(await idsInQueue(omar));
    assert.deepEqual(await idsInQueue(lena), [id]);
  }
  assert.deepEqual(queues, [[], [id], [id], []]);
  assertRefused(await omar.try.post(`/requests/${id}/approve`), 403);
});

test('a deputy sees a waiting item in full, and nothing else', async () => {
  const { lena, omar, ben, ask } = await createTeam(server);
  await nameDeputy(lena, omar);
  const { id } = await ask(ben, '2027-03-01', '2027-03-02', { reason: 'Moving house' });

  const [item] = await queueOf(omar);
  assert.deepEqual([item.request.reason, item.balance.remaining], ['Moving house', 18]);
  for (const path of ['/requests', '/balances', '/time-bank', '/weeks', '/weeks/2027-W02']) {
    assertRefused(await omar.try.get(path, { memberId: ben.id }), 403);
  }
  assertRefused(await logHours(omar.try, '2027-01-14', { memberId: ben.id }), 403);
  assert.deepEqual((await omar.get('/my-team')).items, []);

  assert.equal((await omar.post(`/requests/${id}/approve`)).reviewerId, omar.id);
  assertRefused(await omar.try.get(`/requests/${id}`), 403);
  assert.equal((await inboxOf(omar)).at(-1).detail, null);
});

test('the deputy’s own items, private types and give-backs go to the admins meanwhile', async () => {
  const { admin, lena, omar, ben, types, ask } = await createTeam(server);
  await admin.patch(`/members/${omar.id}`, { approverId: lena.id });
  await ask(lena, '2027-01-11', '2027-01-15', { memberId: ben.id });
  const own = await ask(omar, '2027-03-01');
  const unpaid = await ask(ben, '2027-03-01', '2027-03-01', { leaveTypeId: types.unpaid });
  const sick = await ask(ben, '2027-01-12', '2027-01-13', { leaveTypeId: types.sick });
  assert.deepEqual(await idsInQueue(admin), []);

  await nameDeputy(lena, omar);
  assert.deepEqual(await idsInQueue(admin), [own.id, unpaid.id, sick.id]);
  assert.deepEqual(await idsInQueue(omar), []);
  assert.deepEqual(await omar.get('/approvals/count'), { count: 0 });
  assertRefused(await omar.try.post(`/requests/${own.id}/approve`), 403);
  assertRefused(await omar.try.post(`/requests/${unpaid.id}/approve`), 403);
  assertRefused(await omar.try.post(`/requests/${sick.id}/give-back`, { accept: true }), 403);
});

test('in a week, a deputy reads sickness and private leave as Absent', async () => {
  const { lena, omar, ben, types, ask } = await createTeam(server);
  await nameDeputy(lena, omar);
  await ask(ben, '2027-01-04', '2027-01-04', { leaveTypeId: types.sick, reason: 'Migraine' });
  await ask(lena, '2027-01-05', '2027-01-05', { leaveTypeId: types.unpaid, memberId: ben.id });
  await ben.post('/weeks/2027-W01/submit');

  const seenBy = async reviewer =>
    JSON.stringify([
      await queueOf(reviewer),
      await reviewer.get('/weeks/2027-W01', { memberId: ben.id }),
    ]);
  const forDeputy = await seenBy(omar);
  assert.equal(forDeputy.match(/"Absent"/g).length, 2);
  assert.doesNotMatch(forDeputy, RegExp(`sick|unpaid|migraine|${types.sick}|${types.unpaid}`, 'i'));
  assert.match(await seenBy(lena), /Sick leave.*Unpaid leave/);

  const week = { memberId: ben.id, comment: 'Checked' };
  await lena.post('/weeks/2027-W01/approve', week);
  assertRefused(await omar.try.get('/weeks/2027-W01', { memberId: ben.id }), 403);
  assertRefused(await omar.try.post('/weeks/2027-W01/reopen', week), 403);
});

test('an admin’s deputy gets the items of those who have no approver', async () => {
  const { admin, omar, ben, join, ask } = await createTeam(server);
  const { id } = await ask(await join('Tom Teamless'), '2027-03-01');
  await ask(ben, '2027-03-01');
  await nameDeputy(admin, omar);
  assert.deepEqual(await idsInQueue(omar), [id]);
  assert.equal((await omar.post(`/requests/${id}/approve`)).status, 'approved');
});

test('an admin names and removes a deputy for a lead, and both are told', async () => {
  const { admin, lena, omar, ben, ask } = await createTeam(server);
  await ask(ben, '2027-03-01');
  assertRefused(await nameDeputy(omar.try, omar, { memberId: lena.id }), 403);
  const cover = await nameDeputy(admin, omar, { memberId: lena.id });
  assert.deepEqual((await omar.get('/deputies')).items, [cover]);

  assertRefused(await omar.try.delete(`/deputies/${cover.id}`), 403);
  await admin.delete(`/deputies/${cover.id}`);
  assert.deepEqual(await idsInQueue(omar), []);
  assert.deepEqual(await textsInInbox(omar), [
    'You are now Lena Lead’s deputy for Fri 15 Jan – Fri 22 Jan',
    'You are no longer Lena Lead’s deputy for Fri 15 Jan – Fri 22 Jan',
  ]);
  assert.match((await textsInInbox(lena)).at(-1), /^Omar Other is no longer your deputy/);
});

test('a deputy is another approver of the same organization, named once for sound dates', async () => {
  const { lena, omar, ben } = await createTeam(server);
  const outsider = (await createOrganization(server)).admin;
  assertRefused(await nameDeputy(lena.try, lena), 422, /own deputy/);
  assertRefused(await nameDeputy(lena.try, ben), 422, /Ben Bun cannot decide/);
  assertRefused(await nameDeputy(lena.try, outsider), 404);
  assertRefused(await nameDeputy(ben.try, omar), 403);
  assertRefused(await nameDeputy(lena.try, omar, { endDate: '2027-01-14' }), 422, /on or after/);
  assertRefused(await nameDeputy(lena.try, omar, { endDate: '2040-01-01' }), 422, /10 years/);

  const { id } = await nameDeputy(lena, omar);
  assertRefused(await nameDeputy(lena.try, omar, { startDate: '2027-01-22' }), 422, /already/);
  assertRefused(await outsider.try.delete(`/deputies/${id}`), 404);
});

test('candidates are marked where they are away themselves, but an open end is not given away', async () => {
  const { admin, lena, omar, types, ask } = await createTeam(server);
  await ask(admin, '2027-02-05', '2027-02-08', { memberId: omar.id });
  await admin.post('/requests', { leaveTypeId: types.sick, startDate: '2027-01-15' });
  const range = { startDate: '2027-02-01', endDate: '2027-02-05' };
  const { items } = await lena.get('/deputies/candidates', range);
  assert.deepEqual(Object.fromEntries(items.map(({ name, away }) => [name, away])), {
    'Ada Baker': false,
    'Lena Lead': false,
    'Omar Other': true,
  });
});
