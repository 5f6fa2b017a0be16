import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { TitledSheet } from '../../components/ui/TitledSheet';
import { Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { makeStyles } from '../../theme/makeStyles';
import { TARGET } from '../../theme/tokens';
import { parseTime } from '../../utils/typedValues';

const steps = (length, step) =>
  Array.from({ length }, (_, index) => String(index * step).padStart(2, '0'));
const HOURS = steps(24, 1);
const MINUTES = steps(12, 5);

function Numbers({ label, numbers, value, onChange }) {
  const styles = useStyles();
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {numbers.map(number => {
          const chosen = number === value;
          return (
            <Touchable
              key={number}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(number)}
              style={[styles.cell, chosen && styles.chosen]}
              activeStyle={chosen ? styles.chosen : undefined}
            >
              <Text variant="strong" style={chosen && styles.chosenNumber}>
                {number}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Stack>
  );
}

/** Any usual time in two taps: the hour, then the minutes. */
export function TimeSheet({ title, value, onChange, onClose }) {
  const [hour, minutes] = parseTime(value ?? '')?.split(':') ?? [];

  function finish(chosen) {
    onChange(`${hour ?? '00'}:${chosen}`);
    if (hour) onClose();
  }

  return (
    <TitledSheet
      size="small"
      title={title}
      onClose={onClose}
      footer={<Button title="Done" onPress={onClose} />}
    >
      <Numbers
        label="Hour"
        numbers={HOURS}
        value={hour}
        onChange={chosen => onChange(`${chosen}:${minutes ?? '00'}`)}
      />
      <Numbers label="Minutes" numbers={MINUTES} value={minutes} onChange={finish} />
    </TitledSheet>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.md,
    backgroundColor: colors.page,
  },
  cell: {
    width: '16.66%',
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  chosen: { backgroundColor: colors.accent },
  chosenNumber: { color: colors.onAccent },
}));
