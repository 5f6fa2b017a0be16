import { yearOf } from '@awaybook/rules/dates';
import { useState } from 'react';
import { CalendarList } from '../../components/holidays/CalendarList';
import { HolidaySheet } from '../../components/holidays/HolidaySheet';
import { HolidayYear } from '../../components/holidays/HolidayYear';
import { SuggestionsSheet } from '../../components/holidays/SuggestionsSheet';
import { Button } from '../../components/ui/Button';
import { Columns } from '../../components/ui/Columns';
import { Page } from '../../components/ui/Page';
import { QueryState } from '../../components/ui/QueryState';
import { useMe } from '../../hooks/useMe';
import { useReadEverythingAgain } from '../../hooks/useReadEverythingAgain';
import { useGetHolidayCalendarsQuery } from '../../services/holidays.service';

export default function HolidaysScreen({ navigation, route: { params = {} } }) {
  const { today } = useMe();
  const query = useGetHolidayCalendarsQuery({ withSizes: true });
  const [sheet, setSheet] = useState(null);
  const calendars = query.data?.items ?? [];
  const calendar = calendars.find(({ id }) => id === params.calendar) ?? calendars[0];
  const year = Number(params.year) || yearOf(today);
  const showYear = other => navigation.setParams({ year: String(other) });

  function showSaved(holiday) {
    setSheet(null);
    showYear(yearOf(holiday.date));
  }

  return (
    <Page
      back
      title="Holidays"
      subtitle="They cost no leave, and no hours are due"
      onRefresh={useReadEverythingAgain()}
      footer={
        calendar && (
          <>
            <Button variant="secondary" title="Add your own" onPress={() => setSheet({})} />
            <Button
              icon="globe"
              title="Add public holidays"
              onPress={() => navigation.setParams({ add: 'public' })}
            />
          </>
        )
      }
    >
      <QueryState query={query}>
        {() => (
          <>
            <Columns weights={[2, 3]}>
              <CalendarList
                calendars={calendars}
                chosen={calendar}
                onChoose={({ id }) => navigation.setParams({ calendar: id })}
              />
              <HolidayYear
                calendar={calendar}
                year={year}
                onYearChange={showYear}
                onOpen={holiday => setSheet({ holiday })}
              />
            </Columns>
            {sheet && (
              <HolidaySheet
                calendar={calendar}
                holiday={sheet.holiday}
                onSaved={showSaved}
                onClose={() => setSheet(null)}
              />
            )}
            {params.add === 'public' && (
              <SuggestionsSheet
                calendar={calendar}
                year={year}
                onYearChange={showYear}
                onClose={() => navigation.setParams({ add: undefined })}
              />
            )}
          </>
        )}
      </QueryState>
    </Page>
  );
}
