import { measureEntry } from '@awaybook/rules/hours/entries';
import { formatBreak, formatMinutes } from '@awaybook/rules/hours/wording';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { saveEntry } from '../../store/queue/actions';
import { Section } from '../ui/Section';
import { ListItem } from '../ui/ListItem';
import { TitledSheet } from '../ui/TitledSheet';

const USUAL_BREAKS = [0, 15, 30, 45, 60];

/** Asks for the break in a long shift that was just clocked out of, and so is saved already. */
export function BreakSheet({ entry, onClose }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const workedWith = breakMinutes =>
    formatMinutes(measureEntry({ ...entry, breakMinutes }).minutes);

  const [choose] = useAction(
    async breakMinutes => {
      if (breakMinutes) await dispatch(saveEntry({ values: { ...entry, breakMinutes }, entry }));
      onClose();
      return workedWith(breakMinutes);
    },
    { done: worked => `${worked} logged` },
  );

  function edit() {
    onClose();
    navigation.navigate('LogHours', { id: entry.id, date: entry.date });
  }

  return (
    <TitledSheet
      size="small"
      title="Did you take a break?"
      subtitle={`Clocked out at ${entry.end}`}
      onClose={onClose}
    >
      <Section>
        {USUAL_BREAKS.map(minutes => (
          <ListItem
            key={minutes}
            title={formatBreak(minutes)}
            value={`${workedWith(minutes)} worked`}
            chevron={false}
            onPress={() => choose(minutes)}
          />
        ))}
        <ListItem title="Another length" onPress={edit} />
      </Section>
    </TitledSheet>
  );
}
