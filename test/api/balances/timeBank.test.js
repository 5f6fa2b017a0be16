import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { assertHas, assertRefused } from '../../support/assertions.js';
import { createBakery } from '../../support/bakery.js';
import { balanceFor } from '../../support/balances.js';
import { logDays } from '../../support/hours.js';

const server = serverForThisFile();

async function bakeryWithBank(timeBankFrom = '2027-01-04') {
  const bakery = await createBakery(server);
  const { admin, ben, types } = bakery;
  await admin.patch('/organization', { timeBankFrom });
  return {
    ...bakery,
    asLieu: { leaveTypeId: types.lieu },
    hours: async () => (await ben.get('/time-bank')).hours,
    async work(isoWeek, from, to) {
      await logDays(ben, from, to);
      await ben.post(`/weeks/${isoWeek}/submit`);
      return admin.post(`/weeks/${isoWeek}/approve`, { memberId: ben.id });
    },
  };
}

test('until the time bank is started it has no balance, and time off in lieu is refused', async () => {
  const { ben, types, tryToAsk, asLieu } = await bakeryWithBank(null);
  assert.equal(await balanceFor(ben, types.lieu), undefined);
  assertHas(await ben.get('/time-bank'), { hours: 0, from: null, statement: [] });
  assertRefused(await tryToAsk('2027-01-18', '2027-01-18', asLieu), 422, /time bank/);
});

test('six days of 8 hours bank 8, and a day in lieu is charged once', async () => {
  const { ben, types, work, hours, ask, tryToAsk, asLieu } = await bakeryWithBank();
  assertHas(await work('2027-W01', '2027-01-04', '2027-01-09'), { overtimeHours: 0 });
  assert.equal(await hours(), 8);

  await ask('2027-01-15', '2027-01-15', asLieu);
  assert.equal(await hours(), 0);
  await work('2027-W02', '2027-01-11', '2027-01-14');
  assertHas(await balanceFor(ben, types.lieu), {
    unit: 'hours',
    allowance: 8,
    pending: 8,
    remaining: 0,
  });
  assertRefused(await tryToAsk('2027-01-18', '2027-01-18', asLieu), 422, /needs 8 h.*is 0 h/);
});

test('a short week takes the bank negative until it is reopened', async () => {
  const { admin, ben, work, hours } = await bakeryWithBank();
  await work('2027-W01', '2027-01-04', '2027-01-07');
  assert.equal(await hours(), -8);
  await admin.post('/weeks/2027-W01/reopen', { memberId: ben.id, comment: 'Friday is missing' });
  assert.equal(await hours(), 0);
});

test('lieu for a day missed in an approved week moves no hours, so it is not blocked', async () => {
  const { admin, ben, work, hours, leave, ask, asLieu } = await bakeryWithBank();
  await work('2027-W01', '2027-01-04', '2027-01-07');
  const friday = ['2027-01-08', '2027-01-08', asLieu];
  const unchanged = { before: -8, remaining: -8 };

  assertHas(await ben.post('/requests/preview', leave(...friday)), unchanged);
  await ask(...friday);
  assert.equal(await hours(), -8);
  assertHas((await admin.get('/approvals')).items[0].balance, unchanged);
});

test('a waiting week follows a new holiday, and a decision on its old target is stale', async () => {
  const { admin, ben } = await bakeryWithBank();
  await logDays(ben, '2027-01-04', '2027-01-08');
  const { version } = await ben.post('/weeks/2027-W01/submit');
  await admin.post('/holidays', { date: '2027-01-06', name: 'Epiphany' });

  assertHas(await ben.get('/time-bank'), { waitingWeeks: [{ isoWeek: '2027-W01', hours: 8 }] });
  assertRefused(
    await admin.try.post('/weeks/2027-W01/approve', { memberId: ben.id, version }),
    409,
  );
});

test('a week approved before the bank began is not counted', async () => {
  const { work, hours } = await bakeryWithBank('2027-01-11');
  await work('2027-W01', '2027-01-04', '2027-01-09');
  assert.equal(await hours(), 0);
});

test('the statement shows opening hours, a payout, and the weeks not counted yet', async () => {
  const { admin, ben, asLieu } = await bakeryWithBank('2026-12-21');
  const adjust = (date, amount, reason) =>
    admin.post('/adjustments', { ...asLieu, memberId: ben.id, date, amount, reason });
  await adjust('2027-01-15', -10, 'Paid out');
  await adjust('2026-12-20', 12.25, 'Opening hours');
  await logDays(ben, '2027-01-04', '2027-01-09');
  await ben.post('/weeks/2027-W01/submit');

  const bank = await ben.get('/time-bank');
  assert.deepEqual(
    bank.statement.map(({ reason, balance }) => [reason, balance]),
    [
      ['Opening hours', 12.25],
      ['Paid out', 2.25],
    ],
  );
  assertHas(bank, {
    hours: 2.25,
    unsubmittedWeeks: ['2026-W52', '2026-W53'],
    waitingWeeks: [{ isoWeek: '2027-W01', hours: 8 }],
  });
});
