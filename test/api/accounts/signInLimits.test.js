import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiClient } from '../../../dev/apiClient.js';
import { sql } from '../../../server/db/sql.js';
import { serverForThisFile } from '../../support/api.js';
import { assertRefused } from '../../support/assertions.js';
import { atOnce } from '../../support/atOnce.js';
import { addressFor, signUp, TEST_PASSWORD } from '../../support/people.js';
import { startTestServer } from '../../support/server.js';
import { beginSignIn, trySignIn } from '../../support/signIn.js';
import { turnOnTwoFactor } from '../../support/twoFactor.js';

const server = serverForThisFile({ settings: { trustProxy: 1 } });

const from = address => ({
  anonymous: apiClient(server.url, null, { 'x-forwarded-for': address }),
});

async function countStatuses(times, call) {
  const counts = {};
  for (const { status } of await atOnce(times, call)) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

test('two servers together allow 20 wrong passwords, and the owner still gets in from elsewhere', async t => {
  const second = await startTestServer({ beside: server });
  t.after(second.stop);
  const person = await signUp(server);
  const guess = n => trySignIn(n % 2 ? server : second, { ...person, password: `guess ${n}` });
  assert.deepEqual(await countStatuses(24, guess), { 401: 20, 429: 4 });

  const refused = await trySignIn(server, person);
  assertRefused(refused, 429, /Try again in 10 minutes/);
  assert.ok(refused.headers.get('retry-after') > 540);
  assert.equal((await trySignIn(from('192.0.2.1'), person)).status, 200);
});

test('right passwords use up no tries', async () => {
  const person = await signUp(server);
  for (let round = 0; round < 2; round++) {
    assert.deepEqual(await countStatuses(11, () => trySignIn(server, person)), { 200: 11 });
  }
});

test('someone at an unlocked phone gets ten guesses at the password, wherever it is asked', async () => {
  const person = await signUp(server);
  const paths = ['/two-factor', '/two-factor/turn-off', '/account/deletion'];
  const guess = n => person.try.post(paths[n % 3], { password: `guess ${n}` });
  assert.deepEqual(await countStatuses(12, guess), { 422: 10, 429: 2 });
});

test('an address gets five reset links an hour, whether or not it has an account', async () => {
  for (const email of [(await signUp(server)).email, addressFor('Nobody')]) {
    const ask = () => server.anonymous.try.post('/auth/forgot-password', { email });
    assert.deepEqual(await countStatuses(6, ask), { 204: 5, 429: 1 });
  }
});

test('one sign-in gets five mailed codes', async () => {
  const signIn = await beginSignIn(server, await turnOnTwoFactor(server, await signUp(server)));
  assert.deepEqual(await countStatuses(6, signIn.askForMail), { 200: 5, 429: 1 });
});

for (const path of [
  'sign-up',
  'sign-in',
  '2fa',
  '2fa/email',
  'forgot-password',
  'reset-password',
]) {
  test(`${path} serves an office of 200 behind one address, but not a flood`, async () => {
    const call = () =>
      server.anonymous.try.post(`/auth/${path}`, {
        name: 'Nora',
        email: addressFor('Nora'),
        password: TEST_PASSWORD,
        challenge: 'none',
        code: 'none',
        token: 'none',
      });
    await server.db.run(sql`delete from rate_limits`);
    await call();
    const countCalls = calls =>
      server.db.run(sql`
      update rate_limits set points = ${calls} where key not like 'mailed-code-for:%'`);

    await countCalls(199);
    assert.notEqual((await call()).status, 429);
    await countCalls(1000);
    assertRefused(await call(), 429, /Too many tries/);
  });
}
