import { hasAllowance, usesTimeBank } from '@awaybook/rules/balances/leaveTypes';
import { nthMonthName } from '@awaybook/rules/balances/wording';
import { formatDays } from '@awaybook/rules/format';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useMe } from '../../hooks/useMe';
import { joinFacts } from '../../utils/joinFacts';
import { Dot } from '../ui/Dot';
import { Section } from '../ui/Section';
import { FeatherIcon } from '../ui/FeatherIcon';
import { ListItem } from '../ui/ListItem';
import { Stack } from '../ui/Stack';
import { Table } from '../ui/Table';
import { Text } from '../ui/Text';

function limitOf(type) {
  if (!hasAllowance(type)) return usesTimeBank(type) ? 'Time bank' : 'No limit';
  const pace = type.accrual === 'monthly' ? ', month by month' : '';
  return `${formatDays(type.yearlyAllowanceDays)} a year${pace}`;
}

function carryOverOf(type, startMonth) {
  if (!hasAllowance(type)) return '–';
  if (!type.carryOverMaxDays) return 'None';
  const { carryOverMonths: months } = type;
  const deadline = months ? `, through ${nthMonthName(months, startMonth)}` : '';
  return `Up to ${formatDays(type.carryOverMaxDays)}${deadline}`;
}

const summaryOf = type =>
  joinFacts(
    limitOf(type),
    hasAllowance(type) && type.carryOverMaxDays > 0 && 'Carries over',
    !type.requiresApproval && 'No approval',
    type.private && 'Private',
  );

const nameOf = ({ name, color }) => (
  <Stack row gap="sm">
    <Dot color={color} />
    <Text variant="strong" style={styles.name}>
      {name}
    </Text>
  </Stack>
);

const columnsFor = startMonth => [
  { key: 'name', title: 'Type', flex: 4, render: nameOf },
  { key: 'limit', title: 'Limit', flex: 3, render: limitOf },
  { key: 'carry', title: 'Carry-over', flex: 3, render: type => carryOverOf(type, startMonth) },
  {
    key: 'approval',
    title: 'Approval',
    width: 100,
    render: type => (type.requiresApproval ? 'Needed' : 'Not needed'),
  },
  {
    key: 'privacy',
    title: 'Colleagues see',
    width: 116,
    render: type => (type.private ? 'Only “Absent”' : 'The type'),
  },
  { key: 'open', width: 34, render: () => <FeatherIcon name="chevron-right" tone="faint" /> },
];

export function TypeList({ types, onOpen }) {
  const { wide } = useLayout();
  const startMonth = useMe().organization.leaveYearStartMonth;
  if (wide) {
    return (
      <Table
        label="Leave types"
        columns={columnsFor(startMonth)}
        rows={types}
        onRowPress={onOpen}
      />
    );
  }
  return (
    <Section>
      {types.map(type => (
        <ListItem
          key={type.id}
          left={<Dot color={type.color} />}
          title={type.name}
          subtitle={summaryOf(type)}
          onPress={() => onOpen(type)}
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ name: { flex: 1, paddingVertical: 6 } });
