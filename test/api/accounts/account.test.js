import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { assertRefused } from '../../support/assertions.js';
import { openLiveSocket } from '../../support/liveSocket.js';
import { addressFor, createOrganization, signUp } from '../../support/people.js';
import { signInAgain, trySignIn } from '../../support/signIn.js';

const server = serverForThisFile();

test('a new name reaches the member record', async () => {
  const { admin } = await createOrganization(server);
  await admin.patch('/account', { name: ' Ada  Miller ' });
  const { user, member } = await admin.get('/me');
  assert.deepEqual([user.name, member.name], ['Ada Miller', 'Ada Miller']);
});

test('turning e-mail notices off changes nothing else', async () => {
  const person = await signUp(server);
  const before = await person.get('/account');
  assert.equal(before.emailNotices, true);
  assert.deepEqual(await person.patch('/account', { emailNotices: false }), {
    ...before,
    emailNotices: false,
  });
});

test('a new address needs the password, signs in from then on, and is told to the old one', async () => {
  const { admin } = await createOrganization(server);
  const email = addressFor('Moved');
  assertRefused(
    await admin.try.post('/account/email', { email, password: 'a guess' }),
    422,
    /not your password/,
  );
  await admin.post('/account/email', { email, password: admin.password });

  assert.equal((await admin.get('/me')).member.email, email);
  assert.equal((await trySignIn(server, { ...admin, email })).status, 200);
  assertRefused(await trySignIn(server, admin), 401);
  assert.ok((await server.mailTo(admin.email)).at(-1).text.includes(email));
});

test('the address of another account or of a colleague with no login is refused', async () => {
  const { admin } = await createOrganization(server);
  const colleague = await admin.post('/members', { name: 'Ben Miller', email: addressFor('Ben') });
  const moveTo = ({ email }) =>
    admin.try.post('/account/email', { email, password: admin.password });
  assertRefused(await moveTo(await signUp(server)), 422, /has an account already/);
  assertRefused(await moveTo(colleague), 422, /in your organization has this address/);
  assert.equal((await admin.get('/account')).email, admin.email);
});

test('a new password needs the old one, and signs only the other devices out', async () => {
  const person = await signUp(server);
  const laptop = await signInAgain(server, person);
  const change = (password, newPassword) =>
    person.try.post('/account/password', { password, newPassword });
  assertRefused(await change('a guess', 'spelt loaves by noon'), 422, /not your password/);
  assert.match((await change(person.password, 'iloveyou')).body.error.fields.newPassword, /common/);
  await change(person.password, 'spelt loaves by noon');

  assert.equal((await person.try.get('/me')).status, 200);
  assertRefused(await laptop.try.get('/me'), 401);
  assert.equal(
    (await trySignIn(server, { ...person, password: 'spelt loaves by noon' })).status,
    200,
  );
});

test('signing the other devices out closes their sockets and keeps this one', async () => {
  const person = await signUp(server);
  const laptop = await signInAgain(server, person);
  const socket = await openLiveSocket(server, laptop);
  await person.post('/account/sign-out-others');

  assert.equal(await socket.closeCode, 4401);
  assertRefused(await laptop.try.get('/me'), 401);
  assert.equal((await person.try.get('/me')).status, 200);
});

test('a member is told which admins to ask for help', async () => {
  const { admin, join } = await createOrganization(server);
  const ben = await join('Ben Miller');
  await join('Cleo Former', { role: 'admin', active: false });
  assert.deepEqual((await ben.get('/admins')).items, [
    { id: admin.id, name: 'Ada Baker', email: admin.email },
  ]);
  assert.deepEqual((await admin.get('/admins')).items, []);
});
