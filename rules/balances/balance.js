// Turns what was granted and what was booked into a balance and its statement.
//
// A ledger holds all that one member's balances depend on:
//   today, startMonth, timeBankFrom
//   member       { id, startDate, endDate, addedOn }
//   schedule     see ../schedule.js
//   records      waiting and approved; see ../coverage.js
//   types        the organization's leave types, with their policies
//   allowances   [{ leaveTypeId, fromYear, days }] in year order; null days follow the type
//   adjustments  [{ id, leaveTypeId, date, amount, reason, authorName, … }]
//   weeks        see ./timeBank.js
import { sumOf, toHundredths } from '../amounts.js';
import { lastOfMonth } from '../dates.js';
import { isEmployedOn } from '../schedule.js';
import { employmentOf, grantFor, monthlyReleases } from './allowance.js';
import { bookingsOf } from './bookings.js';
import { leaveYearOf, leaveYearRange } from './leaveYears.js';
import { policyFor } from './policies.js';
import { addUp, adjustmentLine, bookingLine, totalOf } from './statement.js';

/** Earlier years hold none of the leave that was taken in them, so what they leave is not real. */
export const wasInAwaybook = ({ member, startMonth }, year) =>
  year >= leaveYearOf(member.addedOn, startMonth);

/** How many of a year's unused days may move on. It is that year's policy which decides. */
function carryCapOf(ledger, type, year) {
  const { endDate, gaps } = employmentOf(ledger);
  const staysOn = isEmployedOn({ endDate, gaps }, leaveYearRange(year + 1, ledger.startMonth).from);
  return wasInAwaybook(ledger, year) && staysOn ? policyFor(type, year).carryOverMaxDays : 0;
}

/** Carried days expire soonest, so whatever is booked or deducted by their date spends them first. */
function unspentBy(useBy, carried, bookings, adjustments) {
  const booked = sumOf(bookings, ({ halves }) => halves.filter(h => h.date <= useBy).length / 2);
  const deducted = Math.max(0, -totalOf(adjustments.filter(({ date }) => date <= useBy)));
  return Math.max(0, toHundredths(carried - booked - deducted));
}

function settleYear(ledger, type, year, carried) {
  const range = leaveYearRange(year, ledger.startMonth);
  const { days, from, basis } = grantFor(ledger, type, year, range);
  const bookings = bookingsOf(ledger, [type], range);
  const adjustments = ledger.adjustments.filter(
    ({ leaveTypeId, date }) => leaveTypeId === type.id && range.from <= date && date <= range.to,
  );

  const { carryOverMonths } = policyFor(type, year - 1);
  const useBy = carried && carryOverMonths ? lastOfMonth(range.from, carryOverMonths - 1) : null;
  const unspent = useBy ? unspentBy(useBy, carried, bookings, adjustments) : 0;
  const expired = useBy && ledger.today > useBy ? unspent : 0;

  const { terms, statement } = addUp([
    { kind: 'allowance', date: from, amount: days },
    ...(carried ? [{ kind: 'carriedOver', date: range.from, amount: carried, useBy }] : []),
    ...adjustments.map(adjustmentLine),
    ...bookings.map(booking => bookingLine(booking, -booking.halves.length / 2)),
    ...(expired ? [{ kind: 'expired', date: useBy, amount: -expired }] : []),
  ]);
  const expiring = unspent - expired;
  const atYearEnd = toHundredths(terms.remaining - expiring);
  const accruesMonthly = policyFor(type, year).accrual === 'monthly';
  const releases = accruesMonthly ? monthlyReleases(ledger, days, range) : null;
  return {
    leaveTypeId: type.id,
    unit: 'days',
    year,
    from: range.from,
    to: range.to,
    statement,
    basis,
    useBy,
    expiring,
    atYearEnd,
    carriesOn: Math.max(0, Math.min(atYearEnd, carryCapOf(ledger, type, year))),
    releases,
    released: releases ? totalOf(releases.filter(({ date }) => date <= ledger.today)) : days,
    ...terms,
  };
}

/**
 * A type's balances for a run of leave years. Each has the terms of the formula, its `statement`,
 * the `basis` of its allowance (see ./allowance.js), and what lies ahead if nothing more is booked:
 *
 *   expiring    carried days that will be lost after `useBy`
 *   atYearEnd   `remaining` without those
 *   carriesOn   the part of that which moves to the next year
 *   releases    with monthly accrual, when each part of the allowance can first be taken
 *   released    how much of the allowance that is by today
 */
export const balancesOver = (ledger, type, firstYear, lastYear) =>
  compareBalances([ledger], type, firstYear, lastYear)[0];

export const balanceOf = (ledger, type, year) => balancesOver(ledger, type, year, year)[0];

/** The same run of balances for each of several ledgers that differ only from `firstYear` on. */
export function compareBalances(ledgers, type, firstYear, lastYear) {
  // This looks back only as far as the last year that could carry nothing.
  const mayCarry = carryCapOf(ledgers[0], type, firstYear - 1) > 0;
  const carriedIn = mayCarry ? balanceOf(ledgers[0], type, firstYear - 1).carriesOn : 0;
  return ledgers.map(ledger => {
    const balances = [];
    for (let year = firstYear; year <= lastYear; year++) {
      balances.push(settleYear(ledger, type, year, balances.at(-1)?.carriesOn ?? carriedIn));
    }
    return balances;
  });
}
