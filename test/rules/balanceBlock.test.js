import assert from 'node:assert/strict';
import { test } from 'node:test';
import { effectOf } from '@awaybook/rules/balances/effect';
import { assertHas } from '../support/assertions.js';
import { adjusted, asked, booked, ledgerWith } from '../support/ledgers.js';

const verdictOn = (request, fields) =>
  effectOf(ledgerWith(fields), request).refusal?.message ?? 'accepted';

const MONTHLY = { yearlyAllowanceDays: 24, accrual: 'monthly' };

test('an allowance of 0 never means unlimited', () => {
  assert.equal(
    verdictOn(asked('2027-02-08'), { policy: { yearlyAllowanceDays: 0 } }),
    'This needs 1 day, but the Annual leave balance for 2027 has 0 days left. Ask an admin about the allowance.',
  );
});

test('a request that is already waiting is counted once', () => {
  const request = asked('2027-02-08', '2027-02-09');
  assertHas(effectOf(ledgerWith({ records: [request] }), request), { before: 20, remaining: 18 });
});

test('a type that does not deduct has days but no balance', () => {
  const effect = effectOf(
    ledgerWith(),
    asked('2027-02-08', '2027-06-30', { leaveTypeId: 'unpaid' }),
  );
  assertHas(effect, { days: 103, remaining: null, refusal: null });
});

test('sickness with an allowance may overdraw it', () => {
  const ledger = ledgerWith();
  ledger.types[1].deductsBalance = true;
  const effect = effectOf(ledger, booked('2027-01-14', null, { leaveTypeId: 'sick' }));
  assertHas(effect, { remaining: -2, refusal: null });
});

test('carried days cannot be booked for dates after they expire', () => {
  const fields = {
    policy: { yearlyAllowanceDays: 2, carryOverMaxDays: 2, carryOverMonths: 3 },
  };
  assert.equal(verdictOn(asked('2027-03-30', '2027-04-02'), fields), 'accepted');
  assert.match(verdictOn(asked('2027-03-31', '2027-04-05'), fields), /1 day short.*by Wed 31 Mar/);
});

test('days that next year’s leave relies on cannot be spent this year', () => {
  const fields = {
    policy: { yearlyAllowanceDays: 3, carryOverMaxDays: 5 },
    member: { addedOn: '2027-01-01' },
    records: [booked('2028-02-07', '2028-02-11')],
  };
  assert.equal(verdictOn(asked('2027-06-07'), fields), 'accepted');
  assert.match(
    verdictOn(asked('2027-06-07', '2027-06-08'), fields),
    /2028 relies on days carried over/,
  );
});

test('a year that is overdrawn already does not block another', () => {
  assert.equal(
    verdictOn(asked('2027-06-07'), { adjustments: [adjusted('2028-01-01', -30)] }),
    'accepted',
  );
});

test('with monthly accrual, an earlier request cannot take the days of a later one', () => {
  const records = [booked('2027-02-08', '2027-02-11')];
  assert.match(
    verdictOn(asked('2027-01-18'), { policy: MONTHLY, records }),
    /on Thu 11 Feb.*1 day short/,
  );
});

test('with monthly accrual, an adjustment counts from its date', () => {
  const withDayAddedOn = date =>
    verdictOn(asked('2027-02-08', '2027-02-12'), {
      policy: MONTHLY,
      adjustments: [adjusted(date, 1)],
    });
  assert.equal(withDayAddedOn('2027-02-12'), 'accepted');
  assert.match(withDayAddedOn('2027-02-13'), /month by month/);
});

test('with monthly accrual, carried days help only until they expire', () => {
  const policy = { ...MONTHLY, carryOverMaxDays: 5, carryOverMonths: 1 };
  assert.equal(verdictOn(asked('2027-01-21', '2027-01-29'), { policy }), 'accepted');
  assert.match(verdictOn(asked('2027-02-01', '2027-02-05'), { policy }), /month by month/);
});

test('a change of dates holds shared days once, and frees the old ones when approved', () => {
  const old = booked('2027-02-08', '2027-02-12');
  const ledger = ledgerWith({ policy: { yearlyAllowanceDays: 6 }, records: [old] });
  const change = (from, to, status) =>
    effectOf(ledger, booked(from, to, { replacesId: old.id, status }));

  assertHas(change('2027-02-11', '2027-02-15', 'pending'), { remaining: 0, refusal: null });
  assertHas(change('2027-02-11', '2027-02-15', 'approved'), { remaining: 3, refusal: null });
  assert.match(change('2027-03-01', '2027-03-05', 'pending').refusal.message, /old dates count/);
  assertHas(change('2027-03-01', '2027-03-05', 'approved'), { remaining: 1, refusal: null });
});
