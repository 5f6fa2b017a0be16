// The production entry, as a process of its own, sends to a real SMTP listener on loopback.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import pg from 'pg';
import { processForThisFile } from '../../support/api.js';
import { signUp } from '../../support/people.js';
import { freePort } from '../../support/serverProcess.js';
import { startSmtpListener } from '../../support/smtpListener.js';
import { waitFor } from '../../support/waitFor.js';

const smtpPort = await freePort();
const server = processForThisFile({ env: { SMTP_URL: `smtp://127.0.0.1:${smtpPort}` } });

/** Listens until the test ends. */
async function listenForMail(t) {
  const listener = await startSmtpListener(smtpPort);
  t.after(listener.stop);
  return listener;
}

async function forgetPassword() {
  const { email } = await signUp(server);
  await server.anonymous.post('/auth/forgot-password', { email });
  return email;
}

test('a reset link arrives by SMTP, and is not in the log', async t => {
  const { mailTo } = await listenForMail(t);
  const email = await forgetPassword();
  const [{ from, to, subject, text }] = await mailTo(email);
  assert.deepEqual(
    [from.text, to.text, subject],
    ['awaybook@example.com', email, 'Choose a new Awaybook password'],
  );

  const [, address, token] = text.match(/(http\S+)\?token=(\S{43})/);
  assert.equal(address, `${server.url}/reset-password`);
  assert.ok(!server.output().includes(token));
});

test('mail waits for an SMTP server that comes up late', async t => {
  const email = await forgetPassword();
  await waitFor(() => server.output().includes('ECONNREFUSED'));
  const { mailTo } = await listenForMail(t);
  assert.equal((await mailTo(email)).length, 1);
});

test('mail that a dead process was sending goes out after all', async t => {
  const pool = new pg.Pool({ connectionString: server.database.url });
  t.after(() => pool.end());
  const email = await forgetPassword();
  const abandon = `update graphile_worker._private_jobs
    set locked_by = 'a dead process', locked_at = now() - interval '5 minutes', run_at = now()
    where locked_by is null`;
  await waitFor(async () => (await pool.query(abandon)).rowCount);

  const { mailTo } = await listenForMail(t);
  const { rows: broughtForward } = await pool.query(`
    select identifier, graphile_worker.add_job(identifier)
    from graphile_worker._private_known_crontabs order by identifier`);
  assert.deepEqual(
    broughtForward.map(({ identifier }) => identifier),
    ['doChores', 'releaseAbandonedMail'],
  );
  assert.equal((await mailTo(email)).length, 1);
});
