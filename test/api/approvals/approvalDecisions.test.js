import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { assertRefused } from '../../support/assertions.js';
import { logHours } from '../../support/hours.js';
import { createOrganization } from '../../support/people.js';
import { queueOf } from '../../support/queue.js';
import { createTeam, nameDeputy } from '../../support/team.js';

const server = serverForThisFile();

const asSeen = ({ kind, id, request, week }) => ({ kind, id, version: (request ?? week).version });

async function approveAll(person, items) {
  const { results } = await person.post('/approvals/approve', { items: items.map(asSeen) });
  return results.map(result => (result.approved ? 'approved' : result.error.status));
}

const decisionsOf = async (person, filters) =>
  (await person.get('/approvals/decided', filters)).items;

test('items of every kind are approved at once', async () => {
  const { lena, ben, types, ask } = await createTeam(server);
  await ask(lena, '2027-01-11', '2027-01-15', { memberId: ben.id });
  const june = await ask(lena, '2027-06-07', '2027-06-11', { memberId: ben.id });
  await ask(ben, '2027-03-01');
  await ben.post(`/requests/${june.id}/cancel`);
  await ask(ben, '2027-01-12', '2027-01-13', { leaveTypeId: types.sick });
  await ben.post('/weeks/2027-W01/submit');

  assert.deepEqual(await approveAll(lena, await queueOf(lena)), Array(4).fill('approved'));
  assert.deepEqual(await queueOf(lena), []);
  assert.equal((await ben.get('/balances')).items[0].used, 4);
  assert.equal((await ben.get('/weeks/2027-W01')).status, 'approved');
});

test('what changed since it was seen is refused, and holds up none of the rest', async () => {
  const { lena, ben, cleo, ask } = await createTeam(server);
  const withdrawn = await ask(ben, '2027-03-01');
  await ben.post('/weeks/2027-W01/submit');
  const unchanged = await ask(cleo, '2027-03-01');
  const seen = await queueOf(lena);

  await ben.post(`/requests/${withdrawn.id}/cancel`);
  await ben.post('/weeks/2027-W01/withdraw');
  await logHours(ben, '2027-01-09');
  await ben.post('/weeks/2027-W01/submit');

  assert.deepEqual(await approveAll(lena, seen), [409, 409, 'approved']);
  assert.equal((await cleo.get(`/requests/${unchanged.id}`)).status, 'approved');
  assert.equal((await ben.get('/weeks/2027-W01')).status, 'submitted');
});

test('leave and the week that it lies in are approved together, and the week says so', async () => {
  const { lena, ben, ask } = await createTeam(server);
  await ask(ben, '2027-01-04');
  await ben.post('/weeks/2027-W01/submit');

  assert.deepEqual(await approveAll(lena, await queueOf(lena)), ['approved', 'approved']);
  const { targetHours, history } = await ben.get('/weeks/2027-W01');
  assert.equal(targetHours, 32);
  assert.match(history.at(-1).comment, /from 40 h to 32 h/);
});

test('of new dates and a cancellation of the same leave, the one listed first counts', async () => {
  for (const [order, used] of [
    [items => items, 2],
    [items => items.toReversed(), 0],
  ]) {
    const { lena, ben, ask } = await createTeam(server);
    const { id } = await ask(lena, '2027-06-07', '2027-06-11', { memberId: ben.id });
    await ask(ben, '2027-06-07', '2027-06-08', { replacesId: id });
    await ben.post(`/requests/${id}/cancel`);
    assert.deepEqual(await approveAll(lena, order(await queueOf(lena))), ['approved', 409]);
    const [balance] = (await ben.get('/balances')).items;
    assert.deepEqual([balance.used, balance.pending], [used, 0]);
  }
});

test('no days are given back for sickness that is cancelled along with it', async () => {
  const { lena, ben, types, ask } = await createTeam(server);
  await ask(lena, '2027-01-11', '2027-01-15', { memberId: ben.id });
  const { id } = await ask(ben, '2027-01-12', '2027-01-13', { leaveTypeId: types.sick });
  await ben.post(`/requests/${id}/cancel`);
  assert.deepEqual(await approveAll(lena, await queueOf(lena)), [409, 'approved']);
  assert.deepEqual(await queueOf(lena), []);
  assert.equal((await ben.get('/balances')).items[0].used, 5);
});

