import { weekdayName } from '@awaybook/rules/format';
import { makeStyles } from '../../theme/makeStyles';
import { TARGET } from '../../theme/tokens';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { asField } from './asField';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

function Weekdays({ label, value, onChange, disabled }) {
  const styles = useStyles();
  const toggle = day =>
    onChange(WEEKDAYS.filter(other => value.includes(other) !== (other === day)));
  return (
    <Stack row gap={3} role="group" aria-label={label}>
      {WEEKDAYS.map(day => {
        const on = value.includes(day);
        return (
          <Touchable
            key={day}
            role="checkbox"
            label={weekdayName(day)}
            aria-checked={on}
            disabled={disabled}
            onPress={() => toggle(day)}
            style={[styles.day, on && styles.on]}
            activeStyle={on ? styles.active : undefined}
          >
            <Text
              variant="label"
              lines={1}
              maxFontSizeMultiplier={1.15}
              style={on && styles.onLabel}
            >
              {weekdayName(day, 'EEE')}
            </Text>
          </Touchable>
        );
      })}
    </Stack>
  );
}

export const WeekdaysField = asField(Weekdays);

const useStyles = makeStyles(({ colors, radius }) => ({
  day: {
    flex: 1,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.control,
  },
  on: { borderColor: colors.accent, backgroundColor: colors.accent },
  active: { backgroundColor: colors.accentStrong },
  onLabel: { color: colors.onAccent },
}));
