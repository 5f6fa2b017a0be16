import { isDate } from '@awaybook/rules/dates';

/** "7,5" and "7.5" are 7.5. Nothing is null, and anything else NaN, which every schema refuses. */
export function parseNumber(text) {
  const tidy = text.trim().replace(',', '.').replace('−', '-');
  if (tidy === '') return null;
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(tidy) ? Number(tidy) : NaN;
}

const TIME = /^(\d{1,2}?)(?:[:.,h ]?([0-5]\d))?[:.,h]? ?(?:([ap])m?)?$/;

/** "8", "830", "8.30" and "8:30 pm" become `HH:mm`. Anything else is null. */
export function parseTime(text) {
  const [, hours, minutes = '00', half] = TIME.exec(text.trim().toLowerCase()) ?? [];
  if (!hours || Number(hours + minutes) > (half ? 1259 : 2400)) return null;
  const hour = half ? (hours % 12) + (half === 'p' ? 12 : 0) : hours % 24;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

/** "16/4/2027", "16.04.2027" and "2027-04-16" become `YYYY-MM-DD`. Anything else is null. */
export function parseDate(text) {
  const parts = text
    .trim()
    .split(/[-./ ]+/)
    .map(part => part.padStart(2, '0'));
  const date = (parts[0].length === 4 ? parts : parts.reverse()).join('-');
  return isDate(date) ? date : null;
}
