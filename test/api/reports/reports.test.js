import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { assertRefused } from '../../support/assertions.js';
import { createEmptyBakery } from '../../support/bakery.js';
import { logHours } from '../../support/hours.js';

const server = serverForThisFile();
const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

const reportOf = (person, filters) => person.get('/reports', { ...JANUARY, ...filters });
const totalsOf = async (person, filters) => (await reportOf(person, filters)).totals;
const namesIn = async (person, filters) =>
  (await reportOf(person, filters)).rows.map(row => row.name);

test('30 March to 4 May is 2 days in March, 22 in April and 2 in May', async () => {
  const { admin, types, hire, record } = await createEmptyBakery(server);
  await record(await hire('Tom'), 'annual', '2027-03-30', '2027-05-04');
  const daysIn = async (from, to) => (await totalsOf(admin, { from, to })).leaveDays[types.annual];

  assert.equal(await daysIn('2027-03-01', '2027-03-31'), 2);
  assert.equal(await daysIn('2027-04-01', '2027-04-30'), 22);
  assert.equal(await daysIn('2027-05-01', '2027-05-31'), 2);
});

test('leave that is still waiting is not counted', async () => {
  const { admin, types, join } = await createEmptyBakery(server);
  const tom = await join('Tom');
  await tom.post('/requests', {
    leaveTypeId: types.annual,
    startDate: '2027-01-20',
    endDate: '2027-01-20',
  });

  assert.deepEqual((await totalsOf(admin)).leaveDays, { [types.annual]: 0, [types.unpaid]: 0 });
});

test('sickness on leave counts as sick only once the days are given back', async () => {
  const { admin, types, hire, record } = await createEmptyBakery(server);
  const tom = await hire('Tom');
  await record(tom, 'annual', '2027-01-04', '2027-01-08');
  const sickness = await record(tom, 'sick', '2027-01-05', '2027-01-06');
  const before = await totalsOf(admin);
  await admin.post(`/requests/${sickness.id}/give-back`, { accept: true });
  const after = await totalsOf(admin);

  assert.deepEqual([before.leaveDays[types.annual], before.sickDays], [5, 0]);
  assert.deepEqual([after.leaveDays[types.annual], after.sickDays], [3, 2]);
});

test('hours count every finished entry, and say how many are not yet approved', async () => {
  const { admin, join } = await createEmptyBakery(server);
  const tom = await join('Tom');
  await logHours(tom, '2026-12-31');
  await logHours(tom, '2027-01-01');
  await logHours(tom, '2027-01-04', { end: '18:00' });
  await logHours(tom, '2027-01-15', { end: null, breakMinutes: 0 });
  await tom.post('/weeks/2026-W53/submit', {});
  await tom.post('/weeks/2027-W01/submit', {});
  await admin.post('/weeks/2027-W01/approve', { memberId: tom.id });

  const { hours, overtimeHours, unapprovedHours } = await totalsOf(admin);
  assert.deepEqual([hours, overtimeHours, unapprovedHours], [17.5, 1.5, 8]);
});

test('overtime is a day’s total against the daily hours of that date', async () => {
  const { admin } = await createEmptyBakery(server);
  await logHours(admin, '2027-01-04', { start: '04:00', end: '09:30' });
  await logHours(admin, '2027-01-04', { start: '12:00', end: '17:30' });
  await logHours(admin, '2027-01-15');
  await admin.patch('/organization', { dailyHours: 7.5 });

  assert.equal((await totalsOf(admin)).overtimeHours, 2.5);
});

test('three people’s 20 minutes make 1 hour in the total', async () => {
  const { admin, hire } = await createEmptyBakery(server);
  for (const { id: memberId } of [admin, await hire('Bea'), await hire('Tom')]) {
    await logHours(admin, '2027-01-04', { memberId, end: '08:20', breakMinutes: 0 });
  }

  const { rows, totals } = await reportOf(admin);
  assert.deepEqual(
    rows.map(row => row.hours),
    [0.33, 0.33, 0.33],
  );
  assert.equal(totals.hours, 1);
});

test('home days follow the hours logged, and bookings only where nothing is', async () => {
  const { admin, record } = await createEmptyBakery(server);
  await record(admin, 'home', '2027-01-05', '2027-01-08', { endHalf: true });
  await logHours(admin, '2027-01-04', { location: 'home' });
  await logHours(admin, '2027-01-05', { location: 'home', end: '12:00' });
  await logHours(admin, '2027-01-05', { start: '13:00' });
  await logHours(admin, '2027-01-06');

  const homeDaysOn = async date => (await totalsOf(admin, { from: date, to: date })).homeDays;
  const week = await Promise.all([4, 5, 6, 7, 8].map(day => homeDaysOn(`2027-01-0${day}`)));
  assert.deepEqual(week, [1, 0.5, 0, 1, 0.5]);
});

test('an admin’s report covers everyone, an approver’s those whom they approve', async () => {
  const { admin, join, hire } = await createEmptyBakery(server);
  const lea = await join('Lea', { role: 'approver' });
  const { id: teamId } = await admin.post('/teams', { name: 'Ovens', leadId: lea.id });
  const tom = await join('Tom', { teamId });
  await hire('Bea', { approverId: lea.id });
  await hire('Sam', { teamId, approverId: admin.id });

  assert.deepEqual(await namesIn(admin), ['Ada Baker', 'Bea', 'Lea', 'Sam', 'Tom']);
  assert.deepEqual(await namesIn(admin, { teamId }), ['Sam', 'Tom']);
  assert.deepEqual(await namesIn(lea), ['Bea', 'Tom']);
  assert.deepEqual(await namesIn(lea, { teamId }), ['Tom']);
  assertRefused(await tom.try.get('/reports', JANUARY), 403);
});

test('people are in the ranges in which they worked, and in no others', async () => {
  const { admin, hire } = await createEmptyBakery(server);
  await hire('Bea', { startDate: '2027-02-01' });
  const tom = await hire('Tom');
  await logHours(admin, '2027-01-04', { memberId: tom.id });
  await admin.patch(`/members/${tom.id}`, { endDate: '2026-11-30' });

  assert.deepEqual(await namesIn(admin, { from: '2026-11-30', to: '2026-12-31' }), [
    'Ada Baker',
    'Tom',
  ]);
  assert.deepEqual(await namesIn(admin), ['Ada Baker', 'Tom']);
  assert.deepEqual(await namesIn(admin, { from: '2027-02-01', to: '2027-02-28' }), [
    'Ada Baker',
    'Bea',
  ]);
});

test('an archived type is reported only where it was taken', async () => {
  const { admin, types, record } = await createEmptyBakery(server);
  await record(admin, 'unpaid', '2027-01-04');
  await admin.patch(`/leave-types/${types.unpaid}`, { archived: true });

  assert.deepEqual((await totalsOf(admin)).leaveDays, { [types.annual]: 0, [types.unpaid]: 1 });
  assert.deepEqual((await totalsOf(admin, { from: '2027-01-05' })).leaveDays, {
    [types.annual]: 0,
  });
});

test('more than five years, or another organization’s team, is refused', async () => {
  const [{ admin }, other] = await Promise.all([
    createEmptyBakery(server),
    createEmptyBakery(server),
  ]);
  const { id: teamId } = await other.admin.post('/teams', { name: 'Ovens' });

  for (const path of ['/reports', '/reports.csv', '/reports/payroll.csv']) {
    assertRefused(await admin.try.get(path, { ...JANUARY, to: '2032-01-01' }), 422, /5 years/);
    assertRefused(await admin.try.get(path, { ...JANUARY, teamId }), 404);
  }
});
