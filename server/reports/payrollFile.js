import { eachDate, isoWeekOf } from '@awaybook/rules/dates';
import { withOvertime } from '@awaybook/rules/hours/overtime';
import { LOCATION_NAMES } from '@awaybook/rules/hours/words';
import { groupBy } from '@awaybook/rules/lists';
import { reportFileName } from '@awaybook/rules/reports/files';
import { workWeekOn } from '@awaybook/rules/schedule';
import { Download } from '../http/route.js';
import { loadSchedules } from '../schedules/schedules.js';
import { csvHeader, csvRows } from './csv.js';
import { payrollEntries } from './queries.js';
import { inBatches, peopleInScope } from './scope.js';

const PERSON_DAYS_AT_ONCE = 1000;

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

/** Holds no database connection between batches, so a slow download keeps nobody waiting. */
async function* payrollText(ctx, people, range) {
  const isoWeeks = new Map(eachDate(range.from, range.to).map(date => [date, isoWeekOf(date)]));
  yield csvHeader(COLUMNS);
  for (const { batch, scope } of inBatches(people, range, PERSON_DAYS_AT_ONCE)) {
    const [entries, schedules] = await Promise.all([
      payrollEntries(ctx, scope),
      loadSchedules(ctx, scope),
    ]);
    const linesOf = person =>
      withDailyOvertime(entries.get(person.memberId) ?? [], schedules.get(person.memberId)).map(
        entry => ({ person, entry, isoWeek: isoWeeks.get(entry.date) }),
      );
    yield csvRows(COLUMNS, batch.flatMap(linesOf));
  }
}

export async function payrollFile(ctx, query) {
  const people = await peopleInScope(ctx, query);
  return new Download({
    name: reportFileName('payroll', query),
    content: payrollText(ctx, people, query),
  });
}
