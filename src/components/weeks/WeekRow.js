import { formatWeek } from '@awaybook/rules/format';
import { formatMinutes } from '@awaybook/rules/hours/wording';
import { useNavigation } from '@react-navigation/native';
import { useMe } from '../../hooks/useMe';
import { ListItem } from '../ui/ListItem';
import { timesheetRoute } from './timesheetRoute';
import { WeekStatus } from './WeekStatus';

function hoursOf({ workedMinutes, targetMinutes, overtimeMinutes }) {
  const overtime = overtimeMinutes > 0 ? `\n${formatMinutes(overtimeMinutes)} overtime` : '';
  return `${formatMinutes(workedMinutes)} of ${formatMinutes(targetMinutes)}${overtime}`;
}

/** A week in a list, leading to its timesheet. Leave `memberId` out for one's own. */
export function WeekRow({ week, memberId }) {
  const navigation = useNavigation();
  return (
    <ListItem
      title={formatWeek(week.isoWeek, useMe().today)}
      subtitle={week.status === 'rejected' ? `“${week.comment}”` : hoursOf(week)}
      right={<WeekStatus status={week.status} />}
      onPress={() => navigation.navigate(...timesheetRoute(week.isoWeek, memberId))}
    />
  );
}
