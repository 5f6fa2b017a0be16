import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchingAllowances } from '@awaybook/rules/allowanceShare';
import { describePattern, withPart } from '@awaybook/rules/workPatterns';

const day = (weekday, part = 'full', hours = 8) => ({ weekday, part, hours });
const firstDays = count => Array.from({ length: count }, (_, index) => day(index + 1));

const ANNUAL = {
  id: 'annual',
  kind: 'leave',
  deductsBalance: true,
  source: 'allowance',
  policies: [{ fromYear: 2027, yearlyAllowanceDays: 25 }],
};

const scheduleOf = patterns => ({
  workWeeks: [{ from: '2020-01-01', workDays: [1, 2, 3, 4, 5], dailyMinutes: 480 }],
  patterns,
});

/** The allowances offered, by year, when `pattern` follows those `before` it. */
function offered(pattern, { before = [], own = {} } = {}) {
  const ledger = {
    startMonth: 1,
    member: {},
    types: [ANNUAL],
    schedule: scheduleOf([...before, pattern]),
    allowances: Object.entries(own).map(([year, days]) => ({
      leaveTypeId: ANNUAL.id,
      fromYear: Number(year),
      days,
    })),
  };
  const [offer] = matchingAllowances(ledger, scheduleOf(before), pattern.from);
  return Object.fromEntries(offer?.years.map(({ year, days }) => [year, days]) ?? []);
}

test('a pattern reads as its days and its hours a week', () => {
  assert.equal(describePattern(firstDays(4)), 'Mon to Thu · 32 h a week');
  assert.equal(
    describePattern([day(1), day(2), day(3, 'morning', 3.5), day(6)]),
    'Mon, Tue, Wed morning, Sat · 27.5 h a week',
  );
});

test('half a day has half the hours, whichever half it is', () => {
  assert.equal(withPart(day(1, 'full', 7.5), 'morning').hours, 3.75);
  assert.equal(withPart(day(1, 'morning', 4), 'afternoon').hours, 4);
  assert.equal(withPart(day(1, 'morning', 4), 'full').hours, 8);
});

test('four days of five match four fifths of the allowance', () => {
  assert.deepEqual(offered({ from: '2027-01-01', days: firstDays(4) }), { 2027: 20 });
});

test('a change in mid-year counts each part of that year with its own pattern', () => {
  assert.deepEqual(offered({ from: '2027-07-01', days: firstDays(4) }), { 2027: 22.5, 2028: 20 });
});

test('shorter days leave the allowance alone, and half days count as halves', () => {
  const fiveOf = part => firstDays(5).map(({ weekday }) => day(weekday, part, 4));
  assert.deepEqual(offered({ from: '2027-01-01', days: fiveOf('full') }), {});
  assert.deepEqual(offered({ from: '2027-01-01', days: fiveOf('morning') }), { 2027: 12.5 });
});

test('a return to full time matches the full allowance again', () => {
  const partTime = {
    before: [{ from: '2027-07-01', days: firstDays(4) }],
    own: { 2027: 22.5, 2028: 20 },
  };
  assert.deepEqual(offered({ from: '2027-10-01', days: null }, partTime), { 2027: 24, 2028: 25 });
});

test('an allowance of one’s own is scaled, not replaced by a share of the usual one', () => {
  assert.deepEqual(offered({ from: '2027-01-01', days: firstDays(4) }, { own: { 2027: 30 } }), {
    2027: 24,
  });
});

test('moving a day off to another weekday offers nothing', () => {
  const partTime = { before: [{ from: '2027-01-01', days: firstDays(4) }], own: { 2027: 22.4 } };
  assert.deepEqual(
    offered({ from: '2027-03-01', days: [2, 3, 4, 5].map(weekday => day(weekday)) }, partTime),
    {},
  );
});
