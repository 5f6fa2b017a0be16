import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { minutesOnClock, stopClock, wasLeftRunning } from '@awaybook/rules/hours/clock';
import { measureEntry, refusalOfEntry } from '@awaybook/rules/hours/entries';
import { withOvertime } from '@awaybook/rules/hours/overtime';
import { tallyWeek } from '@awaybook/rules/hours/tally';
import { isWorkedThrough } from '@awaybook/rules/hours/weekStates';
import { formatMinutes } from '@awaybook/rules/hours/wording';
import fc from 'fast-check';
import { minutesIn } from '../../server/entries/zoneMinutes.js';
import { plannedWeek, shift } from '../support/hoursFixtures.js';

const MONDAY = '2027-01-11';
const hoursOf = (entry, minuteAt) => measureEntry(entry, minuteAt).minutes / 60;
const refusalCode = (entry, others = [], minuteAt) => refusalOfEntry(entry, others, minuteAt)?.code;

describe('an entry', () => {
  test('from 22:00 to 06:00 with a 30-minute break is 7.5 hours', () => {
    assert.equal(hoursOf(shift(MONDAY, '22:00', '06:00', { breakMinutes: 30 })), 7.5);
  });

  test('may not end at or before its start, unless it ends the next day', () => {
    for (const end of ['06:00', '22:00']) {
      const sameDay = shift(MONDAY, '22:00', end, { endsNextDay: false });
      assert.equal(refusalCode(sameDay), 'end_not_after_start');
      assert.equal(refusalCode({ ...sameDay, endsNextDay: true }), undefined);
    }
  });

  test('must come to more than 0 and at most 24 hours', () => {
    const hour = breakMinutes => shift(MONDAY, '08:00', '09:00', { breakMinutes });
    assert.equal(refusalCode(hour(59)), undefined);
    assert.equal(refusalCode(hour(60)), 'break_too_long');
    assert.equal(refusalCode({ ...hour(60), endsNextDay: true }), undefined);
    assert.equal(refusalCode({ ...hour(59), endsNextDay: true }), 'entry_too_long');
  });

  test('may touch another but not overlap it, across midnight either', () => {
    const night = [shift(MONDAY, '22:00', '06:00')];
    assert.equal(refusalCode(shift(MONDAY, '14:00', '22:00'), night), undefined);
    assert.equal(refusalCode(shift('2027-01-12', '06:00', '09:00'), night), undefined);
    assert.equal(refusalCode(shift(MONDAY, '14:00', '22:01'), night), 'entries_overlap');
    assert.equal(refusalCode(shift('2027-01-12', '01:00', '02:00'), night), 'entries_overlap');
  });
});

for (const processZone of ['UTC', 'Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland']) {
  describe(`when the clocks change, in a process that runs in ${processZone}`, () => {
    const hoursIn = (zone, ...times) => {
      process.env.TZ = processZone;
      return hoursOf(shift(...times), minutesIn(zone));
    };

    test('a Berlin night lasts 7 hours from 27 March and 9 from 30 October', () => {
      assert.equal(hoursIn('Europe/Berlin', '2027-03-27', '22:00', '06:00'), 7);
      assert.equal(hoursIn('Europe/Berlin', '2027-10-30', '22:00', '06:00'), 9);
      assert.equal(hoursIn('Europe/Berlin', '2027-03-28', '03:00', '11:00'), 8);
    });

    test('a skipped time moves forward an hour', () => {
      assert.equal(hoursIn('Europe/Berlin', '2027-03-28', '02:30', '08:00'), 4.5);
      assert.equal(hoursIn('America/New_York', '2027-03-14', '02:30', '08:00'), 4.5);
    });

    test('a repeated time means the first', () => {
      assert.equal(hoursIn('Europe/Berlin', '2027-10-31', '02:30', '08:00'), 6.5);
      assert.equal(hoursIn('Europe/Berlin', '2027-10-30', '22:00', '02:30'), 4.5);
      assert.equal(hoursIn('America/New_York', '2027-11-07', '01:30', '08:00'), 7.5);
    });
  });
}

