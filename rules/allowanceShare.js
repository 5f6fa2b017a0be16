// The allowance that matches a work pattern: four days of five earn four fifths. It is only ever
// offered to an admin, since contracts differ.
import { sumOf } from './amounts.js';
import { fullAllowanceOf } from './balances/allowance.js';
import { hasAllowance } from './balances/leaveTypes.js';
import { leaveYearOf, leaveYearRange } from './balances/leaveYears.js';
import { policyFor } from './balances/policies.js';
import { eachDate, later } from './dates.js';
import { isEmployedOn, patternOn, workWeekOn } from './schedule.js';
import { daysAWeek } from './workPatterns.js';

/** The member's days a week over the organization's, averaged over their dates in the range. */
function shareOfFullTime(schedule, { from, to }) {
  const dates = eachDate(from, to);
  const employed = dates.filter(date => isEmployedOn(schedule, date));
  const counted = employed.length > 0 ? employed : dates;
  const shareOn = date =>
    daysAWeek(patternOn(schedule, date)) / workWeekOn(schedule, date).workDays.length;
  return sumOf(counted, shareOn) / counted.length;
}

// The millionth keeps a share that comes out exactly from being rounded up.
const upToHalfDay = days => Math.ceil(days * 2 - 1e-6) / 2 + 0;

function matchYear(ledger, scheduleBefore, type, year) {
  const range = leaveYearRange(year, ledger.startMonth);
  const { fullDays: daysBefore, personal } = fullAllowanceOf(ledger.allowances, type, year);
  const usual = policyFor(type, year).yearlyAllowanceDays;
  const shareBefore = shareOfFullTime(scheduleBefore, range);
  const share = shareOfFullTime(ledger.schedule, range);
  if (share === shareBefore) return { year, daysBefore, days: daysBefore };

  // An allowance of their own that is no share of the usual one, for long service say, is scaled.
  const isSpecial = personal && daysBefore !== upToHalfDay(usual * shareBefore);
  const fullTime = isSpecial ? daysBefore / shareBefore : usual;
  return { year, daysBefore, days: upToHalfDay(fullTime * share) };
}

/**
 * A first pattern may only write down the days that a personal allowance was given for: it reaches
 * back to before the member was added, or the allowance is its share already.
 */
function allowsForPattern(ledger, type, from) {
  const year = leaveYearOf(later(from, ledger.member.addedOn), ledger.startMonth);
  const { fullDays, personal } = fullAllowanceOf(ledger.allowances, type, year);
  const share = shareOfFullTime(ledger.schedule, leaveYearRange(year + 1, ledger.startMonth));
  const matching = upToHalfDay(policyFor(type, year).yearlyAllowanceDays * share);
  return personal && (from < ledger.member.addedOn || fullDays === matching);
}

/** Each allowance runs on from its year, so a year that is like the one before is left out. */
const startsAnew = ({ days, daysBefore }, index, years) =>
  days !== years[index - 1]?.days || daysBefore !== years[index - 1].daysBefore;

/**
 * After a member's pattern has changed from a date on, the allowances that would match it:
 * [{ leaveTypeId, name, years: [{ year, daysBefore, days }] }].
 */
export function matchingAllowances(ledger, scheduleBefore, from) {
  const first = leaveYearOf(from, ledger.startMonth);
  const settled =
    leaveYearOf(later(from, ledger.schedule.patterns.at(-1)?.from), ledger.startMonth) + 1;
  const years = Array.from({ length: settled - first + 1 }, (_, index) => first + index);

  return ledger.types
    .filter(type => hasAllowance(type) && type.kind === 'leave' && !type.archived)
    .filter(type => scheduleBefore.patterns.length > 0 || !allowsForPattern(ledger, type, from))
    .map(type => ({
      leaveTypeId: type.id,
      name: type.name,
      years: years.map(year => matchYear(ledger, scheduleBefore, type, year)).filter(startsAnew),
    }))
    .filter(offer => offer.years.some(({ days, daysBefore }) => days !== daysBefore));
}
