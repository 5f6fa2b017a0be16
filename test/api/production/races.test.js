// Two server processes on one database, asked to do conflicting things at the same moment.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { addDays, dateOf, isoWeekOf, yearOf } from '@awaybook/rules/dates';
import { apiClient } from '../../../dev/apiClient.js';
import { createScratchDatabase } from '../../../dev/database.js';
import { atOnce } from '../../support/atOnce.js';
import { changeEntry, logHours } from '../../support/hours.js';
import { createOrganization, signUp } from '../../support/people.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { beginSignIn } from '../../support/signIn.js';
import { setUpTwoFactor } from '../../support/twoFactor.js';
import { EVERY_DAY } from '../../support/workDays.js';

const ROUNDS = [0, 1, 2, 3, 4];
const NEXT_JUNE = dateOf(yearOf(new Date().toISOString()) + 1, 6, 1);

let database;
let servers;
before(async () => {
  database = await createScratchDatabase('test');
  servers = await Promise.all([startServerProcess(database), startServerProcess(database)]);
});
after(async () => {
  await Promise.all(servers.map(server => server.stop()));
  await database.drop();
});

const bakery = allowance => createOrganization(servers[0], { allowance, workDays: EVERY_DAY });
const through = (index, person) => apiClient(servers[index % 2].url, person.token).try;
const dayOff = (types, offset) => {
  const date = addDays(NEXT_JUNE, offset);
  return { leaveTypeId: types.annual, startDate: date, endDate: date };
};

/** Gives the winning answer. */
function assertOneWins(answers, losingStatus) {
  const losers = answers.filter(({ status }) => status >= 300).map(({ status }) => status);
  assert.deepEqual(losers, Array(answers.length - 1).fill(losingStatus));
  return answers.find(({ status }) => status < 300);
}

test('of twenty requests for the last day of an allowance, one is taken', async () => {
  const { types, join } = await bakery(1);
  const ben = await join('Ben');
  assertOneWins(
    await atOnce(20, index => through(index, ben).post('/requests', dayOff(types, index))),
    422,
  );
  assert.equal((await ben.get('/balances', { year: yearOf(NEXT_JUNE) })).items[0].remaining, 0);
});

test('the same dates asked for twice are booked once', async () => {
  const { types, join } = await bakery(20);
  const ben = await join('Ben');
  for (const round of ROUNDS) {
    assertOneWins(
      await atOnce(2, index => through(index, ben).post('/requests', dayOff(types, round))),
      422,
    );
  }
});

test('of an approval and a cancellation, one counts', async () => {
  const { admin, types, join } = await bakery(20);
  const ben = await join('Ben');
  const seen = { expectedStatus: 'pending' };
  for (const round of ROUNDS) {
    const { id } = await ben.post('/requests', dayOff(types, round));
    const answers = await Promise.all([
      through(round, admin).post(`/requests/${id}/approve`, seen),
      through(round + 1, ben).post(`/requests/${id}/cancel`, seen),
    ]);
    assert.equal(
      (await ben.get(`/requests/${id}`)).status,
      assertOneWins(answers, 409).body.status,
    );
  }
});

test('an edit is either in the submitted week, and so in the time bank, or refused', async () => {
  const { admin, join } = await bakery();
  const ben = await join('Ben');
  const { today } = await ben.get('/me');
  await admin.patch('/organization', { timeBankFrom: addDays(today, -70) });
  let banked = 0;
  for (const round of ROUNDS) {
    const entry = await logHours(ben, addDays(today, -7 * (round + 1)));
    const week = `/weeks/${isoWeekOf(entry.date)}`;
    const [edit, submit] = await Promise.all([
      changeEntry(through(round, ben), entry, { end: '17:30' }),
      through(round + 1, ben).post(`${week}/submit`),
    ]);
    assert.equal(submit.body.totalHours, { 200: 9, 422: 8 }[edit.status]);
    const approved = await admin.post(`${week}/approve`, { memberId: ben.id });
    assert.equal(approved.entries[0].hours, submit.body.totalHours);
    banked += approved.totalHours - approved.targetHours;
  }
  assert.equal((await ben.get('/time-bank')).hours, banked);
});

test('of two admins demoting each other, one stays an admin', async () => {
  const { admin, join } = await bakery();
  const admins = [admin, await join('Bea', { role: 'admin' })];
  for (const round of ROUNDS) {
    const answers = await atOnce(2, index =>
      through(index + round, admins[index]).patch(`/members/${admins[1 - index].id}`, {
        role: 'employee',
      }),
    );
    const winner = answers.indexOf(assertOneWins(answers, 403));
    await admins[winner].patch(`/members/${admins[1 - winner].id}`, { role: 'admin' });
  }
});

test('an invitation used twice admits once', async () => {
  const { admin } = await bakery();
  for (const round of ROUNDS) {
    const newcomer = await signUp(servers[round % 2]);
    const { code } = await admin.post('/invites', { email: newcomer.email });
    assertOneWins(
      await atOnce(2, index => through(index, newcomer).post('/invites/accept', { code })),
      422,
    );
  }
  assert.equal((await admin.get('/members')).items.length, 1 + ROUNDS.length);
});

test('an organization created twice exists once', async () => {
  const founder = await signUp(servers[0]);
  const organization = { name: 'Mill', timeZone: 'UTC', workDays: [1] };
  const answers = await atOnce(6, index =>
    through(index, founder).post('/organizations', organization),
  );
  assert.deepEqual(
    answers.map(({ status }) => Math.floor(status / 100)).sort(),
    [2, 4, 4, 4, 4, 4],
  );
});

test('a backup code used twice signs in once', async () => {
  const person = await setUpTwoFactor(servers[0], await signUp(servers[0]));
  for (const code of person.backupCodes.slice(0, 3)) {
    const signIns = await Promise.all(servers.map(server => beginSignIn(server, person)));
    assertOneWins(await Promise.all(signIns.map(signIn => signIn.enter(code))), 422);
  }
});
