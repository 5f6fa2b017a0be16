import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from '../../../server/db/sql.js';
import { digest } from '../../../server/secrets.js';
import { serverForThisFile } from '../../support/api.js';
import { assertRefused } from '../../support/assertions.js';
import { addressFor, signUp } from '../../support/people.js';
import { beginSignIn, signInAgain, trySignIn } from '../../support/signIn.js';
import { letMinutesPass, turnOnTwoFactor } from '../../support/twoFactor.js';

const server = serverForThisFile();
const DAY = 24 * 60;

const trySignUp = details =>
  server.anonymous.try.post('/auth/sign-up', {
    name: 'Nora',
    email: addressFor('Nora'),
    ...details,
  });

test('an address ignores letter case and stray spaces, and has one account', async () => {
  const { email, password } = await signUp(server);
  const shouted = ` ${email.toUpperCase()} `;
  assert.equal((await trySignIn(server, { email: shouted, password })).status, 200);
  assertRefused(await trySignUp({ email: shouted, password }), 422, /has an account already/);
});

test('a short or common password is refused at its field', async () => {
  assert.match((await trySignUp({ password: 'rye loa' })).body.error.fields.password, /at least 8/);
  for (const password of ['Password1', '00000000', '12341234', '87654321', 'Abcdefgh']) {
    assert.match((await trySignUp({ password })).body.error.fields.password, /common/);
  }
});

test('a wrong password and an unknown address get the same answer', async () => {
  const { email, password } = await signUp(server);
  const wrong = await trySignIn(server, { email, password: 'not the password' });
  const unknown = await trySignIn(server, { email: addressFor('Nobody'), password });
  assertRefused(wrong, 401, /do not match/);
  assert.deepEqual([unknown.status, unknown.body], [wrong.status, wrong.body]);
});

test('the database holds only hashes of a password and a token', async () => {
  const { email, token } = await signUp(server);
  const stored = await server.db.one(sql`
    select password_hash, token_hash from users join sessions on user_id = id where email = ${email}`);
  assert.match(stored.passwordHash, /^\$argon2id\$/);
  assert.deepEqual(stored.tokenHash, digest(token));
});

test('signing out ends that device’s sign-in and no other', async () => {
  const phone = await signUp(server);
  const laptop = await signInAgain(server, phone);
  await phone.post('/auth/sign-out');
  assertRefused(await phone.try.get('/me'), 401);
  assert.equal((await laptop.get('/me')).user.email, phone.email);
});

test('a sign-in expires after 60 days without use', async () => {
  const [regular, absent] = [await signUp(server), await signUp(server)];
  letMinutesPass(server, 59 * DAY);
  await regular.get('/me');
  letMinutesPass(server, 2 * DAY);
  assert.equal((await regular.try.get('/me')).status, 200);
  assertRefused(await absent.try.get('/me'), 401);
});

test('tokens, codes and links are swept once they have expired, and not before', async () => {
  const person = await turnOnTwoFactor(server, await signUp(server));
  const { id } = await person.get('/account');
  await (await beginSignIn(server, person)).askForMail();
  await server.anonymous.post('/auth/forgot-password', { email: person.email });

  async function leftAfter(minutes) {
    letMinutesPass(server, minutes);
    await server.doChores();
    return server.db.one(sql`
      select (select count(*) from sessions where user_id = ${id}) as tokens,
        (select count(*) from challenges where user_id = ${id}) as codes,
        (select count(*) from password_resets where user_id = ${id}) as links`);
  }
  assert.deepEqual(await leftAfter(1), { tokens: 1, codes: 1, links: 1 });
  assert.deepEqual(await leftAfter(60), { tokens: 1, codes: 0, links: 0 });
  assert.deepEqual(await leftAfter(60 * DAY), { tokens: 0, codes: 0, links: 0 });
});
