import { formatLongDate } from '@awaybook/rules/format';
import { View } from 'react-native';
import { FeatherIcon } from '../ui/FeatherIcon';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DayHours } from './DayHours';
import { DayMarks, hasMarks, marksOf } from './DayMarks';
import { useLineStyles } from './useLineStyles';

function Words({ day, invites }) {
  if (hasMarks(day)) return <DayMarks day={day} />;
  if (!day.targetMinutes) return <Text tone="faint">Day off</Text>;
  if (!invites) return <Text tone="faint">Nothing logged</Text>;
  return (
    <Stack row gap={6}>
      <FeatherIcon name="plus" size={16} tone="accent" />
      <Text variant="strong" tone="accent">
        Add hours
      </Text>
    </Stack>
  );
}

/** A day with no entry. With `onAdd`, pressing it logs one. */
export function EmptyDay({ day, onAdd }) {
  const styles = useLineStyles();
  const content = (
    <>
      <View style={styles.words}>
        <Words day={day} invites={Boolean(onAdd)} />
      </View>
      {day.targetMinutes > 0 && <DayHours minutes={0} targetMinutes={day.targetMinutes} />}
      {!day.targetMinutes && onAdd ? <FeatherIcon name="plus" size={16} tone="faint" /> : null}
    </>
  );
  if (!onAdd) return <View style={styles.line}>{content}</View>;
  const markLabels = marksOf(day).map(mark => mark.label);
  return (
    <Touchable
      label={[`Add hours for ${formatLongDate(day.date)}`, ...markLabels].join('. ')}
      onPress={() => onAdd(day.date)}
      style={styles.line}
    >
      {content}
    </Touchable>
  );
}
