import { leaveYearName } from '@awaybook/rules/balances/leaveYears';
import { formatDays, formatNumber } from '@awaybook/rules/format';
import { useAction } from '../../hooks/useAction';
import { useMe } from '../../hooks/useMe';
import { useSetAllowanceMutation } from '../../services/balances.service';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';
import { ListItem } from '../ui/ListItem';
import { TitledSheet } from '../ui/TitledSheet';
import { Text } from '../ui/Text';

/** Offers the allowances that match a new pattern: see rules/allowanceShare.js. */
export function MatchAllowanceSheet({ memberId, offers, onClose }) {
  const { leaveYearStartMonth } = useMe().organization;
  const [setAllowance] = useSetAllowanceMutation();
  const [accept, busy] = useAction(
    async () => {
      for (const { leaveTypeId, years } of offers) {
        for (const { year, days } of years)
          await setAllowance({ memberId, leaveTypeId, year, days }).unwrap();
      }
      onClose();
    },
    { done: 'Allowance changed' },
  );

  return (
    <TitledSheet
      title="Match the allowance?"
      onClose={onClose}
      footer={
        <>
          <Button variant="secondary" title="Leave it as it is" onPress={onClose} />
          <Button title="Change the allowance" busy={busy} onPress={accept} />
        </>
      }
    >
      <Text tone="soft">
        A week off now costs a different number of days. These allowances give the same number of
        weeks off as before.
      </Text>
      {offers.map(({ leaveTypeId, name, years }) => (
        <Section key={leaveTypeId} title={name}>
          {years.map(({ year, daysBefore, days }, index) => (
            <ListItem
              key={year}
              title={`${years[index + 1]?.year === year + 1 ? 'In' : 'From'} ${leaveYearName(
                year,
                leaveYearStartMonth,
              )}`}
              value={`${formatNumber(daysBefore)} → ${formatDays(days)}`}
            />
          ))}
        </Section>
      ))}
      <Text variant="caption">
        Rounded up to half a day. Someone who joins or leaves during a year gets their share.
      </Text>
    </TitledSheet>
  );
}
