// The one place that keeps requests.give_back_due_on right, and tells reviewers when it comes.
import { formatDays } from '@awaybook/rules/format';
import { giveBackDueOn, giveBackHalves } from '@awaybook/rules/requests/giveBack';
import { describeHalves } from '@awaybook/rules/requests/wording';
import { needsReviewer } from '../access/routing.js';
import { json, sql } from '../db/sql.js';
import { recordHistory } from '../history/history.js';
import { announceAbout } from '../live/announce.js';
import { inScope } from './conditions.js';
import { tellReviewers } from './notices.js';
import { loadRequests, surroundingsOfAll } from './present.js';
import { updateRequest } from './queries.js';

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
 * Tells the reviewers, once, of each give-back in scope that has begun to wait. It is also a chore,
 * since open sickness grows into leave with no write.
 */
export async function askForGiveBacks(ctx, scope = {}) {
  const begun = await ctx.db.all(sql`
    update requests r set give_back_told = true
    where ${inScope(ctx, scope)} and give_back_due_on <= ${ctx.today} and not give_back_told
    returning id`);
  const ids = begun.map(({ id }) => id);
  for (const sickness of await loadRequests(ctx, ids)) {
    if (!sickness.giveBack) continue;
    const detail = `Sick on ${formatDays(sickness.giveBack.days)} of leave`;
    await tellReviewers(ctx, sickness, 'giveBack', { detail });
    await announceAbout(ctx, [sickness.memberId], ['requests', 'approvals']);
  }
}

/** Works out again from when each sick record in scope, { memberIds?, from?, to? }, needs a decision. */
export async function refreshGiveBacks(ctx, scope) {
  const rows = await sicknessNearLeave(ctx, scope);
  if (rows.length === 0) return;

  const around = await surroundingsOfAll(ctx, rows);
  const changes = [];
  for (const row of rows) {
    const { schedule, records } = around(row.memberId);
    const sickness = await givenBackIfUnreviewed(ctx, row, { schedule, records });
    const due = giveBackDueOn(schedule, sickness, records, ctx.today);
    if (due !== row.giveBackDueOn) changes.push({ id: row.id, due });
  }
  await ctx.db.run(sql`
    update requests r set give_back_due_on = change.due,
      give_back_told = give_back_told and (change.due <= ${ctx.today}) is true
    from jsonb_to_recordset(${json(changes)}) as change (id uuid, due date)
    where r.id = change.id`);
  await askForGiveBacks(ctx, scope);
}
