import { formatWeek } from '@awaybook/rules/format';
import { formatMinutes } from '@awaybook/rules/hours/words';
import { useNavigation } from '@react-navigation/native';
import { useMe } from '../../hooks/useMe';
import { itemsOf } from '../../services/api';
import { useGetWeeksInfiniteQuery } from '../../services/weeks.service';
import { Button } from '../ui/Button';
import { Group } from '../ui/Group';
import { QueryState } from '../ui/QueryState';
import { Row } from '../ui/Row';
import { timesheetRoute } from './timesheetRoute';
import { WeekStatus } from './WeekStatus';

function hoursOf({ workedMinutes, targetMinutes, overtimeMinutes }) {
  const overtime = overtimeMinutes > 0 ? ` · ${formatMinutes(overtimeMinutes)} overtime` : '';
  return `${formatMinutes(workedMinutes)} of ${formatMinutes(targetMinutes)}${overtime}`;
}

/** A person's latest weeks, for their page. */
export function MemberWeeks({ memberId }) {
  const navigation = useNavigation();
  const { today } = useMe();
  const query = useGetWeeksInfiniteQuery({ memberId, limit: 4 });
  const weeks = itemsOf(query.currentData);
  const open = isoWeek => navigation.navigate(...timesheetRoute(isoWeek, memberId));

  return (
    <Group
      title="Weeks"
      action={{ label: 'Log hours', onPress: () => navigation.navigate('LogHours', { memberId }) }}
    >
      {weeks.length === 0 && (
        <QueryState query={query}>
          {() => <Row title="No entries yet" subtitle="Open the timesheet" onPress={open} />}
        </QueryState>
      )}
      {weeks.map(week => (
        <Row
          key={week.id}
          title={formatWeek(week.isoWeek, today)}
          subtitle={hoursOf(week)}
          right={<WeekStatus status={week.status} />}
          onPress={() => open(week.isoWeek)}
        />
      ))}
      {query.hasNextPage && (
        <Button
          small
          variant="quiet"
          title="Show earlier weeks"
          busy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Group>
  );
}
