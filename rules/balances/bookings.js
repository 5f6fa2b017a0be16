import { countedDays, isApproved, isLive, lastDateOf } from '../coverage.js';
import { HALVES } from '../schedule.js';

const touches = (record, { from, to }, today) =>
  (!to || record.startDate <= to) && lastDateOf(record, today) >= from;

/**
 * What the member's records of these types take from a balance within a range:
 * [{ record, waiting, halves: [{ date, half }] }]. A half that counts as another record, such as
 * sickness whose days were given back, is not charged, and no half is charged twice.
 */
export function bookingsOf({ schedule, records, today }, types, range) {
  const isOwn = record => types.some(type => type.id === record.leaveTypeId);
  const inRange = records.filter(record => isLive(record) && touches(record, range, today));
  const own = inRange.filter(isOwn);
  if (own.length === 0) return [];

  // Only given-back sickness can take a half from leave, which spares expanding all the rest.
  const matters = record => isOwn(record) || record.givenBack || own[0].kind !== 'leave';
  const approved = inRange.filter(record => isApproved(record) && matters(record));
  // A waiting record holds what it would count as. It comes last, so shared halves stay approved.
  const waiting = own
    .filter(record => !isApproved(record))
    .map(record => ({ ...record, status: 'approved' }));

  const bookings = new Map(
    own.map(record => [record.id, { record, waiting: !isApproved(record), halves: [] }]),
  );
  const days = countedDays(schedule, [...approved, ...waiting], { ...range, today });
  for (const date of [...days.keys()].sort()) {
    for (const half of HALVES) {
      const record = days.get(date)[half];
      if (record) bookings.get(record.id)?.halves.push({ date, half });
    }
  }
  return [...bookings.values()].filter(booking => booking.halves.length > 0);
}
