import { formatDecimalHours, formatNumber } from '@awaybook/rules/format';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { InPages } from '../ui/InPages';
import { Section } from '../ui/Section';
import { ListItem } from '../ui/ListItem';
import { Stack } from '../ui/Stack';
import { Table } from '../ui/Table';
import { Text } from '../ui/Text';
import { formatMeasure } from './formatMeasure';
import { useMeasures } from './useMeasures';

const PAGE_SIZE = 25;
const COLUMN_WIDTH = 84;

const PERSON_COLUMN = {
  key: 'name',
  title: 'Person',
  flex: 2,
  render: ({ name, team }) => (
    <View>
      <Text variant="strong" lines={2}>
        {name}
      </Text>
      {team ? (
        <Text variant="caption" lines={1}>
          {team}
        </Text>
      ) : null}
    </View>
  ),
};

function PeopleTable({ rows, measures, onOpen }) {
  const columns = measures.map(measure => ({
    key: measure.key,
    title: measure.title,
    unit: measure.unit,
    align: 'right',
    render: row =>
      measure.of(row) ? (
        formatNumber(measure.of(row))
      ) : (
        <Text variant="small" tone="faint">
          0
        </Text>
      ),
  }));
  return (
    <Table
      label="Report by person"
      columns={[PERSON_COLUMN, ...columns]}
      rows={rows}
      keyOf={row => row.memberId}
      minWidth={(columns.length + PERSON_COLUMN.flex) * COLUMN_WIDTH}
      onRowPress={onOpen}
    />
  );
}

/** The same rows on a phone, each naming only what is not 0. */
function PeopleList({ rows, measures, onOpen }) {
  const summaryOf = row =>
    measures
      .filter(measure => measure.key !== 'hours' && measure.of(row) > 0)
      .map(measure => `${measure.title}: ${formatMeasure(measure, row)}`)
      .join('\n');
  return (
    <Section>
      {rows.map(row => (
        <ListItem
          key={row.memberId}
          title={row.name}
          subtitle={summaryOf(row)}
          value={formatDecimalHours(row.hours)}
          onPress={() => onOpen(row)}
        />
      ))}
    </Section>
  );
}

export function ReportPeople({ report: { leaveTypes, rows } }) {
  const navigation = useNavigation();
  const People = useLayout().roomForTables ? PeopleTable : PeopleList;
  const measures = useMeasures(leaveTypes);
  const open = ({ memberId }) => navigation.navigate('Person', { memberId });
  return (
    <Stack gap="sm">
      <InPages title="By person" unit="page" items={rows} size={PAGE_SIZE}>
        {page => <People rows={page} measures={measures} onOpen={open} />}
      </InPages>
      <Section note="Export CSV has these totals for each person. Payroll CSV lists every entry, with its times." />
    </Stack>
  );
}
