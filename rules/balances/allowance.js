// What a member is granted for one leave year.
import { sumOf, toHundredths } from '../amounts.js';
import { countDates, firstOfMonth, later, monthOf, yearOf } from '../dates.js';
import { employedWithin } from '../schedule.js';
import { inForce, policyFor } from './policies.js';

/** The employment that allowances go by. A leaving date shortens it; being deactivated does not. */
export const employmentOf = ({ member: { startDate, endDate }, schedule }) => ({
  startDate,
  endDate,
  gaps: schedule.gaps?.filter(gap => gap.afterLeaving),
});

const monthsTouched = ({ from, to }) =>
  (yearOf(to) - yearOf(from)) * 12 + monthOf(to) - monthOf(from) + 1;

/** Leavers get their share of the year's days, and joiners of its months. Null is a full year. */
function shareOf(range, stretches, endDate) {
  const [first] = stretches;
  if (!first) return { count: 0, of: 12, unit: 'month' };
  if (first.from === range.from && first.to === range.to) return null;
  if (first.to < range.to || endDate === range.to) {
    const count = sumOf(stretches, ({ from, to }) => countDates(from, to));
    return { count, of: countDates(range.from, range.to), unit: 'day' };
  }
  return { count: monthsTouched(first), of: 12, unit: 'month' };
}

const ROUNDING_STEPS = { month: 50, day: 10 };

// In whole hundredths, so that a share which comes out exactly is never rounded up a step.
function roundedUpShare(days, { count, of }, step) {
  const steps = Math.ceil((Math.round(days * 100) * count) / (of * step));
  return (steps * step) / 100;
}

/**
 * A full year's days: the member's own figure where they have one, else the type's. `planned` are
 * their own figures for later years.
 */
export function fullAllowanceOf(allowances, type, year) {
  const ofType = allowances.filter(row => row.leaveTypeId === type.id);
  const own = inForce(ofType, year)?.days ?? null;
  return {
    fullDays: own ?? policyFor(type, year).yearlyAllowanceDays,
    personal: own !== null,
    planned: ofType.filter(row => row.fromYear > year),
  };
}

/** The `days` after pro-rata and the date `from` which they count. `basis` adds the `share` to the above. */
export function grantFor(ledger, type, year, range) {
  const { fullDays, personal, planned } = fullAllowanceOf(ledger.allowances, type, year);
  const stretches = employedWithin(employmentOf(ledger), range);
  const share = shareOf(range, stretches, ledger.member.endDate);
  const days = share
    ? Math.min(fullDays, roundedUpShare(fullDays, share, ROUNDING_STEPS[share.unit]))
    : fullDays;
  const { from } = stretches[0] ?? range;
  return { days, from, basis: { fullDays, personal, planned, share } };
}

/** Monthly accrual: [{ date, amount }], in equal parts that add up to the days exactly. */
export function monthlyReleases(ledger, days, range) {
  if (days === 0) return [];
  const firstDaysIn = stretch =>
    Array.from({ length: monthsTouched(stretch) }, (_, index) =>
      later(stretch.from, firstOfMonth(stretch.from, index)),
    );
  const dates = employedWithin(employmentOf(ledger), range)
    .flatMap(firstDaysIn)
    .filter((date, index, all) => index === 0 || monthOf(date) !== monthOf(all[index - 1]));
  const releasedAfter = count => toHundredths((days * count) / dates.length);
  return dates.map((date, index) => ({
    date,
    amount: toHundredths(releasedAfter(index + 1) - releasedAfter(index)),
  }));
}
