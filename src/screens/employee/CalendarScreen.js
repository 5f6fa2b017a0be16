import { firstOfMonth, isDate } from '@awaybook/rules/dates';
import { formatAs } from '@awaybook/rules/format';
import { StyleSheet } from 'react-native';
import { TeamMonth } from '../../components/calendar/TeamMonth';
import { TypeFilter } from '../../components/calendar/TypeFilter';
import { TeamFilter } from '../../components/teams/TeamFilter';
import { Page } from '../../components/ui/Page';
import { QueryState } from '../../components/ui/QueryState';
import { Stack } from '../../components/ui/Stack';
import { Stepper } from '../../components/ui/Stepper';
import { useLayout } from '../../hooks/useLayout';
import { useMe } from '../../hooks/useMe';
import { useGetCalendarQuery } from '../../services/calendar.service';
import { gridRange, yearMonthOf } from '../../utils/months';

// With no team in its address the calendar opens on one's own, so everyone needs a word.
const ALL_TEAMS = 'all';

export default function CalendarScreen({ navigation, route: { params = {} } }) {
  const { member, today } = useMe();
  const { wide } = useLayout();
  const { team = member.teamId ?? ALL_TEAMS, leaveTypeId } = params;
  const teamId = team === ALL_TEAMS ? undefined : team;
  const month = isDate(`${params.month}-01`) ? params.month : yearMonthOf(today);
  const first = `${month}-01`;
  const showMonthOf = date => navigation.setParams({ month: yearMonthOf(date) });

  const query = useGetCalendarQuery({ ...gridRange(month), teamId, leaveTypeId });

  const filters = (
    <Stack row gap="sm" style={wide && styles.besideTitle}>
      <TeamFilter value={teamId} onChange={id => navigation.setParams({ team: id ?? ALL_TEAMS })} />
      <TypeFilter value={leaveTypeId} onChange={id => navigation.setParams({ leaveTypeId: id })} />
    </Stack>
  );

  return (
    <Page title="Calendar" actions={wide && filters} onRefresh={query.refetch}>
      <Stack gap="md">
        {!wide && filters}
        <Stepper
          unit="month"
          title={formatAs(first, 'MMMM yyyy')}
          onPrevious={() => showMonthOf(firstOfMonth(first, -1))}
          onNext={() => showMonthOf(firstOfMonth(first, 1))}
          onReset={today.startsWith(month) ? undefined : () => showMonthOf(today)}
        />
        <QueryState
          query={query}
          keepPrevious
          offlineMessage="The calendar will load as soon as you are back online."
        >
          {calendar => (
            <TeamMonth
              key={month}
              month={month}
              calendar={calendar}
              loading={!query.currentData}
              filtered={Boolean(leaveTypeId)}
            />
          )}
        </QueryState>
      </Stack>
    </Page>
  );
}

const styles = StyleSheet.create({ besideTitle: { maxWidth: 440 } });
