// The time bank: worked minus target over approved weeks, plus adjustments, minus time off in lieu.
//
// A ledger's `weeks` are those since the bank began, [{ monday, status, workedMinutes,
// targetMinutes }]. Where no statement is wanted, one row may stand for all the approved ones.
import { sumOf, toHours, toMinutes } from '../amounts.js';
import { countedDays } from '../coverage.js';
import { addDays, eachDate, earlier, isoWeekOf, later, mondayOf, sundayOf } from '../dates.js';
import { planDays, targetOfDays } from '../hours/targets.js';
import { isLocked } from '../hours/weekStates.js';
import { indexById } from '../lists.js';
import { HALVES, workingMinutesOn } from '../schedule.js';
import { bookingsOf } from './bookings.js';
import { usesTimeBank } from './leaveTypes.js';
import { addUp, adjustmentLine, bookingLine, totalOf } from './statement.js';

/** The bank counts whole weeks, starting with the one in which its date falls. */
export const firstBankMonday = timeBankFrom => timeBankFrom && mondayOf(timeBankFrom);

// What the weeks earn is the bank's allowance, so that the one balance formula holds here too.
const weekLine = ({ monday, workedMinutes, targetMinutes }) => ({
  kind: 'allowance',
  date: sundayOf(monday),
  amount: workedMinutes - targetMinutes,
  isoWeek: isoWeekOf(monday),
  workedHours: toHours(workedMinutes),
  targetHours: toHours(targetMinutes),
});

function linesInMinutes(ledger) {
  if (!ledger.timeBankFrom) return [];
  const types = ledger.types.filter(usesTimeBank);
  return [
    ...ledger.weeks.filter(week => week.status === 'approved').map(weekLine),
    ...ledger.adjustments
      .filter(({ leaveTypeId }) => types.some(type => type.id === leaveTypeId))
      .map(adjustment => adjustmentLine({ ...adjustment, amount: toMinutes(adjustment.amount) })),
    ...bookingsOf(ledger, types, { from: firstBankMonday(ledger.timeBankFrom) }).map(booking =>
      bookingLine(booking, -sumOf(booking.halves, half => half.minutes)),
    ),
  ];
}

/** What the bank holds, where no statement is wanted. */
export const bankHoursOf = ledger => toHours(totalOf(linesInMinutes(ledger)));

/** The bank's balance and statement, summed in minutes and given in hours. */
export function timeBankOf(ledger) {
  const { terms, statement } = addUp(linesInMinutes(ledger));
  return {
    unit: 'hours',
    from: ledger.timeBankFrom,
    ...Object.fromEntries(Object.entries(terms).map(([term, sum]) => [term, toHours(sum)])),
    statement: statement.map(line => ({
      ...line,
      minutes: line.amount,
      amount: toHours(line.amount),
      balance: toHours(line.balance),
    })),
  };
}

/**
 * The hours that the bank would hold with other records. Those also move the targets of the
 * ledger's `weeksAtStake`, the approved weeks in which they differ: [{ monday, workedByDate }].
 */
export function bankHoursWith(ledger, records) {
  const { schedule, today, weeksAtStake = [] } = ledger;
  const types = indexById(ledger.types);
  const corrections = weeksAtStake.map(({ monday, workedByDate }) => {
    const when = { from: monday, to: sundayOf(monday), today };
    const [now, then] = [ledger.records, records].map(each =>
      targetOfDays(planDays({ schedule, records: each, types }, when), workedByDate),
    );
    return { monday, status: 'approved', workedMinutes: 0, targetMinutes: then - now };
  });
  return bankHoursOf({ ...ledger, records, weeks: [...ledger.weeks, ...corrections] });
}

/** The submitted weeks, and the hours that each will bring once it is approved. */
export const waitingWeeksOf = ({ weeks }) =>
  weeks
    .filter(week => week.status === 'submitted')
    .map(weekLine)
    .map(({ isoWeek, amount }) => ({ isoWeek, hours: toHours(amount) }));

/** Nobody owes a week from before they came, which for want of a start date is when they were added. */
function firstOwedMonday({ member, weeks, timeBankFrom }) {
  const came =
    member.startDate ?? (member.founding ? null : earlier(member.addedOn, weeks[0]?.monday));
  return mondayOf(later(timeBankFrom, came));
}

/**
 * The past weeks that the bank cannot count because they have not been submitted, oldest first.
 * A week with nothing to work and nothing logged is not missed. It needs a ledger with each week.
 */
export function unsubmittedWeeksOf(ledger) {
  const { schedule, records, weeks, today } = ledger;
  if (!ledger.timeBankFrom) return [];
  const from = firstOwedMonday(ledger);
  const statuses = new Map(weeks.map(week => [week.monday, week.status]));
  const absences = records.filter(record => record.kind !== 'wfh');
  const away = countedDays(schedule, absences, { today, from, to: today });
  const hasWork = date =>
    HALVES.some(half => workingMinutesOn(schedule, date)[half] && !away.get(date)?.[half]);
  const isMissed = monday =>
    statuses.has(monday)
      ? !isLocked(statuses.get(monday))
      : eachDate(monday, sundayOf(monday)).some(hasWork);

  const missed = [];
  for (let monday = from; monday < mondayOf(today); monday = addDays(monday, 7)) {
    if (isMissed(monday)) missed.push(isoWeekOf(monday));
  }
  return missed;
}
