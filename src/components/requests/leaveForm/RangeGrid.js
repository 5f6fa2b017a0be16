import { useState } from 'react';
import { useMe } from '../../../hooks/useMe';
import { yearMonthOf } from '../../../utils/months';
import { MonthGrid } from '../../ui/MonthGrid';
import { Stack } from '../../ui/Stack';
import { MarkedDay } from './MarkedDay';
import { MonthLegend } from './MonthLegend';
import { useMonthMarks } from './useMonthMarks';

/** One tap picks a day, a second tap on a later one makes it a range, and a third starts again. */
export function RangeGrid({ memberId, startDate, endDate, onChange }) {
  const { today } = useMe();
  const [month, setMonth] = useState(yearMonthOf(startDate ?? today));
  const [picked, setPicked] = useState({ startDate, awaitsEnd: false });
  const marks = useMonthMarks(month, memberId);

  // A first day that was chosen elsewhere in the form is brought into view.
  if (startDate !== picked.startDate) {
    setPicked({ startDate, awaitsEnd: startDate === endDate });
    setMonth(yearMonthOf(startDate));
  }

  function pick(date) {
    const endsRange = picked.awaitsEnd && date >= startDate;
    const first = endsRange ? startDate : date;
    setPicked({ startDate: first, awaitsEnd: !endsRange });
    onChange(first, date);
  }

  const renderDay = ({ date, inMonth }) => (
    <MarkedDay
      date={date}
      marks={marks.get(date)}
      inMonth={inMonth}
      today={date === today}
      selected={date === startDate || date === endDate}
      inRange={Boolean(startDate) && startDate < date && date < endDate}
      onPress={pick}
    />
  );
  return (
    <Stack gap="sm" role="group" aria-label="Days">
      <MonthGrid month={month} onMonthChange={setMonth} renderDay={renderDay} />
      <MonthLegend marks={marks} />
    </Stack>
  );
}
