// What a member is granted for one leave year.
import { toHundredths } from '../amounts.js';
import { countDates, earlier, firstOfMonth, later, monthOf, yearOf } from '../dates.js';
import { inForce, policyFor } from './policies.js';

const monthsTouched = ({ from, to }) =>
  (yearOf(to) - yearOf(from)) * 12 + monthOf(to) - monthOf(from) + 1;

const employedWithin = (range, { startDate, endDate }) => ({
  from: later(range.from, startDate),
  to: earlier(range.to, endDate),
});

/** Leavers get their share of the year's days, and joiners of its months. Null is a full year. */
function shareOf(range, member) {
  const employed = employedWithin(range, member);
  if (employed.from === range.from && employed.to === range.to) return null;
  if (employed.to < employed.from) return { count: 0, of: 12, unit: 'month' };
  if (member.endDate && member.endDate <= range.to) {
    const count = countDates(employed.from, employed.to);
    return { count, of: countDates(range.from, range.to), unit: 'day' };
  }
  return { count: monthsTouched(employed), of: 12, unit: 'month' };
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

/** Adds { days, share, from } to that, where `days` is `fullDays` after pro-rata. */
export function grantFor({ member, allowances }, type, year, range) {
  const { fullDays, personal, planned } = fullAllowanceOf(allowances, type, year);
  const share = shareOf(range, member);
  const days = share
    ? Math.min(fullDays, roundedUpShare(fullDays, share, ROUNDING_STEPS[share.unit]))
    : fullDays;
  const from = share?.count ? later(range.from, member.startDate) : range.from;
  return { days, from, fullDays, personal, planned, share };
}

/** Monthly accrual: [{ date, amount }], in equal parts that add up to the days exactly. */
export function monthlyReleases(days, range, member) {
  if (days === 0) return [];
  const employed = employedWithin(range, member);
  const months = monthsTouched(employed);
  const releasedAfter = count => toHundredths((days * count) / months);
  return Array.from({ length: months }, (_, index) => ({
    date: later(employed.from, firstOfMonth(employed.from, index)),
    amount: toHundredths(releasedAfter(index + 1) - releasedAfter(index)),
  }));
}
