/** With no day off, a test on the real clock runs alike on every date. */
export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

/** The days of a work pattern, of eight hours each. */
export const fullDays = (...weekdays) =>
  weekdays.map(weekday => ({ weekday, hours: 8, part: 'full' }));
