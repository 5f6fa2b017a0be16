import { addWeeks, isoWeekOf } from '@awaybook/rules/dates';
import { isRunning } from '@awaybook/rules/hours/entries';
import { isLocked } from '@awaybook/rules/hours/weekStates';
import { formatMinutes } from '@awaybook/rules/hours/words';
import { useNavigation } from '@react-navigation/native';
import { useMe } from '../../hooks/useMe';
import { useWeek } from '../../hooks/useWeek';
import { ClockIn } from '../entries/ClockIn';
import { ClockOut } from '../entries/ClockOut';
import { Group } from '../ui/Group';
import { QueryState } from '../ui/QueryState';
import { Row } from '../ui/Row';
import { timesheetRoute } from '../weeks/timesheetRoute';
import { WeekProgress } from '../weeks/WeekProgress';
import { WeekStatus } from '../weeks/WeekStatus';

const isOwed = week =>
  week?.status === 'rejected' ||
  (week?.status === 'draft' && !week.assumed && week.entries.length > 0);

/** This week's hours against the target, the clock, and last week while it is still to be submitted. */
export function WeekSummary() {
  const navigation = useNavigation();
  const thisWeek = isoWeekOf(useMe().today);
  const { query, week, known, ready } = useWeek(thisWeek);
  const { week: lastWeek } = useWeek(addWeeks(thisWeek, -1));
  const clock = known.find(isRunning);
  const open = isoWeek => navigation.navigate(...timesheetRoute(isoWeek));

  return (
    <Group title="This week" action={{ label: 'Open timesheet', onPress: () => open(thisWeek) }}>
      <QueryState query={query}>{() => <WeekProgress week={week} />}</QueryState>
      {clock ? <ClockOut clock={clock} known={known} /> : null}
      {ready && !clock && !isLocked(week.status) && <ClockIn week={week} known={known} />}
      {isOwed(lastWeek) && (
        <Row
          title="Last week"
          subtitle={`${formatMinutes(lastWeek.workedMinutes)} logged`}
          right={<WeekStatus status={lastWeek.status} />}
          onPress={() => open(lastWeek.isoWeek)}
        />
      )}
    </Group>
  );
}
