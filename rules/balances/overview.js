// All of a member's balances for one leave year, as Home and the person's page list them.
import { sumOf, toHundredths } from '../amounts.js';
import { countDates, earlier } from '../dates.js';
import { balanceOf } from './balance.js';
import { bookingsOf } from './bookings.js';
import { hasAllowance, usesTimeBank } from './leaveTypes.js';
import { leaveYearRange } from './leaveYears.js';
import { timeBankOf } from './timeBank.js';

// Long enough to ask for the days, have them approved and take them.
const WARNING_DAYS = 92;

export const labelOf = ({ id, name, color }) => ({ leaveTypeId: id, name, color });

/**
 * Days that will soon be lost unless they are booked: [{ date, days, carried }]. Nobody is urged
 * to use up sick days, home days or a private type such as bereavement.
 */
function warningsOf({ today, member }, type, balance) {
  if (type.kind !== 'leave' || type.private || type.archived) return [];
  const { useBy, expiring, to, atYearEnd, carriesOn } = balance;
  const lastDate = earlier(to, member.endDate);
  return [
    { date: useBy, days: expiring, carried: true },
    { date: lastDate, days: toHundredths(atYearEnd - carriesOn), carried: false },
  ].filter(
    ({ date, days }) => days > 0 && date >= today && countDates(today, date) <= WARNING_DAYS,
  );
}

function allowanceItems(ledger, year) {
  return ledger.types.filter(hasAllowance).flatMap(type => {
    const { statement, ...balance } = balanceOf(ledger, type, year);
    if (type.archived && statement.length === 1) return [];
    return { ...labelOf(type), ...balance, warnings: warningsOf(ledger, type, balance) };
  });
}

/** The one type under which the time bank is listed and adjusted. */
export function bankTypeOf({ types }) {
  const bankTypes = types.filter(usesTimeBank);
  return bankTypes.find(type => !type.archived) ?? bankTypes[0];
}

function bankItems(ledger, year) {
  if (!ledger.timeBankFrom) return [];
  const { statement, ...bank } = timeBankOf(ledger);
  return [{ ...labelOf(bankTypeOf(ledger)), year, ...bank, warnings: [] }];
}

/** An archived type is listed only in the years in which something happened to it. */
export const balancesOf = (ledger, year) => [
  ...allowanceItems(ledger, year),
  ...bankItems(ledger, year),
];

/** The year's absence that no balance pays for, such as sickness and unpaid leave. */
export function absenceWithoutBalance(ledger, year) {
  const range = leaveYearRange(year, ledger.startMonth);
  return ledger.types
    .filter(type => !type.deductsBalance && type.kind !== 'wfh')
    .map(type => {
      const approved = bookingsOf(ledger, [type], range).filter(({ waiting }) => !waiting);
      return { ...labelOf(type), days: sumOf(approved, ({ halves }) => halves.length / 2) };
    })
    .filter(({ days }) => days > 0);
}
