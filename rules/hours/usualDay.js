// What a person most likely worked on a date, learnt from their recent entries.
import { sumOf } from '../amounts.js';
import { addDays, weekdayOf } from '../dates.js';
import { groupBy } from '../lists.js';
import { LONGEST_WITHOUT_BREAK } from './clock.js';
import { inStartOrder, isRunning, measureEntry, refusalOfEntry } from './entries.js';
import { DAY_MINUTES, minuteOfDay, timeOf } from './times.js';

const FIRST_START = '09:00';
const BREAK_MINUTES = 30;

const timesOf = shifts => shifts.map(({ start, end, breakMinutes }) => [start, end, breakMinutes]);

const minutesOf = shifts => sumOf(shifts, shift => measureEntry(shift).minutes);

/** The largest group of items that are alike. Of equally large groups, the first wins. */
function commonest(items, keyOf) {
  const groups = [...groupBy(items, keyOf).values()];
  return groups.reduce((best, group) => (group.length > best.length ? group : best), []);
}

const commonestDays = days => commonest(days, shifts => timesOf(shifts).join());

// People type times in fives. Any other came from the clock, and is nobody's habit to the minute.
function tidyTime(time) {
  const minute = minuteOfDay(time);
  return minute % 5 === 0 ? time : timeOf(Math.round(minute / 15) * 15);
}

/** 21:57 to 06:02 is learnt as 22:00 to 06:00. Times that repeat exactly are meant as they are. */
function tidyShift(entry, entries) {
  const alike = entries.filter(({ start, end }) => start === entry.start && end === entry.end);
  const tidied = { ...entry, start: tidyTime(entry.start), end: tidyTime(entry.end) };
  return alike.length > 1 || refusalOfEntry(tidied, []) ? entry : tidied;
}

/** Finished entries, grouped by date, with the latest date first. */
function daysWorked(entries) {
  const finished = inStartOrder(entries).filter(entry => !isRunning(entry));
  const shifts = finished.map(entry => tidyShift(entry, finished));
  return [...groupBy(shifts, entry => entry.date).values()].reverse();
}

/** A habit on that weekday comes first, then the commonest of the days meant to be as long. */
function usualShifts(day, week, pastDays) {
  const planOf = ([shift]) => week[weekdayOf(shift.date) - 1];
  const habit = commonestDays(pastDays.filter(past => planOf(past).date === day.date));
  if (habit.length > 1) return habit[0];

  const alike = pastDays.filter(past => planOf(past).patternMinutes === day.patternMinutes);
  return commonestDays(alike.length > 0 || day.patternMinutes ? alike : pastDays)[0];
}

/** One shift of the hours that are due, which starts, or for an afternoon ends, as usual. */
function shiftOfDueHours(day, usual) {
  const minutes = day.dueMinutes || day.patternMinutes || day.dailyMinutes;
  const breakFor = worked => (worked > LONGEST_WITHOUT_BREAK ? BREAK_MINUTES : 0);
  const breakMinutes = breakFor(minutes);
  const usualStart = minuteOfDay(usual?.[0].start ?? FIRST_START);
  const missed = day.patternMinutes + breakFor(day.patternMinutes) - minutes - breakMinutes;
  const wanted = day.duePart === 'afternoon' ? usualStart + missed : usualStart;
  const start = wanted < DAY_MINUTES ? wanted : usualStart;
  const end = start + minutes + breakMinutes;
  return { start: timeOf(start), end: timeOf(end), endsNextDay: end >= DAY_MINUTES, breakMinutes };
}

function likelyLocation(day, past) {
  if (day.bookings.some(booking => booking.working)) return 'home';
  const onThatWeekday = past.filter(entry => weekdayOf(entry.date) === weekdayOf(day.date));
  const habit = commonest(onThatWeekday, entry => entry.location);
  const [example] = habit.length > 1 ? habit : commonest(past, entry => entry.location);
  return example?.location ?? 'office';
}

/**
 * The entries of the person's usual day, placed on a date; a split shift has several. `week` is the
 * seven planned days (see targets.js) among which the date lies.
 */
export function usualDayOn(date, week, recentEntries) {
  const day = week[weekdayOf(date) - 1];
  const pastDays = daysWorked(recentEntries.filter(entry => entry.date !== date));
  const usual = usualShifts(day, week, pastDays);

  const isPartDay = day.dueMinutes > 0 && day.dueMinutes < day.patternMinutes;
  const fits = usual && !(isPartDay && minutesOf(usual) > day.dueMinutes);
  const shifts = fits ? usual : [shiftOfDueHours(day, usual ?? commonestDays(pastDays)[0])];
  const location = likelyLocation(day, pastDays.flat());
  return shifts.map(({ start, end, endsNextDay, breakMinutes }) => ({
    date,
    start,
    end,
    endsNextDay,
    breakMinutes,
    location,
    note: '',
  }));
}

/** Whether a night shift dated today has not yet begun, while last night's is still to be logged. */
export function mayMeanLastNight({ date, start }, now, knownEntries) {
  const yesterday = addDays(now.date, -1);
  const isLogged = knownEntries.some(entry => entry.date === yesterday && entry.endsNextDay);
  return date === now.date && now.time < start && !isLogged;
}

/** The date of a new entry: today's, or yesterday's for someone who has just come off a night. */
export function suggestDate(now, knownEntries) {
  const last = commonestDays(daysWorked(knownEntries))[0]?.at(-1);
  const isOffNight =
    last?.endsNextDay && mayMeanLastNight({ ...last, date: now.date }, now, knownEntries);
  return isOffNight ? addDays(now.date, -1) : now.date;
}

/** What a new entry opens with: the first usual shift that is still free, or else no times. */
export function suggestEntry(date, week, knownEntries) {
  const shifts = usualDayOn(date, week, knownEntries);
  const free = shifts.find(shift => !refusalOfEntry(shift, knownEntries));
  return free ?? { ...shifts[0], start: null, end: null, endsNextDay: false, breakMinutes: 0 };
}

/** The usual day for each working day of the week that has no entry, no sickness, and room for it. */
export function fillEmptyDays(week, knownEntries) {
  const added = [];
  for (const { date, dueMinutes, excused } of week) {
    if (!dueMinutes || excused || knownEntries.some(entry => entry.date === date)) continue;
    const shifts = usualDayOn(date, week, knownEntries);
    const others = [...knownEntries, ...added];
    if (!shifts.some(shift => refusalOfEntry(shift, others))) added.push(...shifts);
  }
  return added;
}
