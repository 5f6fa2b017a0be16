// Which halves a record covers, and which record a half counts as.
//
// A record is a request with its type's kind: { id, kind, status, startDate, endDate,
// expectedEndDate, startHalf, endHalf, givenBack }. `givenBack` lists the keys of the halves that
// a sick record has taken over from leave.
import { earlier, later, nextDay } from './dates.js';
import { HALVES, workingMinutesOn } from './schedule.js';

export const APPROVED_STATUSES = ['approved', 'cancel_requested'];

/** A cancellation that is still undecided leaves the record approved. */
export const isApproved = record => APPROVED_STATUSES.includes(record.status);

/** Whether the record holds its dates: waiting or approved. */
export const isLive = record => record.status === 'pending' || isApproved(record);

export const halfKey = (date, half) => `${date}:${half}`;

/** Open sickness runs through its expected end, else through today, and at least its first day. */
export const lastDateOf = (record, today) =>
  record.endDate ?? record.expectedEndDate ?? later(record.startDate, today);

/** Whether the record has a date in the range, which may have no end. */
export const touches = (record, { from, to, today }) =>
  (!to || record.startDate <= to) && lastDateOf(record, today) >= from;

// `endHalf` belongs to a stated end, never to the moving end of open sickness.
const skipsHalf = (record, date, half) =>
  half === 'morning'
    ? record.startHalf && date === record.startDate
    : record.endHalf && date === (record.endDate ?? record.expectedEndDate);

/** Whether the record spans the half, working or not. */
export const coversHalf = (record, date, half, today) =>
  record.startDate <= date && date <= lastDateOf(record, today) && !skipsHalf(record, date, half);

function visitWorkingHalves(schedule, record, { today, from, to }, visit) {
  const last = earlier(lastDateOf(record, today), to);
  for (let date = later(record.startDate, from); date <= last; date = nextDay(date)) {
    const minutes = workingMinutesOn(schedule, date);
    for (const half of HALVES) {
      if (minutes[half] && !skipsHalf(record, date, half)) visit(date, half, minutes[half]);
    }
  }
}

/**
 * The working halves that a record covers, in order: [{ date, half, minutes }].
 * `when` is { today, from?, to? }.
 */
export function workingHalvesOf(schedule, record, when) {
  const halves = [];
  visitWorkingHalves(schedule, record, when, (date, half, minutes) =>
    halves.push({ date, half, minutes }),
  );
  return halves;
}

/** What a record costs: 0.5 for each working half. */
export const daysOf = (schedule, record, today) =>
  workingHalvesOf(schedule, record, { today }).length / 2;

const PRECEDENCE = { givenBack: 0, leave: 1, sick: 2, wfh: 3 };

const precedenceOf = (record, date, half) =>
  PRECEDENCE[record.givenBack?.includes(halfKey(date, half)) ? 'givenBack' : record.kind];

/**
 * Records of one kind share a half when dates are being changed, or when a day off between them
 * becomes a working day. Then the approved one counts, and of equals the one that starts first.
 */
function outranks(record, rival, date, half) {
  const lead = precedenceOf(rival, date, half) - precedenceOf(record, date, half);
  if (lead !== 0) return lead > 0;
  if (record.waiting !== rival.waiting) return !record.waiting;
  return record.startDate + record.id < rival.startDate + rival.id;
}

/** A waiting record holds the halves that it would count as. This lets countedDays count them. */
export const asHeld = record =>
  isApproved(record) ? record : { ...record, status: 'approved', waiting: true };

/**
 * For one member's records, the one approved record that each working half counts as:
 * Map(date → { date, morning, afternoon }), in no set order, with null for a half that none covers.
 * `when` is { today, from?, to? }.
 */
export function countedDays(schedule, records, when) {
  const days = new Map();
  for (const record of records) {
    if (!isApproved(record)) continue;
    visitWorkingHalves(schedule, record, when, (date, half) => {
      let day = days.get(date);
      if (!day) days.set(date, (day = { date, morning: null, afternoon: null }));
      const rival = day[half];
      if (!rival || outranks(record, rival, date, half)) day[half] = record;
    });
  }
  return days;
}
