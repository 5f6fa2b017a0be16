import assert from 'node:assert/strict';
import { test } from 'node:test';
import { giveBackDueOn, giveBackHalves } from '@awaybook/rules/requests/giveBack';
import { findOverlap } from '@awaybook/rules/requests/overlap';
import { actionsOn } from '@awaybook/rules/requests/states';
import { describeDates, describeHalves } from '@awaybook/rules/requests/wording';

const today = '2027-08-02';
const schedule = {
  workWeeks: [{ workDays: [1, 2, 3, 4, 5], dailyMinutes: 480 }],
  patterns: [],
  calendars: [],
};

const august = day => day && `2027-08-${String(day).padStart(2, '0')}`;

/** An approved record on days of August 2027, whose 2nd is a Monday. */
const record = (kind, first, last, fields) => ({
  id: Symbol(kind),
  kind,
  status: 'approved',
  startDate: august(first),
  endDate: august(last),
  ...fields,
});

const overlapDate = (existing, request, held) =>
  findOverlap({ schedule, records: [existing] }, request, { held, today })?.date;

test('leave gives way to leave and sickness, a home day to anything, sickness only to sickness', () => {
  const kinds = ['leave', 'sick', 'wfh'];
  const blockersOf = kind =>
    kinds.filter(other => overlapDate(record(other, 3, 3), record(kind, 2, 4)));
  assert.deepEqual(kinds.map(blockersOf), [['leave', 'sick'], ['sick'], kinds]);
});

test('only waiting and approved records are in the way', () => {
  const blocking = ['pending', 'approved', 'cancel_requested', 'rejected', 'cancelled'].filter(
    status => overlapDate(record('leave', 3, 3, { status }), record('leave', 3, 3)),
  );
  assert.deepEqual(blocking, ['pending', 'approved', 'cancel_requested']);
});

test('leave that ends at midday meets leave that starts at midday without overlapping', () => {
  const untilMidday = record('leave', 2, 4, { endHalf: true });
  assert.equal(overlapDate(untilMidday, record('leave', 4, 6, { startHalf: true })), undefined);
  assert.equal(overlapDate(untilMidday, record('leave', 4, 6)), august(4));
});

test('two leaves may share a weekend, and two sick reports may not', () => {
  assert.equal(overlapDate(record('leave', 2, 8), record('leave', 7, 13)), undefined);
  assert.equal(overlapDate(record('sick', 2, 8), record('sick', 7, 13)), august(7));
});

test('new dates are judged only on the halves that the old ones did not hold', () => {
  const [old, sickness] = [record('leave', 2, 4), record('sick', 4, 5)];
  assert.equal(overlapDate(sickness, record('leave', 3, 4), old), undefined);
  assert.equal(overlapDate(sickness, record('leave', 3, 6), old), august(5));
});

test('only working halves of approved leave can be given back', () => {
  const records = [
    record('wfh', 2, 3),
    record('leave', 4, 5, { status: 'pending' }),
    record('leave', 6, 10, { status: 'cancel_requested', startHalf: true }),
  ];
  assert.deepEqual(
    giveBackHalves(schedule, record('sick', 2, 9, { endHalf: true }), records, today),
    ['2027-08-06:afternoon', '2027-08-09:morning'],
  );
});

test('a give-back is due at once for known dates, and for open sickness when it gets there', () => {
  const dueOn = sickness => giveBackDueOn(schedule, sickness, [record('leave', 14, 20)], today);
  const firstDay = ['2027-08-16:morning', '2027-08-16:afternoon'];
  assert.equal(dueOn(record('sick', 2, null, { expectedEndDate: august(16) })), today);
  assert.equal(dueOn(record('sick', 2, null, { expectedEndDate: august(13) })), null);
  assert.equal(dueOn(record('sick', 2, null)), august(16));
  assert.equal(dueOn(record('sick', 2, null, { keptAsLeave: firstDay })), august(17));
  assert.equal(dueOn(record('sick', 2, null, { status: 'cancelled' })), null);
  assert.equal(dueOn(record('sick', 1, 16, { giveBackDueOn: august(1) })), august(1));
});

test('the owner is offered what the state allows, and a deputy only the review', () => {
  const offered = (kind, last, fields) =>
    actionsOn(record(kind, 2, last, fields), { mayAct: true });
  assert.deepEqual(offered('leave', 3, { status: 'pending' }), ['cancel', 'delete']);
  assert.deepEqual(offered('leave', 3), ['changeDates', 'cancel']);
  assert.deepEqual(offered('leave', 3, { replacedBy: {} }), ['cancel']);
  assert.deepEqual(offered('leave', 3, { status: 'cancel_requested' }), ['withdraw']);
  assert.deepEqual(offered('wfh', 3, { status: 'cancelled' }), ['askAgain']);
  assert.deepEqual(offered('sick', null), ['recover', 'extend', 'cancel']);
  assert.deepEqual(offered('sick', 3), ['recover', 'cancel']);
  assert.deepEqual(actionsOn(record('leave', 2, 3, { status: 'pending' }), { mayDecide: true }), [
    'review',
  ]);
});

test('dates read with their half days, and with the year only when it is another', () => {
  const inWords = (first, last, fields) =>
    describeDates(record('leave', first, last, fields), today);
  assert.equal(inWords(2, 2, { endHalf: true }), 'Mon 2 Aug, morning');
  assert.equal(
    inWords(2, 4, { startHalf: true, endHalf: true }),
    'Mon 2 Aug (afternoon) – Wed 4 Aug (morning)',
  );
  assert.equal(inWords(2, null), 'From Mon 2 Aug');
  assert.equal(
    inWords(2, null, { expectedEndDate: '2028-01-03' }),
    'Mon 2 Aug 2027 – Mon 3 Jan 2028',
  );
});

test('halves read as their unbroken stretches', () => {
  const keys = ['05:afternoon', '06:morning', '06:afternoon', '09:morning', '10:morning'];
  assert.equal(
    describeHalves(
      keys.map(key => `2027-08-${key}`),
      today,
    ),
    'Thu 5 Aug (afternoon) – Fri 6 Aug; Mon 9 Aug, morning; Tue 10 Aug, morning',
  );
});
