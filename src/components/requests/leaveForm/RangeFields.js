import { earlier, later } from '@awaybook/rules/dates';
import { reachFrom } from '@awaybook/rules/limits';
import { partOf } from '@awaybook/rules/schedule';
import { useMe } from '../../../hooks/useMe';
import { PART_OPTIONS } from '../../../utils/options';
import { CheckboxField } from '../../form/CheckboxField';
import { DateField } from '../../form/DateField';
import { Columns } from '../../ui/Columns';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Stack } from '../../ui/Stack';

/** The form's values with a new range. A half day is kept only while its own date stays. */
export function withRange(values, startDate, endDate) {
  const startHalf = values.startHalf && startDate === values.startDate;
  const endHalf = values.endHalf && endDate === values.endDate;
  return { ...values, startDate, endDate, startHalf, endHalf };
}

/** The range in words, for dates that are quicker typed than paged to, and its half days. */
export function RangeFields({ form: { values, setValues } }) {
  const { from, to } = reachFrom(useMe().today);
  const { startDate, endDate, startHalf, endHalf } = values;
  const isRange = startDate !== endDate;
  const setPart = part =>
    setValues({ ...values, startHalf: part === 'afternoon', endHalf: part === 'morning' });
  return (
    <Stack gap="sm">
      <Columns always>
        <DateField
          name="startDate"
          label="First day"
          placeholder="Choose"
          min={from}
          max={to}
          onChange={date => setValues(withRange(values, date, later(endDate, date)))}
        />
        <DateField
          name="endDate"
          label="Last day"
          placeholder="Choose"
          min={startDate ?? from}
          max={to}
          onChange={date => setValues(withRange(values, earlier(startDate, date), date))}
        />
      </Columns>
      {isRange && (
        <Columns always>
          <CheckboxField name="startHalf" label="From midday" />
          <CheckboxField name="endHalf" label="Until midday" />
        </Columns>
      )}
      {Boolean(startDate) && !isRange && (
        <SegmentedControl
          label="Part of the day"
          options={PART_OPTIONS}
          value={partOf(!startHalf, !endHalf)}
          onChange={setPart}
        />
      )}
    </Stack>
  );
}
