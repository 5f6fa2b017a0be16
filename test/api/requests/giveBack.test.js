import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { assertRefused } from '../../support/assertions.js';
import { createBakery } from '../../support/bakery.js';
import { textsInInbox } from '../../support/inbox.js';
import { idsInQueue } from '../../support/queue.js';

const server = serverForThisFile();

/** Ben has leave from 2 to 6 August and is sick from the 3rd, by default through the 4th. */
async function sickOnHoliday(end = { endDate: '2027-08-04' }) {
  const bakery = await createBakery(server);
  const { admin, ben, types } = bakery;
  const holiday = await bakery.book('2027-08-02', '2027-08-06');
  const sick = await bakery.reportSick('2027-08-03', end);
  return {
    ...bakery,
    holiday,
    sick,
    giveBack: body => admin.post(`/requests/${sick.id}/give-back`, { accept: true, ...body }),
    endOn: endDate => ben.post(`/requests/${sick.id}/recover`, { endDate }),
    async leaveAndSickDays() {
      const { rows } = await admin.get('/reports', { from: '2027-08-01', to: '2027-08-31' });
      const { leaveDays, sickDays } = rows.find(row => row.memberId === ben.id);
      return [leaveDays[types.annual] ?? 0, sickDays];
    },
  };
}

test('sickness on leave stays leave until the days are given back', async () => {
  const { admin, ben, holiday, sick, giveBack, leaveAndSickDays, daysLeft, read } =
    await sickOnHoliday();
  assert.deepEqual([await leaveAndSickDays(), await daysLeft()], [[5, 0], 15]);
  assert.deepEqual([sick.giveBack.days, await idsInQueue(admin)], [2, [sick.id]]);
  assertRefused(await ben.try.post(`/requests/${sick.id}/give-back`, { accept: true }), 403);

  await giveBack();
  assert.deepEqual([await leaveAndSickDays(), await daysLeft()], [[3, 2], 17]);
  assert.deepEqual(await idsInQueue(admin), []);
  const { days, countsAs } = await read(holiday);
  assert.deepEqual([days, countsAs], [5, { sick: 2 }]);
  await assert.rejects(giveBack({ accept: false }), /409/);
});

test('days that are kept as leave are not asked about again', async () => {
  const { admin, giveBack, endOn, leaveAndSickDays } = await sickOnHoliday();
  await giveBack({ accept: false });
  assert.deepEqual([await leaveAndSickDays(), await idsInQueue(admin)], [[5, 0], []]);
  assert.deepEqual((await endOn('2027-08-05')).giveBack.halves, [
    '2027-08-05:morning',
    '2027-08-05:afternoon',
  ]);
});

test('a decision covers the halves shown, and later ones are asked again', async () => {
  await server.travelTo('2027-08-03');
  const { admin, sick, giveBack, leaveAndSickDays } = await sickOnHoliday({});
  await server.travelTo('2027-08-04');
  assert.equal((await giveBack({ halves: sick.giveBack.halves })).giveBack.days, 1);
  assert.deepEqual(await leaveAndSickDays(), [4, 1]);

  await giveBack();
  assert.deepEqual(await idsInQueue(admin), []);
  await server.travelTo('2027-08-05');
  assert.deepEqual([await idsInQueue(admin), await leaveAndSickDays()], [[sick.id], [3, 2]]);
});

test('a decision on halves that are no longer sick answers 409', async () => {
  const { sick, giveBack, endOn, daysLeft } = await sickOnHoliday();
  await endOn('2027-08-03');
  await assert.rejects(giveBack({ halves: sick.giveBack.halves }), /409/);
  assert.equal(await daysLeft(), 15);
});

test('halves no longer sick are leave again, and are asked about if they turn sick again', async () => {
  const { giveBack, endOn, leaveAndSickDays } = await sickOnHoliday();
  await giveBack();
  await endOn('2027-08-03');
  assert.deepEqual(await leaveAndSickDays(), [4, 1]);
  assert.equal((await endOn('2027-08-04')).giveBack.days, 1);
  assert.deepEqual(await leaveAndSickDays(), [4, 1]);
});

test('cancelling the sickness makes its days leave again', async () => {
  const { admin, sick, giveBack, daysLeft } = await sickOnHoliday();
  await giveBack();
  await admin.post(`/requests/${sick.id}/cancel`);
  assert.equal(await daysLeft(), 15);
});

test('cancelling the leave ends the question', async () => {
  const { admin, holiday, leaveAndSickDays } = await sickOnHoliday();
  await admin.post(`/requests/${holiday.id}/cancel`);
  assert.deepEqual([await idsInQueue(admin), await leaveAndSickDays()], [[], [0, 2]]);
});

test('leave that sickness fell on can still be shortened, and keeps what was given back', async () => {
  const { holiday, giveBack, book, leaveAndSickDays } = await sickOnHoliday();
  await giveBack();
  await book('2027-08-02', '2027-08-05', { replacesId: holiday.id });
  assert.deepEqual(await leaveAndSickDays(), [2, 2]);
});

test('the question arises when leave is approved over sickness reported meanwhile', async () => {
  const { admin, ask, reportSick } = await createBakery(server);
  const { id } = await ask('2027-01-15');
  const sick = await reportSick('2027-01-15');
  assert.deepEqual(await idsInQueue(admin), [id]);
  await admin.post(`/requests/${id}/approve`);
  assert.deepEqual(await idsInQueue(admin), [sick.id]);
});

test('the question goes when the day becomes a holiday, and returns when that is removed', async () => {
  const { admin, sick } = await sickOnHoliday({ endDate: '2027-08-03' });
  const { id } = await admin.post('/holidays', { date: '2027-08-03', name: 'Town fair' });
  assert.deepEqual(await idsInQueue(admin), []);
  await admin.delete(`/holidays/${id}`);
  assert.deepEqual(await idsInQueue(admin), [sick.id]);
});

const timesAsked = async reviewer =>
  (await textsInInbox(reviewer)).filter(text => /needs a decision/.test(text)).length;

test('the approver hears of a question that a recount raises', async () => {
  const { admin, ben, join, book, reportSick } = await createBakery(server);
  const lea = await join('Lea Lead', { role: 'approver' });
  await admin.patch(`/members/${ben.id}`, { approverId: lea.id });
  const { id } = await admin.post('/holidays', { date: '2027-08-03', name: 'Town fair' });
  await book('2027-08-02', '2027-08-06');
  await reportSick('2027-08-03', { endDate: '2027-08-03' });
  assert.equal(await timesAsked(lea), 0);
  await admin.delete(`/holidays/${id}`);
  assert.equal(await timesAsked(lea), 1);
});

test('the approver hears once when open sickness grows into leave, and again after deciding', async () => {
  const { admin, book, reportSick } = await createBakery(server);
  await book('2027-01-18', '2027-01-22');
  const sick = await reportSick('2027-01-15');
  async function askedBy(date) {
    await server.travelTo(date);
    await server.doChores();
    return timesAsked(admin);
  }
  assert.deepEqual([await askedBy('2027-01-18'), await askedBy('2027-01-19')], [1, 1]);
  await admin.post(`/requests/${sick.id}/give-back`, { accept: true });
  assert.equal(await askedBy('2027-01-20'), 2);
});
