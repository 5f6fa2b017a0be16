import { brokenRule, invalidField } from './general.js';

export const holidayExists = name =>
  brokenRule('holiday_exists', `This date is a holiday already: ${name}. Pick another.`, 'date');

export const calendarNameTaken = () =>
  brokenRule('name_taken', 'There is a calendar with this name already. Use another.', 'name');

export const calendarInUse = () =>
  brokenRule(
    'calendar_in_use',
    'People’s days are or were counted with this calendar, so it stays.',
  );

export const unknownCountry = () => invalidField('country', 'Choose a country from the list.');

export const unknownRegion = () => invalidField('region', 'Choose a region from the list.');
