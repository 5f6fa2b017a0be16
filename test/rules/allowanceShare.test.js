import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchingAllowances } from '@awaybook/rules/allowanceShare';
import { ledgerWith } from '../support/ledgers.js';

const day = (weekday, part = 'full', hours = 8) => ({ weekday, part, minutes: hours * 60 });
const firstDays = count => Array.from({ length: count }, (_, index) => day(index + 1));

/** The allowances offered, by year, when `pattern` follows those `before` it, where 25 are usual. */
function offered(pattern, { before = [], own = {}, member } = {}) {
  const allowances = Object.entries(own).map(([year, days]) => ({
    leaveTypeId: 'annual',
    fromYear: Number(year),
    days,
  }));
  const ledgerOf = patterns =>
    ledgerWith({ policy: { yearlyAllowanceDays: 25 }, member, allowances, patterns });
  const [offer] = matchingAllowances(
    ledgerOf([...before, pattern]),
    ledgerOf(before).schedule,
    pattern.from,
  );
  return Object.fromEntries(offer?.years.map(({ year, days }) => [year, days]) ?? []);
}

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

/** The days offered for 2028 to someone added in 2027 with their own `days`, who works three a week. */
const offeredFor = (days, from) =>
  offered(
    { from, days: firstDays(3) },
    { own: { 2027: days }, member: { addedOn: '2027-01-15' } },
  )[2028];

test('an allowance that is the part-time share already is not cut again', () => {
  assert.equal(offeredFor(15, '2027-07-01'), undefined);
});

test('an allowance is cut for a new pattern, and not for one that held all along', () => {
  assert.equal(offeredFor(30, '2027-07-01'), 18);
  assert.equal(offeredFor(18, '2026-01-01'), undefined);
});
