import { groupBy } from '@awaybook/rules/lists';
import { FIRST_CALENDAR_NAME, listCalendars } from '../holidays/calendarQueries.js';
import { calendarsBySpelling } from './calendarNames.js';
import { spellingOf } from './words.js';

/**
 * The calendar that an organization starts with cannot be deleted. While it is untouched, the
 * largest new one takes its place, or it would linger, empty, for every later member to start on.
 */
function replaceUntouched(people, calendars) {
  const untouched = calendars.find(
    ({ name, lastHoliday }) => name === FIRST_CALENDAR_NAME && !lastHoliday,
  );
  const followers = [...groupBy(people, person => person.calendar)];
  if (!untouched || followers.some(([{ id }]) => id === untouched.id)) return;
  const [largest] = followers.filter(([{ id }]) => !id).sort((a, b) => b[1].length - a[1].length);
  if (largest) largest[0].replacesId = untouched.id;
}

/** Gives each person the `calendar` that their row names, which has no id where it is new. */
export async function planCalendars(ctx, everyone) {
  const people = everyone.filter(({ values }) => values.holidayCalendar);
  const calendars = await listCalendars(ctx);
  const named = calendarsBySpelling(calendars);
  for (const person of people) {
    const name = person.values.holidayCalendar;
    const spelling = spellingOf(name);
    if (!named.has(spelling)) named.set(spelling, { name });
    person.calendar = named.get(spelling);
  }
  replaceUntouched(people, calendars);
}
