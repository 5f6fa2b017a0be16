import { formatChange, formatCount, formatWeek } from '@awaybook/rules/format';
import { useState } from 'react';
import { useMe } from '../../hooks/useMe';
import { Section } from '../ui/Section';
import { ListItem } from '../ui/ListItem';
import { Status } from '../ui/Status';
import { useOpenWeek } from './useOpenWeek';

const AT_A_TIME = 8;

/** The weeks that the time bank does not count yet, newest first. */
export function UncountedWeeks({ bank: { memberId, waitingWeeks, unsubmittedWeeks } }) {
  const { today } = useMe();
  const openWeek = useOpenWeek(memberId);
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
            right={
              <Status
                label={waiting ? 'Waiting' : 'Not submitted'}
                tone={waiting ? 'warning' : 'neutral'}
              />
            }
            onPress={() => openWeek(isoWeek)}
          />
        );
      })}
      {weeks.length > shown && (
        <ListItem
          icon="chevron-down"
          title="Show earlier weeks"
          chevron={false}
          onPress={() => setShown(shown * 2)}
        />
      )}
    </Section>
  );
}