test('an item named twice is approved once', async () => {
  const { lena, ben, types, ask } = await createTeam(server);
  await ask(lena, '2027-01-11', '2027-01-15', { memberId: ben.id });
  await ask(ben, '2027-01-12', '2027-01-12', { leaveTypeId: types.sick });
  await ask(ben, '2027-03-01');
  await ben.post('/weeks/2027-W01/submit');
  const items = await queueOf(lena);
  const results = await approveAll(lena, [...items, ...items]);
  assert.deepEqual(results, ['approved', 'approved', 'approved', 409, 409, 409]);
  const { items: notices } = await ben.get('/notices');
  assert.equal(notices.filter(notice => notice.kind === 'approved').length, 3);
});

test('a deputy who approves several gets no say on what is private or their own', async () => {
  const { admin, team, lena, omar, ben, types, ask } = await createTeam(server);
  await admin.patch(`/members/${omar.id}`, { teamId: team.id });
  await nameDeputy(lena, omar);
  await ask(ben, '2027-03-01');
  await ask(ben, '2027-03-02', '2027-03-02', { leaveTypeId: types.unpaid });
  await ask(omar, '2027-03-01');
  assert.deepEqual(await approveAll(omar, await queueOf(lena)), ['approved', 403, 403]);
});

test('approving several gives nobody more say than approving one', async () => {
  const { lena, omar, ben, ask } = await createTeam(server);
  const outsider = (await createOrganization(server)).admin;
  await ask(ben, '2027-03-01');
  await ben.post('/weeks/2027-W01/submit');
  const items = await queueOf(lena);
  assert.deepEqual(await approveAll(omar, items), [403, 403]);
  assert.deepEqual(await approveAll(outsider, items), [404, 404]);
  assertRefused(await lena.try.post('/approvals/approve', { items: [] }), 422, /Tick/);
});

test('of two reviewers who approve the same items in opposite orders, one wins each', async () => {
  const { admin, lena, ben, cleo, ask } = await createTeam(server);
  await Promise.all([ask(ben, '2027-03-01'), ask(cleo, '2027-03-01')]);
  const items = await queueOf(lena);
  const results = await Promise.all([
    approveAll(lena, items),
    approveAll(admin, items.toReversed()),
  ]);
  assert.deepEqual(results.flat().sort(), [409, 409, 'approved', 'approved']);
});

test('past decisions list the caller’s own, the latest first, and everyone’s for an admin', async () => {
  const { admin, lena, omar, ben, cleo, ask } = await createTeam(server);
  const rejected = await ask(ben, '2027-03-01');
  const byAdmin = await ask(cleo, '2027-03-01');
  await ben.post(`/requests/${(await ask(ben, '2027-04-01')).id}/cancel`);
  await ben.post('/weeks/2027-W01/submit');
  await lena.post(`/requests/${rejected.id}/reject`, { comment: 'Busy week' });
  await lena.post('/weeks/2027-W01/approve', { memberId: ben.id });
  await admin.post(`/requests/${byAdmin.id}/approve`);

  assert.deepEqual(
    (await decisionsOf(lena)).map(({ kind, action, comment }) => [kind, action, comment]),
    [
      ['week', 'approved', null],
      ['leave', 'rejected', 'Busy week'],
    ],
  );
  const everyone = await admin.get('/approvals/decided', { scope: 'everyone', limit: 2 });
  const [oldest] = await decisionsOf(admin, { scope: 'everyone', cursor: everyone.nextCursor });
  assert.deepEqual([everyone.items[0].id, oldest.id], [byAdmin.id, rejected.id]);
  assert.equal((await decisionsOf(lena, { id: byAdmin.id }))[0].actorName, 'Ada Baker');
  assert.deepEqual(await decisionsOf(omar, { id: byAdmin.id }), []);
});

test('a former approver’s past decisions keep neither hours nor a private type', async () => {
  const { admin, lena, omar, ben, types, ask } = await createTeam(server);
  await ask(ben, '2027-03-01', '2027-03-01', { leaveTypeId: types.unpaid });
  await logHours(ben, '2027-01-04');
  await ben.post('/weeks/2027-W01/submit');
  await approveAll(lena, await queueOf(lena));
  const seenByLena = async () => {
    const [{ request }, { week }] = await decisionsOf(lena);
    return [week.totalHours, request.leaveTypeName];
  };

  assert.deepEqual(await seenByLena(), [8, 'Unpaid leave']);
  await admin.patch(`/members/${ben.id}`, { approverId: omar.id });
  assert.deepEqual(await seenByLena(), [null, 'Absent']);
});
