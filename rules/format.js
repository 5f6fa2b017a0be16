// How dates and amounts read on screens, in the inbox and in e-mails.
import { format } from 'date-fns/format';
import { toHundredths, toMinutes } from './amounts.js';
import { dayOf, monthOf, weekRange, yearOf } from './dates.js';

/** A local Date for libraries that need one. Midday is clear of every clock change. */
export const toLocalNoon = date => new Date(yearOf(date), monthOf(date) - 1, dayOf(date), 12);

/** Formats a YYYY-MM-DD date with a date-fns pattern. */
export const formatAs = (date, pattern) => format(toLocalNoon(date), pattern);

const yearUnlessCurrent = (date, today) => (today && yearOf(date) === yearOf(today) ? '' : ' yyyy');

/** "Fri 16 Apr" in today's year; otherwise, or with no `today`, "Fri 16 Apr 2027". */
export const formatDate = (date, today) =>
  formatAs(date, `EEE d MMM${yearUnlessCurrent(date, today)}`);

/** "Friday 16 April" */
export const formatLongDate = date => formatAs(date, 'EEEE d MMMM');

/** "Annual leave", or "Annual leave, morning" for half a day. */
export const formatWithPart = (text, part) => (part === 'full' ? text : `${text}, ${part}`);

/** "Fri 16 Apr – Mon 19 Apr" */
export const formatRange = (from, to, today) =>
  from === to ? formatDate(from, today) : `${formatDate(from, to)} – ${formatDate(to, today)}`;

/** "12 – 18 Apr" or "29 Mar – 4 Apr" */
export function formatWeek(isoWeek, today) {
  const { from, to } = weekRange(isoWeek);
  const start = formatAs(from, monthOf(from) === monthOf(to) ? 'd' : 'd MMM');
  return `${start} – ${formatAs(to, `d MMM${yearUnlessCurrent(to, today)}`)}`;
}

/** Weekdays run from 1, Monday. January 2024 began on one. */
export const weekdayName = (weekday, pattern = 'EEEE') => formatAs(`2024-01-0${weekday}`, pattern);
export const monthName = month => format(new Date(2024, month - 1, 1, 12), 'MMMM');

export const formatNumber = amount => String(toHundredths(amount)).replace('-', '−');

/** "1 request", "2 requests" */
export const formatCount = (amount, one, many = `${one}s`) =>
  `${formatNumber(amount)} ${Math.abs(amount) === 1 ? one : many}`;

export const formatPeople = count => formatCount(count, 'person', 'people');
export const formatDays = days => formatCount(days, 'day');

/** Hours as payroll multiplies them: "8.73 h". */
export const formatDecimalHours = hours => `${formatNumber(hours)} h`;

/** "8 h" and "9.5 h", but "8 h 20 min", since many would read 8.33 h as 33 minutes. */
export function formatHours(hours) {
  const minutes = toMinutes(Math.abs(hours));
  if (minutes % 30 === 0) return formatDecimalHours(Math.round(hours * 2) / 2);
  const whole = minutes < 60 ? '' : `${Math.floor(minutes / 60)} h `;
  return `${hours < 0 ? '−' : ''}${whole}${minutes % 60} min`;
}

/** `unit` is a balance's: days or hours. */
export const formatAmount = (amount, unit) => (unit === 'hours' ? formatHours : formatDays)(amount);

/** "+2 days", "−1.5 h" */
export const formatChange = (amount, unit) => (amount > 0 ? '+' : '') + formatAmount(amount, unit);

/** "100 kB", "5 MB" */
export const formatBytes = bytes => (bytes >= 1e6 ? `${bytes / 1e6} MB` : `${bytes / 1e3} kB`);
