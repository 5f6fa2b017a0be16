import {
  asHeld,
  countedDays,
  isApproved,
  isLive,
  lastDateOf,
  touches,
  workingHalvesOf,
} from '../coverage.js';
import { earlier, later } from '../dates.js';

// A waiting record takes nothing from an approved one, and from a waiting one only of its kind.
const mayTakeFrom = (record, other) =>
  other !== record && (isApproved(other) || (!isApproved(record) && other.kind === record.kind));

function halvesCountedAs(record, schedule, records, { from, to, today }) {
  const when = {
    today,
    from: later(from, record.startDate),
    to: earlier(to, lastDateOf(record, today)),
  };
  const halves = workingHalvesOf(schedule, record, when);
  const rivals = records.filter(other => touches(other, when) && mayTakeFrom(record, other));
  if (rivals.length === 0) return halves;

  const held = asHeld(record);
  const days = countedDays(schedule, [...rivals.map(asHeld), held], when);
  return halves.filter(({ date, half }) => days.get(date)[half] === held);
}

/**
 * What the member's records of these types take from a balance within a range:
 * [{ record, waiting, halves: [{ date, half, minutes }] }]. A half that counts as another record,
 * such as sickness whose days were given back, is not charged, and no half is charged twice.
 */
export function bookingsOf({ schedule, records, today }, types, { from, to }) {
  const when = { today, from, to };
  const inRange = records.filter(record => touches(record, when) && isLive(record));
  return inRange
    .filter(record => types.some(type => type.id === record.leaveTypeId))
    .map(record => ({
      record,
      waiting: !isApproved(record),
      halves: halvesCountedAs(record, schedule, inRange, when),
    }))
    .filter(booking => booking.halves.length > 0);
}
