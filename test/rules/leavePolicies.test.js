import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changePolicies, DEFAULT_POLICY } from '@awaybook/rules/balances/policies';
import { describeType } from '@awaybook/rules/balances/wording';

const policy = (fromYear, yearlyAllowanceDays, carryOverMaxDays = 0) => ({
  ...DEFAULT_POLICY,
  fromYear,
  yearlyAllowanceDays,
  carryOverMaxDays,
});

const risingIn2029 = { policies: [policy(2026, 20), policy(2029, 25)] };

test('a change runs on until a year that was given a value of its own', () => {
  assert.deepEqual(
    changePolicies(risingIn2029, 2027, { yearlyAllowanceDays: 22, carryOverMaxDays: 5 }),
    [policy(2026, 20), policy(2027, 22, 5), policy(2029, 25, 5)],
  );
});

test('a planned change that is put back leaves no trace', () => {
  assert.deepEqual(changePolicies(risingIn2029, 2029, { yearlyAllowanceDays: 20 }), [
    policy(2026, 20),
  ]);
});

test('a policy is restated with the months of the organization’s leave year', () => {
  const type = {
    ...policy(2027, 24, 5),
    accrual: 'monthly',
    carryOverMonths: 10,
    deductsBalance: true,
    private: true,
  };
  assert.equal(
    describeType(type, 4),
    '24 days a year, building up month by month. Up to 5 days can be carried into the next year, ' +
      'to be taken by the end of January. It needs no approval, and colleagues see only “Absent”.',
  );
});
