// The production entry as a process: killed, cut off from its database, stopped and misconfigured.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { tmpdir } from 'node:os';
import { resolve } from 'node:path';
import { test } from 'node:test';
import { addDays } from '@awaybook/rules/dates';
import pg from 'pg';
import { administer } from '../../../dev/database.js';
import { processForThisFile } from '../../support/api.js';
import { assertRefused } from '../../support/assertions.js';
import { logHours } from '../../support/hours.js';
import { openLiveSocket } from '../../support/liveSocket.js';
import { createOrganization } from '../../support/people.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { waitFor } from '../../support/waitFor.js';
import { EVERY_DAY } from '../../support/workDays.js';

const server = processForThisFile();

const startAgain = async () =>
  Object.assign(server, await startServerProcess(server.database, { port: server.port }));

/** Four people log hours and ask for leave without a pause, each until their first failure. */
async function startWriting() {
  const { admin, types, join } = await createOrganization(server, {
    workDays: EVERY_DAY,
  });
  const people = await Promise.all(['Ben', 'Cleo', 'Dan', 'Eve'].map(name => join(name)));
  const { today } = await admin.get('/me');
  const acknowledged = [];

  async function write(person) {
    for (let count = 1; count <= 500; count++) {
      const date = addDays(today, count);
      const leave = { leaveTypeId: types.unpaid, startDate: date, endDate: date };
      acknowledged.push((await person.post('/requests', leave)).id);
      acknowledged.push((await logHours(person, addDays(today, -count))).id);
    }
  }
  const ended = Promise.allSettled(people.map(write));
  await waitFor(() => acknowledged.length >= 30);
  return { admin, today, acknowledged, ended };
}

async function assertNothingLostOrHalfDone(acknowledged) {
  const client = new pg.Client(server.database.url);
  await client.connect();
  const { rows } = await client.query(`
    select array(select id::text from requests union all select id::text from entries) as stored,
      (select count(*) from requests) as requests,
      (select count(*) from history where action = 'requested') as lines,
      (select count(*) from notices where path like '/approvals%') as notices`);
  await client.end();
  const [{ stored, requests, lines, notices }] = rows;
  assert.deepEqual(
    acknowledged.filter(id => !stored.includes(id)),
    [],
  );
  assert.deepEqual([lines, notices], [requests, requests]);
}

test('a server killed during writes has kept each one that it acknowledged', async () => {
  const { admin, acknowledged, ended } = await startWriting();
  await server.stop('SIGKILL');
  await ended;
  await startAgain();
  await assertNothingLostOrHalfDone(acknowledged);
  assert.ok((await admin.get('/approvals/count')).count >= acknowledged.length / 2);
});

test('a server cut off from its database answers 503, and recovers unaided', async () => {
  const { admin, today, acknowledged, ended } = await startWriting();
  const socket = await openLiveSocket(server, admin);
  await administer(`alter database ${server.database.name} allow_connections false`);
  await administer(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = '${server.database.name}' and usename = current_user`);
  for (const { reason } of await ended) assert.match(reason.message, /answered 503/);
  assertRefused(await server.anonymous.try.get('/health'), 503, /Try again shortly/);

  await administer(`alter database ${server.database.name} allow_connections true`);
  await socket.hears('holidays');
  socket.messages.length = 0;
  await logHours(admin, today);
  await socket.hears('weeks');
  await assertNothingLostOrHalfDone(acknowledged);
});

test('a server asked to stop finishes its writes and exits cleanly', async () => {
  const { acknowledged, ended } = await startWriting();
  assert.equal(await server.stop(), 0);
  await ended;
  await assertNothingLostOrHalfDone(acknowledged);
  await startAgain();
});

test('the log holds no password, token, code or reason', async () => {
  const { admin, types } = await createOrganization(server);
  const { today } = await admin.get('/me');
  const { code } = await admin.post('/invites', { email: 'nia@example.com' });
  await fetch(`${server.url}/join?code=${code}`);
  await admin.post('/requests', { leaveTypeId: types.sick, startDate: today, reason: 'Migraine' });
  await admin.try.get('/the-last-call');
  await waitFor(() => server.output().includes('/api/the-last-call'));
  for (const secret of [admin.password, admin.token, code, 'Migraine']) {
    assert.ok(!server.output().includes(secret), secret);
  }
});

test('each missing setting is named at the start', () => {
  const { status, stderr } = spawnSync(process.execPath, [resolve('server/main.js')], {
    cwd: tmpdir(),
    env: { DATABASE_URL: server.database.url, SECRET_KEY: 'short' },
    encoding: 'utf8',
  });
  assert.equal(status, 1);
  assert.deepEqual(stderr.match(/(?<=^Set )\w+/gm), [
    'PUBLIC_URL',
    'SMTP_URL',
    'MAIL_FROM',
    'SECRET_KEY',
  ]);
});
