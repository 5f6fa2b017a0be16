import assert from 'node:assert/strict';
import { test } from 'node:test';
import { effectOf } from '@awaybook/rules/balances/effect';
import { timeBankOf, unsubmittedWeeksOf } from '@awaybook/rules/balances/timeBank';
import { assertHas } from '../support/assertions.js';
import { adjusted, asked, booked, ledgerWith } from '../support/ledgers.js';

const withBank = fields => ledgerWith({ timeBankFrom: '2026-12-02', ...fields });

const week = (monday, status, extraMinutes = 0) => ({
  monday,
  status,
  workedMinutes: 2400 + extraMinutes,
  targetMinutes: 2400,
});

test('three approved weeks of 20 extra minutes make 1 hour, and a waiting one adds nothing', () => {
  const approved = ['2026-12-07', '2026-12-14', '2026-12-21'].map(monday =>
    week(monday, 'approved', 20),
  );
  const weeks = [...approved, week('2026-12-28', 'submitted', 600)];
  assert.equal(timeBankOf(withBank({ weeks })).remaining, 1);
});

test('time off in lieu costs the hours of its halves', () => {
  const ledger = withBank({
    adjustments: [adjusted('2027-01-01', 10, 'lieu')],
    patterns: [
      {
        from: '2027-01-01',
        days: [
          { weekday: 1, minutes: 540, part: 'full' },
          { weekday: 2, minutes: 300, part: 'morning' },
        ],
      },
    ],
  });
  const lieu = asked('2027-01-18', '2027-01-22', { leaveTypeId: 'lieu', startHalf: true });
  assertHas(effectOf(ledger, lieu), { days: 1, hours: 9.5, remaining: 0.5, refusal: null });
});

test('time off in lieu cannot lie before the week in which the bank began', () => {
  const { refusal } = effectOf(
    withBank(),
    asked('2026-11-27', '2026-11-27', { leaveTypeId: 'lieu' }),
  );
  assert.match(refusal.message, /runs from Mon 30 Nov 2026/);
});

test('past weeks are missed unless they were submitted or had nothing to work', () => {
  const ledger = withBank({
    weeks: [
      week('2026-11-30', 'approved'),
      week('2026-12-07', 'rejected'),
      week('2026-12-14', 'submitted'),
    ],
    records: [booked('2026-12-21', '2026-12-30')],
  });
  assert.deepEqual(unsubmittedWeeksOf(ledger), ['2026-W50', '2026-W53', '2027-W01']);
});

test('a newcomer misses no week from before they were added', () => {
  assert.deepEqual(unsubmittedWeeksOf(withBank({ member: { addedOn: '2027-01-06' } })), [
    '2027-W01',
  ]);
});
