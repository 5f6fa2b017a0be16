import { firstOfMonth, lastOfMonth } from '@awaybook/rules/dates';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useMe } from '../../hooks/useMe';
import { FieldFrame } from '../form/FieldFrame';
import { TeamFilter } from '../teams/TeamFilter';
import { DateInput } from '../ui/DateInput';
import { Select } from '../ui/Select';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { periodsAround } from './periods';

export function ReportFilters({ filters: { from, to, teamId }, rangeError, onChange }) {
  const { wide } = useLayout();
  const periods = periodsAround(useMe().today).map(period => ({ ...period, value: period.label }));

  // A date picked beyond the other end takes that end along, to the edge of its month.
  const setFrom = date => onChange({ from: date, to: date > to ? lastOfMonth(date) : to });
  const setTo = date => onChange({ from: date < from ? firstOfMonth(date) : from, to: date });

  return (
    <Stack row={wide} gap="md" align={wide ? 'flex-start' : 'stretch'}>
      <Stack row wrap gap="sm" style={wide && styles.filling}>
        <Select
          compact
          label="Period"
          placeholder="Chosen dates"
          options={periods}
          value={periods.find(period => period.from === from && period.to === to)?.value}
          onChange={(_label, period) => onChange({ from: period.from, to: period.to })}
        />
        <TeamFilter value={teamId} onChange={id => onChange({ teamId: id })} />
      </Stack>
      <View style={wide && styles.dates}>
        <FieldFrame error={rangeError}>
          <Stack row gap="sm">
            <DateInput
              label="From"
              value={from}
              onChange={setFrom}
              invalid={Boolean(rangeError)}
              style={styles.filling}
            />
            <Text tone="soft">to</Text>
            <DateInput
              label="To"
              value={to}
              onChange={setTo}
              invalid={Boolean(rangeError)}
              style={styles.filling}
            />
          </Stack>
        </FieldFrame>
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({ filling: { flex: 1 }, dates: { width: 390, maxWidth: '55%' } });
