import { changesByRequest, changesByWeek } from '@awaybook/rules/approvals/balanceChanges';
import { unsubmittedWeeksOf } from '@awaybook/rules/balances/timeBank';
import { distinct, indexById } from '@awaybook/rules/lists';
import { loadLedgers } from '../balances/ledgers.js';
import { loadRequests } from '../requests/present.js';
import { ALL_CLEAR, teamOutlook } from '../staffing/outlook.js';
import { bankedWeeksUnder } from '../weeks/queries.js';
import { loadSubmittedTotals } from '../weeks/totals.js';

const isWeek = item => item.kind === 'week';
const isPending = request => request.status === 'pending';
const isLieu = request => request.source === 'timeBank';
const asksForLieu = request => isPending(request) && isLieu(request);
const idsOf = items => items.map(item => item.id);
const ownersOf = items => distinct(items.map(item => item.memberId));

/** Sickness may have fallen on leave of any type, so it counts as bearing on every balance. */
function loadLedgersFor(ctx, requests, weeks) {
  const banked = ctx.org.timeBankFrom ? weeks : [];
  const ownersWhere = bears =>
    ownersOf([...banked, ...requests.filter(each => each.kind === 'sick' || bears(each))]);
  const onAnyBalance = ownersWhere(request => request.deductsBalance);
  return loadLedgers(ctx, onAnyBalance, {
    around: { from: ctx.today, to: ctx.today },
    bankFor: ownersWhere(isLieu),
    eachWeekFor: ownersOf(requests.filter(asksForLieu)),
  });
}

const STILL_WAITS = {
  leave: isPending,
  cancellation: request => request.status === 'cancel_requested',
  giveBack: request => request.giveBack !== null,
  week: week => week.status === 'submitted',
};

const withBalances = balances => ({ balance: balances[0] ?? null, balances });

/**
 * Rows of the queue, each with its `request` or `week`, what approving it does to the `balances`,
 * and how the team stands, in a fixed number of queries. One decided since it was listed is dropped.
 */
export async function presentItems(ctx, items) {
  const requests = await loadRequests(ctx, idsOf(items.filter(item => !isWeek(item))));
  const pending = requests.filter(isPending);
  const [weeks, ledgers, outlooks, weeksUnderLieu] = await Promise.all([
    loadSubmittedTotals(ctx, idsOf(items.filter(isWeek))),
    loadLedgersFor(ctx, requests, items.filter(isWeek)),
    teamOutlook(ctx, pending),
    bankedWeeksUnder(ctx, requests.filter(isLieu)),
  ]);
  const subjects = indexById([...requests, ...weeks]);

  function detailsOf({ kind, memberId }, subject) {
    const ledger = ledgers.get(memberId);
    if (kind === 'week') {
      const { isoWeek } = subject;
      return { isoWeek, week: subject, ...withBalances(changesByWeek(ledger, subject)) };
    }
    const weeksAtStake = weeksUnderLieu.get(memberId);
    return {
      request: subject,
      ...withBalances(ledger ? changesByRequest({ ...ledger, weeksAtStake }, kind, subject) : []),
      ...outlooks[pending.indexOf(subject)],
      unsubmittedWeeks: ledger && asksForLieu(subject) ? unsubmittedWeeksOf(ledger) : [],
    };
  }

  return items
    .filter(({ kind, id }) => subjects.has(id) && STILL_WAITS[kind](subjects.get(id)))
    .map(item => ({ ...item, ...ALL_CLEAR, ...detailsOf(item, subjects.get(item.id)) }));
}
