// What a request does to a balance, and whether the balance allows it.
import { sumOf, toHours } from '../amounts.js';
import { isApproved, lastDateOf, workingHalvesOf } from '../coverage.js';
import { earlier, later } from '../dates.js';
import * as refusals from '../errors/balances.js';
import { groupBy } from '../lists.js';
import { firstShortfall } from './accrual.js';
import { compareBalances } from './balance.js';
import { usesTimeBank } from './leaveTypes.js';
import { leaveYearName, leaveYearOf } from './leaveYears.js';
import { bankHoursWith, firstBankMonday } from './timeBank.js';

const overdraws = (before, after) => after < 0 && after < before;

/** The ledger without and with the record. Once approved, a change of dates ends the old leave. */
function ledgersAround(ledger, record) {
  const others = ledger.records.filter(({ id }) => id !== record.id);
  const kept = isApproved(record) ? others.filter(({ id }) => id !== record.replacesId) : others;
  return [others, [...kept, record]].map(records => ({ ...ledger, records }));
}

function effectOnBank(ledger, ledgers, record, years) {
  const [before, remaining] = ledgers.map(({ records }) => bankHoursWith(ledger, records));
  const { timeBankFrom, today } = ledger;
  const since = firstBankMonday(timeBankFrom);
  let refusal = null;
  if (!since || record.startDate < since) refusal = refusals.bankNotStarted(since, today);
  else if (overdraws(before, remaining)) refusal = refusals.bankTooLow(before, remaining);
  return { years: years.map(year => ({ ...year, before, remaining })), refusal };
}

/** Later years may rely on what this one carries over, up to the last that holds anything. */
function lastYearInUse({ records, adjustments, today, startMonth }, type) {
  const isOwn = ({ leaveTypeId }) => leaveTypeId === type.id;
  const dates = [
    ...records.filter(isOwn).map(record => lastDateOf(record, today)),
    ...adjustments.filter(isOwn).map(({ date }) => date),
  ];
  return leaveYearOf(dates.reduce(later), startMonth);
}

function refusalInYear(type, record, before, after) {
  const { today, startMonth } = before.ledger;
  if (overdraws(before.balance.atYearEnd, after.balance.atYearEnd)) {
    const yearName = leaveYearName(after.balance.year, startMonth);
    const holdsOldDates = Boolean(record.replacesId) && !isApproved(record);
    const context = { yearName, today, holdsOldDates };
    return refusals.balanceTooLow(type, before.balance, after.balance, context);
  }
  const shortfall = after.balance.releases && firstShortfall(type, before, after);
  return shortfall ? refusals.notBuiltUpYet(type, shortfall, today) : null;
}

function effectOnAllowance(ledgers, type, record, years) {
  const { records, startMonth } = ledgers[0];
  const replaced = records.find(({ id }) => id === record.replacesId);
  const firstYear = leaveYearOf(earlier(record.startDate, replaced?.startDate), startMonth);
  const lastYear = Math.max(years[0].year, lastYearInUse(ledgers[1], type));
  const [before, after] = compareBalances(ledgers, type, firstYear, lastYear).map(
    (balances, side) => balances.map(balance => ({ ledger: ledgers[side], balance })),
  );
  const firstRefusal = () =>
    before.map((each, index) => refusalInYear(type, record, each, after[index])).find(Boolean) ??
    null;
  return {
    years: years.map(({ year, days }) => ({
      year,
      days,
      before: before[year - firstYear].balance.remaining,
      remaining: after[year - firstYear].balance.remaining,
    })),
    refusal: type.kind === 'sick' ? null : firstRefusal(),
  };
}

function effectByYear(ledger, type, record, years) {
  if (!type.deductsBalance) {
    return {
      years: years.map(year => ({ ...year, before: null, remaining: null })),
      refusal: null,
    };
  }
  const ledgers = ledgersAround(ledger, record);
  return usesTimeBank(type)
    ? effectOnBank(ledger, ledgers, record, years)
    : effectOnAllowance(ledgers, type, record, years);
}

function daysByYear(halves, { startDate }, startMonth) {
  if (halves.length === 0) return [{ year: leaveYearOf(startDate, startMonth), days: 0 }];
  const byYear = groupBy(halves, ({ date }) => leaveYearOf(date, startMonth));
  return [...byYear].map(([year, inYear]) => ({ year, days: inYear.length / 2 }));
}

/**
 * The balance without and with a request, new or already in the ledger:
 * { days, hours, unit, before, remaining, years: [{ year, days, before, remaining }], refusal }.
 *
 * `before` and `remaining` are in `unit`, null where the type does not deduct, and at the top
 * those of the first year. `refusal` is null or a Refusal to throw. A request counts as waiting
 * unless its `status` says otherwise.
 */
export function effectOf(ledger, request) {
  const type = ledger.types.find(({ id }) => id === request.leaveTypeId);
  const record = { ...request, kind: type.kind, status: request.status ?? 'pending' };
  const halves = workingHalvesOf(ledger.schedule, record, { today: ledger.today });
  const charged = daysByYear(halves, record, ledger.startMonth);
  const { years, refusal } = effectByYear(ledger, type, record, charged);
  return {
    days: halves.length / 2,
    hours: toHours(sumOf(halves, half => half.minutes)),
    unit: usesTimeBank(type) ? 'hours' : 'days',
    before: years[0].before,
    remaining: years[0].remaining,
    years,
    refusal,
  };
}
