import { isDate, isoWeekOf } from '@awaybook/rules/dates';
import { suggestDate } from '@awaybook/rules/hours/usualDay';
import { isLocked } from '@awaybook/rules/hours/weekStates';
import { useState } from 'react';
import { EditEntryForm } from '../../components/entries/EditEntryForm';
import { LockedEntry } from '../../components/entries/LockedEntry';
import { NewEntryForm } from '../../components/entries/NewEntryForm';
import { FormPage } from '../../components/form/FormPage';
import { BlankSlate } from '../../components/ui/BlankSlate';
import { QueryState } from '../../components/ui/QueryState';
import { Spinner } from '../../components/ui/Spinner';
import { useMe } from '../../hooks/useMe';
import { useWeek } from '../../hooks/useWeek';
import { deviceNow } from '../../utils/deviceNow';

function WithWeek({ title, date, memberId, children }) {
  const { query, week, known, ready } = useWeek(isoWeekOf(date), memberId);
  if (!ready) {
    return (
      <FormPage title={title}>
        <QueryState query={query}>{() => <Spinner />}</QueryState>
      </FormPage>
    );
  }
  const subtitle = memberId && `For ${week.memberName ?? 'a colleague'}`;
  return children({ week, known, memberId, subtitle });
}

function ExistingEntry({ id, week, ...props }) {
  // An edit builds on the entry as it was opened, so a change made elsewhere meanwhile is a
  // conflict and not overwritten, and what is being typed stays on screen.
  const [{ entries, status }] = useState(week);
  const entry = entries.find(each => each.id === id);

  if (!entry) {
    return (
      <FormPage title="Edit entry">
        <BlankSlate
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

/** The suggested date may lie in the week before, which is then loaded too. */
function NewEntry({ date: askedDate, known, memberId, draftId }) {
  const [date] = useState(() => askedDate ?? suggestDate(deviceNow(), known));
  return (
    <WithWeek title="Log hours" date={date} memberId={memberId}>
      {loaded => <NewEntryForm {...loaded} date={date} draftId={draftId} />}
    </WithWeek>
  );
}

export default function LogHoursScreen({ route: { params = {} } }) {
  const { id, end, draftId } = params;
  const { member } = useMe();
  const [opened] = useState(() => deviceNow());
  const date = isDate(params.date) ? params.date : undefined;
  const memberId = params.memberId === member.id ? undefined : params.memberId;

  return (
    <WithWeek
      title={id ? 'Edit entry' : 'Log hours'}
      date={date ?? opened.date}
      memberId={memberId}
    >
      {loaded =>
        id ? (
          <ExistingEntry key={id} {...loaded} id={id} end={end} />
        ) : (
          <NewEntry {...loaded} date={date} draftId={draftId} />
        )
      }
    </WithWeek>
  );
}