describe('on the night that the clocks go forward', () => {
  const berlin = minutesIn('Europe/Berlin');

  test('an entry that would end before its moved start is refused', () => {
    assert.equal(
      refusalCode(shift('2027-03-28', '02:30', '03:15'), [], berlin),
      'skipped_by_clocks',
    );
  });

  test('overlap goes by the moved time', () => {
    const night = shift('2027-03-27', '22:00', '02:30');
    const next = shift('2027-03-28', '03:00', '08:00');
    assert.equal(refusalCode(next, [night], berlin), 'entries_overlap');
  });
});

describe('overtime', () => {
  test('falls on the day’s latest entries: two of 5 hours carry 0 and 2', () => {
    const day = withOvertime(
      [shift(MONDAY, '14:00', '19:00'), shift(MONDAY, '05:00', '10:00')],
      480,
    );
    assert.deepEqual(
      day.map(entry => `${entry.start}: ${entry.overtimeHours}`),
      ['05:00: 0', '14:00: 2'],
    );
  });

  test('adds up to the day’s total above the daily hours, however the day is split', () => {
    const lengths = fc.array(fc.nat(300), { maxLength: 9 });
    const property = fc.property(lengths, fc.integer({ min: 1, max: 720 }), (minutes, daily) => {
      const entries = minutes.map((each, at) => ({
        date: MONDAY,
        start: `0${at}:00`,
        minutes: each,
      }));
      const sum = numbers => numbers.reduce((total, each) => total + each, 0);
      const shares = withOvertime(entries, daily).map(entry => entry.overtimeMinutes);
      assert.equal(sum(shares), Math.max(0, sum(minutes) - daily));
    });
    fc.assert(property, { seed: 2027 });
  });
});

describe('the clock', () => {
  const clock = { ...shift(MONDAY, '22:00', '23:00'), end: null };

  test('stopped after midnight makes a night shift', () => {
    const now = { date: '2027-01-12', time: '06:10' };
    assert.equal(minutesOnClock(clock, now), 490);
    assert.equal(measureEntry(stopClock(clock, now)).minutes, 490);
  });

  test('counts as left running after 13 hours', () => {
    assert.equal(wasLeftRunning(clock, { date: '2027-01-12', time: '11:00' }), false);
    assert.equal(wasLeftRunning(clock, { date: '2027-01-12', time: '11:01' }), true);
  });
});

describe('time in words', () => {
  test('is decimal only for whole and half hours', () => {
    assert.deepEqual([0, 30, 480, 570, -90, 20, 524, -75].map(formatMinutes), [
      '0 h',
      '0.5 h',
      '8 h',
      '9.5 h',
      '−1.5 h',
      '20 min',
      '8 h 44 min',
      '−1 h 15 min',
    ]);
  });

  test('loses no minute on its way through two decimals', () => {
    for (let minute = 1; minute < 60; minute++) {
      if (minute !== 30) assert.equal(formatMinutes(2400 + minute), `40 h ${minute} min`);
    }
  });
});

describe('a week is worked through', () => {
  const on = (today, ...entries) => isWorkedThrough(tallyWeek(plannedWeek(), entries), today);
  const monday = shift(MONDAY, '08:00', '16:00');

  test('once its last working day is logged or over', () => {
    assert.equal(on('2027-01-15', monday), false);
    assert.equal(on('2027-01-15', shift('2027-01-15', '08:00', '16:00')), true);
    assert.equal(on('2027-01-16', monday), true);
  });

  test('but not with no hours, or while the clock runs', () => {
    assert.equal(on('2027-01-16'), false);
    assert.equal(on('2027-01-16', monday, shift('2027-01-15', '22:00', null)), false);
  });
});
