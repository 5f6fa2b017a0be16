import { leaveYearOf, leaveYearRange } from '@awaybook/rules/balances/leaveYears';
import { formatDate } from '@awaybook/rules/format';
import { workPatternSchema } from '@awaybook/rules/schemas/workPatterns';
import { daysOfWorkWeek, describePattern } from '@awaybook/rules/workPatterns';
import { useMe } from '../../hooks/useMe';
import { useSetWorkPatternMutation } from '../../services/workPatterns.service';
import { FormSheet } from '../form/FormSheet';
import { SwitchField } from '../form/SwitchField';
import { useForm } from '../form/useForm';
import { WeekdaysField } from '../form/WeekdaysField';
import { useCheckedChange } from '../recounts/useCheckedChange';
import { Stack } from '../ui/Stack';
import { AppliesFields, isBeingSetUp } from './AppliesFields';
import { DayFields } from './DayFields';

/**
 * `days` are those worked now. A first pattern for someone just added is seldom a change: they have
 * always worked so, and counting them as full-time until today would overstate their allowance.
 */
export function WorkPatternSheet({ member, days: present, isFirst, onSaved, onClose }) {
  const { organization, today } = useMe();
  const month = organization.leaveYearStartMonth;
  const outset = leaveYearRange(leaveYearOf(member.addedOn, month), month).from;
  const save = useCheckedChange(useSetWorkPatternMutation());
  const form = useForm({
    schema: workPatternSchema,
    initialValues: {
      allAlong: isFirst && isBeingSetUp(member.addedOn, today),
      from: today,
      returns: false,
      weekdays: present.map(day => day.weekday),
      days: present,
    },
    toInput: ({ allAlong, from, returns, days }) => ({
      from: allAlong ? outset : from,
      days: returns ? null : days,
    }),
    async onSubmit(pattern) {
      const saved = await save({ memberId: member.id, ...pattern }, { done: 'Work pattern saved' });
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
    <FormSheet
      title="Work pattern"
      subtitle={member.name}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <AppliesFields
        form={form}
        offersAllAlong={isFirst}
        allAlongHint={`These days count from ${formatDate(outset, today)}.`}
      />
      {!isFirst && (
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
