import { formatHours } from '@awaybook/rules/format';
import { useContext } from 'react';
import { FormContext } from '../form/FormContext';
import { NumberField } from '../form/NumberField';
import { WeekdaysField } from '../form/WeekdaysField';
import { Callout } from '../ui/Callout';

// Beyond this, the days ticked are most likely those on which the business opens.
const LONGEST_LIKELY_WEEK = 48;

export function WorkWeekFields() {
  const { workDays, dailyHours } = useContext(FormContext).values;
  const weeklyHours = workDays.length * dailyHours;
  return (
    <>
      <WeekdaysField
        name="workDays"
        label="Work week"
        hint="The days that a full-timer works. Anyone can be given days of their own."
      />
      {workDays.length > 5 && weeklyHours > LONGEST_LIKELY_WEEK && (
        <Callout
          tone="warning"
          title={`That is ${formatHours(weeklyHours)} a week for each person`}
        >
          A week off would cost {workDays.length} days of leave. Pick one person’s days, not the
          days that you are open.
        </Callout>
      )}
      <NumberField
        name="dailyHours"
        label="Daily hours"
        unit="h"
        hint="More than this in a day is overtime."
      />
    </>
  );
}
