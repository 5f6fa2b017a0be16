import { formatLongDate } from '@awaybook/rules/format';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useMe } from '../../hooks/useMe';
import { Card } from '../ui/Card';
import { MonthGrid } from '../ui/MonthGrid';
import { TitledSheet } from '../ui/TitledSheet';
import { Spinner } from '../ui/Spinner';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { CalendarDay } from './CalendarDay';
import { daysOf } from './calendarDays';
import { DayList } from './DayList';
import { Legend } from './Legend';
import { useLocalHolidays } from './useLocalHolidays';

const NAMES_FROM_WIDTH = 640;
const LIST_BESIDE_FROM_WIDTH = 1200;

/** A month of absences, with the chosen day's list beside it or, where it cannot fit, in a sheet. */
export function TeamMonth({ month, calendar, loading, filtered }) {
  const { today } = useMe();
  const { width } = useLayout();
  const [tapped, setTapped] = useState(null);
  const recordsOn = useMemo(() => daysOf(calendar), [calendar]);
  const localHolidaysOn = useLocalHolidays(month);
  const dayOn = date => ({ ...recordsOn(date), localHolidays: localHolidaysOn(date) });

  const beside = width >= LIST_BESIDE_FROM_WIDTH;
  const chosen = tapped ?? (today.startsWith(month) ? today : `${month}-01`);
  const title = formatLongDate(chosen);
  const list = loading ? (
    <Spinner />
  ) : (
    <DayList key={chosen} day={dayOn(chosen)} filtered={filtered} />
  );

  const renderDay = ({ date, inMonth }) => (
    <CalendarDay
      day={dayOn(date)}
      inMonth={inMonth}
      today={date === today}
      selected={beside && date === chosen}
      roomy={width >= NAMES_FROM_WIDTH}
      onPress={setTapped}
    />
  );

  return (
    <Stack row gap="xl" align="flex-start">
      <Stack gap="md" style={styles.month}>
        <Card aria-busy={loading} style={loading && styles.loading}>
          <MonthGrid lines month={month} renderDay={renderDay} />
        </Card>
        {!loading && <Legend items={calendar.items} holidays={calendar.holidays} />}
      </Stack>
      {beside ? (
        <Stack gap="md" role="region" aria-label={title} style={styles.list}>
          <Text variant="heading" heading={2} aria-live="polite" style={styles.title}>
            {title}
          </Text>
          {list}
        </Stack>
      ) : (
        <TitledSheet
          visible={Boolean(tapped)}
          size="small"
          title={title}
          onClose={() => setTapped(null)}
        >
          {list}
        </TitledSheet>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  month: { flex: 1 },
  loading: { opacity: 0.5 },
  list: { width: 270 },
  title: { paddingHorizontal: 4, paddingTop: 4 },
});
