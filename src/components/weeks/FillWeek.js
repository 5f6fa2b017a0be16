import { formatCount } from '@awaybook/rules/format';
import { fillEmptyDays } from '@awaybook/rules/hours/usualDay';
import { formatTimes } from '@awaybook/rules/hours/wording';
import { distinct, groupBy } from '@awaybook/rules/lists';
import { useStore } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { deleteEntry, saveEntry } from '../../store/queue/actions';
import { withChanges } from '../../store/queue/changes';
import { selectChanges } from '../../store/queue/slice';
import { Section } from '../ui/Section';
import { FeatherIcon } from '../ui/FeatherIcon';
import { ListItem } from '../ui/ListItem';
import { showToast } from '../ui/toast';

function describeFill(days, { whose, hasHabit }) {
  const times = distinct(days.map(shifts => shifts.map(formatTimes).join(' and ')));
  if (times.length > 1) return `With ${whose} usual hours for each`;
  return hasHabit
    ? `With ${whose} usual day, ${times[0]}`
    : `With ${times[0]}, or log one day first`;
}

/** Logs the usual day on each of the week's empty working days, with one press. */
export function FillWeek({ week, known, memberId }) {
  const store = useStore();
  const entries = fillEmptyDays(week.days, known);
  const days = [...groupBy(entries, entry => entry.date).values()];

  const [undo] = useAction(async ids => {
    const onDevice = withChanges({}, selectChanges(store.getState()));
    for (const entry of onDevice) {
      if (ids.includes(entry.id)) await store.dispatch(deleteEntry(entry));
    }
  });
  const [fill] = useAction(async () => {
    const ids = [];
    for (const values of entries) ids.push(await store.dispatch(saveEntry({ values, memberId })));
    const action = { label: 'Undo', onPress: () => undo(ids) };
    showToast(`${formatCount(days.length, 'day')} filled`, { action });
  });
  if (days.length === 0) return null;

  return (
    <Section>
      <ListItem
        left={<FeatherIcon name="zap" size={20} tone="accent" />}
        title={`Fill ${formatCount(days.length, 'empty day')}`}
        subtitle={describeFill(days, {
          whose: memberId ? 'their' : 'your',
          hasHabit: known.length > 0,
        })}
        chevron={false}
        onPress={fill}
      />
    </Section>
  );
}
