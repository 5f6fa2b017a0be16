import { yearOf } from '@awaybook/rules/dates';
import { formatCount } from '@awaybook/rules/format';
import { LIMITS } from '@awaybook/rules/limits';
import { useLayout } from '../../hooks/useLayout';
import { useMe } from '../../hooks/useMe';
import { itemsOf } from '../../services/api';
import { useGetHolidaysInfiniteQuery } from '../../services/holidays.service';
import { ShowMore } from '../ui/ShowMore';
import { EmptyState } from '../ui/EmptyState';
import { Group } from '../ui/Group';
import { QueryState } from '../ui/QueryState';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Stepper } from '../ui/Stepper';
import { holidayWhen } from './holidayWhen';

export function HolidayYear({ calendar, year, onYearChange, onOpen }) {
  const { today } = useMe();
  const { wide } = useLayout();
  const query = useGetHolidaysInfiniteQuery({ calendarId: calendar.id, year });
  const holidays = itemsOf(query.currentData);
  const stepTo = other =>
    Math.abs(other - yearOf(today)) < LIMITS.yearsFromToday ? () => onYearChange(other) : undefined;

  return (
    <Stack gap="md">
      <Stepper
        unit="year"
        title={String(year)}
        caption={[calendar.name, holidays.length > 0 && formatCount(holidays.length, 'day')]
          .filter(Boolean)
          .join(' · ')}
        onPrevious={stepTo(year - 1)}
        onNext={stepTo(year + 1)}
      />
      <QueryState query={query}>
        {() => (
          <Group>
            {holidays.length === 0 && (
              <EmptyState
                icon="flag"
                title={`No holidays in ${year} yet`}
                message="Add your country’s public holidays, and any other days on which you close."
              />
            )}
            {holidays.map(holiday => (
              <Row
                key={holiday.id}
                title={holiday.name}
                subtitle={!wide && holidayWhen(holiday)}
                value={wide && holidayWhen(holiday)}
                onPress={() => onOpen(holiday)}
              />
            ))}
          </Group>
        )}
      </QueryState>
      <ShowMore query={query} />
    </Stack>
  );
}
