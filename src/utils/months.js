import { addDays, lastOfMonth, mondayOf } from '@awaybook/rules/dates';

/** `YYYY-MM`, which is how a month grid names its month. */
export const yearMonthOf = date => date.slice(0, 7);

/** The whole weeks that a month's grid shows. */
export function gridRange(month) {
  const first = `${month}-01`;
  return { from: mondayOf(first), to: addDays(mondayOf(lastOfMonth(first)), 6) };
}
