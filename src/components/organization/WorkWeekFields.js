import { NumberField } from '../form/NumberField';
import { WeekdaysField } from '../form/WeekdaysField';

export function WorkWeekFields() {
  return (
    <>
      <WeekdaysField
        name="workDays"
        label="Work week"
        hint="The days that a full-timer works. Anyone can be given days of their own."
      />
      <NumberField
        name="dailyHours"
        label="Daily hours"
        unit="h"
        hint="More than this in a day is overtime."
      />
    </>
  );
}
