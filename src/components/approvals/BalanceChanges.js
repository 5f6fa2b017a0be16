import { leaveYearName } from '@awaybook/rules/balances/leaveYears';
import { formatAmount, formatChange } from '@awaybook/rules/format';
import { useMe } from '../../hooks/useMe';
import { Figures } from '../ui/Figures';
import { Section } from '../ui/Section';
import { Stack } from '../ui/Stack';

/** Each balance that an item bears on, without it and once it is approved. */
export function BalanceChanges({ balances }) {
  const { leaveYearStartMonth } = useMe().organization;
  return balances.map(({ name, year, unit, before, remaining }, index) => (
    <Stack key={index} gap="sm">
      <Section
        title={year ? `${name} balance, ${leaveYearName(year, leaveYearStartMonth)}` : name}
      />
      <Figures
        items={[
          { label: 'Before', value: formatAmount(before, unit) },
          { label: 'Change', value: formatChange(remaining - before, unit) },
          {
            label: 'After',
            value: formatAmount(remaining, unit),
            tone: remaining < 0 ? 'danger' : undefined,
          },
        ]}
      />
    </Stack>
  ));
}
