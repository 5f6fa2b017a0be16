import { changesByRequest, changesByWeek } from '@awaybook/rules/approvals/balanceChanges';
import { unsubmittedWeeksOf } from '@awaybook/rules/balances/timeBank';
import { distinct } from '@awaybook/rules/lists';
import { loadLedgers } from '../balances/ledgers.js';
import { bankedWeeksUnder } from '../weeks/queries.js';

const isLieu = request => request.source === 'timeBank';
const asksForLieu = request => request.status === 'pending' && isLieu(request);
const ownersOf = items => distinct(items.map(item => item.memberId));

/** Sickness may have fallen on leave of any type, so it counts as bearing on every balance. */
function loadLedgersFor(ctx, requests, weeks) {
  const ownersWhere = bears =>
    ownersOf(requests.filter(each => each.kind === 'sick' || bears(each)));
  const askers = ownersWhere(request => request.deductsBalance);
  const banking = ctx.org.timeBankFrom ? ownersOf(weeks) : [];
  return loadLedgers(ctx, distinct([...askers, ...banking]), {
    around: { from: ctx.today, to: ctx.today },
    bankFor: [...banking, ...ownersWhere(isLieu)],
    onlyBankFor: banking.filter(id => !askers.includes(id)),
    eachWeekFor: ownersOf(requests.filter(asksForLieu)),
  });
}

/**
 * For each of the queue's items, in order, what approving it does to its owner's `balances`. A
 * request for lieu also gets the `unsubmittedWeeks` that the bank lacks.
 */
export async function loadBalanceChanges(ctx, items) {
  const requests = items.flatMap(item => item.request ?? []);
  const weeks = items.filter(item => item.week);
  const [ledgers, weeksUnderLieu] = await Promise.all([
    loadLedgersFor(ctx, requests, weeks),
    bankedWeeksUnder(ctx, requests.filter(isLieu)),
  ]);
  for (const [memberId, ledger] of ledgers) ledger.weeksAtStake = weeksUnderLieu.get(memberId);

  return items.map(({ kind, memberId, request, week }) => {
    const ledger = ledgers.get(memberId);
    if (week) return { balances: changesByWeek(ledger, week) };
    return {
      balances: ledger ? changesByRequest(ledger, kind, request) : [],
      unsubmittedWeeks: ledger && asksForLieu(request) ? unsubmittedWeeksOf(ledger) : [],
    };
  });
}
