// Each limit, at it and past it, against the production entry under its cap on memory.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { addDays, yearOf } from '@awaybook/rules/dates';
import { reachFrom } from '@awaybook/rules/limits';
import pg from 'pg';
import { processForThisFile } from '../../support/api.js';
import { assertRefused } from '../../support/assertions.js';
import { createOrganization, signUp } from '../../support/people.js';
import { trySignIn } from '../../support/signIn.js';
import { csv, staffList } from '../../support/spreadsheets.js';
import { waitFor } from '../../support/waitFor.js';
import { sheetRow, workbookOf } from '../../support/workbooks.js';
import { EVERY_DAY } from '../../support/workDays.js';

const server = processForThisFile();

const listOf = (length, make) => Array.from({ length }, (_, index) => make(index));

async function openEveryDay() {
  const { admin, types } = await createOrganization(server, { workDays: EVERY_DAY });
  const { today } = await admin.get('/me');
  return {
    admin,
    types,
    today,
    year: yearOf(today),
    book: (startDate, endDate = startDate, reason = '') =>
      admin.try.post('/requests', { leaveTypeId: types.unpaid, startDate, endDate, reason }),
    upload: file => admin.try.post('/members/import?dateOrder=dayFirst', file),
  };
}

/** Gives a slow call's answer, and fails if other callers were kept waiting for a third of it. */
async function whileServingOthers(call) {
  const began = performance.now();
  let longestWait = 0;
  const answer = await waitFor(
    async () => {
      const asked = performance.now();
      await server.anonymous.get('/health');
      longestWait = Math.max(longestWait, performance.now() - asked);
      return Promise.race([call, null]);
    },
    { seconds: 90 },
  );
  assert.ok(longestWait < (performance.now() - began) / 3, `others waited ${longestWait} ms`);
  return answer;
}

test('dates reach ten years either way, and start dates further', async () => {
  const { admin, today, book } = await openEveryDay();
  const { from, to } = reachFrom(today);
  assert.deepEqual([from, to].map(yearOf), [yearOf(today) - 10, yearOf(today) + 10]);
  for (const date of [from, to]) assert.equal((await book(date)).body.days, 1);
  for (const date of [addDays(from, -1), addDays(to, 1)]) {
    assertRefused(await book(date), 422, /within 10 years/);
    assertRefused(await admin.try.post('/holidays', { date, name: 'Fair' }), 422, /10 years/);
  }
  await admin.post('/members', { name: 'Old Hand', startDate: '1975-03-01' });
});

test('a request spans three years, a report five, and a calendar 93 days', async () => {
  const { admin, today, year, book } = await openEveryDay();
  const from = `${year}-01-01`;
  assertRefused(await book(from, `${year + 3}-01-01`), 422, /at most 3 years/);
  assert.equal((await book(from, `${year + 2}-12-31`)).status, 201);

  for (const path of ['/reports', '/reports.csv']) {
    await admin.get(path, { from, to: `${year + 4}-12-31` });
    assertRefused(await admin.try.get(path, { from, to: `${year + 5}-01-01` }), 422, /5 years/);
  }
  const calendar = days =>
    admin.try.get('/calendar', { from: today, to: addDays(today, days - 1) });
  assert.equal((await calendar(93)).body.items.length, 93);
  assertRefused(await calendar(94), 422, /at most 93 days/);
});

test('a name takes 100 characters, a note 2,000, and JSON 100 kB', async () => {
  const { admin, today, book } = await openEveryDay();
  await admin.post('/members', { name: 'é'.repeat(100) });
  assertRefused(await admin.try.post('/members', { name: 'é'.repeat(101) }), 422, /100 char/);
  assertRefused(await book(today, today, 'é'.repeat(2001)), 422, /2,?000 characters/);
  assert.equal((await book(today, today, 'é'.repeat(2000))).status, 201);

  const jsonOf = bytes => Buffer.from('{"name": "Ovens"}'.padEnd(bytes));
  assertRefused(await admin.try.post('/teams', jsonOf(100_001)), 413, /100 kB/);
  assert.equal((await admin.post('/teams', jsonOf(100_000))).name, 'Ovens');
});

test('sickness left open for ten years is still counted, and can still be ended', async t => {
  const { admin, types, today } = await openEveryDay();
  const { id } = await admin.post('/requests', { leaveTypeId: types.sick, startDate: today });
  // Only the passing of time makes such a record, and this server's clock cannot be moved.
  const { from } = reachFrom(today);
  const pool = new pg.Pool({ connectionString: server.database.url });
  t.after(() => pool.end());
  await pool.query('update requests set start_date = $1 where id = $2', [from, id]);

  const { totals } = await admin.get('/reports', { from: addDays(today, -1799), to: today });
  assert.equal(totals.sickDays, 1800);
  const { days } = await admin.post(`/requests/${id}/recover`, { endDate: addDays(from, 6) });
  assert.equal(days, 7);
});

test('an import takes 10,000 rows and 5 MB', async () => {
  const { upload } = await openEveryDay();
  const people = csv(...staffList(10_000));
  const paddedTo = bytes => Buffer.alloc(bytes, ' ').fill(people, 0, people.length);
  assertRefused(await upload(paddedTo(5_000_001)), 413, /5 MB/);
  assertRefused(await upload(csv('Name', ...listOf(10_001, n => `P${n}`))), 413, /10,000 rows/);
  const { body } = await whileServingOthers(upload(paddedTo(5_000_000)));
  assert.equal(body.counts.added, 10_000);
});

test('a workbook may unpack to 50 MB, and one stray cell does not fill the memory', async () => {
  const { upload } = await openEveryDay();
  // One letter from outside Latin-1 doubles the memory that a sheet's text takes.
  const notes = listOf(20, () => 'a note '.repeat(28));
  const people = listOf(9900, index => sheetRow(index + 2, [`Łucja ${index}`, ...notes]));
  const sheet = sheetRow(1, ['Name', ...listOf(20, () => 'Note')]) + people.join('');

  assertRefused(await upload(workbookOf('', { unpackedBytes: 50_000_001 })), 413, /over 50 MB/);
  const largest = workbookOf(sheet, { unpackedBytes: 50_000_000 });
  const { body } = await whileServingOthers(upload(largest));
  assert.deepEqual(
    body.rows.map(({ name }) => name),
    listOf(9900, index => `Łucja ${index}`),
  );

  for (const cell of ['A1048576', 'XFD1048576']) {
    const stray = `${sheetRow(1, ['Name'])}<row r="1048576"><c r="${cell}"><v>1</v></c></row>`;
    assertRefused(await upload(workbookOf(stray)), 413, new RegExp(`cell ${cell}`));
  }
});

test('200 people behind one address sign up and sign in at once', async () => {
  const people = await Promise.all(
    listOf(200, index => signUp(server, { email: `desk${index}@example.com` })),
  );
  const answers = await Promise.all(people.map(person => trySignIn(server, person)));
  assert.equal(answers.filter(({ status }) => status === 200).length, 200);
});

test('none of this took the server past 250 MB', { skip: process.platform !== 'linux' }, t => {
  const [, peakKb] = /VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${server.pid}/status`, 'utf8'));
  t.diagnostic(`The peak was ${Math.round(peakKb / 1024)} MB.`);
  assert.ok(peakKb / 1024 < 250);
});
