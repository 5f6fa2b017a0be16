import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { eachDate } from '@awaybook/rules/dates';
import { tallyWeek } from '@awaybook/rules/hours/tally';
import { booked, plannedWeek, shift } from '../support/hoursFixtures.js';

const MONDAY = '2027-01-11';
const targetWith = (plan, entries = []) => tallyWeek(plannedWeek(plan), entries).targetHours;

describe('a week’s totals', () => {
  test('make 1 hour of three entries of 20 minutes', () => {
    const entries = ['08', '09', '10'].map(hour => shift(MONDAY, `${hour}:00`, `${hour}:20`));
    const week = tallyWeek(plannedWeek(), entries);
    assert.deepEqual([week.entries[0].hours, week.totalHours], [0.33, 1]);
  });

  test('show no overtime for six days of 8 hours, and 8 hours above the target', () => {
    const entries = eachDate(MONDAY, '2027-01-16').map(date => shift(date, '08:00', '16:00'));
    const week = tallyWeek(plannedWeek(), entries);
    assert.deepEqual([week.overtimeHours, week.totalHours - week.targetHours], [0, 8]);
  });

  test('measure a part-timer’s overtime against the organization’s daily hours', () => {
    const days = plannedWeek({ pattern: [{ weekday: 1, minutes: 240, part: 'morning' }] });
    const week = tallyWeek(days, [shift(MONDAY, '08:00', '17:00')]);
    assert.deepEqual([week.targetHours, week.overtimeHours], [4, 1]);
  });

  test('leave out entries of other weeks', () => {
    assert.equal(tallyWeek(plannedWeek(), [shift('2027-01-10', '22:00', '06:00')]).totalHours, 0);
  });
});

describe('a week’s target', () => {
  test('is 32 with a holiday and 36 with half of one', () => {
    assert.equal(targetWith({ holidays: { [MONDAY]: { part: 'full' } } }), 32);
    assert.equal(targetWith({ holidays: { [MONDAY]: { part: 'afternoon' } } }), 36);
  });

  test('begins with the member’s start date', () => {
    assert.equal(targetWith({ startDate: '2027-01-14' }), 16);
  });

  test('is lowered by approved leave, also while its cancellation waits', () => {
    const targetWhen = status => targetWith({ records: [booked('annual', MONDAY, { status })] });
    assert.deepEqual(['pending', 'approved', 'cancel_requested'].map(targetWhen), [40, 32, 32]);
  });

  test('is lowered by lieu that is still waiting, so that it is not charged twice', () => {
    assert.equal(targetWith({ records: [booked('lieu', MONDAY, { status: 'pending' })] }), 32);
  });

  test('is not lowered by a home day', () => {
    assert.equal(targetWith({ records: [booked('home', MONDAY)] }), 40);
  });

  test('falls on a sick day to the hours worked, if those are fewer', () => {
    const records = [booked('sick', MONDAY)];
    assert.equal(targetWith({ records }), 32);
    assert.equal(targetWith({ records }, [shift(MONDAY, '08:00', '11:00')]), 35);
    assert.equal(targetWith({ records }, [shift(MONDAY, '08:00', '18:00')]), 40);
  });

  test('follows open sickness through today and no further', () => {
    assert.equal(targetWith({ records: [booked('sick', MONDAY, { endDate: null })] }), 16);
  });
});

describe('a day’s bookings', () => {
  const records = [
    booked('unpaid', MONDAY, { endHalf: true }),
    booked('sick', MONDAY, { startHalf: true }),
  ];
  const seen = masked =>
    plannedWeek({ records, masked })[0].bookings.map(({ label, part }) => `${label}, ${part}`);

  test('name each half', () => {
    assert.deepEqual(seen(false), ['Unpaid leave, morning', 'Sick leave, afternoon']);
  });

  test('are one whole absence where private types are masked', () => {
    assert.deepEqual(seen(true), ['Absent, full']);
  });
});
