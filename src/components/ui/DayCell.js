import { dayOf } from '@awaybook/rules/dates';
import { formatAs } from '@awaybook/rules/format';
import { makeStyles } from '../../theme/makeStyles';
import { TARGET } from '../../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** What a screen reader says for a day: its date, then whatever is on it. */
export const spokenDay = (date, ...notes) =>
  [formatAs(date, 'EEEE d MMMM yyyy'), ...notes].filter(Boolean).join(', ');

/** A day to pick in a MonthGrid. `label` says in words what its marks and greying mean. */
export function DayCell({ date, label, onPress, selected, inRange, today, muted, disabled }) {
  const styles = useStyles();
  return (
    <Touchable
      label={spokenDay(date, label)}
      aria-current={today ? 'date' : undefined}
      aria-pressed={Boolean(selected || inRange)}
      accessibilityState={{ selected: Boolean(selected || inRange) }}
      disabled={disabled}
      onPress={() => onPress(date)}
      style={[
        styles.day,
        inRange && styles.inRange,
        today && styles.today,
        selected && styles.selected,
        disabled && styles.disabled,
      ]}
      activeStyle={selected ? styles.selected : undefined}
    >
      <Text
        variant={muted ? 'body' : 'strong'}
        tone={muted ? 'faint' : undefined}
        style={selected && styles.selectedNumber}
      >
        {dayOf(date)}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  day: {
    minHeight: TARGET,
    marginVertical: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    outlineOffset: 0,
  },
  inRange: { backgroundColor: colors.accentSoft },
  today: { borderWidth: 1, borderColor: colors.accent },
  selected: { backgroundColor: colors.accent },
  selectedNumber: { color: colors.onAccent },
  disabled: { opacity: 0.3 },
}));
