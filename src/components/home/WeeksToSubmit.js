import { isoWeekOf } from '@awaybook/rules/dates';
import { isLocked, isWorkedThrough } from '@awaybook/rules/hours/weekStates';
import { useMe } from '../../hooks/useMe';
import { useWeek } from '../../hooks/useWeek';
import { useGetLatestWeeksQuery } from '../../services/weeks.service';
import { Section } from '../ui/Section';
import { WeekRow } from '../weeks/WeekRow';

const MOST_SHOWN = 3;

/** One's recent weeks that are over, and were never submitted or came back. The oldest is first. */
export function WeeksToSubmit() {
  const { today, needsReviewer, organization } = useMe();
  const { week: current } = useWeek(isoWeekOf(today));
  // With no approver and no time bank, nothing depends on submitting.
  const skip = !needsReviewer && !organization.timeBankFrom;
  const latest = useGetLatestWeeksQuery(undefined, { skip }).data?.items ?? [];

  const over = latest.filter(week => week.isoWeek < isoWeekOf(today)).reverse();
  if (current && !current.assumed && isWorkedThrough(current, today)) over.push(current);
  const owed = over.filter(week => !isLocked(week.status));
  if (skip || owed.length === 0) return null;

  return (
    <Section
      title="Weeks to submit"
      note={owed.length > MOST_SHOWN && `${owed.length - MOST_SHOWN} more after these`}
    >
      {owed.slice(0, MOST_SHOWN).map(week => (
        <WeekRow key={week.isoWeek} week={week} />
      ))}
    </Section>
  );
}
