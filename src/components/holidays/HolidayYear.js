import { yearOf } from '@awaybook/rules/dates';
import { formatCount } from '@awaybook/rules/format';
import { LIMITS } from '@awaybook/rules/limits';
import { useLayout } from '../../hooks/useLayout';
import { useMe } from '../../hooks/useMe';
import { useGetHolidaysInfiniteQuery } from '../../services/holidays.service';
import { itemsOf } from '../../services/paging';
import { joinFacts } from '../../utils/joinFacts';
import { ShowMore } from '../ui/ShowMore';
import { BlankSlate } from '../ui/BlankSlate';
import { Section } from '../ui/Section';
import { QueryState } from '../ui/QueryState';
import { ListItem } from '../ui/ListItem';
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
        caption={joinFacts(
          calendar.name,
          holidays.length > 0 && formatCount(holidays.length, 'day'),
        )}
        onPrevious={stepTo(year - 1)}
        onNext={stepTo(year + 1)}
      />
      <QueryState query={query}>
        {() => (
          <Section>
            {holidays.length === 0 && (
              <BlankSlate
                icon="flag"
                title={`No holidays in ${year} yet`}
                message="Add your country’s public holidays, and any other days on which you close."
              />
            )}
            {holidays.map(holiday => (
              <ListItem
                key={holiday.id}
                title={holiday.name}
                subtitle={!wide && holidayWhen(holiday)}
                value={wide && holidayWhen(holiday)}
                onPress={() => onOpen(holiday)}
              />
            ))}
          </Section>
        )}
      </QueryState>
      <ShowMore query={query} />
    </Stack>
  );
}
