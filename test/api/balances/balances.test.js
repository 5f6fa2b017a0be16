import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { assertHas, assertRefused } from '../../support/assertions.js';
import { createBakery } from '../../support/bakery.js';
import { balanceFor } from '../../support/balances.js';

const server = serverForThisFile();

async function bakeryWith(policy) {
  const bakery = await createBakery(server);
  const { admin, ben, types } = bakery;
  const setPolicy = changes => admin.patch(`/leave-types/${types.annual}`, changes);
  if (policy) await setPolicy(policy);
  return { ...bakery, setPolicy, annual: year => balanceFor(ben, types.annual, { year }) };
}

async function withFiveCarried() {
  await server.travelTo('2026-12-01');
  const bakery = await bakeryWith({ carryOverMaxDays: 5, carryOverMonths: 3 });
  await server.travelTo('2027-01-15');
  return bakery;
}

test('a new organization has one balance, and it is zero', async () => {
  const { ben, types } = await createBakery(server, { allowance: 0 });
  const { items } = await ben.get('/balances');
  assert.equal(items.length, 1);
  assertHas(items[0], {
    leaveTypeId: types.annual,
    unit: 'days',
    allowance: 0,
    carriedOver: 0,
    adjusted: 0,
    expired: 0,
    used: 0,
    pending: 0,
    remaining: 0,
  });
});

test('leave over the new year takes 4 days from 2026 and 2 from 2027', async () => {
  const { admin, book, annual } = await bakeryWith();
  await admin.post('/holidays', { date: '2027-01-01', name: 'New Year' });
  await book('2026-12-28', '2027-01-05');
  assertHas(await annual(2026), { used: 4, remaining: 16 });
  assertHas(await annual(2027), { used: 2, remaining: 18 });
});

test('with an allowance of 1, a second day next year is blocked', async () => {
  const { ask, tryToAsk } = await bakeryWith({ yearlyAllowanceDays: 1 });
  await ask('2028-02-07');
  assertRefused(await tryToAsk('2028-02-08'), 422, /balance for 2028 has 0 days left/);
});

test('five carried days taken in February leave 20 on 1 April, with none expired', async () => {
  const { book, annual } = await withFiveCarried();
  await book('2027-02-08', '2027-02-12');
  await server.travelTo('2027-04-01');
  assertHas(await annual(), { carriedOver: 5, used: 5, expired: 0, remaining: 20 });
});

test('with three of them taken, two expire at midnight in the organization’s time zone', async () => {
  const { book, annual } = await withFiveCarried();
  await book('2027-02-08', '2027-02-10');
  await server.travelTo('2027-03-31T21:50:00Z');
  assertHas(await annual(), { expired: 0, remaining: 22 });
  await server.travelTo('2027-03-31T22:00:00Z');
  assertHas(await annual(), { expired: 2, remaining: 20 });
});

test('a change of policy rewrites neither last year nor the days carried from it', async () => {
  const { setPolicy, annual } = await withFiveCarried();
  await setPolicy({ yearlyAllowanceDays: 25, carryOverMaxDays: 0 });
  assertHas(await annual(2026), { allowance: 20 });
  assertHas(await annual(2027), { allowance: 25, carriedOver: 5 });
  assertHas(await annual(2028), { allowance: 25, carriedOver: 0 });
});

test('days given back for last year’s sickness are carried over', async () => {
  const { admin, book, reportSick, annual } = await withFiveCarried();
  await book('2026-12-01', '2026-12-28');
  const { id } = await reportSick('2026-12-02', { endDate: '2026-12-03' });
  assert.equal((await annual()).carriedOver, 0);
  await admin.post(`/requests/${id}/give-back`, { accept: true });
  assert.equal((await annual()).carriedOver, 2);
});

test('of 28 days, starting on 1 June gives 16.5 and leaving on it 11.7', async () => {
  const { admin, ben, annual } = await bakeryWith({ yearlyAllowanceDays: 28 });
  await admin.patch(`/members/${ben.id}`, { startDate: '2027-06-01' });
  assert.equal((await annual()).allowance, 16.5);
  await admin.patch(`/members/${ben.id}`, { startDate: null, endDate: '2027-06-01' });
  assert.equal((await annual()).allowance, 11.7);
});

test('at 24 days month by month, five days in February are blocked and four accepted', async () => {
  const { ask, tryToAsk, annual } = await bakeryWith({
    yearlyAllowanceDays: 24,
    accrual: 'monthly',
  });
  assertRefused(await tryToAsk('2027-02-08', '2027-02-12'), 422, /month by month/);
  await ask('2027-02-08', '2027-02-11');
  assertHas(await annual(), { allowance: 24, pending: 4, remaining: 20 });
});

test('a cancellation that is asked for and rejected leaves 0 throughout', async () => {
  const { admin, ben, book, daysLeft } = await bakeryWith({ yearlyAllowanceDays: 3 });
  const { id } = await book('2027-02-08', '2027-02-10');
  await ben.post(`/requests/${id}/cancel`);
  assert.equal(await daysLeft(), 0);
  await admin.post(`/requests/${id}/reject`, { comment: 'Cover is booked' });
  assert.equal(await daysLeft(), 0);
});

test('the statement of one type leads to its requests, and a type with no balance has none', async () => {
  const { ben, types, ask } = await bakeryWith();
  const { id } = await ask('2027-02-05', '2027-02-08');
  const { statement } = await ben.get(`/balances/${types.annual}`);
  assertHas(statement[1], { requestId: id, kind: 'pending', amount: -2, balance: 18 });
  assertRefused(await ben.try.get(`/balances/${types.sick}`), 422, /no allowance/);
  assertRefused(await ben.try.get('/balances', { year: 2038 }), 422, /within 10 years/);
});

test('balances reach only the member, their approver and the admins', async () => {
  const { admin, ben, join, types } = await bakeryWith();
  const lead = await join('Lena Lead', { role: 'approver' });
  const statuses = () =>
    Promise.all(
      ['/balances', `/balances/${types.annual}`, '/time-bank'].map(
        async path => (await lead.try.get(path, { memberId: ben.id })).status,
      ),
    );
  assert.deepEqual(await statuses(), [403, 403, 403]);
  await admin.patch(`/members/${ben.id}`, { approverId: lead.id });
  assert.deepEqual(await statuses(), [200, 200, 200]);
});
