import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { eachDate } from '@awaybook/rules/dates';
import {
  fillEmptyDays,
  mayMeanLastNight,
  suggestDate,
  suggestEntry,
  usualDayOn,
} from '@awaybook/rules/hours/usualDay';
import { formatEntry, formatTimes } from '@awaybook/rules/hours/wording';
import { booked, plannedWeek, shift } from '../support/hoursFixtures.js';

const FRIDAY = '2027-01-15';
const lastWeek = (...times) =>
  eachDate('2027-01-04', '2027-01-07').map(date => shift(date, ...times));
const EARLY = lastWeek('04:00', '12:30', { breakMinutes: 30 });
const usualFriday = (recent, plan) =>
  usualDayOn(FRIDAY, plannedWeek(plan), recent).map(formatTimes);

describe('the usual day', () => {
  test('meets the target from 09:00 for someone who has logged nothing', () => {
    assert.deepEqual(usualDayOn(FRIDAY, plannedWeek(), []), [
      shift(FRIDAY, '09:00', '17:30', { breakMinutes: 30 }),
    ]);
  });

  test('is the commonest recent day, which one odd day does not change', () => {
    const recent = [...EARLY, shift('2027-01-08', '04:00', '16:00')];
    assert.deepEqual(usualFriday(recent), ['04:00 – 12:30']);
  });

  test('sees the habit in clocked times, which are never the same twice', () => {
    const clocked = [
      shift('2027-01-11', '21:57', '06:02'),
      shift('2027-01-12', '22:04', '05:58'),
      shift('2027-01-13', '21:58', '07:41'),
    ];
    assert.deepEqual(usualFriday(clocked), ['22:00 – 06:00 next day']);
  });

  test('keeps typed times, and clocked ones that rounding would carry over midnight', () => {
    assert.deepEqual(usualFriday(lastWeek('08:10', '16:40')), ['08:10 – 16:40']);
    assert.deepEqual(usualFriday(lastWeek('23:58', '06:00')), ['23:58 – 06:00 next day']);
    assert.deepEqual(usualFriday(lastWeek('16:00', '23:57')), ['16:00 – 23:57']);
  });

  test('keeps odd times that repeat exactly', () => {
    assert.deepEqual(usualFriday(lastWeek('09:00', '17:12')), ['09:00 – 17:12']);
  });

  test('follows a habit on that weekday', () => {
    const fridays = ['2027-01-01', '2027-01-08'].map(date => shift(date, '22:00', '06:00'));
    assert.deepEqual(usualFriday([...EARLY, ...fridays]), ['22:00 – 06:00 next day']);
  });

  test('shrinks to the half that leave does not cover', () => {
    const off = half => ({ records: [booked('annual', FRIDAY, { [half]: true })] });
    assert.deepEqual(usualFriday(EARLY, off('startHalf')), ['04:00 – 08:00']);
    assert.deepEqual(usualFriday(EARLY, off('endHalf')), ['08:30 – 12:30']);
  });

  test('is as short as a part-timer’s short day', () => {
    const pattern = [1, 2, 3, 4, 5].map(weekday => ({
      weekday,
      part: 'full',
      minutes: weekday === 5 ? 300 : 480,
    }));
    assert.deepEqual(usualFriday(EARLY, { pattern }), ['04:00 – 09:00']);
  });

  test('is at home on a home day', () => {
    const week = plannedWeek({ records: [booked('home', FRIDAY)] });
    assert.equal(usualDayOn(FRIDAY, week, EARLY)[0].location, 'home');
  });
});

describe('a new entry', () => {
  test('is dated yesterday on the morning after a usual night, until that night is logged', () => {
    const morning = { date: FRIDAY, time: '06:10' };
    const nights = lastWeek('22:00', '06:00');
    assert.equal(suggestDate(morning, nights), '2027-01-14');
    assert.equal(suggestDate(morning, [...nights, shift('2027-01-14', '22:00', '06:00')]), FRIDAY);
    assert.equal(suggestDate(morning, EARLY), FRIDAY);
  });

  test('offers a split shift’s parts in turn, and then no times', () => {
    const known = [...lastWeek('05:00', '10:00'), ...lastWeek('14:00', '17:00')];
    const starts = [1, 2, 3].map(() => {
      known.push(suggestEntry(FRIDAY, plannedWeek(), known));
      return known.at(-1).start;
    });
    assert.deepEqual(starts, ['05:00', '14:00', null]);
  });
});

describe('filling a week', () => {
  test('skips days with an entry, a holiday, leave or sickness, and days off', () => {
    const week = plannedWeek({
      holidays: { '2027-01-12': { part: 'full' } },
      records: [booked('sick', '2027-01-13'), booked('annual', '2027-01-14')],
    });
    const added = fillEmptyDays(week, [...EARLY, shift('2027-01-11', '15:00', '16:00')]);
    assert.deepEqual(
      added.map(entry => formatEntry(entry, FRIDAY)),
      ['Fri 15 Jan, 04:00 – 12:30'],
    );
  });

  test('skips a day that the night shift before it reaches into', () => {
    const added = fillEmptyDays(plannedWeek(), [...EARLY, shift('2027-01-10', '22:00', '06:00')]);
    assert.equal(added[0].date, '2027-01-12');
  });
});

describe('a night shift typed in under today’s date', () => {
  const tonight = shift(FRIDAY, '22:00', '06:00');
  const doubtedAt = (time, known = []) => mayMeanLastNight(tonight, { date: FRIDAY, time }, known);

  test('may be last night’s until it begins', () => {
    assert.deepEqual([doubtedAt('06:10'), doubtedAt('22:00')], [true, false]);
  });

  test('is not last night’s when that one is logged', () => {
    assert.equal(doubtedAt('06:10', [shift('2027-01-14', '22:00', '06:00')]), false);
  });
});
