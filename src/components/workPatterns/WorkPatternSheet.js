import { workPatternSchema } from '@awaybook/rules/schemas/workPatterns';
import { daysOfWorkWeek, describePattern } from '@awaybook/rules/workPatterns';
import { useMe } from '../../hooks/useMe';
import { useSetWorkPatternMutation } from '../../services/workPatterns.service';
import { DateField } from '../form/DateField';
import { FormSheet } from '../form/FormSheet';
import { SwitchField } from '../form/SwitchField';
import { useForm } from '../form/useForm';
import { WeekdaysField } from '../form/WeekdaysField';
import { useCheckedChange } from '../organization/useCheckedChange';
import { Stack } from '../ui/Stack';
import { DayFields } from './DayFields';

/** `days` are those worked now. `mayReturn` offers going back to the organization's work week. */
export function WorkPatternSheet({ memberId, days: present, mayReturn, onSaved, onClose }) {
  const { organization, today } = useMe();
  const [send] = useSetWorkPatternMutation();
  const save = useCheckedChange(send);
  const form = useForm({
    schema: workPatternSchema,
    initialValues: {
      from: today,
      returns: false,
      weekdays: present.map(day => day.weekday),
      days: present,
    },
    toInput: ({ from, returns, days }) => ({ from, days: returns ? null : days }),
    async onSubmit(pattern) {
      const saved = await save({ memberId, ...pattern }, { done: 'Work pattern saved' });
      if (saved) onSaved(saved);
    },
  });
  const { days, returns } = form.values;

  function keepDays(workDays) {
    const usual = daysOfWorkWeek({ workDays, dailyHours: organization.dailyHours });
    form.setFieldValue(
      'days',
      usual.map(day => days.find(({ weekday }) => weekday === day.weekday) ?? day),
    );
  }
  const isComplete = days.length > 0 && days.every(day => day.hours > 0);

  return (
    <FormSheet title="Change the work pattern" form={form} submitLabel="Save" onClose={onClose}>
      <DateField name="from" label="From" hint="Earlier days stay as they were counted." />
      {mayReturn && (
        <SwitchField
          name="returns"
          label="Follow the organization’s work week"
          hint={describePattern(daysOfWorkWeek(organization))}
        />
      )}
      {!returns && (
        <>
          <WeekdaysField
            name="weekdays"
            label="Working days"
            hint={isComplete ? describePattern(days) : 'Give each working day its hours.'}
            onChange={keepDays}
          />
          <Stack gap="sm">
            {days.map((day, index) => (
              <DayFields
                key={day.weekday}
                name={`days.${index}`}
                day={day}
                onChange={changed => form.setFieldValue(`days.${index}`, changed)}
              />
            ))}
          </Stack>
        </>
      )}
    </FormSheet>
  );
}
