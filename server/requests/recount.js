import { daysOf } from '@awaybook/rules/coverage';
import { formatDays } from '@awaybook/rules/format';
import { distinct } from '@awaybook/rules/lists';
import { json, sql } from '../db/sql.js';
import { recordHistory } from '../history/history.js';
import { announceAbout, announceToEveryone } from '../live/announce.js';
import { notify } from '../notices/send.js';
import { loadSchedules } from '../schedules/schedules.js';
import { retargetWeeks } from '../weeks/retarget.js';
import { inScope, IS_LIVE } from './conditions.js';
import { refreshGiveBacks } from './giveBackDates.js';
import { noticeToOwner } from './notices.js';
import { requestsWhere } from './queries.js';

const CHANGED_KINDS = ['requests', 'balances', 'weeks', 'approvals', 'reports'];

async function findChanges(ctx, scope) {
  // Sickness with no end has no stored count: it is counted when read.
  const rows = await requestsWhere(
    ctx,
    sql`${inScope(ctx, scope)} and ${IS_LIVE} and isfinite(r.reach) order by r.start_date, r.id`,
  );
  if (rows.length === 0) return [];
  const schedules = await loadSchedules(ctx, {
    memberIds: distinct(rows.map(row => row.memberId)),
    from: rows[0].startDate,
  });
  return rows
    .map(row => ({
      ...row,
      daysBefore: row.days,
      days: daysOf(schedules.get(row.memberId), row, ctx.today),
    }))
    .filter(({ days, daysBefore }) => days !== daysBefore);
}

async function saveChanges(ctx, changed, cause) {
  const counts = changed.map(({ id, days }) => ({ id, days }));
  await ctx.db.run(sql`
    update requests r set days = counted.days, version = version + 1, updated_at = ${ctx.now}
    from jsonb_to_recordset(${json(counts)}) as counted (id uuid, days numeric)
    where r.id = counted.id`);

  const explain = ({ days, daysBefore }) =>
    `Now ${formatDays(days)} instead of ${formatDays(daysBefore)}, because ${cause}.`;
  await recordHistory(
    ctx,
    changed.map(row => ({ subjectId: row.id, action: 'recounted', comment: explain(row) })),
  );
  await notify(
    ctx,
    changed.map(row =>
      noticeToOwner(ctx, row, 'recounted', { detail: explain(row), evenToSelf: true }),
    ),
  );
}

/**
 * Counts requests again after a change to who works when, and brings all that depends on them up to
 * date. `cause` ends a sentence: "a holiday changed". Gives the requests whose days changed.
 */
export async function recountRequests(ctx, { cause, ...scope }) {
  const changed = await findChanges(ctx, scope);
  if (changed.length > 0) await saveChanges(ctx, changed, cause);
  await refreshGiveBacks(ctx, scope);
  await retargetWeeks(ctx, { ...scope, cause });

  await (scope.memberIds
    ? announceAbout(ctx, scope.memberIds, CHANGED_KINDS)
    : announceToEveryone(ctx, CHANGED_KINDS));
  await announceToEveryone(ctx, ['calendar']);
  return changed.map(({ id, memberId, memberName, startDate, daysBefore, days, ...row }) => ({
    id,
    memberId,
    memberName,
    startDate,
    endDate: row.endDate ?? row.expectedEndDate,
    daysBefore,
    days,
  }));
}
