import { formatHours } from '@awaybook/rules/format';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { itemsOf } from '../../services/paging';
import { Monogram } from '../ui/Monogram';
import { ShowMore } from '../ui/ShowMore';
import { Stack } from '../ui/Stack';
import { Table } from '../ui/Table';
import { Lozenge } from '../ui/Lozenge';
import { Text } from '../ui/Text';
import { WeekStatus } from '../weeks/WeekStatus';
import { Presence } from './Presence';

const hoursOf = ({ hours }) => (hours === null ? '–' : formatHours(hours));

const renderName = ({ name }) => (
  <Stack row gap="md">
    <Monogram name={name} size={32} />
    <Text variant="strong" lines={2} style={styles.name}>
      {name}
    </Text>
  </Stack>
);

function renderStanding({ lastWeek: { status }, unsubmitted }) {
  if (status !== 'draft') return <WeekStatus status={status} />;
  if (unsubmitted) return <Lozenge tone="warning" icon="clock" label="Not submitted" />;
  return <Text variant="small">No entries</Text>;
}

const COLUMNS = [
  { key: 'name', title: 'Name', flex: 3, render: renderName },
  {
    key: 'team',
    title: 'Team',
    flex: 2.2,
    render: ({ team }) => <Text lines={2}>{team ?? '–'}</Text>,
  },
  { key: 'today', title: 'Today', flex: 2.8, render: ({ today }) => <Presence presence={today} /> },
  { key: 'thisWeek', title: 'This week', width: 110, render: ({ thisWeek }) => hoursOf(thisWeek) },
  { key: 'lastWeek', title: 'Last week', width: 110, render: ({ lastWeek }) => hoursOf(lastWeek) },
  { key: 'standing', title: 'Last week’s status', width: 150, render: renderStanding },
];

/** My people, on a desktop. */
export function TeamTable({ query, empty }) {
  const items = itemsOf(query.data);
  const navigation = useNavigation();
  if (items.length === 0) return empty;
  const hasTeams = items.some(person => person.team);
  return (
    <>
      <Table
        label="People"
        columns={COLUMNS.filter(({ key }) => key !== 'team' || hasTeams)}
        rows={items}
        minWidth={760}
        onRowPress={({ id }) => navigation.navigate('Person', { memberId: id })}
      />
      <ShowMore query={query} />
    </>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
