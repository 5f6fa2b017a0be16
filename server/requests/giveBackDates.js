// The one place that keeps requests.give_back_due_on right.
import { formatDays } from '@awaybook/rules/format';
import { giveBackDueOn, giveBackHalves } from '@awaybook/rules/requests/giveBack';
import { describeHalves } from '@awaybook/rules/requests/wording';
import { needsReviewer } from '../access/routing.js';
import { json, sql } from '../db/sql.js';
import { recordHistory } from '../history/history.js';
import { loadSurroundings } from './present.js';
import { inScope, updateRequest } from './queries.js';

const sicknessNearLeave = (ctx, scope) =>
  ctx.db.all(sql`
    select r.id, r.member_id, r.status, r.start_date, r.end_date, r.expected_end_date, r.start_half,
      r.end_half, r.given_back, r.kept_as_leave, r.give_back_due_on,
      (select role from members where id = r.member_id) as role
    from requests r
    where ${inScope(ctx, scope)} and r.kind = 'sick'
      and (r.give_back_due_on is not null or exists (
        select from requests leave
        where leave.member_id = r.member_id and leave.kind = 'leave'
          and leave.reach >= r.start_date and leave.start_date <= r.reach))`);

/** Stores a decision on some halves of a sick record, and gives the record and a sentence. */
export async function decideHalves(ctx, sickness, { halves, accept, comment }) {
  const decided = accept
    ? { given_back: [...sickness.givenBack, ...halves] }
    : { kept_as_leave: [...sickness.keptAsLeave, ...halves] };
  const days = formatDays(halves.length / 2);
  const outcome = `${days} ${accept ? 'given back' : 'kept as leave'}: ${describeHalves(halves)}.`;
  const sentence = comment ? `${outcome} ${comment}` : outcome;
  const action = accept ? 'gaveBack' : 'keptAsLeave';
  const saved = await updateRequest(ctx, sickness.id, decided);
  await recordHistory(ctx, [{ subjectId: sickness.id, action, comment: sentence }]);
  return { saved, sentence };
}

// Everyone but an admin has the admins to review them, so only an admin is asked about.
async function givenBackIfUnreviewed(ctx, sickness, { schedule, records }) {
  if (sickness.role !== 'admin') return sickness;
  const halves = giveBackHalves(schedule, sickness, records, ctx.today);
  if (halves.length === 0 || (await needsReviewer(ctx, sickness.memberId))) return sickness;
  return (await decideHalves({ ...ctx, member: null }, sickness, { halves, accept: true })).saved;
}

/**
 * Works out again from when each sick record in scope, { memberIds?, from?, to? }, has halves to
 * decide. Gives the ids of those that have just begun to wait.
 */
export async function refreshGiveBackDates(ctx, scope) {
  const rows = await sicknessNearLeave(ctx, scope);
  if (rows.length === 0) return [];

  const around = await loadSurroundings(ctx, rows);
  const changes = [];
  for (const row of rows) {
    const { schedule, records } = around(row);
    const sickness = await givenBackIfUnreviewed(ctx, row, { schedule, records });
    const due = giveBackDueOn(schedule, sickness, records, ctx.today);
    if (due !== row.giveBackDueOn) changes.push({ id: row.id, due, before: row.giveBackDueOn });
  }
  await ctx.db.run(sql`
    update requests r set give_back_due_on = change.due
    from jsonb_to_recordset(${json(
      changes,
    )}) as change (id uuid, due date) where r.id = change.id`);

  const waits = date => date !== null && date <= ctx.today;
  return changes.filter(({ due, before }) => waits(due) && !waits(before)).map(({ id }) => id);
}
