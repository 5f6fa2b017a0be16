import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { assertRefused, assertStatuses } from '../../support/assertions.js';
import { logHours } from '../../support/hours.js';
import { addressFor, createOrganization, signUp } from '../../support/people.js';

const server = serverForThisFile();

async function inviteNora(fields) {
  const [bakery, nora] = await Promise.all([createOrganization(server), signUp(server)]);
  const invite = await bakery.admin.post('/invites', { email: nora.email, ...fields });
  const tryCode = (code = invite.code) => nora.try.post('/invites/accept', { code });
  return { ...bakery, nora, invite, tryCode };
}

test('an invitation is mailed with its link, and the admin can copy its code later', async () => {
  const { admin, nora, invite } = await inviteNora({ role: 'approver' });
  const [mail] = await server.mailTo(nora.email);
  assert.equal(mail.subject, 'Join Bakery on Awaybook');
  assert.ok(mail.text.includes(`${server.url}/join?code=${invite.code}`));
  assert.equal((await admin.get('/invites')).items[0].code, invite.code);
  assert.deepEqual(await server.anonymous.post('/invites/preview', { code: invite.code }), {
    organizationName: 'Bakery',
    role: 'approver',
  });
});

test('addresses and codes ignore letter case and stray spaces', async () => {
  const { admin, nora, tryCode } = await inviteNora();
  const { code } = await admin.post('/invites', {
    email: ` ${nora.email.toUpperCase()} `,
    role: 'approver',
  });
  assert.equal(
    (await tryCode(` ${code.slice(0, 4).toLowerCase()} - ${code.slice(4)} `)).status,
    200,
  );
  assert.equal((await nora.get('/me')).member.role, 'approver');
});

test('a code works once, under simultaneous tries too', async () => {
  const { admin, tryCode } = await inviteNora();
  const answers = await Promise.all([tryCode(), tryCode(), tryCode()]);
  assertStatuses(answers, [200, 422, 422]);
  assert.deepEqual((await admin.get('/invites')).items, []);
});

test('a code is bound to its address, and does not give that address away', async () => {
  const { nora, invite, tryCode } = await inviteNora();
  const stranger = await signUp(server, { name: 'Sam Stranger' });
  const answer = await stranger.try.post('/invites/accept', { code: invite.code });
  assertRefused(answer, 422, /another address/);
  assert.ok(!JSON.stringify(answer.body).includes(nora.email));
  assert.equal((await tryCode()).status, 200);
});

test('a code expires after 7 days, and sending it again makes a new one', async () => {
  const { admin, nora, invite, tryCode } = await inviteNora();
  await server.travelTo('2027-01-22T09:55:00Z');
  assert.equal((await admin.get('/invites')).items[0].expired, false);
  await server.travelTo('2027-01-22T10:05:00Z');
  assertRefused(await tryCode(), 422, /expired/);

  const { code } = await admin.post(`/invites/${invite.id}/resend`);
  assert.equal((await server.mailTo(nora.email)).length, 2);
  assertRefused(await tryCode(invite.code), 422, /not valid/);
  assert.equal((await tryCode(code)).status, 200);
});

test('a revoked code no longer works', async () => {
  const { admin, invite, tryCode } = await inviteNora();
  await admin.delete(`/invites/${invite.id}`);
  assertRefused(await tryCode(), 422, /not valid/);
});

test('accepting links the account to the member with that address, in their latest role', async () => {
  const { admin, nora, tryCode } = await inviteNora({ name: 'Nora Night', role: 'admin' });
  const [{ memberId }] = (await admin.get('/invites')).items;
  assert.equal((await admin.patch(`/members/${memberId}`, { role: 'employee' })).login, 'invited');
  await logHours(admin, '2027-01-14', { memberId });

  const { body: member } = await tryCode();
  assert.deepEqual([member.id, member.name, member.role], [memberId, 'Nora Night', 'employee']);
  assert.equal((await nora.get('/weeks/2027-W02')).totalHours, 8);
  assertRefused(await admin.try.post('/invites', { email: nora.email }), 422, /has joined/);
});

