import { formatCount, formatDays, formatWeek } from '@awaybook/rules/format';
import { describeDates } from '@awaybook/rules/requests/wording';
import { useMe } from '../../hooks/useMe';
import { useGetRequestQuery } from '../../services/requests.service';
import { HistoryList } from '../history/HistoryList';
import { TeamOutlook } from '../staffing/TeamOutlook';
import { Callout } from '../ui/Callout';
import { Text } from '../ui/Text';
import { BalanceChanges } from './BalanceChanges';
import { WhoseTurn } from './WhoseTurn';

/** What each answer would do, where that does not go without saying. */
function explain({ kind, request: { replaces } }, today) {
  if (kind === 'cancellation') return 'Approve to cancel these days. Reject, and they stand.';
  if (kind === 'giveBack') {
    return 'Give the days back, and they count as sick days. Until then they count as leave.';
  }
  if (!replaces) return null;
  const old = `${describeDates(replaces, today)} (${formatDays(replaces.days)})`;
  return `This would replace ${old}. Reject, and those dates stand.`;
}

export function RequestReview({ item }) {
  const { today, organization } = useMe();
  const { currentData: inFull } = useGetRequestQuery(item.id);
  const { kind, request, unsubmittedWeeks } = item;
  const explanation = explain(item, today);
  const reason = kind === 'cancellation' ? request.cancelReason : request.reason;
  const mayRetarget = kind !== 'giveBack' && request.kind !== 'wfh' && request.startDate < today;

  return (
    <>
      {reason ? <Text tone="soft">“{reason}”</Text> : null}
      <WhoseTurn reviewers={inFull?.reviewers} />
      {explanation && <Callout tone="neutral">{explanation}</Callout>}
      <BalanceChanges balances={item.balances} />
      {mayRetarget && organization.timeBankFrom ? (
        <Text variant="small">
          Where these days lie in a week that is already approved, its target changes as well, and
          with it the time bank.
        </Text>
      ) : null}
      {unsubmittedWeeks.length > 0 && (
        <Callout
          tone="warning"
          title={`${formatCount(unsubmittedWeeks.length, 'week')} not submitted`}
        >
          The time bank does not count{' '}
          {unsubmittedWeeks.map(week => formatWeek(week, today)).join(', ')}.
        </Callout>
      )}
      {kind === 'leave' && <TeamOutlook outlook={item} sayWhenClear />}
      <HistoryList history={inFull?.history} />
    </>
  );
}
