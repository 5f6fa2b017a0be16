import { groupBy } from '@awaybook/rules/lists';
import { initials } from '../../utils/initials';
import { putFirst } from '../../utils/putFirst';

export const calendarsOf = holidays => holidays.map(holiday => holiday.calendar).join(', ');

export const keyOfItem = ({ memberId, part }) => `${memberId}:${part}`;

/**
 * `item => letters` that tell its type without colour. The commonest type goes without, which leaves
 * most chips to the name, and a home day has its own shape.
 */
export function typeMarks(items) {
  const absences = groupBy(
    items.filter(item => !item.working),
    item => item.label,
  );
  const [commonest] = [...absences.keys()].sort(
    (a, b) => absences.get(b).length - absences.get(a).length,
  );
  return ({ label, working }) => (working || label === commonest ? null : initials(label));
}

/** Turns the server's answer into `date => ({ date, items, holiday })`. */
export function daysOf({ items, holidays }) {
  const markOf = typeMarks(items);
  const marked = items.map(item => ({ ...item, mark: markOf(item) }));
  const byDate = groupBy(
    putFirst(marked, item => !item.working),
    item => item.date,
  );
  return date => ({
    date,
    items: byDate.get(date) ?? [],
    holiday: holidays.find(holiday => holiday.date === date),
  });
}