for (const [what, change] of [
  ['is deactivated', { active: false }],
  ['gets another address', { email: 'other@example.com' }],
  ['passes their leaving date', { endDate: '2027-01-15' }],
]) {
  test(`an invitation ends when its member ${what}`, async () => {
    const { admin, tryCode } = await inviteNora({ name: 'Nora Night' });
    const [{ memberId }] = (await admin.get('/invites')).items;
    await admin.patch(`/members/${memberId}`, change);
    await server.travelTo('2027-01-16');
    assertRefused(await tryCode(), 422);
  });
}

test('someone alone in an organization of their own joins after confirming its deletion', async () => {
  const [{ admin }, mistake] = await Promise.all([
    createOrganization(server),
    createOrganization(server, { name: 'Oops', allowance: 5 }),
  ]);
  const nora = mistake.admin;
  await logHours(nora, '2027-01-14');
  await nora.post('/requests', {
    leaveTypeId: mistake.types.annual,
    startDate: '2027-02-01',
    endDate: '2027-02-01',
  });
  const { code } = await admin.post('/invites', { email: nora.email });

  assertRefused(await nora.try.post('/invites/accept', { code }), 422, /deletes Oops/);
  await nora.post('/invites/accept', { code, deleteMyOrganization: true });
  assert.equal((await nora.get('/me')).organization.name, 'Bakery');
  assert.equal(
    (await server.pool.query("select from organizations where name = 'Oops'")).rowCount,
    0,
  );
});

test('an organization that holds anybody else’s records is never deleted by joining', async () => {
  const [{ admin }, mill] = await Promise.all([
    createOrganization(server),
    createOrganization(server, { name: 'Mill' }),
  ]);
  await mill.admin.post('/members', { name: 'Former Fred', active: false });
  const { code } = await admin.post('/invites', { email: mill.admin.email });
  assertRefused(
    await mill.admin.try.post('/invites/accept', { code, deleteMyOrganization: true }),
    422,
    /belong to Mill/,
  );
});

test('someone who has left can join another organization, and the first keeps its record', async () => {
  const [bakery, mill] = await Promise.all([
    createOrganization(server),
    createOrganization(server, { name: 'Mill' }),
  ]);
  const ben = await bakery.join('Ben Miller', { active: false });
  assert.deepEqual(await ben.get('/organizations/former'), { name: 'Bakery' });
  assertRefused(await bakery.admin.try.post('/invites', { email: ben.email }), 422, /Reactivate/);

  await ben.post('/invites/accept', await mill.admin.post('/invites', { email: ben.email }));
  assert.equal((await bakery.admin.patch(`/members/${ben.id}`, { active: true })).login, 'no');
  assert.equal((await ben.get('/me')).organization.name, 'Mill');
});

test('everyone with an address and no way in is invited at once', async () => {
  const { admin } = await inviteNora({ name: 'Nora Night' });
  const email = addressFor('Cem');
  await admin.post('/members', { name: 'Cem', email, role: 'approver' });
  await admin.post('/members', { name: 'Dora' });
  await admin.post('/members', { name: 'Emil', email: addressFor('Emil'), active: false });

  assert.equal((await admin.get('/invites')).uninvited, 1);
  assert.deepEqual(await admin.post('/invites/everyone'), { count: 1 });
  assert.equal((await admin.get('/invites', { email })).items[0].role, 'approver');
});

test('one address cannot be flooded with invitations', async () => {
  const { admin, nora } = await inviteNora();
  for (let sent = 1; sent < 10; sent++) await admin.post('/invites', { email: nora.email });
  assertRefused(await admin.try.post('/invites', { email: nora.email }), 429, /Try again in/);
  await admin.post('/invites', { email: addressFor('Ben') });
});
