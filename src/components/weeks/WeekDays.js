import { formatLongDate } from '@awaybook/rules/format';
import { formatMinutes } from '@awaybook/rules/hours/words';
import { Fragment } from 'react';
import { View } from 'react-native';
import { useMe } from '../../hooks/useMe';
import { makeStyles } from '../../theme/makeStyles';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { DateBlock } from './DateBlock';
import { DayMarks, hasMarks } from './DayMarks';
import { EmptyDay } from './EmptyDay';
import { EntryLine } from './EntryLine';

function DayTotal({ day }) {
  return (
    <View style={useStyles().total}>
      <Text variant="small">Day total</Text>
      <Text variant="label">
        {formatMinutes(day.workedMinutes)}
        {day.targetMinutes > 0 && ` of ${formatMinutes(day.targetMinutes)}`}
      </Text>
    </View>
  );
}

function LoggedDay({ day, entries, renderEntry }) {
  const styles = useStyles();
  const isSplit = entries.length > 1;
  return (
    <>
      {hasMarks(day) && (
        <View style={styles.marks}>
          <DayMarks day={day} />
        </View>
      )}
      {entries.map(entry => (
        <Fragment key={entry.id}>
          {renderEntry({ entry, targetMinutes: isSplit ? 0 : day.targetMinutes })}
        </Fragment>
      ))}
      {isSplit && <DayTotal day={day} />}
    </>
  );
}

const renderReadOnly = props => <EntryLine {...props} />;

/** A week's seven days with their entries. It only shows them, unless given ways to change them. */
export function WeekDays({ week, onAdd, renderEntry = renderReadOnly, note }) {
  const styles = useStyles();
  const { today } = useMe();
  return (
    <Section note={note}>
      {week.days.map(day => {
        const { date } = day;
        const entries = week.entries.filter(entry => entry.date === date);
        const isEmpty = entries.length === 0;
        return (
          <View key={date} role="group" aria-label={formatLongDate(date)} style={styles.day}>
            <DateBlock date={date} isToday={date === today} muted={isEmpty && !day.targetMinutes} />
            <View style={styles.lines}>
              {isEmpty ? (
                <EmptyDay day={day} onAdd={onAdd} />
              ) : (
                <LoggedDay day={day} entries={entries} renderEntry={renderEntry} />
              )}
            </View>
          </View>
        );
      })}
    </Section>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  day: { flexDirection: 'row' },
  lines: { flex: 1 },
  marks: { paddingTop: 10, paddingLeft: space.md, paddingRight: space.lg },
  total: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginLeft: space.md,
    paddingRight: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.sunken,
  },
}));
