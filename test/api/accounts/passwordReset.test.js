import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { assertRefused, assertStatuses } from '../../support/assertions.js';
import { openLiveSocket } from '../../support/liveSocket.js';
import { addressFor, signUp } from '../../support/people.js';
import { beginSignIn, mailedCode, mailedResetLink, trySignIn } from '../../support/signIn.js';
import { letMinutesPass, turnOnTwoFactor } from '../../support/twoFactor.js';

const server = serverForThisFile();
const NEW_PASSWORD = 'spelt loaves by noon';

const forget = email => server.anonymous.try.post('/auth/forgot-password', { email });
const reset = (token, password = NEW_PASSWORD) =>
  server.anonymous.try.post('/auth/reset-password', { token, password });

async function askForToken(person) {
  await forget(person.email);
  return new URL(await mailedResetLink(server, person)).searchParams.get('token');
}

test('an unknown address gets the same answer, and no e-mail', async () => {
  const person = await signUp(server);
  const nobody = addressFor('Nobody');
  const [known, unknown] = [await forget(person.email), await forget(nobody)];
  assert.deepEqual([unknown.status, unknown.body], [known.status, known.body]);
  assert.equal(new URL(await mailedResetLink(server, person)).origin, server.url);
  assert.deepEqual(await server.mailTo(nobody), []);
});

test('a reset replaces the password and signs every device out', async () => {
  const person = await signUp(server);
  const socket = await openLiveSocket(server, person);
  await reset(await askForToken(person));

  assert.equal(await socket.closeCode, 4401);
  assertRefused(await person.try.get('/me'), 401);
  assertRefused(await trySignIn(server, person), 401);
  assert.equal((await trySignIn(server, { ...person, password: NEW_PASSWORD })).status, 200);
});

test('of simultaneous resets, with one link or two, exactly one works', async () => {
  const person = await signUp(server);
  const [first, second] = [await askForToken(person), await askForToken(person)];
  const answers = await Promise.all([reset(first), reset(first), reset(second)]);
  assertStatuses(answers, [204, 422, 422]);
});

test('a link expires after an hour', async () => {
  const token = await askForToken(await signUp(server));
  letMinutesPass(server, 60);
  assertRefused(await reset(token), 422, /expired/);
});

test('a refused password does not use the link up', async () => {
  const token = await askForToken(await signUp(server));
  assertRefused(await reset(token, 'password'), 422, /too common/);
  assert.equal((await reset(token)).status, 204);
});

test('after a reset, mailed codes wait until another kind of code has been used', async () => {
  const person = await turnOnTwoFactor(server, await signUp(server));
  const earlier = await beginSignIn(server, person);
  await earlier.askForMail();
  await reset(await askForToken(person));
  assertRefused(await earlier.enter(await mailedCode(server, person)), 422, /expired/);

  const renewed = { ...person, password: NEW_PASSWORD };
  const signIn = await beginSignIn(server, renewed);
  assertRefused(await signIn.askForMail(), 422, /authenticator app or a backup code/);
  assert.equal((await signIn.enter(person.backupCodes[0])).status, 200);
  assert.equal((await (await beginSignIn(server, renewed)).askForMail()).status, 200);
});

test('a link stops working when the account moves to another address', async () => {
  const person = await signUp(server);
  const token = await askForToken(person);
  await person.post('/account/email', { email: addressFor('Moved'), password: person.password });
  assertRefused(await reset(token), 422, /expired/);
});
