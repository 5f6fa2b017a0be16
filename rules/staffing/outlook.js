// How a team stands on the dates of one request: who else is out, and when too few are left.
//
// A colleague is { id, name, schedule, records }, and each record (see ../coverage.js) is leave or
// sickness with its `type`. Home days are work, so they have no place here.
import { countedDays, coversHalf, touches, workingHalvesOf } from '../coverage.js';
import { distinct } from '../lists.js';
import { appearanceOf } from '../privacy.js';
import { workingMinutesOn } from '../schedule.js';

export const ALL_CLEAR = { overlaps: [], shortDates: [], tightDates: [] };

const NOT_WORKING = 'notWorking';
const PRESENT = 'present';

/** For each of the halves: the record that keeps the colleague away, or why there is none. */
function whereaboutsOf({ schedule, records }, halves, range) {
  const approved = countedDays(schedule, records, range);
  const waiting = records.filter(record => record.status === 'pending');
  return halves.map(({ date, half }) => {
    if (!workingMinutesOn(schedule, date)[half]) return NOT_WORKING;
    return (
      approved.get(date)?.[half] ??
      waiting.find(record => coversHalf(record, date, half, range.today)) ??
      PRESENT
    );
  });
}

// Stretches are cut by how they appear and not by record, so that nothing shows where one private
// record ends and the next begins.
function stretchesAway({ id: memberId, name }, whereabouts, halves) {
  const stretches = [];
  let open = null;
  whereabouts.forEach((record, index) => {
    if (record === PRESENT) open = null;
    if (!record.type) return;
    const { date } = halves[index];
    const { label, color, leaveTypeId } = appearanceOf(record.type, false);
    const pending = record.status === 'pending';
    if (!open || open.leaveTypeId !== leaveTypeId || open.pending !== pending) {
      open = { memberId, name, label, color, leaveTypeId, pending, startDate: date, days: 0 };
      stretches.push(open);
    }
    open.endDate = date;
    open.days += 0.5;
  });
  return stretches;
}

/**
 * `overlaps` are the colleagues' absences within the working halves of the request. `shortDates`
 * are those on which it leaves fewer than `minPresent` at work for some half; `tightDates` become
 * so only if the colleagues' waiting requests are approved as well.
 */
export function outlookOf(request, { schedule, colleagues, minPresent, today }) {
  const halves = workingHalvesOf(schedule, request, { today });
  if (halves.length === 0) return ALL_CLEAR;

  const range = { today, from: halves[0].date, to: halves.at(-1).date };
  const needed = request.kind === 'wfh' ? 0 : minPresent ?? 0;
  const counted = colleagues.filter(
    ({ records }) => needed > 0 || records.some(record => touches(record, range)),
  );
  const team = counted.map(colleague => whereaboutsOf(colleague, halves, range));
  const datesShortOf = isThere =>
    distinct(
      halves
        .filter((_half, index) => team.filter(each => isThere(each[index])).length < needed)
        .map(({ date }) => date),
    );
  const shortDates = datesShortOf(where => where === PRESENT || where.status === 'pending');
  const short = new Set(shortDates);

  return {
    overlaps: counted.flatMap((each, index) => stretchesAway(each, team[index], halves)),
    shortDates,
    tightDates: datesShortOf(where => where === PRESENT).filter(date => !short.has(date)),
  };
}
