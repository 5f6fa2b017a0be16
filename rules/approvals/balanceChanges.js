// What approving a waiting item does to its owner's balances, found by working them out both ways.
import { compareBalances } from '../balances/balance.js';
import { usesTimeBank } from '../balances/leaveTypes.js';
import { leaveYearOf } from '../balances/leaveYears.js';
import { bankHoursOf, bankHoursWith, firstBankMonday } from '../balances/timeBank.js';
import { lastDateOf } from '../coverage.js';

const changeOfBank = (leaveTypeId, [before, remaining]) => ({
  leaveTypeId,
  name: 'Time bank',
  unit: 'hours',
  year: null,
  before,
  remaining,
});

function changesOfType(ledger, bothRecords, type, years) {
  if (usesTimeBank(type)) {
    const hours = bothRecords.map(records => bankHoursWith(ledger, records));
    return [changeOfBank(type.id, hours)];
  }
  const ledgers = bothRecords.map(records => ({ ...ledger, records }));
  const [before, after] = compareBalances(ledgers, type, Math.min(...years), Math.max(...years));
  return after.map(({ leaveTypeId, unit, year, remaining }, index) => ({
    leaveTypeId,
    name: type.name,
    unit,
    year,
    before: before[index].remaining,
    remaining,
  }));
}

/** The member's records before the item and once it is approved. */
function recordsAround(records, kind, request) {
  const own = records.find(({ id }) => id === request.id) ?? request;
  const others = records.filter(record => record !== own);
  if (kind === 'cancellation') return [records, others];
  if (kind === 'leave') {
    const kept = others.filter(({ id }) => id !== request.replacesId);
    return [others, [...kept, { ...own, status: 'approved' }]];
  }
  const givenBack = [...(own.givenBack ?? []), ...request.giveBack.halves];
  return [records, [...others, { ...own, givenBack }]];
}

/**
 * For an item of kind leave, cancellation or giveBack, a line for each balance and leave year that
 * it bears on: [{ leaveTypeId, name, unit, year, before, remaining }].
 */
export function changesByRequest(ledger, kind, request) {
  const { records, today, startMonth } = ledger;
  const bothRecords = recordsAround(records, kind, request);
  const years = [request, ...records.filter(({ id }) => id === request.replacesId)]
    .flatMap(record => [record.startDate, lastDateOf(record, today)])
    .map(date => leaveYearOf(date, startMonth));

  // Sickness moves the balance of whichever leave it falls on.
  const isOwn = id => id === request.leaveTypeId;
  return ledger.types
    .filter(type => type.deductsBalance && (isOwn(type.id) || request.kind === 'sick'))
    .flatMap(type => changesOfType(ledger, bothRecords, type, years))
    .filter(line => isOwn(line.leaveTypeId) || line.before !== line.remaining);
}

/** The same for a week: the time bank's line, where the bank counts that week. */
export function changesByWeek(ledger, { monday, workedMinutes, targetMinutes }) {
  if (!ledger?.timeBankFrom || monday < firstBankMonday(ledger.timeBankFrom)) return [];
  const weeks = [...ledger.weeks, { monday, workedMinutes, targetMinutes, status: 'approved' }];
  const hours = [ledger, { ...ledger, weeks }].map(bankHoursOf);
  return [changeOfBank(null, hours)];
}
