import {
  addDays,
  dateOf,
  firstOfMonth,
  isoWeekOf,
  lastOfMonth,
  weekRange,
  yearOf,
} from '@awaybook/rules/dates';

/** The ranges that a report offers, the usual one first. */
export function periodsAround(today) {
  const month = shift => ({ from: firstOfMonth(today, shift), to: lastOfMonth(today, shift) });
  const week = shift => weekRange(isoWeekOf(addDays(today, shift * 7)));
  const year = number => ({ from: dateOf(number, 1, 1), to: dateOf(number, 12, 31) });
  return [
    { label: 'This month', ...month(0) },
    { label: 'Last month', ...month(-1) },
    { label: 'This week', ...week(0) },
    { label: 'Last week', ...week(-1) },
    { label: 'This year', ...year(yearOf(today)) },
    { label: 'Last year', ...year(yearOf(today) - 1) },
  ];
}
