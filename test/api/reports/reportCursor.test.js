import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { test } from 'node:test';
import { cursorReader } from '../../../server/db/cursor.js';
import { sql } from '../../../server/db/sql.js';
import { serverForThisFile } from '../../support/api.js';

const server = serverForThisFile();
const HUNDRED_ROWS = sql`select pg_backend_pid() as pid from generate_series(1, 100)`;

function oneAtATime(deadlineMs = 60_000) {
  const readRows = cursorReader({ atOnce: 1, deadlineMs });
  return () => readRows(server.pool, HUNDRED_ROWS, 10);
}

const toArray = rows => Readable.from(rows).toArray();

test('a download that is given up lets the next one in', async () => {
  const read = oneAtATime();
  const abandoned = read();
  await abandoned.next();
  const next = toArray(read());
  await abandoned.return();

  assert.equal((await next).length, 100);
});

test('a stalled download holds its place only until its deadline, and then fails', async () => {
  const read = oneAtATime(1000);
  const stalled = read();
  await stalled.next();

  assert.equal((await toArray(read())).length, 100);
  await assert.rejects(toArray(stalled), /aborted/);
});

test('a lost connection fails the download, never just shortens it', async () => {
  const read = oneAtATime();
  const cut = read();
  const { pid } = (await cut.next()).value;
  await server.db.run(sql`select pg_terminate_backend(${pid})`);

  await assert.rejects(toArray(cut));
  assert.equal((await toArray(read())).length, 100);
});
