import { isDate, isoWeekOf } from '@awaybook/rules/dates';
import { isLocked } from '@awaybook/rules/hours/weekStates';
import { useState } from 'react';
import { EditEntryForm } from '../../components/entries/EditEntryForm';
import { LockedEntry } from '../../components/entries/LockedEntry';
import { NewEntryForm } from '../../components/entries/NewEntryForm';
import { EmptyState } from '../../components/ui/EmptyState';
import { FormPage } from '../../components/ui/FormPage';
import { QueryState } from '../../components/ui/QueryState';
import { Spinner } from '../../components/ui/Spinner';
import { useMe } from '../../hooks/useMe';
import { useWeek } from '../../hooks/useWeek';
import { deviceDate } from '../../utils/deviceDate';

function ExistingEntry({ id, week, ...props }) {
  // An edit builds on the entry as it was opened, so a change made elsewhere meanwhile is a
  // conflict and not overwritten, and what is being typed stays on screen.
  const [{ entries, status }] = useState(week);
  const entry = entries.find(each => each.id === id);

  if (!entry) {
    return (
      <FormPage title="Edit entry">
        <EmptyState
          icon="clock"
          title="This entry is no longer here"
          message="It has been moved to another week or deleted."
        />
      </FormPage>
    );
  }
  if (isLocked(status)) return <LockedEntry {...props} entry={entry} status={status} />;
  return <EditEntryForm {...props} entry={entry} />;
}

export default function LogHoursScreen({ route: { params = {} } }) {
  const { member } = useMe();
  const [openedOn] = useState(() => deviceDate());
  const date = isDate(params.date) ? params.date : openedOn;
  const memberId = params.memberId === member.id ? undefined : params.memberId;
  const { query, week, known, ready } = useWeek(isoWeekOf(date), memberId);

  if (!ready) {
    return (
      <FormPage title={params.id ? 'Edit entry' : 'Log hours'}>
        <QueryState query={query}>{() => <Spinner />}</QueryState>
      </FormPage>
    );
  }

  const shared = {
    week,
    memberId,
    subtitle: memberId && `For ${week.memberName ?? 'a colleague'}`,
  };
  return params.id ? (
    <ExistingEntry key={params.id} {...shared} id={params.id} end={params.end} />
  ) : (
    <NewEntryForm {...shared} date={date} known={known} draftId={params.draftId} />
  );
}
