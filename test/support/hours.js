import { randomUUID } from 'node:crypto';
import { eachDate } from '@awaybook/rules/dates';

/** Eight hours at the office. */
const PLAIN_DAY = { start: '08:00', end: '16:30', breakMinutes: 30, location: 'office' };

/** Saves a new entry. Pass `person.try` to get the status of a refusal. */
export const logHours = (person, date, fields) =>
  person.put(`/entries/${randomUUID()}`, { ...PLAIN_DAY, date, ...fields });

export const logDays = (person, from, to, fields) =>
  Promise.all(eachDate(from, to).map(date => logHours(person, date, fields)));

/** Saves changes to an entry on top of the version given in it. */
export const changeEntry = (person, entry, changes) =>
  person.put(`/entries/${entry.id}`, { ...entry, ...changes });
