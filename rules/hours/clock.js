// Clocking in and out. `now` is { date, time } as the device's clock shows it.
import { wallMinuteAt } from './times.js';

// Longer than a twelve-hour shift with its breaks.
const LONGEST_BELIEVED_MINUTES = 13 * 60;

/** A longer shift most likely had a break in it. */
export const LONGEST_WITHOUT_BREAK = 6 * 60;

export const minutesOnClock = (clock, now) =>
  wallMinuteAt(now.date, now.time) - wallMinuteAt(clock.date, clock.start);

/** Whether the person has to say when they really finished. */
export const wasLeftRunning = (clock, now) => minutesOnClock(clock, now) > LONGEST_BELIEVED_MINUTES;

export const startClock = (now, location) => ({
  date: now.date,
  start: now.time,
  end: null,
  endsNextDay: false,
  breakMinutes: 0,
  location,
  note: '',
});

export const stopClock = (clock, now) => ({
  ...clock,
  end: now.time,
  endsNextDay: now.date > clock.date,
});
