import { eachDate, isoWeekOf } from '@awaybook/rules/dates';
import { withOvertime } from '@awaybook/rules/hours/overtime';
import { LOCATION_NAMES } from '@awaybook/rules/hours/wording';
import { groupBy } from '@awaybook/rules/lists';
import { reportFileName } from '@awaybook/rules/reports/files';
import { workWeekOn } from '@awaybook/rules/schedule';
import { csvHeader, csvRows } from '../http/csv.js';
import { Download } from '../http/Download.js';
import { payrollOfEach } from './queries.js';
import { scopeOf } from './scope.js';

// Hours are rounded line by line, so the exact minutes stand beside them to be added up.
const COLUMNS = [
  ['Name', ({ person }) => person.name],
  ['E-mail', ({ person }) => person.email],
  ['Team', ({ person }) => person.team],
  ['Date', ({ entry }) => entry.date],
  ['Start', ({ entry }) => entry.start],
  ['End', ({ entry }) => entry.end],
  ['Ends the next day', ({ entry }) => (entry.endsNextDay ? 'Yes' : 'No')],
  ['Break (minutes)', ({ entry }) => entry.breakMinutes],
  ['Worked (minutes)', ({ entry }) => entry.minutes],
  ['Worked (hours)', ({ entry }) => entry.hours],
  ['Overtime (minutes)', ({ entry }) => entry.overtimeMinutes],
  ['Overtime (hours)', ({ entry }) => entry.overtimeHours],
  ['Location', ({ entry }) => LOCATION_NAMES[entry.location]],
  ['Week', ({ isoWeek }) => isoWeek],
  ['Week status', ({ entry }) => entry.weekStatus],
  ['Note', ({ entry }) => entry.note],
];

const withDailyOvertime = (entries, schedule) =>
  [...groupBy(entries, entry => entry.date)].flatMap(([date, ofDate]) =>
    withOvertime(ofDate, workWeekOn(schedule, date).dailyMinutes),
  );

async function* payrollText(ctx, { range, memberIds, people, schedules }) {
  const isoWeeks = new Map(eachDate(range.from, range.to).map(date => [date, isoWeekOf(date)]));
  yield csvHeader(COLUMNS);
  for await (const { id, entries } of payrollOfEach(ctx, memberIds, range)) {
    const toLine = entry => ({ person: people.get(id), entry, isoWeek: isoWeeks.get(entry.date) });
    yield csvRows(COLUMNS, withDailyOvertime(entries, schedules.get(id)).map(toLine));
  }
}

/** Sent as it is read, since years of a large organization's entries would not fit in memory. */
export async function payrollFile(ctx, query) {
  const scope = await scopeOf(ctx, query);
  return new Download({ name: reportFileName('payroll', query), content: payrollText(ctx, scope) });
}
