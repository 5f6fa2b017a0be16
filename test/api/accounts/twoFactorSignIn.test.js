import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiClient } from '../../../dev/apiClient.js';
import { serverForThisFile } from '../../support/api.js';
import { assertRefused, assertStatuses } from '../../support/assertions.js';
import { atOnce } from '../../support/atOnce.js';
import { signUp } from '../../support/people.js';
import { beginSignIn, mailedCode, trySignIn } from '../../support/signIn.js';
import { authenticatorCode, letMinutesPass, turnOnTwoFactor } from '../../support/twoFactor.js';

const server = serverForThisFile();

const newPerson = async () => turnOnTwoFactor(server, await signUp(server));
const enterAfresh = async (person, code) => (await beginSignIn(server, person)).enter(code);

test('the password alone gives a challenge, which opens nothing', async () => {
  const { body } = await trySignIn(server, await newPerson());
  assert.deepEqual(Object.keys(body), ['secondFactorRequired', 'challenge']);
  assertRefused(await apiClient(server.url, body.challenge).try.get('/me'), 401);
});

test('authenticator and backup codes sign in however they are typed, once each', async () => {
  const person = await newPerson();
  for (const code of [authenticatorCode(server, person.setupKey), person.backupCodes[1]]) {
    const { body } = await enterAfresh(
      person,
      ` ${code.slice(0, 3)} ${code.slice(3).toLowerCase()}`,
    );
    assert.equal((await apiClient(server.url, body.token).get('/me')).user.email, person.email);
    assertRefused(await enterAfresh(person, code), 422, /has been used. You have 4 tries left/);
  }
});

test('an authenticator code from two minutes ago is refused', async () => {
  const person = await newPerson();
  const code = authenticatorCode(server, person.setupKey);
  letMinutesPass(server, 2);
  assertRefused(await enterAfresh(person, code), 422);
});

test('of simultaneous sign-ins with one code, exactly one gets in', async () => {
  const person = await newPerson();
  for (const code of [authenticatorCode(server, person.setupKey), person.backupCodes[0]]) {
    const signIns = await atOnce(3, () => beginSignIn(server, person));
    const answers = await Promise.all(signIns.map(signIn => signIn.enter(code)));
    assertStatuses(answers, [200, 422, 422]);
  }
});

test('a mailed code works once, and only for the sign-in that asked for it', async () => {
  const person = await newPerson();
  const signIn = await beginSignIn(server, person);
  await signIn.askForMail();
  const code = await mailedCode(server, person);

  assertRefused(await enterAfresh(person, code), 422);
  assertStatuses(await atOnce(3, () => signIn.enter(code)), [200, 422, 422]);
});

test('a mailed code lasts ten minutes from when it was asked for', async () => {
  const person = await newPerson();
  async function enterAfter(minutes) {
    const signIn = await beginSignIn(server, person);
    letMinutesPass(server, 5);
    await signIn.askForMail();
    letMinutesPass(server, minutes);
    return signIn.enter(await mailedCode(server, person));
  }
  assert.equal((await enterAfter(9)).status, 200);
  assertRefused(await enterAfter(10), 422, /expired/);
});

test('five wrong codes lock the account for five minutes, across sign-ins and resends', async () => {
  const person = await newPerson();
  const first = await beginSignIn(server, person);
  assertRefused(await first.enter('WRONGWRONG'), 422, /4 tries left/);
  assertRefused(await first.enter('12345'), 422, /3 tries left/);
  await first.askForMail();
  assertRefused(await first.enter('12345'), 422, /2 tries left/);
  assertRefused(await enterAfresh(person, '12345'), 422, /1 try left/);
  const fifth = await enterAfresh(person, '12345');
  assertRefused(fifth, 429, /5 minutes/);
  assert.equal(fifth.headers.get('retry-after'), '300');

  letMinutesPass(server, 4);
  assertRefused(await enterAfresh(person, person.backupCodes[0]), 429, /1 minute/);
  assertRefused(await first.askForMail(), 429);
  letMinutesPass(server, 1);
  assert.equal((await first.enter(person.backupCodes[0])).status, 200);
});

test('simultaneous guesses get no more than five tries', async () => {
  const signIn = await beginSignIn(server, await newPerson());
  const answers = await atOnce(12, () => signIn.enter('12345'));
  assertStatuses(answers, [...Array(4).fill(422), ...Array(8).fill(429)]);
});
