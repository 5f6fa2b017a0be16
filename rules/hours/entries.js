// What an entry is worth, and whether it fits among the member's others.
//
// An entry is { date, start, end, endsNextDay, breakMinutes, location, note }. It belongs to its
// start date, and one with no end is a running clock.
import { nextDay } from '../dates.js';
import {
  breakTooLong,
  clockAlreadyRunning,
  endNotAfterStart,
  entriesOverlap,
  entryTooLong,
  skippedByClocks,
} from '../errors/hours.js';
import { DAY_MINUTES, wallMinuteAt } from './times.js';

const TIME_FIELDS = ['date', 'start', 'end', 'endsNextDay', 'breakMinutes'];
const TYPED_FIELDS = [...TIME_FIELDS, 'location', 'note'];

const agreeOn = (fields, a, b) => fields.every(field => a[field] === b[field]);

export const isSameEntry = (a, b) => agreeOn(TYPED_FIELDS, a, b);

export const isRunning = entry => !entry.end;

export const inStartOrder = entries =>
  [...entries].sort((a, b) => (a.date + a.start < b.date + b.start ? -1 : 1));

const spanOf = ({ date, start, end, endsNextDay }, minuteAt) => ({
  from: minuteAt(date, start),
  to: minuteAt(endsNextDay ? nextDay(date) : date, end),
});

function lengthOf(entry, minuteAt) {
  const { from, to } = spanOf(entry, minuteAt);
  return to - from;
}

/**
 * The minutes worked, and how many of them a change of the clocks added or took away. Times that
 * are as they were `saved` keep their minutes, even if the organization has moved zone since.
 */
export function measureEntry(entry, minuteAt = wallMinuteAt, saved) {
  if (isRunning(entry)) return { minutes: 0, clockChangeMinutes: 0 };
  if (saved && agreeOn(TIME_FIELDS, saved, entry)) {
    return { minutes: saved.minutes, clockChangeMinutes: saved.clockChangeMinutes };
  }
  const elapsed = lengthOf(entry, minuteAt);
  return {
    minutes: elapsed - entry.breakMinutes,
    clockChangeMinutes: elapsed - lengthOf(entry, wallMinuteAt),
  };
}

function refusalOfLength(entry, minuteAt) {
  if (lengthOf(entry, wallMinuteAt) <= 0) return endNotAfterStart();
  if (lengthOf(entry, minuteAt) <= 0) return skippedByClocks();
  const { minutes } = measureEntry(entry, minuteAt);
  if (minutes <= 0) return breakTooLong();
  return minutes > DAY_MINUTES ? entryTooLong() : undefined;
}

function refusalOfOverlap(entry, others, minuteAt) {
  const { from, to } = spanOf(entry, minuteAt);
  const overlapped = others.find(other => {
    const span = !isRunning(other) && spanOf(other, minuteAt);
    return span && span.from < to && from < span.to;
  });
  return overlapped && entriesOverlap(overlapped);
}

/** Why the entry cannot stand beside the member's `others`, or undefined when it can. */
export function refusalOfEntry(entry, others, minuteAt = wallMinuteAt) {
  if (isRunning(entry)) {
    const clock = others.find(isRunning);
    return clock && clockAlreadyRunning(clock);
  }
  return refusalOfLength(entry, minuteAt) ?? refusalOfOverlap(entry, others, minuteAt);
}
