import { dayOf } from '@awaybook/rules/dates';
import { formatWithPart } from '@awaybook/rules/format';
import { View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';
import { initials } from '../../utils/initials';
import { memoByValue } from '../../utils/memoByValue';
import { spokenDay } from '../ui/DayCell';
import { FeatherIcon } from '../ui/FeatherIcon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { AbsenceChip } from './AbsenceChip';
import { calendarsOf, keyOfItem } from './calendarDays';

const LINES = 3;

/** "Maria de la Cruz" is "Maria C." */
function shortName(name) {
  const [first, ...rest] = name.split(' ');
  return rest.length > 0 ? `${first} ${initials(rest.at(-1))}.` : first;
}

/** A day of the team calendar. It shows names where it is `roomy`, and initials elsewhere. */
export const CalendarDay = memoByValue(function CalendarDay({
  day: { date, items, holiday, localHolidays },
  inMonth,
  today,
  selected,
  roomy,
  onPress,
}) {
  const styles = useStyles();
  const lines = roomy ? LINES + 1 : LINES;
  const shown = items.length > lines ? items.slice(0, lines - 1) : items;
  const hidden = items.length - shown.length;
  // One's own holiday goes by its name, and other people's by whose it is.
  const note = holiday ? formatWithPart(holiday.name, holiday.part) : calendarsOf(localHolidays);
  const noteTone = holiday ? 'warning' : 'soft';
  const label = spokenDay(
    date,
    holiday ? note : note && `Holiday for ${note}`,
    ...shown.map(item => `${item.name}: ${formatWithPart(item.label, item.part)}`),
    hidden > 0 && `and ${hidden} more`,
  );

  return (
    <Touchable
      label={label}
      aria-current={today ? 'date' : undefined}
      onPress={() => onPress(date)}
      activeStyle={selected ? styles.selected : undefined}
      style={[
        styles.day,
        roomy && styles.roomy,
        !inMonth && styles.outside,
        holiday && styles.holiday,
        selected && styles.selected,
      ]}
    >
      <View style={styles.head}>
        <View style={[styles.disc, today && styles.todayDisc]}>
          <Text
            variant={inMonth ? 'label' : 'caption'}
            maxFontSizeMultiplier={1.15}
            style={today && styles.todayNumber}
          >
            {dayOf(date)}
          </Text>
        </View>
        {note ? <FeatherIcon name="flag" size={11} tone={noteTone} /> : null}
      </View>
      {note && roomy ? (
        <Text variant="caption" tone={noteTone} align="center" lines={2}>
          {note}
        </Text>
      ) : null}
      {shown.map(item => (
        <AbsenceChip
          key={keyOfItem(item)}
          text={roomy ? shortName(item.name) : initials(item.name)}
          mark={item.mark}
          color={item.color}
          working={item.working}
          half={item.part !== 'full'}
          style={roomy && styles.roomyChip}
        />
      ))}
      {hidden > 0 && (
        <Text variant="caption" tone="soft" align="center">
          +{hidden}
        </Text>
      )}
    </Touchable>
  );
});

const useStyles = makeStyles(({ colors, tones, space, radius }) => ({
  day: {
    flexGrow: 1,
    minHeight: 72,
    gap: 2,
    padding: 2,
    paddingBottom: space.xs,
    outlineOffset: -2,
  },
  roomy: { minHeight: 100, paddingHorizontal: space.xs },
  roomyChip: { justifyContent: 'flex-start', gap: space.xs, paddingHorizontal: space.xs },
  outside: { backgroundColor: colors.hover },
  holiday: { backgroundColor: tones.warning.fill },
  selected: { backgroundColor: colors.accentSoft },
  head: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  todayDisc: { backgroundColor: colors.accent },
  todayNumber: { color: colors.onAccent },
}));
