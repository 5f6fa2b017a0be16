import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiClient } from '../../../dev/apiClient.js';
import { readSettings } from '../../../server/settings.js';
import { serverForThisFile } from '../../support/api.js';
import { assertRefused } from '../../support/assertions.js';
import { createOrganization, signUp } from '../../support/people.js';

const server = serverForThisFile();

async function signInAsBrowser({ email, password }) {
  const browser = apiClient(server.url, null, { 'x-client': 'web' });
  const { body, headers } = await browser.try.post('/auth/sign-in', { email, password });
  const setCookie = headers.get('set-cookie');
  return { body, setCookie, cookie: setCookie.split(';')[0] };
}

test('a browser gets a cookie that scripts cannot read, in place of the token', async () => {
  const person = await signUp(server);
  const { body, setCookie, cookie } = await signInAsBrowser(person);
  assert.equal(body.token, undefined);
  assert.match(setCookie, /HttpOnly; SameSite=Strict/);
  assert.equal((await apiClient(server.url, null, { cookie }).get('/me')).user.email, person.email);
});

test('a cookie write without the app’s header is refused', async () => {
  const { cookie } = await signInAsBrowser(await signUp(server));
  assertRefused(await apiClient(server.url, null, { cookie }).try.post('/auth/sign-out'), 403);
  const app = apiClient(server.url, null, { cookie, 'x-client': 'web' });
  await app.post('/auth/sign-out');
  assertRefused(await app.try.get('/me'), 401);
});

test('a tab that expects another account is signed out', async () => {
  const [earlier, later] = await Promise.all([signUp(server), signUp(server)]);
  const { user } = await earlier.get('/me');
  assertRefused(
    await apiClient(server.url, later.token, { 'x-account': user.id }).try.get('/me'),
    401,
  );
});

test('unreadable, oversized and misaddressed calls get a message fit to show', async () => {
  const { admin } = await createOrganization(server);
  const broken = apiClient(server.url, admin.token, { 'content-type': 'application/json' });
  assertRefused(await broken.try.post('/invites', Buffer.from('{"email":')), 400, /could not read/);
  assertRefused(await admin.try.post('/invites', []), 400, /could not read/);
  assertRefused(await admin.try.post('/invites', { email: 'x'.repeat(100_001) }), 413, /100 kB/);
  assertRefused(await admin.try.get('/nothing-here'), 404);
});

test('a body is read or refused, and never passed over for its content type', async () => {
  const { admin } = await createOrganization(server);
  const asText = apiClient(server.url, admin.token, { 'content-type': 'text/plain' });
  assert.equal((await asText.patch('/organization', { name: 'Mill' })).name, 'Mill');
  assertRefused(await asText.try.patch('/organization', Buffer.from('name=Mill')), 400);
});

test('bad input names each field at fault', async () => {
  const { status, body } = await server.anonymous.try.post('/auth/sign-up', {
    name: ' ',
    email: 'a@b',
  });
  assert.equal(status, 422);
  assert.deepEqual(Object.keys(body.error.fields), ['name', 'email', 'password']);
});

test('answers carry a strict script policy and are never cached', async () => {
  const { headers } = await server.anonymous.try.get('/health');
  assert.match(headers.get('content-security-policy'), /script-src 'self';/);
  assert.equal(headers.get('cache-control'), 'no-store');
});

test('TRUST_PROXY counts or names proxies, and never trusts everyone', () => {
  const required = {
    DATABASE_URL: server.database.url,
    PUBLIC_URL: server.url,
    SMTP_URL: 'smtp://mail.example.com',
    MAIL_FROM: 'awaybook@example.com',
    SECRET_KEY: 'k'.repeat(32),
  };
  const read = TRUST_PROXY => readSettings({ ...required, TRUST_PROXY }).trustProxy;
  assert.deepEqual(['', 'false', 'true', '2', 'loopback'].map(read), [0, 0, 1, 2, 'loopback']);
});
