import assert from 'node:assert/strict';
import { test } from 'node:test';
import { URI } from 'otpauth';
import { sql } from '../../../server/db/sql.js';
import { serverForThisFile } from '../../support/api.js';
import { assertRefused } from '../../support/assertions.js';
import { createOrganization, signUp } from '../../support/people.js';
import { beginSignIn, trySignIn } from '../../support/signIn.js';
import { authenticatorCode, turnOnTwoFactor } from '../../support/twoFactor.js';

const server = serverForThisFile();

const passwordIsEnough = async person => 'token' in (await trySignIn(server, person)).body;

test('setting up gives a key, its QR payload and ten codes, and stores none of them readably', async () => {
  const person = await signUp(server);
  const { setupKey, qrPayload, backupCodes } = await person.post('/two-factor', {
    password: person.password,
  });
  const { issuer, label, secret } = URI.parse(qrPayload);
  assert.deepEqual([issuer, label, secret.base32], ['Awaybook', person.email, setupKey]);
  assert.deepEqual(
    [...new Set(backupCodes)].map(code => code.length),
    Array(10).fill(10),
  );

  const stored = await server.db.one(sql`
    select two_factor.* from two_factor join users on id = user_id where email = ${person.email}`);
  assert.doesNotMatch(JSON.stringify(stored), new RegExp([setupKey, ...backupCodes].join('|')));
  const salts = stored.backupCodeHashes.map(hash => hash.split('$')[4]);
  assert.equal(new Set(salts).size, 10);
});

test('two-factor is on only once a first code has proved the app', async () => {
  const person = await signUp(server);
  const { setupKey } = await person.post('/two-factor', { password: person.password });
  assertRefused(await person.try.post('/two-factor/confirm', { code: '12345é' }), 422, /wrong/);
  assert.equal(await passwordIsEnough(person), true);

  const code = authenticatorCode(server, setupKey);
  assert.deepEqual(await person.post('/two-factor/confirm', { code }), {
    enabled: true,
    usedCount: 0,
  });
  assert.equal(await passwordIsEnough(person), false);
  assertRefused(await (await beginSignIn(server, person)).enter(code), 422, /has been used/);
  assertRefused(
    await person.try.post('/two-factor', { password: person.password }),
    422,
    /already/,
  );
});

test('new backup codes need the password, and replace the old ones', async () => {
  const person = await turnOnTwoFactor(server, await signUp(server));
  const renew = password => person.try.post('/two-factor/backup-codes', { password });
  assertRefused(await renew('a guess'), 422, /not your password/);
  const { backupCodes } = (await renew(person.password)).body;

  const signIn = await beginSignIn(server, person);
  assertRefused(await signIn.enter(person.backupCodes[0]), 422);
  assert.equal((await signIn.enter(backupCodes[0])).status, 200);
  assert.deepEqual(await person.get('/two-factor'), { enabled: true, usedCount: 1 });
});

test('turning it off needs the password, and is told by e-mail', async () => {
  const person = await turnOnTwoFactor(server, await signUp(server));
  assertRefused(await person.try.post('/two-factor/turn-off', { password: 'a guess' }), 422);
  await person.post('/two-factor/turn-off', { password: person.password });
  assert.equal(await passwordIsEnough(person), true);
  assert.match((await server.mailTo(person.email)).at(-1).text, /^You turned off two-factor/);
});

test('an admin turns it off for a colleague, who is told even with e-mail notices off', async () => {
  const { admin, join } = await createOrganization(server);
  const ben = await turnOnTwoFactor(server, await join('Ben Miller'));
  await ben.patch('/account', { emailNotices: false });
  assert.deepEqual(await admin.get(`/members/${ben.id}/two-factor`), { enabled: true });

  await admin.delete(`/members/${ben.id}/two-factor`);
  assert.equal(await passwordIsEnough(ben), true);
  assert.match((await server.mailTo(ben.email)).at(-1).text, /^Ada Baker turned off two-factor/);
});

test('an admin cannot do that for themselves, for a stranger or for someone who has left', async () => {
  const { admin, join } = await createOrganization(server);
  const stranger = (await createOrganization(server)).admin;
  const ben = await turnOnTwoFactor(server, await join('Ben Miller', { role: 'approver' }));
  assertRefused(
    await admin.try.delete(`/members/${admin.id}/two-factor`),
    403,
    /with your password/,
  );
  assertRefused(await ben.try.delete(`/members/${admin.id}/two-factor`), 403, /Only an admin/);
  assertRefused(await stranger.try.delete(`/members/${ben.id}/two-factor`), 404);

  await admin.patch(`/members/${ben.id}`, { active: false });
  assertRefused(await admin.try.delete(`/members/${ben.id}/two-factor`), 422);
  assert.equal(await passwordIsEnough(ben), false);
});
