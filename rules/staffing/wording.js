import { nextDay } from '../dates.js';
import { formatCount, formatRange } from '../format.js';
import { runsOf } from '../lists.js';

const MOST_RANGES = 6;

/** Dates in order, neighbours joined: "Mon 2 Aug – Wed 4 Aug, Fri 6 Aug and Mon 9 Aug". */
function listDates(dates, today) {
  const runs = runsOf(dates, (previous, date) => nextDay(previous) === date);
  const parts = runs.slice(0, MOST_RANGES).map(run => formatRange(run[0], run.at(-1), today));
  const unlisted = runs.slice(MOST_RANGES).flat().length;
  if (unlisted > 0) parts.push(formatCount(unlisted, 'later day'));
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}

/** The warning that an outlook calls for, { title, message }, or null. */
export function shortageWarning({ team, minPresent, shortDates, tightDates }, today) {
  if (shortDates.length + tightDates.length === 0) return null;
  const isShort = shortDates.length > 0;
  const sentences = [
    `${team} needs at least ${formatCount(minPresent, 'person', 'people')} at work.`,
    isShort && `This leaves too few on ${listDates(shortDates, today)}.`,
    tightDates.length > 0 &&
      `If the other waiting requests are approved too, there will ${isShort ? 'also ' : ''}` +
        `be too few on ${listDates(tightDates, today)}.`,
  ];
  return {
    title: isShort ? 'The team would be short' : 'The team may be short',
    message: sentences.filter(Boolean).join(' '),
  };
}
