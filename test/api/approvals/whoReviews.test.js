import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { assertRefused } from '../../support/assertions.js';
import { logHours } from '../../support/hours.js';
import { createOrganization } from '../../support/people.js';
import { idsInQueue, queueOf } from '../../support/queue.js';
import { createTeam } from '../../support/team.js';

const server = serverForThisFile();

const oneDay = (leaveTypeId, date) => ({ leaveTypeId, startDate: date, endDate: date });

test('roles nest: an admin approves, an approver requests, and an employee has no queue', async () => {
  const { admin, lena, ben, ask } = await createTeam(server);
  const { id } = await ask(lena, '2027-03-01');
  assertRefused(await ben.try.get('/approvals'), 403);
  assertRefused(await ben.try.post(`/requests/${id}/approve`), 403);
  assert.equal((await admin.post(`/requests/${id}/approve`)).status, 'approved');
});

test('an item goes to the team’s lead, and moves on when an approver is assigned', async () => {
  const { admin, lena, omar, ben, ask } = await createTeam(server);
  const { id } = await ask(ben, '2027-03-01');
  const queues = () => Promise.all([lena, omar, admin].map(person => idsInQueue(person)));
  assert.deepEqual(await queues(), [[id], [], []]);
  assertRefused(await omar.try.post(`/requests/${id}/approve`), 403);

  await admin.patch(`/members/${ben.id}`, { approverId: omar.id });
  assert.deepEqual(await queues(), [[], [id], []]);
  assertRefused(await lena.try.post(`/requests/${id}/approve`), 403);
});

test('an approver who leaves or loses the role passes their items on', async () => {
  const { admin, lena, omar, ben, ask } = await createTeam(server);
  await admin.patch(`/members/${ben.id}`, { approverId: omar.id });
  const { id } = await ask(ben, '2027-03-01');

  await admin.patch(`/members/${omar.id}`, { endDate: '2027-01-15' });
  assert.deepEqual(await idsInQueue(omar), [id]);
  await server.travelTo('2027-01-16');
  assert.deepEqual(await idsInQueue(lena), [id]);

  await admin.patch(`/members/${lena.id}`, { role: 'employee' });
  assert.deepEqual(await idsInQueue(admin), [id]);
});

test('a lead in their own team is not their own approver', async () => {
  const { admin, lena, team, ask } = await createTeam(server);
  await admin.patch(`/members/${lena.id}`, { teamId: team.id });
  const { id } = await ask(lena, '2027-03-01');
  assert.deepEqual(await idsInQueue(lena), []);
  assert.deepEqual(await idsInQueue(admin), [id]);
});

test('items do not get stuck with an approver who has no login', async () => {
  const { admin, ben, ask } = await createTeam(server);
  const absent = await admin.post('/members', { name: 'No Login', role: 'approver' });
  await admin.patch(`/members/${ben.id}`, { approverId: absent.id });
  const { id } = await ask(ben, '2027-03-01');
  assert.deepEqual(await idsInQueue(admin), [id]);
});

test('the only admin is told that their items wait for an approver who has not signed in', async () => {
  const { admin, types } = await createOrganization(server, { allowance: 20 });
  const { id } = await admin.post('/members', { name: 'No Login', role: 'approver' });
  const request = await admin.post('/requests', oneDay(types.annual, '2027-03-01'));
  await logHours(admin, '2027-01-14');
  await admin.post('/weeks/2027-W02/submit');
  for (const path of [`/requests/${request.id}`, '/weeks/2027-W02']) {
    const { reviewers } = await admin.get(path);
    assert.deepEqual(reviewers, [{ id, name: 'No Login', manages: false, signsIn: false }]);
  }
});

test('the only admin’s item goes to the approvers, who see just that item', async () => {
  const { admin, lena, omar, ask } = await createTeam(server);
  const { id } = await ask(admin, '2027-03-01');
  assert.deepEqual(await idsInQueue(omar), [id]);
  assert.equal((await queueOf(lena))[0].balance.remaining, 19);
  for (const path of ['/requests', '/balances', '/weeks/2027-W02']) {
    assertRefused(await lena.try.get(path, { memberId: admin.id }), 403);
  }
  await lena.post(`/requests/${id}/approve`);
  assertRefused(await lena.try.get(`/requests/${id}`), 403);
});

test('with a second admin, an admin’s item goes to them and not to the approvers', async () => {
  const { admin, lena, omar, ask } = await createTeam(server);
  await admin.patch(`/members/${omar.id}`, { role: 'admin' });
  const { id } = await ask(admin, '2027-03-01');
  assert.deepEqual(await idsInQueue(omar), [id]);
  assert.deepEqual(await idsInQueue(lena), []);
});

