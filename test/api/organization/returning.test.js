import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { assertHas } from '../../support/assertions.js';
import { createEmptyBakery } from '../../support/bakery.js';
import { balanceFor } from '../../support/balances.js';

const server = serverForThisFile();

async function bakeryWithDora(details) {
  const bakery = await createEmptyBakery(server, { allowance: 28 });
  const { admin, types } = bakery;
  const dora = await bakery.hire('Dora', details);
  const hers = { memberId: dora.id };
  return {
    ...bakery,
    dora,
    balanceIn: year => balanceFor(admin, types.annual, { ...hers, year }),
    targetOf: async isoWeek => (await admin.get(`/weeks/${isoWeek}`, hers)).targetHours,
    reportOn: async (from, to) =>
      (await admin.get('/reports', { from, to })).rows.find(row => row.memberId === dora.id),
    async changeOn(date, changes) {
      await server.travelTo(date);
      await admin.patch(`/members/${dora.id}`, changes);
    },
  };
}

test('the time between deactivation and coming back has no targets and no sick days', async () => {
  const { dora, record, changeOn, targetOf, reportOn, balanceIn } = await bakeryWithDora();
  await record(dora, 'sick', '2027-01-13', null);
  await changeOn('2027-01-15', { active: false });
  await changeOn('2027-03-03', { active: true });

  assert.equal((await reportOn('2027-01-01', '2027-03-31')).sickDays, 3);
  assert.equal(await reportOn('2027-02-01', '2027-02-28'), undefined);
  assert.deepEqual([await targetOf('2027-W05'), await targetOf('2027-W09')], [0, 24]);
  assertHas(await balanceIn(2027), { allowance: 28 });
});

test('a leaver who returns in a later year keeps that share and starts again as a joiner', async () => {
  const { admin, types, changeOn, balanceIn } = await bakeryWithDora({ endDate: '2027-06-01' });
  await admin.patch(`/leave-types/${types.annual}`, { carryOverMaxDays: 5 });
  await changeOn('2028-06-01', { active: true });

  assertHas(await balanceIn(2027), { allowance: 11.7 });
  assertHas(await balanceIn(2028), { allowance: 16.5, carriedOver: 0 });
});

test('a leaver who returns within the year earns for the days and months employed', async () => {
  const { admin, types, changeOn, balanceIn } = await bakeryWithDora({ endDate: '2027-01-31' });
  await admin.patch(`/leave-types/${types.annual}`, { accrual: 'monthly' });
  await changeOn('2027-11-20', { active: true });

  // 31 and 42 days are a fifth of the year.
  assertHas(await balanceIn(2027), {
    allowance: 5.6,
    releases: [
      { date: '2027-01-01', amount: 1.87 },
      { date: '2027-11-20', amount: 1.86 },
      { date: '2027-12-01', amount: 1.87 },
    ],
  });
});

test('clearing a leaving date that has passed says that they never left', async () => {
  const { changeOn, targetOf, balanceIn } = await bakeryWithDora({ endDate: '2027-01-31' });
  await changeOn('2027-03-03', { endDate: null });

  assert.equal(await targetOf('2027-W05'), 40);
  assertHas(await balanceIn(2027), { allowance: 28 });
});
