// What is expected of a member on each date, before any hours are logged.
import { sumOf } from '../amounts.js';
import { usesTimeBank } from '../balances/leaveTypes.js';
import { asHeld, countedDays } from '../coverage.js';
import { eachDate, weekdayOf } from '../dates.js';
import { distinct } from '../lists.js';
import { appearanceOf } from '../privacy.js';
import { HALVES, holidayOn, partOf, patternOn, workingMinutesOn, workWeekOn } from '../schedule.js';

// Waiting lieu is already taken from the time bank, so it lowers the target as approved leave does.
const withLieuHeld = (records, types) =>
  records.map(record =>
    record.status === 'pending' && usesTimeBank(types.get(record.leaveTypeId))
      ? asHeld(record)
      : record,
  );

/** Halves that look alike to the viewer are one booking, so that their shape gives nothing away. */
function bookingsOf(counted, types, masked) {
  const [morning, afternoon] = HALVES.map(half => {
    const record = counted[half];
    if (!record) return undefined;
    const { label, color, working, leaveTypeId } = appearanceOf(
      types.get(record.leaveTypeId),
      !masked,
    );
    return { label, color, working, waiting: Boolean(record.waiting && leaveTypeId) };
  });
  const alike = morning?.label === afternoon?.label && morning?.waiting === afternoon?.waiting;
  const later = alike ? morning : afternoon;
  return distinct([morning, later].filter(Boolean)).map(booking => ({
    ...booking,
    part: partOf(booking === morning, booking === later),
  }));
}

/**
 * The plan for each date from `from` through `to`. `types` maps ids to leave types, and `masked`
 * makes the private ones read "Absent".
 *
 *   dailyMinutes     the organization's, above which time is overtime
 *   patternMinutes   what the member usually works on that weekday
 *   dueMinutes, duePart   the working halves that leave does not cover
 *   excused          sickness lowers the target to the time worked
 *   holiday          { name, part } or null
 *   bookings         [{ part, label, color, working, waiting }]
 */
export function planDays({ schedule, records, types }, { from, to, today, masked = false }) {
  const countedByDate = countedDays(schedule, withLieuHeld(records, types), { from, to, today });
  return eachDate(from, to).map(date => {
    const working = workingMinutesOn(schedule, date);
    const counted = countedByDate.get(date) ?? {};
    const due = HALVES.filter(half => working[half] && counted[half]?.kind !== 'leave');
    const usual = patternOn(schedule, date).find(day => day.weekday === weekdayOf(date));
    return {
      date,
      dailyMinutes: workWeekOn(schedule, date).dailyMinutes,
      patternMinutes: usual?.minutes ?? 0,
      dueMinutes: sumOf(due, half => working[half]),
      duePart: partOf(due.includes('morning'), due.includes('afternoon')),
      excused: HALVES.some(half => counted[half]?.kind === 'sick'),
      holiday: holidayOn(schedule, date) ?? null,
      bookings: bookingsOf(counted, types, masked),
    };
  });
}

export const targetOf = ({ dueMinutes, excused }, workedMinutes) =>
  excused ? Math.min(dueMinutes, workedMinutes) : dueMinutes;

/** The target of some planned days, given the minutes worked by date. */
export const targetOfDays = (days, workedByDate) =>
  sumOf(days, day => targetOf(day, workedByDate?.[day.date] ?? 0));
