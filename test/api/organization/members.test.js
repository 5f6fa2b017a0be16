import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { assertRefused } from '../../support/assertions.js';
import { logHours } from '../../support/hours.js';
import { createOrganization } from '../../support/people.js';

const server = serverForThisFile();

const namesFound = async (person, query) =>
  (await person.get('/members', query)).items.map(member => member.name);

test('a member needs only a name, and a change leaves the other fields alone', async () => {
  const { admin } = await createOrganization(server);
  const team = await admin.post('/teams', { name: 'Ovens', leadId: admin.id });
  const { id, role, login } = await admin.post('/members', { name: 'Dora' });
  assert.deepEqual([role, login], ['employee', 'no']);

  await admin.patch(`/members/${id}`, { teamId: team.id, startDate: '1998-03-02' });
  const dora = await admin.patch(`/members/${id}`, { email: 'Dora@Example.com' });
  assert.deepEqual(
    [dora.email, dora.team, dora.startDate, dora.approvedBy],
    ['dora@example.com', 'Ovens', '1998-03-02', 'Ada Baker'],
  );
});

test('the list is paged by name, and searched whatever the case, accents and word order', async () => {
  const { admin } = await createOrganization(server);
  for (const name of ['José Núñez', 'ben Miller', 'Ben Miller', 'Zoe 100%'])
    await admin.post('/members', { name });

  const first = await admin.get('/members', { limit: 2 });
  const rest = await admin.get('/members', { cursor: first.nextCursor });
  assert.deepEqual(
    [...first.items, ...rest.items].map(({ name }) => name[0].toUpperCase()),
    [...'ABBJZ'],
  );
  assert.equal(rest.nextCursor, null);

  assert.deepEqual(await namesFound(admin, { search: 'NUNEZ jose' }), ['José Núñez']);
  assert.deepEqual(await namesFound(admin, { search: '%' }), ['Zoe 100%']);
  assert.deepEqual(await namesFound(admin, { search: admin.email }), ['Ada Baker']);
  assert.deepEqual(await namesFound(admin, { role: 'approver' }), ['Ada Baker']);
});

test('colleagues see a name, a role and a team; the approver sees the rest', async () => {
  const { admin, join } = await createOrganization(server);
  const lena = await join('Lena Lead', { role: 'approver' });
  const ben = await join('Ben Miller');
  const dora = await admin.post('/members', {
    name: 'Dora',
    email: 'private@example.com',
    approverId: lena.id,
    endDate: '2027-06-30',
  });
  await admin.post('/members', { name: 'Former Fred', active: false });

  assert.deepEqual(
    Object.keys(await ben.get(`/members/${dora.id}`)).join(),
    'id,orgId,name,role,teamId,team,active,current',
  );
  assert.doesNotMatch(JSON.stringify(await ben.get('/members')), /private@|2027-06-30|Fred/);
  assert.deepEqual(await namesFound(ben, { search: 'private@' }), []);

  assert.equal((await lena.get(`/members/${dora.id}`)).endDate, '2027-06-30');
  assert.equal((await lena.get(`/members/${ben.id}`)).email, undefined);
  assert.deepEqual(await namesFound(lena, { scope: 'reviewed' }), ['Dora']);
  assertRefused(await lena.try.patch(`/members/${dora.id}`, { role: 'admin' }), 403);
});

test('an admin never changes the address that someone signs in with, nor gives one out twice', async () => {
  const { admin, join } = await createOrganization(server);
  const ben = await join('Ben Miller');
  assertRefused(
    await admin.try.patch(`/members/${ben.id}`, { email: 'new@example.com' }),
    422,
    /Only they/,
  );
  assertRefused(
    await admin.try.post('/members', { name: 'Twin', email: ben.email }),
    422,
    /Ben Miller has/,
  );
  await admin.patch(`/members/${ben.id}`, { email: ben.email.toUpperCase() });
});

test('an approver is someone else, of this organization, active and with the role', async () => {
  const [{ admin }, mill] = await Promise.all([
    createOrganization(server),
    createOrganization(server),
  ]);
  const dora = await admin.post('/members', { name: 'Dora', role: 'approver' });
  const emil = await admin.post('/members', { name: 'Emil' });
  const fred = await admin.post('/members', { name: 'Fred', role: 'approver', active: false });
  const assign = ({ id }) => admin.try.patch(`/members/${dora.id}`, { approverId: id });

  assertRefused(await assign(dora), 422, /own approver/);
  assertRefused(await assign(emil), 422, /Emil is not an approver/);
  assertRefused(await assign(fred), 422, /Fred has left/);
  assertRefused(await assign(mill.admin), 404);
  assertRefused(await mill.admin.try.patch(`/members/${dora.id}`, { name: 'Taken' }), 404);
});

test('someone added by mistake can be removed, but nobody who has joined or has records', async () => {
  const { admin, join } = await createOrganization(server);
  const typo = await admin.post('/members', { name: 'Typo', role: 'approver' });
  const dora = await admin.post('/members', { name: 'Dora', approverId: typo.id });
  await logHours(admin, '2027-01-14', { memberId: dora.id });

  await admin.delete(`/members/${typo.id}`);
  assert.equal((await admin.get(`/members/${dora.id}`)).approverId, null);
  for (const { id } of [dora, await join('Ben Miller')]) {
    assertRefused(await admin.try.delete(`/members/${id}`), 422, /Deactivate them instead/);
  }
});

test('a team has a name of its own and a lead who can approve', async () => {
  const { admin } = await createOrganization(server);
  const lena = await admin.post('/members', { name: 'Lena', role: 'approver' });
  const { id } = await admin.post('/teams', { name: 'Ovens', leadId: lena.id, minPresent: 2 });
  assertRefused(await admin.try.post('/teams', { name: 'ovens' }), 422, /name already/);

  await admin.patch(`/members/${lena.id}`, { role: 'employee', teamId: id });
  assertRefused(
    await admin.try.post('/teams', { name: 'Shop', leadId: lena.id }),
    422,
    /not an approver/,
  );
  const team = await admin.patch(`/teams/${id}`, { name: 'Night ovens', leadId: lena.id });
  assert.deepEqual(
    [team.name, team.minPresent, team.size, team.leadApproves],
    ['Night ovens', 2, 1, false],
  );
});

test('the members of a deleted team stay, with no team', async () => {
  const { admin } = await createOrganization(server);
  const team = await admin.post('/teams', { name: 'Ovens' });
  const dora = await admin.post('/members', { name: 'Dora', teamId: team.id });
  await admin.delete(`/teams/${team.id}`);
  assert.equal((await admin.get(`/members/${dora.id}`)).team, null);
  assertRefused(await admin.try.patch(`/members/${dora.id}`, { teamId: team.id }), 404);
});
