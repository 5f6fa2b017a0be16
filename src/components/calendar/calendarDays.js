import { groupBy } from '@awaybook/rules/lists';

/** "Annual leave", or "Annual leave, morning" for half a day. */
export const withPart = (label, part) => (part === 'full' ? label : `${label}, ${part}`);

export const keyOfItem = ({ memberId, part }) => `${memberId}:${part}`;

/** Those who are away come before those working at home. */
const awayFirst = items => [
  ...items.filter(item => !item.working),
  ...items.filter(item => item.working),
];

/** Turns the server's answer into `date => ({ date, items, holiday })`. */
export function daysOf({ items, holidays }) {
  const byDate = groupBy(awayFirst(items), item => item.date);
  return date => ({
    date,
    items: byDate.get(date) ?? [],
    holiday: holidays.find(holiday => holiday.date === date),
  });
}
