// Where one member is today, as My team shows it.
import { countedDays, lastDateOf } from '../coverage.js';
import { appearanceOf } from '../privacy.js';
import { HALVES, holidayOn, isEmployedOn, workingMinutesOn } from '../schedule.js';

export const PLACES = ['in', 'home', 'away', 'off'];

/**
 * `place` is one of PLACES. Half a day's absence counts as away; otherwise the location of the
 * hours logged last, `loggedAt`, goes before what was planned. An absence comes with its `record`
 * and the `part` of the working day that it takes.
 */
export function placeOn(date, { schedule, records = [], loggedAt }) {
  const minutes = workingMinutesOn(schedule, date);
  const working = HALVES.filter(half => minutes[half]);
  const day = countedDays(schedule, records, { today: date, from: date, to: date }).get(date);

  const away = working.filter(half => day?.[half] && day[half].kind !== 'wfh');
  if (away.length > 0) {
    const part = away.length === working.length ? 'full' : away[0];
    return { place: 'away', part, record: day[away.at(-1)] };
  }
  if (loggedAt) return { place: loggedAt === 'home' ? 'home' : 'in' };
  if (working.length === 0) return { place: 'off' };
  return { place: day ? 'home' : 'in' };
}

/** The same, fit to send: an absence is masked, and a day off says why where it can. */
export function presenceOn(date, member, typesById) {
  const { place, part, record } = placeOn(date, member);
  const { schedule } = member;
  if (place === 'away') {
    const { label, color } = appearanceOf(typesById.get(record.leaveTypeId), false);
    return { place, part, label, color, until: lastDateOf(record, date) };
  }
  if (place !== 'off') return { place };
  return isEmployedOn(schedule, date)
    ? { place, holiday: holidayOn(schedule, date)?.name }
    : { place, startDate: schedule.startDate };
}