test('an admin may see and decide anybody else’s item, and an approver may not', async () => {
  const { admin, omar, ben, ask } = await createTeam(server);
  const { id } = await ask(ben, '2027-03-01');
  await ask(admin, '2027-03-01');
  assert.deepEqual(await idsInQueue(admin, { scope: 'everyone' }), [id]);
  assert.deepEqual(await idsInQueue(admin, { id }), [id]);
  assert.deepEqual(await idsInQueue(omar, { id }), []);
  assertRefused(await omar.try.get('/approvals', { scope: 'everyone' }), 403);
  assert.equal((await admin.post(`/requests/${id}/approve`)).reviewerId, admin.id);
});

test('approving one’s own item is always 403', async () => {
  const { admin, lena, ask } = await createTeam(server);
  for (const person of [admin, lena]) {
    const { id } = await ask(person, '2027-03-01');
    await person.post('/weeks/2027-W01/submit');
    assertRefused(await person.try.post(`/requests/${id}/approve`), 403, /their own/);
    assertRefused(await person.try.post('/weeks/2027-W01/approve'), 403, /their own/);
    const { results } = await person.post('/approvals/approve', { items: [{ kind: 'leave', id }] });
    assert.equal(results[0].error.status, 403);
  }
});

test('with no other approver or admin, items take effect at once and a week can be reopened', async () => {
  const { admin, join, types } = await createOrganization(server, { allowance: 20 });
  await join('Ben Bun');
  const leave = await admin.post('/requests', oneDay(types.annual, '2027-03-01'));
  assert.deepEqual([leave.status, leave.reviewerId], ['approved', null]);
  assert.equal((await admin.post(`/requests/${leave.id}/cancel`)).status, 'cancelled');
  assert.equal((await admin.post('/weeks/2027-W01/submit')).status, 'approved');
  const reopened = await admin.post('/weeks/2027-W01/reopen', { comment: 'Forgot Friday' });
  assert.equal(reopened.status, 'draft');
});

test('an approver records leave and hours for their own people, under their own name', async () => {
  const { lena, omar, ben, cleo, types } = await createTeam(server);
  const forBen = { ...oneDay(types.annual, '2027-03-01'), memberId: ben.id };
  for (const stranger of [omar, cleo]) {
    assertRefused(await stranger.try.post('/requests', forBen), 403);
    assertRefused(await logHours(stranger.try, '2027-01-14', { memberId: ben.id }), 403);
  }
  assertRefused(await lena.try.post('/requests', { ...forBen, endDate: '2027-04-30' }), 422);

  const { id } = await lena.post('/requests', forBen);
  const { status, history } = await ben.get(`/requests/${id}`);
  assert.deepEqual([status, history[0].actorName], ['approved', 'Lena Lead']);
  await logHours(lena, '2027-01-14', { memberId: ben.id });
  const week = await ben.get('/weeks/2027-W02');
  assert.deepEqual([week.status, week.totalHours], ['draft', 8]);
});

test('an account has one active membership, and keeps the address that it signs in with', async () => {
  const [{ admin, ben }, elsewhere] = await Promise.all([
    createTeam(server),
    createOrganization(server),
  ]);
  const { code } = await elsewhere.admin.post('/invites', { email: ben.email, role: 'employee' });
  assertRefused(await ben.try.post('/invites/accept', { code }), 422);
  assertRefused(await admin.try.patch(`/members/${ben.id}`, { email: 'new@example.com' }), 422);
  const { user, member } = await ben.get('/me');
  assert.deepEqual([user.email, member.id], [ben.email, ben.id]);
});

test('the last admin cannot be removed, demoted, deactivated or given a leaving date', async () => {
  const { admin } = await createTeam(server);
  const path = `/members/${admin.id}`;
  for (const change of [{ role: 'approver' }, { active: false }, { endDate: '2027-12-31' }]) {
    assertRefused(await admin.try.patch(path, change), 422, /admin/);
  }
  assertRefused(await admin.try.delete(path), 422);
});

test('reasons, balances and hours reach only the member, their approver and the admins', async () => {
  const { admin, lena, omar, ben, cleo, ask } = await createTeam(server);
  const outsider = (await createOrganization(server)).admin;
  const { id } = await ask(ben, '2027-03-01');
  const readers = [ben, lena, admin, cleo, omar, outsider];
  for (const path of [`/requests/${id}`, '/requests', '/balances', '/weeks/2027-W02']) {
    const answers = await Promise.all(readers.map(one => one.try.get(path, { memberId: ben.id })));
    const statuses = answers.map(answer => answer.status);
    assert.deepEqual(statuses, [200, 200, 200, 403, 403, 404], path);
  }
});
