import { balanceOf, wasInAwaybook } from '@awaybook/rules/balances/balance';
import { hasAllowance, isOfferedType } from '@awaybook/rules/balances/leaveTypes';
import { leaveYearRange } from '@awaybook/rules/balances/leaveYears';
import {
  absenceWithoutBalance,
  balancesOf,
  bankTypeOf,
  labelOf,
} from '@awaybook/rules/balances/overview';
import { policyFor } from '@awaybook/rules/balances/policies';
import { timeBankOf, unsubmittedWeeksOf, waitingWeeksOf } from '@awaybook/rules/balances/timeBank';
import { typeHasNoAllowance } from '@awaybook/rules/errors/balances';
import { isCurrent } from '@awaybook/rules/roles';
import { memberToSee } from '../access/standing.js';
import { wholeList } from '../db/paging.js';
import { typeAmong } from '../leaveTypes/queries.js';
import { loadLedger } from './ledgers.js';
import { chosenLeaveYear } from './years.js';

const whose = ({ id, name }) => ({ memberId: id, memberName: name });

const headingOf = (ctx, member, type) => ({
  ...whose(member),
  ...labelOf(type),
  bookable: type.kind !== 'sick' && isOfferedType(type, ctx.org) && isCurrent(member, ctx.today),
});

export async function listBalances(ctx, query) {
  const year = chosenLeaveYear(ctx, query.year);
  const member = await memberToSee(ctx, query.memberId);
  const around = leaveYearRange(year, ctx.org.leaveYearStartMonth);
  const ledger = await loadLedger(ctx, member.id, { around });
  return {
    ...whose(member),
    year,
    ...around,
    ...wholeList(balancesOf(ledger, year)),
    otherAbsence: absenceWithoutBalance(ledger, year),
  };
}

export async function showBalance(ctx, leaveTypeId, query) {
  const year = chosenLeaveYear(ctx, query.year);
  const member = await memberToSee(ctx, query.memberId);
  const ledger = await loadLedger(ctx, member.id);
  const type = typeAmong(ledger.types, leaveTypeId);
  if (!hasAllowance(type)) throw typeHasNoAllowance(type);
  return {
    ...headingOf(ctx, member, type),
    policy: policyFor(type, year),
    beforeAwaybook: !wasInAwaybook(ledger, year),
    ...balanceOf(ledger, type, year),
  };
}

export async function showTimeBank(ctx, { memberId }) {
  const member = await memberToSee(ctx, memberId);
  const ledger = await loadLedger(ctx, member.id, { eachWeekFor: [member.id] });
  const bank = timeBankOf(ledger);
  return {
    ...headingOf(ctx, member, bankTypeOf(ledger)),
    hours: bank.remaining,
    ...bank,
    waitingWeeks: waitingWeeksOf(ledger),
    unsubmittedWeeks: unsubmittedWeeksOf(ledger),
  };
}
