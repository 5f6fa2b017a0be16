import { leaveYearOf, leaveYearRange } from '@awaybook/rules/balances/leaveYears';
import { countDates } from '@awaybook/rules/dates';
import { formatDate } from '@awaybook/rules/format';
import { workPatternSchema } from '@awaybook/rules/schemas/workPatterns';
import { daysOfWorkWeek, describePattern } from '@awaybook/rules/workPatterns';
import { useMe } from '../../hooks/useMe';
import { useSetWorkPatternMutation } from '../../services/workPatterns.service';
import { DateField } from '../form/DateField';
import { FormSheet } from '../form/FormSheet';
import { SegmentedField } from '../form/SegmentedField';
import { SwitchField } from '../form/SwitchField';
import { useForm } from '../form/useForm';
import { WeekdaysField } from '../form/WeekdaysField';
import { useCheckedChange } from '../organization/useCheckedChange';
import { Stack } from '../ui/Stack';
import { DayFields } from './DayFields';

const SETTING_UP_DAYS = 30;

const STARTS = [
  { value: true, label: 'All along' },
  { value: false, label: 'From a date' },
];

/**
 * `days` are those worked now. A first pattern for someone just added is seldom a change: they have
 * always worked so, and counting them as full-time until today would overstate their allowance.
 */
export function WorkPatternSheet({ member, days: present, isFirst, onSaved, onClose }) {
  const { organization, today } = useMe();
  const month = organization.leaveYearStartMonth;
  const outset = leaveYearRange(leaveYearOf(member.addedOn, month), month).from;
  const [send] = useSetWorkPatternMutation();
  const save = useCheckedChange(send);
  const form = useForm({
    schema: workPatternSchema,
    initialValues: {
      allAlong: isFirst && countDates(member.addedOn, today) <= SETTING_UP_DAYS,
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
  const { days, returns, allAlong } = form.values;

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
      {isFirst && (
        <SegmentedField
          name="allAlong"
          label="Applies"
          options={STARTS}
          hint={
            allAlong &&
            `They have always worked these days. Counted from ${formatDate(outset, today)}.`
          }
        />
      )}
      {!allAlong && (
        <DateField name="from" label="From" hint="Earlier days stay as they were counted." />
      )}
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
