import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { assertRefused, assertStatuses } from '../../support/assertions.js';
import { createBakery } from '../../support/bakery.js';
import { createOrganization, signUp } from '../../support/people.js';
import { EVERY_DAY } from '../../support/workDays.js';

const server = serverForThisFile();

const BAKERY = { name: 'Bakery', timeZone: 'Europe/Berlin', workDays: [1, 2, 3, 4, 5] };

test('whoever creates an organization is its admin, with 8 daily hours and no holidays', async () => {
  const nora = await signUp(server);
  await nora.post('/organizations', { ...BAKERY, workDays: [6, 2, 2] });

  const { member, organization } = await nora.get('/me');
  assert.equal(member.role, 'admin');
  assert.deepEqual([organization.workDays, organization.dailyHours], [[2, 6], 8]);
  assert.deepEqual((await nora.get('/holidays')).items, []);
});

test('a double tap creates one organization', async () => {
  const nora = await signUp(server);
  const answers = await Promise.all([1, 2, 3].map(() => nora.try.post('/organizations', BAKERY)));
  assertStatuses(answers, [201, 422, 422]);
});

test('the server lists the time zones, and finds a device’s under its present name', async () => {
  const nora = await signUp(server);
  const { items, device } = await nora.get('/time-zones', { device: 'Asia/Calcutta' });
  assert.equal(device, 'Asia/Kolkata');
  assert.match(items.find(zone => zone.timeZone === device).name, /India/);
  assert.equal((await nora.get('/time-zones', { device: 'Mars/Olympus' })).device, null);

  for (const timeZone of ['Mars/Olympus', '+01:00']) {
    assertRefused(await nora.try.post('/organizations', { ...BAKERY, timeZone }), 422, /time zone/);
  }
});

test('today follows the organization’s time zone', async () => {
  const { admin } = await createOrganization(server);
  await admin.patch('/organization', { timeZone: 'pacific/kiritimati' });
  const { today, organization } = await admin.get('/me');
  assert.deepEqual([today, organization.timeZone], ['2027-01-16', 'Pacific/Kiritimati']);
});

test('a new work week applies from its date, recounts leave, and can be taken back', async () => {
  const { admin, book, read } = await createBakery(server);
  const leave = await book('2027-02-22', '2027-03-05');

  const changed = await admin.patch('/organization', {
    workDays: [1, 2, 3, 4],
    from: '2027-03-01',
  });
  assert.deepEqual(changed.workDays, [1, 2, 3, 4, 5]);
  assert.deepEqual(changed.workWeeks[1], {
    from: '2027-03-01',
    workDays: [1, 2, 3, 4],
    dailyHours: 8,
  });
  assert.equal((await read(leave)).days, 9);

  await admin.delete('/organization/work-weeks/2027-03-01');
  assert.equal((await read(leave)).days, 10);
  assertRefused(
    await admin.try.delete(`/organization/work-weeks/${changed.workWeeks[0].from}`),
    422,
  );
});

test('a mistaken first work week can be corrected for all dates', async () => {
  const { admin, book, read } = await createBakery(server, { workDays: EVERY_DAY });
  const leave = await book('2027-01-04', '2027-01-10');

  const changed = await admin.patch('/organization', { workDays: [2, 3, 4, 5, 6], from: null });
  assert.equal(changed.workWeeks.length, 1);
  assert.deepEqual([leave.days, (await read(leave)).days], [7, 5]);
});

test('new daily hours apply from today by default, and earlier days keep their target', async () => {
  const { admin } = await createOrganization(server);
  assert.equal((await admin.patch('/organization', { dailyHours: 8 })).workWeeks.length, 1);
  assert.equal((await admin.patch('/organization', { dailyHours: 7.5 })).dailyHours, 7.5);

  const weeks = await Promise.all(
    ['W01', 'W02', 'W03'].map(week => admin.get(`/weeks/2027-${week}`)),
  );
  assert.deepEqual(
    weeks.map(week => week.targetHours),
    [40, 39.5, 37.5],
  );
});

test('the leave year can move until deducting leave is booked', async () => {
  const { admin, ask, reportSick } = await createBakery(server);
  await reportSick('2027-01-15');
  assert.equal(
    (await admin.patch('/organization', { leaveYearStartMonth: 4 })).leaveYearStartMonth,
    4,
  );

  await ask('2027-02-01');
  assertRefused(await admin.try.patch('/organization', { leaveYearStartMonth: 1 }), 422, /booked/);
  await admin.patch('/organization', { name: 'Mill', leaveYearStartMonth: 4 });
});

test('moving the leave year keeps the allowance that someone was given for it', async () => {
  const { admin, ben, types } = await createBakery(server);
  await admin.put(`/members/${ben.id}/allowances`, {
    leaveTypeId: types.annual,
    year: 2027,
    days: 12,
  });
  await admin.patch('/organization', { leaveYearStartMonth: 4 });

  const { year, items } = await ben.get('/balances');
  assert.deepEqual([year, items[0].allowance], [2026, 12]);
});

test('the time bank can be turned off until time off in lieu is booked', async () => {
  const { admin, ben, types, ask } = await createBakery(server);
  await admin.patch('/organization', { timeBankFrom: '2027-01-04' });
  assert.equal((await admin.patch('/organization', { timeBankFrom: null })).timeBankFrom, null);

  await admin.patch('/organization', { timeBankFrom: '2027-01-04' });
  await admin.post('/adjustments', {
    memberId: ben.id,
    leaveTypeId: types.lieu,
    date: '2027-01-04',
    amount: 8,
    reason: 'Opening hours',
  });
  await ask('2027-02-01', '2027-02-01', { leaveTypeId: types.lieu });
  assertRefused(await admin.try.patch('/organization', { timeBankFrom: null }), 422, /stay on/);
});

test('the set-up list knows which steps are done, and that it was hidden', async () => {
  const { admin, types } = await createOrganization(server);
  const stepsDone = async () => Object.values((await admin.get('/organization/setup')).done);
  assert.deepEqual(await stepsDone(), [false, false, false, false]);

  await admin.patch(`/leave-types/${types.annual}`, { yearlyAllowanceDays: 25 });
  await admin.post('/holidays', { date: '2027-05-01', name: 'May Day' });
  await admin.post('/invites', { email: 'ben@example.com' });
  await admin.patch('/organization', { timeBankFrom: '2027-01-04' });
  assert.deepEqual(await stepsDone(), [true, true, true, true]);

  await admin.post('/organization/setup/dismiss');
  assert.equal((await admin.get('/organization/setup')).dismissed, true);
});
