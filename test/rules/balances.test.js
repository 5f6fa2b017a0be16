import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { balanceOf } from '@awaybook/rules/balances/balance';
import { balancesOf } from '@awaybook/rules/balances/overview';
import { assertHas } from '../support/assertions.js';
import { adjusted, asked, booked, ledgerWith } from '../support/ledgers.js';

function annual(fields, year = 2027) {
  const ledger = ledgerWith(fields);
  return balanceOf(ledger, ledger.types[0], year);
}

const USE_BY_MARCH = { carryOverMaxDays: 5, carryOverMonths: 3 };

test('a statement lists its lines by date, with a running total that ends at what is left', () => {
  const { statement, remaining } = annual({
    policy: USE_BY_MARCH,
    today: '2027-04-01',
    records: [booked('2027-02-08', '2027-02-10'), asked('2027-06-04', '2027-06-07')],
    adjustments: [adjusted('2027-05-01', 1.25)],
  });
  assert.deepEqual(
    statement.map(({ date, kind, amount, balance }) => [date, kind, amount, balance]),
    [
      ['2027-01-01', 'allowance', 20, 20],
      ['2027-01-01', 'carriedOver', 5, 25],
      ['2027-02-08', 'used', -3, 22],
      ['2027-03-31', 'expired', -2, 20],
      ['2027-05-01', 'adjusted', 1.25, 21.25],
      ['2027-06-04', 'pending', -2, 19.25],
    ],
  );
  assert.equal(remaining, 19.25);
});

test('a leave year that starts in April is named by its first year', () => {
  const fields = { startMonth: 4, records: [booked('2027-03-30', '2027-04-05')] };
  assertHas(annual(fields, 2026), { from: '2026-04-01', to: '2027-03-31', used: 2 });
  assertHas(annual(fields, 2027), { used: 3 });
});

test('a personal allowance runs from its year until the member is returned to the type’s', () => {
  const allowances = [
    { leaveTypeId: 'annual', fromYear: 2027, days: 0 },
    { leaveTypeId: 'annual', fromYear: 2029, days: null },
  ];
  const days = [2026, 2027, 2028, 2029].map(year => annual({ allowances }, year).allowance);
  assert.deepEqual(days, [20, 0, 0, 20]);
});

describe('of 28 days a year, someone who', () => {
  const cases = [
    ['starts on 1 June', { startDate: '2027-06-01' }, 16.5],
    ['starts on 30 June', { startDate: '2027-06-30' }, 16.5],
    ['starts on 1 July', { startDate: '2027-07-01' }, 14],
    ['starts on the year’s first day', { startDate: '2027-01-01' }, 28],
    ['starts next year', { startDate: '2028-01-01' }, 0],
    ['leaves on 1 June', { endDate: '2027-06-01' }, 11.7],
    ['leaves after exactly a fifth of the year', { endDate: '2027-03-14' }, 5.6],
    ['leaves on the year’s last day', { endDate: '2027-12-31' }, 28],
    ['left last year', { endDate: '2026-12-31' }, 0],
    ['stays from 1 March to 31 May', { startDate: '2027-03-01', endDate: '2027-05-31' }, 7.1],
  ];
  for (const [who, member, days] of cases) {
    test(`${who} gets ${days}`, () => {
      assert.equal(annual({ policy: { yearlyAllowanceDays: 28 }, member }).allowance, days);
    });
  }
});

describe('carried-over days', () => {
  const inApril = fields => annual({ policy: USE_BY_MARCH, today: '2027-04-01', ...fields });

  test('are still there on their last day', () => {
    assertHas(inApril({ today: '2027-03-31' }), { remaining: 25, expired: 0, expiring: 5 });
  });

  test('pay only for the halves that fall by their date', () => {
    const records = [booked('2027-03-30', '2027-04-05', { startHalf: true })];
    assertHas(inApril({ records }), { used: 4.5, expired: 3.5, remaining: 17 });
  });

  test('that were paid out do not expire as well', () => {
    assertHas(inApril({ adjustments: [adjusted('2027-02-01', -5)] }), {
      expired: 0,
      remaining: 20,
    });
  });

  test('carry again unless they have expired', () => {
    const allowances = [{ leaveTypeId: 'annual', fromYear: 2027, days: 0 }];
    const carriedWith = carryOverMonths =>
      annual({ allowances, policy: { carryOverMaxDays: 5, carryOverMonths } }, 2029).carriedOver;
    assert.deepEqual([null, 3, 12].map(carriedWith), [5, 0, 0]);
  });

  test('never come from a negative balance, from before Awaybook, or to someone who has left', () => {
    assert.equal(inApril({ adjustments: [adjusted('2026-06-01', -23)] }).remaining, 20);
    assert.equal(inApril({ member: { addedOn: '2027-01-01' } }).carriedOver, 0);
    assert.equal(inApril({ member: { endDate: '2026-12-31' } }).carriedOver, 0);
  });
});

test('monthly parts start on the first day employed, and add up to the allowance exactly', () => {
  const { allowance, releases } = annual({
    policy: { accrual: 'monthly' },
    member: { startDate: '2027-10-18' },
  });
  assert.equal(allowance, 5);
  assert.deepEqual(releases, [
    { date: '2027-10-18', amount: 1.67 },
    { date: '2027-11-01', amount: 1.66 },
    { date: '2027-12-01', amount: 1.67 },
  ]);
});

test('leave booked over a home day returns that day to its own allowance', () => {
  const records = [
    booked('2027-02-08', '2027-02-12', { leaveTypeId: 'home' }),
    booked('2027-02-09'),
  ];
  const ledger = ledgerWith({ records });
  assert.equal(balanceOf(ledger, ledger.types[2], 2027).used, 4);
});

test('days that will be lost are announced three months ahead', () => {
  const warningsOn = today =>
    balancesOf(ledgerWith({ policy: USE_BY_MARCH, today }), 2027)[0].warnings;
  assert.deepEqual(warningsOn('2027-01-01'), [{ date: '2027-03-31', days: 5, carried: true }]);
  assert.deepEqual(warningsOn('2027-09-30'), []);
  assert.deepEqual(warningsOn('2027-10-01'), [{ date: '2027-12-31', days: 15, carried: false }]);
});
