import { formatChange, formatCount, formatWeek } from '@awaybook/rules/format';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useColleagueId } from '../../hooks/useColleagueId';
import { useMe } from '../../hooks/useMe';
import { MoreItem } from '../ui/MoreItem';
import { Section } from '../ui/Section';
import { ListItem } from '../ui/ListItem';
import { timesheetRoute } from '../weeks/timesheetRoute';
import { WeekStatus } from '../weeks/WeekStatus';

const AT_A_TIME = 8;

/** The weeks that the time bank does not count yet, newest first. */
export function UncountedWeeks({ bank: { memberId, waitingWeeks, unsubmittedWeeks } }) {
  const { today } = useMe();
  const navigation = useNavigation();
  const colleagueId = useColleagueId(memberId);
  const [shown, setShown] = useState(AT_A_TIME);
  const weeks = [...waitingWeeks, ...unsubmittedWeeks.map(isoWeek => ({ isoWeek }))].sort((a, b) =>
    b.isoWeek.localeCompare(a.isoWeek),
  );
  if (weeks.length === 0) return null;

  return (
    <Section title={`${formatCount(weeks.length, 'week')} not counted yet`}>
      {weeks.slice(0, shown).map(({ isoWeek, hours }) => {
        const waiting = hours !== undefined;
        return (
          <ListItem
            key={isoWeek}
            title={formatWeek(isoWeek, today)}
            subtitle={waiting && `${formatChange(hours, 'hours')} once approved`}
            right={<WeekStatus status={waiting ? 'submitted' : 'draft'} />}
            onPress={() => navigation.navigate(...timesheetRoute(isoWeek, colleagueId))}
          />
        );
      })}
      {weeks.length > shown && (
        <MoreItem title="Show earlier weeks" onPress={() => setShown(shown * 2)} />
      )}
    </Section>
  );
}
