// A second server on the same database stands for a restart with another SECRET_KEY.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiClient } from '../../../dev/apiClient.js';
import { serverForThisFile } from '../../support/api.js';
import { assertHas, assertRefused } from '../../support/assertions.js';
import { createOrganization, signUp } from '../../support/people.js';
import { startTestServer } from '../../support/server.js';
import { beginSignIn } from '../../support/signIn.js';
import { authenticatorCode, turnOnTwoFactor } from '../../support/twoFactor.js';

const server = serverForThisFile();

async function changeKey(t) {
  const settings = { secretKey: 'another key, of more than 32 characters' };
  const rekeyed = await startTestServer({ beside: server, settings });
  t.after(() => rekeyed.stop());
  return rekeyed;
}

test('under a new key an authenticator code is refused, and a backup code signs in', async t => {
  const person = await turnOnTwoFactor(server, await signUp(server));
  const signIn = await beginSignIn(await changeKey(t), person);
  assertRefused(await signIn.enter(authenticatorCode(server, person.setupKey)), 422, /is wrong/);
  assert.equal((await signIn.enter(person.backupCodes[0])).status, 200);
});

test('under a new key an invitation is listed without its code, which still works', async t => {
  const { admin } = await createOrganization(server);
  const nora = await signUp(server);
  const { code } = await admin.post('/invites', { email: nora.email, role: 'employee' });
  await server.mailTo(nora.email);

  const { url } = await changeKey(t);
  const { items } = await apiClient(url, admin.token).get('/invites');
  assertHas(items[0], { email: nora.email, code: null, link: null, expired: false });
  assertHas(await apiClient(url, nora.token).post('/invites/accept', { code }), {
    name: nora.name,
  });
});
