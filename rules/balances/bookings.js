import { countedDays, isApproved, isLive, lastDateOf, workingHalvesOf } from '../coverage.js';
import { earlier, later } from '../dates.js';

const touches = (record, { from, to, today }) =>
  (!to || record.startDate <= to) && lastDateOf(record, today) >= from;

/** A waiting record holds what it would count as. It comes last, so shared halves stay approved. */
function halvesCountedAs(record, schedule, approved, { from, to, today }) {
  const when = {
    today,
    from: later(from, record.startDate),
    to: earlier(to, lastDateOf(record, today)),
  };
  const halves = workingHalvesOf(schedule, record, when);
  const rivals = approved.filter(other => other !== record && touches(other, when));
  if (rivals.length === 0) return halves;

  const asApproved = { ...record, status: 'approved' };
  const days = countedDays(schedule, [...rivals, asApproved], when);
  return halves.filter(({ date, half }) => days.get(date)[half] === asApproved);
}

/**
 * What the member's records of these types take from a balance within a range:
 * [{ record, waiting, halves: [{ date, half, minutes }] }]. A half that counts as another record,
 * such as sickness whose days were given back, is not charged, and no half is charged twice.
 */
export function bookingsOf({ schedule, records, today }, types, { from, to }) {
  const when = { today, from, to };
  const inRange = records.filter(record => touches(record, when) && isLive(record));
  const approved = inRange.filter(isApproved);
  return inRange
    .filter(record => types.some(type => type.id === record.leaveTypeId))
    .map(record => ({
      record,
      waiting: !isApproved(record),
      halves: halvesCountedAs(record, schedule, approved, when),
    }))
    .filter(booking => booking.halves.length > 0);
}
