import { formatChange } from '@awaybook/rules/format';
import { isLocked } from '@awaybook/rules/hours/weekStates';
import { formatMinutes } from '@awaybook/rules/hours/wording';
import { distinct } from '@awaybook/rules/lists';
import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { useMe } from '../../hooks/useMe';
import { Section } from '../ui/Section';
import { ListItem } from '../ui/ListItem';
import { useBankChange } from './useBankChange';

function BankRow({ week, change, memberId }) {
  const navigation = useNavigation();
  const { today } = useMe();
  // Every week is short until it has been worked, which is no news.
  const underWay = !isLocked(week.status) && change < 0 && today <= week.days[6].date;
  const when = week.status === 'approved' ? 'It has been counted' : 'It counts once approved';
  return (
    <ListItem
      title={underWay ? 'Time bank' : `Time bank: ${formatChange(change, 'hours')}`}
      subtitle={`The whole week’s hours minus its target, saved up for time off. ${when}.`}
      onPress={week.canEdit ? () => navigation.navigate('TimeBank', { memberId }) : undefined}
    />
  );
}

const Explanation = memo(function Explanation({ week, memberId }) {
  const change = useBankChange(week);
  const dailyHours = distinct(week.days.map(day => formatMinutes(day.dailyMinutes)));
  return (
    <Section title="How this week counts">
      <ListItem
        title={week.assumed ? 'Target' : `Target: ${formatMinutes(week.targetMinutes)}`}
        subtitle="The usual working hours, less holidays, leave and sickness."
      />
      <ListItem
        title={`Overtime: ${formatMinutes(week.overtimeMinutes)}`}
        subtitle={`Time above ${dailyHours.join(
          ', later ',
        )} in one day. A short day does not lower it.`}
      />
      {change !== null && <BankRow week={week} change={change} memberId={memberId} />}
    </Section>
  );
});

/** Says in plain words what the week's figures mean, and how overtime and the time bank differ. */
export function HoursExplained({ week, memberId }) {
  // A new entry is drawn first.
  return <Explanation week={useDeferredValue(week)} memberId={memberId} />;
}
