import { dateOf, firstOfMonth, monthOf, yearOf } from '@awaybook/rules/dates';
import { monthName } from '@awaybook/rules/format';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldFrame } from '../../components/form/FieldFrame';
import { DayCell } from '../../components/ui/DayCell';
import { IconAction } from '../../components/ui/IconAction';
import { Input } from '../../components/ui/Input';
import { MonthGrid } from '../../components/ui/MonthGrid';
import { Select } from '../../components/ui/Select';
import { TitledSheet } from '../../components/ui/TitledSheet';
import { Stack } from '../../components/ui/Stack';
import { useLayout } from '../../hooks/useLayout';
import { yearMonthOf } from '../../utils/months';
import { MONTH_OPTIONS } from '../../utils/options';
import { parseDate } from '../../utils/typedValues';

const YEARS_AHEAD = 10;
const YEARS_BACK = 49;
const WHOLE_MONTH_FROM_WIDTH = 380;

function yearOptions({ today, min, max }) {
  const last = max ? yearOf(max) : yearOf(today) + YEARS_AHEAD;
  const first = min ? yearOf(min) : yearOf(today) - YEARS_BACK;
  return Array.from({ length: last - first + 1 }, (_, index) => ({
    value: last - index,
    label: String(last - index),
  }));
}

export default function DateSheet({ title, value, today, min, max, onPick, onClose }) {
  const [shown, setShown] = useState(value);
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState(null);
  const month = monthName(monthOf(shown));
  const cramped = useLayout().width < WHOLE_MONTH_FROM_WIDTH;
  const allowed = date => !(min && date < min) && !(max && date > max);
  const typedDate = parseDate(typed);

  function type(text) {
    setTyped(text);
    setProblem(null);
    setShown(parseDate(text) ?? shown);
  }

  function pickTyped() {
    if (!typedDate) setProblem('Type the day, month and year, such as 31/12/2026.');
    else if (!allowed(typedDate)) setProblem('Choose a date that is not greyed out.');
    else onPick(typedDate);
  }

  const renderDay = ({ date, inMonth }) =>
    inMonth && (
      <DayCell
        date={date}
        selected={date === (typedDate ?? value)}
        today={date === today}
        disabled={!allowed(date)}
        onPress={onPick}
      />
    );

  return (
    <TitledSheet size="small" title={title} onClose={onClose}>
      <View style={styles.month}>
        <Stack row gap={0}>
          <Stack row gap="xs" style={styles.jump}>
            <Select
              compact
              label="Month"
              options={MONTH_OPTIONS}
              text={cramped ? month.slice(0, 3) : month}
              value={monthOf(shown)}
              onChange={picked => setShown(dateOf(yearOf(shown), picked, 1))}
            />
            <View>
              <Select
                compact
                label="Year"
                options={yearOptions({ today, min, max })}
                value={yearOf(shown)}
                placeholder={String(yearOf(shown))}
                onChange={year => setShown(dateOf(year, monthOf(shown), 1))}
              />
            </View>
          </Stack>
          <IconAction
            icon="chevron-left"
            label="Previous month"
            onPress={() => setShown(firstOfMonth(shown, -1))}
          />
          <IconAction
            icon="chevron-right"
            label="Next month"
            onPress={() => setShown(firstOfMonth(shown, 1))}
          />
        </Stack>
        <MonthGrid month={yearMonthOf(shown)} renderDay={renderDay} />
      </View>
      <FieldFrame error={problem}>
        <Input
          label="Type a date"
          placeholder="Or type day/month/year"
          autoComplete="off"
          enterKeyHint="done"
          value={typed}
          invalid={Boolean(problem)}
          onChangeText={type}
          onSubmitEditing={pickTyped}
        />
      </FieldFrame>
    </TitledSheet>
  );
}

const styles = StyleSheet.create({
  // As tall as a month of six weeks, so the arrows do not move between months.
  month: { minHeight: 352 },
  jump: { flex: 1 },
});
