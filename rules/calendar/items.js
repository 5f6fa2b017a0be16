import { countedDays } from '../coverage.js';
import { eachDate } from '../dates.js';
import { appearanceOf } from '../privacy.js';

/**
 * What the calendar shows a viewer: an item for each person and date or half, by date and then in
 * the order of `people`, who are [{ id, name, schedule, records }]. `when` is { from, to, today }.
 */
export function calendarItems({ people, types, viewerId }, when) {
  const looksOf = isOwn => new Map(types.map(type => [type.id, appearanceOf(type, isOwn)]));
  const [ownLooks, othersLooks] = [looksOf(true), looksOf(false)];
  const byDate = new Map(eachDate(when.from, when.to).map(date => [date, []]));

  for (const { id: memberId, name, schedule, records } of people) {
    const looks = memberId === viewerId ? ownLooks : othersLooks;
    const add = (date, part, { label, color, leaveTypeId, working }) =>
      byDate.get(date).push({ memberId, name, date, part, label, color, leaveTypeId, working });

    for (const day of countedDays(schedule, records, when).values()) {
      // Halves are joined after masking, or two "Absent" halves would betray two private types.
      const morning = looks.get(day.morning?.leaveTypeId);
      const afternoon = looks.get(day.afternoon?.leaveTypeId);
      if (morning) add(day.date, morning === afternoon ? 'full' : 'morning', morning);
      if (afternoon && afternoon !== morning) add(day.date, 'afternoon', afternoon);
    }
  }
  return [].concat(...byDate.values());
}
