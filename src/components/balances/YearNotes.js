import { leaveYearName } from '@awaybook/rules/balances/leaveYears';
import { describePolicy } from '@awaybook/rules/balances/wording';
import { formatDate, formatDays, formatNumber } from '@awaybook/rules/format';
import { useMe } from '../../hooks/useMe';
import { Section } from '../ui/Section';
import { ListItem } from '../ui/ListItem';

function describeReleases({ releases, released, allowance }, today) {
  const next = releases.find(({ date }) => date > today);
  if (!next) return `All ${formatDays(allowance)} have built up.`;
  return (
    `${formatNumber(released)} of ${formatDays(allowance)} so far, and ${formatNumber(
      next.amount,
    )} ` +
    `more on ${formatDate(next.date, today)}. Leave can be booked ahead, for dates by which ` +
    'its days will be there.'
  );
}

function describeYearEnd({ year, to, atYearEnd, carriesOn }, today, startMonth) {
  const lost = atYearEnd - carriesOn;
  const next = leaveYearName(year + 1, startMonth);
  const over = to < today;
  const outcome = [
    carriesOn > 0 && `${formatDays(carriesOn)} ${over ? 'moved' : 'will move'} to ${next}`,
    lost > 0 && `${formatDays(lost)} ${over ? 'expired' : 'will expire'}`,
  ]
    .filter(Boolean)
    .join(' and ');
  return `${over ? 'Of what was left' : 'If nothing more is booked'}, ${outcome}.`;
}

/** The rules behind one leave year's balance, and what they mean for what is left. */
export function YearNotes({ balance }) {
  const { today, organization } = useMe();
  const startMonth = organization.leaveYearStartMonth;
  const policy = { ...balance.policy, yearlyAllowanceDays: balance.basis.fullDays };
  return (
    <Section>
      <ListItem
        icon="book-open"
        title="How it works"
        subtitle={describePolicy(policy, startMonth)}
      />
      {balance.releases?.length > 0 && (
        <ListItem icon="trending-up" title="Built up" subtitle={describeReleases(balance, today)} />
      )}
      {balance.beforeAwaybook && (
        <ListItem
          icon="archive"
          title="Before Awaybook"
          subtitle="Leave taken then may be missing here, so nothing carries over. An admin can add leftover days as an adjustment."
        />
      )}
      {!balance.beforeAwaybook && balance.atYearEnd > 0 && (
        <ListItem
          icon="corner-down-right"
          title={`After ${formatDate(balance.to, today)}`}
          subtitle={describeYearEnd(balance, today, startMonth)}
        />
      )}
    </Section>
  );
}
