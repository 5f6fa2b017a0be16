import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchingAllowances } from '@awaybook/rules/allowanceShare';
import { ledgerWith } from '../support/ledgers.js';

const THREE_DAYS = [1, 2, 3].map(weekday => ({ weekday, minutes: 480, part: 'full' }));

/** The days offered for 2028 to someone added in 2027 with their own `days`, where 25 are usual. */
function offeredFor(days, from) {
  const terms = {
    policy: { yearlyAllowanceDays: 25 },
    member: { addedOn: '2027-01-15' },
    allowances: [{ leaveTypeId: 'annual', fromYear: 2027, days }],
  };
  const ledger = ledgerWith({ ...terms, patterns: [{ from, days: THREE_DAYS }] });
  return matchingAllowances(ledger, ledgerWith(terms).schedule, from)[0]?.years.at(-1).days;
}

test('an allowance that is the part-time share already is not cut again', () => {
  assert.equal(offeredFor(15, '2027-07-01'), undefined);
});

test('an allowance is cut for a new pattern, and not for one that held all along', () => {
  assert.equal(offeredFor(30, '2027-07-01'), 18);
  assert.equal(offeredFor(18, '2026-01-01'), undefined);
});
