import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sql } from '../../../server/db/sql.js';
import { serverForThisFile } from '../../support/api.js';
import { assertRefused, assertStatuses } from '../../support/assertions.js';
import { createOrganization, signUp } from '../../support/people.js';
import { trySignIn } from '../../support/signIn.js';

const server = serverForThisFile();

const deleteAccount = person => person.try.post('/account/deletion', { password: person.password });
const exists = async ({ id }) =>
  Boolean(await server.db.one(sql`select from organizations where id = ${id}`));

async function workAndBook(person, types) {
  await person.put(`/entries/${randomUUID()}`, {
    date: '2027-01-14',
    start: '08:00',
    end: '16:00',
    breakMinutes: 0,
    location: 'office',
  });
  return person.post('/requests', {
    leaveTypeId: types.annual,
    startDate: '2027-02-01',
    endDate: '2027-02-02',
  });
}

test('deleting needs the password, and frees the address', async () => {
  const person = await signUp(server);
  assertRefused(await deleteAccount({ ...person, password: 'a guess' }), 422, /not your password/);
  assert.equal((await deleteAccount(person)).status, 204);
  assertRefused(await person.try.get('/me'), 401);
  assertRefused(await trySignIn(server, person), 401);
  assert.equal((await (await signUp(server, person)).get('/me')).user.email, person.email);
});

test('the employer keeps the hours and leave of someone who deletes their account', async () => {
  const { admin, types, join } = await createOrganization(server, { allowance: 20 });
  const ben = await join('Ben Miller');
  const request = await workAndBook(ben, types);
  assert.equal((await deleteAccount(ben)).status, 204);

  assert.equal((await admin.get('/weeks/2027-W02', { memberId: ben.id })).totalHours, 8);
  assert.equal((await admin.get(`/requests/${request.id}`)).days, 2);
  assert.equal((await (await signUp(server, ben)).get('/me')).member, null);
});

test('nothing is left waiting for an approver who deletes their account', async () => {
  const { admin, types, join } = await createOrganization(server, { allowance: 20 });
  const lena = await join('Lena Lead', { role: 'approver' });
  const request = await workAndBook(await join('Ben Miller', { approverId: lena.id }), types);
  await deleteAccount(lena);

  assert.deepEqual(
    (await admin.get('/approvals')).items.map(({ id }) => id),
    [request.id],
  );
  assert.equal((await admin.get('/me')).needsReviewer, false);
});

test('a sole member’s organization goes with their account', async () => {
  const { organization, admin, types } = await createOrganization(server, { allowance: 20 });
  await workAndBook(admin, types);
  assert.equal((await admin.get('/account/deletion')).deletesOrganization, true);
  assert.equal((await deleteAccount(admin)).status, 204);
  assert.equal(await exists(organization), false);
});

test('the last admin cannot go while the organization holds anyone else’s records', async () => {
  const { admin, join } = await createOrganization(server);
  const ben = await join('Ben Miller');
  assert.match((await admin.get('/account/deletion')).obstacle, /Make someone else an admin/);
  assertRefused(await deleteAccount(admin), 422, /Make someone else an admin/);

  await admin.patch(`/members/${ben.id}`, { active: false });
  assertRefused(await deleteAccount(admin), 422, /Make someone else an admin/);
});

test('an admin who has left takes nothing with them', async () => {
  const { organization, join } = await createOrganization(server);
  const cleo = await join('Cleo Former', { role: 'admin', active: false });
  assert.equal((await deleteAccount(cleo)).status, 204);
  assert.equal(await exists(organization), true);
});

test('of two admins who delete their accounts at once, one stays', async () => {
  const { admin, join } = await createOrganization(server);
  const cleo = await join('Cleo Baker', { role: 'admin' });
  await join('Ben Miller');
  const answers = await Promise.all([admin, cleo].map(deleteAccount));
  assertStatuses(answers, [204, 422]);
});

test('what the only admin was waiting for takes effect when the last approver goes', async () => {
  const { admin, types, join } = await createOrganization(server, { allowance: 20 });
  const lena = await join('Lena Lead', { role: 'approver' });
  const { id, status } = await workAndBook(admin, types);
  await deleteAccount(lena);
  assert.deepEqual([status, (await admin.get(`/requests/${id}`)).status], ['pending', 'approved']);
});
