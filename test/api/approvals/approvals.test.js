import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { assertRefused } from '../../support/assertions.js';
import { logDays, logHours } from '../../support/hours.js';
import { idsInQueue, queueOf } from '../../support/queue.js';
import { createTeam } from '../../support/team.js';

const server = serverForThisFile();

const changesOf = item => item.balances.map(line => [line.year, line.before, line.remaining]);

test('a request shows the balance before and after, for each year that it touches', async () => {
  const { lena, ben, types, ask } = await createTeam(server);
  const { id } = await ask(ben, '2027-12-29', '2028-01-04');
  await ask(ben, '2027-03-01', '2027-03-01', { leaveTypeId: types.home });

  const [leave, homeDay] = await queueOf(lena);
  assert.deepEqual([leave.kind, leave.id, leave.memberId], ['leave', id, ben.id]);
  assert.deepEqual(leave.balance, leave.balances[0]);
  assert.deepEqual(changesOf(leave), [
    [2027, 20, 17],
    [2028, 20, 18],
  ]);
  assert.equal(homeDay.balance, null);
});

test('new dates, a cancellation and a give-back each show the days that would return', async () => {
  const { lena, ben, types, ask } = await createTeam(server);
  const book = (from, to) => ask(lena, from, to, { memberId: ben.id });
  await book('2027-01-11', '2027-01-15');
  const march = await book('2027-03-01', '2027-03-05');
  const june = await book('2027-06-07', '2027-06-11');
  await ask(ben, '2027-03-01', '2027-03-04', { replacesId: march.id });
  await ben.post(`/requests/${june.id}/cancel`);
  await ask(ben, '2027-01-12', '2027-01-13', { leaveTypeId: types.sick });

  assert.deepEqual(
    (await queueOf(lena)).map(item => [item.kind, ...changesOf(item)]),
    [
      ['leave', [2027, 5, 6]],
      ['cancellation', [2027, 5, 10]],
      ['giveBack', [2027, 5, 7]],
    ],
  );
});

test('open sickness joins the queue on the day that it grows into leave', async () => {
  const { lena, ben, types, ask } = await createTeam(server);
  await ask(lena, '2027-01-19', '2027-01-22', { memberId: ben.id });
  await ben.post('/requests', { leaveTypeId: types.sick, startDate: '2027-01-15' });
  assert.deepEqual(await queueOf(lena), []);
  await server.travelTo('2027-01-20');
  assert.deepEqual((await queueOf(lena)).map(changesOf), [[[2027, 16, 18]]]);
});

test('a week shows its totals and what it adds to the time bank; lieu lists missing weeks', async () => {
  const { admin, lena, ben, types, ask } = await createTeam(server);
  await admin.patch('/organization', { timeBankFrom: '2026-12-28' });
  await logDays(ben, '2027-01-04', '2027-01-09');
  await ben.post('/weeks/2027-W01/submit');

  const [item] = await queueOf(lena);
  assert.deepEqual([item.kind, item.isoWeek, item.overlaps], ['week', '2027-W01', []]);
  assert.deepEqual(
    [item.week.totalHours, item.week.targetHours, item.week.overtimeHours],
    [48, 40, 0],
  );
  assert.deepEqual(changesOf(item), [[null, 0, 8]]);

  await lena.post('/weeks/2027-W01/approve', { memberId: ben.id });
  await ask(ben, '2027-03-01', '2027-03-01', { leaveTypeId: types.lieu });
  const [lieu] = await queueOf(lena);
  assert.deepEqual(changesOf(lieu), [[null, 8, 0]]);
  assert.deepEqual(lieu.unsubmittedWeeks, ['2026-W53']);
});

test('overlaps mark waiting colleagues and mask private ones, even for their approver', async () => {
  const { lena, omar, ben, cleo, types, ask } = await createTeam(server);
  await ask(ben, '2027-03-01', '2027-03-05');
  await ask(cleo, '2027-02-22', '2027-03-02', { leaveTypeId: types.sick });
  await ask(cleo, '2027-03-05', '2027-03-12');
  await ask(omar, '2027-03-01', '2027-03-05');

  const [{ overlaps }] = await queueOf(lena, { memberId: ben.id });
  const who = { memberId: cleo.id, name: 'Cleo Crust' };
  const absent = { label: 'Absent', color: '#667085', leaveTypeId: null };
  const annual = { label: 'Annual leave', color: '#4F46E5', leaveTypeId: types.annual };
  assert.deepEqual(overlaps, [
    { ...who, ...absent, pending: false, startDate: '2027-03-01', endDate: '2027-03-02', days: 2 },
    { ...who, ...annual, pending: true, startDate: '2027-03-05', endDate: '2027-03-05', days: 1 },
  ]);
});

test('a request that leaves the team short says so to both sides, and is not blocked', async () => {
  const { lena, ben, cleo, types, ask } = await createTeam(server, { minPresent: 1 });
  await ask(lena, '2027-03-04', '2027-03-10', { memberId: cleo.id });
  const week = { leaveTypeId: types.annual, startDate: '2027-03-01', endDate: '2027-03-05' };
  const shortDates = ['2027-03-04', '2027-03-05'];

  assert.deepEqual((await ben.post('/requests/preview', week)).outlook.shortDates, shortDates);
  const { id } = await ben.post('/requests', week);
  const [item] = await queueOf(lena);
  assert.deepEqual([item.team, item.minPresent, item.shortDates], ['Ovens', 1, shortDates]);
  assert.equal((await lena.post(`/requests/${id}/approve`)).status, 'approved');
});

test('those with no team see each other as overlaps', async () => {
  const { admin, lena, omar, ben, ask } = await createTeam(server);
  for (const person of [lena, omar, ben]) await ask(person, '2027-03-01');
  const [{ overlaps }] = await queueOf(admin, { memberId: lena.id });
  assert.deepEqual(
    overlaps.map(overlap => overlap.name),
    ['Omar Other'],
  );
});

test('the queue is filtered, counted and paged, the longest wait first', async () => {
  const { admin, omar, ben, cleo, team, ask } = await createTeam(server);
  const first = await ask(ben, '2027-06-01');
  const week = await cleo.post('/weeks/2027-W01/submit');
  const last = await ask(omar, '2027-03-01');
  const scope = 'everyone';

  assert.deepEqual(await idsInQueue(admin, { scope, kind: 'week' }), [week.id]);
  assert.deepEqual(await idsInQueue(admin, { scope, teamId: team.id }), [first.id, week.id]);
  assert.deepEqual(await admin.get('/approvals/count', { scope }), { count: 3 });
  assert.deepEqual(await admin.get('/approvals/count'), { count: 1 });

  const { nextCursor: cursor } = await admin.get('/approvals', { scope, limit: 2 });
  assert.deepEqual(await idsInQueue(admin, { scope, cursor }), [last.id]);
  assertRefused(await admin.try.get('/approvals', { cursor: 'nonsense' }), 422);
  assertRefused(await admin.try.get('/approvals', { teamId: first.id }), 404);
});

test('a waiting week’s totals are those of the week itself, also after sickness is dated back', async () => {
  const { lena, ben, types, ask } = await createTeam(server);
  await logHours(ben, '2027-01-04', { end: '18:00' });
  await ben.post('/weeks/2027-W01/submit');
  await ask(ben, '2027-01-05', '2027-01-06', { leaveTypeId: types.sick });

  const [{ week: listed }] = await queueOf(lena);
  for (const week of [listed, await ben.get('/weeks/2027-W01')]) {
    assert.deepEqual([week.totalHours, week.targetHours, week.overtimeHours], [9.5, 24, 1.5]);
  }
});
