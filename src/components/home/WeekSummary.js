import { isoWeekOf } from '@awaybook/rules/dates';
import { isRunning } from '@awaybook/rules/hours/entries';
import { isLocked } from '@awaybook/rules/hours/weekStates';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useMe } from '../../hooks/useMe';
import { useWeek } from '../../hooks/useWeek';
import { BreakSheet } from '../entries/BreakSheet';
import { ClockIn } from '../entries/ClockIn';
import { ClockOut } from '../entries/ClockOut';
import { Section } from '../ui/Section';
import { QueryState } from '../ui/QueryState';
import { timesheetRoute } from '../weeks/timesheetRoute';
import { WeekProgress } from '../weeks/WeekProgress';

/** This week's hours against the target, and the clock. */
export function WeekSummary() {
  const navigation = useNavigation();
  const thisWeek = isoWeekOf(useMe().today);
  const { query, week, known, ready } = useWeek(thisWeek);
  const clock = known.find(isRunning);
  const [askedId, askForBreak] = useState(null);
  const lacksBreak = known.find(entry => entry.id === askedId && !isRunning(entry));
  const open = () => navigation.navigate(...timesheetRoute(thisWeek));

  return (
    <>
      <Section title="This week" action={{ label: 'Open timesheet', onPress: open }}>
        <QueryState query={query}>{() => <WeekProgress week={week} />}</QueryState>
        {clock ? <ClockOut clock={clock} known={known} onBreakMissing={askForBreak} /> : null}
        {ready && !clock && !isLocked(week.status) && <ClockIn week={week} known={known} />}
      </Section>
      {lacksBreak ? <BreakSheet entry={lacksBreak} onClose={() => askForBreak(null)} /> : null}
    </>
  );
}
