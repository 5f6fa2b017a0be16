import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hasWaitedTooLong } from '@awaybook/rules/notices/reminders';
import { outlookOf } from '@awaybook/rules/staffing/outlook';
import { placeOn } from '@awaybook/rules/staffing/presence';
import { shortageWarning } from '@awaybook/rules/staffing/wording';
import { booked, ledgerWith } from '../support/ledgers.js';

const [MON, TUE, WED, THU, FRI, SAT] = [1, 2, 3, 4, 5, 6].map(day => `2027-03-0${day}`);

function colleague(records, details) {
  const { schedule, types } = ledgerWith(details);
  const withType = record => ({ ...record, type: types.find(t => t.id === record.leaveTypeId) });
  return { id: 'cleo', name: 'Cleo', schedule, records: records.map(withType) };
}

/** Someone asks for Monday to Friday, in a team of two that needs one at work. */
const weekBeside = (other, fields) =>
  outlookOf(booked(MON, FRI, fields), {
    schedule: ledgerWith().schedule,
    colleagues: [other],
    minPresent: 1,
    today: TUE,
  });

test('half a day with too few at work makes the date short', () => {
  const { shortDates, overlaps } = weekBeside(colleague([booked(WED, WED, { startHalf: true })]));
  assert.deepEqual([shortDates, overlaps[0].days], [[WED], 0.5]);
});

test('a morning off beside an afternoon off is neither an overlap nor a shortage', () => {
  const outlook = weekBeside(colleague([booked(FRI, FRI, { startHalf: true })]), { endHalf: true });
  assert.deepEqual(outlook, { overlaps: [], shortDates: [], tightDates: [] });
});

test('a colleague’s holiday or leaving date leaves the team short, but is no absence', () => {
  const outlook = weekBeside(colleague([], { holidays: [MON], member: { endDate: THU } }));
  assert.deepEqual([outlook.shortDates, outlook.overlaps], [[MON, FRI], []]);
});

test('a colleague’s waiting request only makes the dates tight', () => {
  const outlook = weekBeside(colleague([booked(MON), booked(THU, FRI, { status: 'pending' })]));
  assert.deepEqual([outlook.shortDates, outlook.tightDates], [[MON], [THU, FRI]]);
});

test('asking for home days never leaves the team short', () => {
  assert.deepEqual(weekBeside(colleague([booked(MON)]), { leaveTypeId: 'home' }).shortDates, []);
});

test('open sickness, private leave and a run of both look exactly alike', () => {
  const unpaid = (from, to) => booked(from, to, { leaveTypeId: 'unpaid' });
  const sickFrom = date => booked(date, null, { leaveTypeId: 'sick' });
  const expected = weekBeside(colleague([unpaid(MON, TUE)]));
  assert.deepEqual(weekBeside(colleague([sickFrom(MON)])), expected);
  assert.deepEqual(weekBeside(colleague([unpaid(MON), sickFrom(TUE)])), expected);
});

test('the warning names the team, its number and the dates', () => {
  const outlook = { team: 'Ovens', minPresent: 2, shortDates: [MON, TUE, FRI], tightDates: [] };
  assert.equal(
    shortageWarning(outlook, MON).message,
    'Ovens needs at least 2 people at work. ' +
      'This leaves too few on Mon 1 Mar – Tue 2 Mar and Fri 5 Mar.',
  );
});

test('logged hours say where someone is, unless they are away for some of the day', () => {
  const placeOf = (date, records, loggedAt) =>
    placeOn(date, { ...colleague(records), loggedAt }).place;
  const homeDay = booked(MON, MON, { leaveTypeId: 'home' });
  assert.equal(placeOf(MON, [homeDay]), 'home');
  assert.equal(placeOf(MON, [homeDay], 'office'), 'in');
  assert.equal(placeOf(SAT, []), 'off');
  assert.equal(placeOf(SAT, [], 'home'), 'home');
  assert.equal(placeOf(MON, [booked(MON, MON, { startHalf: true })], 'office'), 'away');
});

test('weekends and holidays do not count towards the wait for a reminder', () => {
  const daysUntilDue = (sentOn, holidays) =>
    [1, 2, 3, 4].find(wholeDaysAgo =>
      hasWaitedTooLong(ledgerWith({ holidays }).schedule, { sentOn, wholeDaysAgo }),
    );
  assert.deepEqual([daysUntilDue(MON), daysUntilDue(MON, [TUE]), daysUntilDue(FRI)], [2, 3, 4]);
});
