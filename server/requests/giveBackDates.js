// The one place that keeps requests.give_back_due_on right, and tells reviewers when it comes.
import { formatDays } from '@awaybook/rules/format';
import { giveBackDueOn, giveBackHalves } from '@awaybook/rules/requests/giveBack';
import { describeHalves } from '@awaybook/rules/requests/wording';
import { onlyReviewerId } from '../access/routing.js';
import { json, sql } from '../db/sql.js';
import { recordHistory } from '../history/history.js';
import { announceAbout } from '../live/announce.js';
import { notifyReviewers } from '../notices/send.js';
import { inScope } from './conditions.js';
import { noticeToReviewers } from './notices.js';
import { loadRequests, surroundingsOfAll } from './present.js';
import { updateRequests } from './queries.js';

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

/**
 * Stores one decision on some halves of sick records, [{ sickness, halves }]. Gives each record as
 * `saved`, with a `sentence` on what was decided.
 */
export async function decideHalves(ctx, choices, { accept, comment }) {
  const [column, field] = accept ? ['given_back', 'givenBack'] : ['kept_as_leave', 'keptAsLeave'];
  const saved = await updateRequests(
    ctx,
    choices.map(({ sickness, halves }) => ({
      id: sickness.id,
      [column]: [...sickness[field], ...halves],
    })),
  );
  const verdict = accept ? 'given back' : 'kept as leave';
  const decided = choices.map(({ halves }, index) => {
    const days = formatDays(halves.length / 2);
    const outcome = `${days} ${verdict}: ${describeHalves(halves)}.`;
    return { saved: saved[index], sentence: comment ? `${outcome} ${comment}` : outcome };
  });
  const action = accept ? 'gaveBack' : 'keptAsLeave';
  await recordHistory(
    ctx,
    decided.map(each => ({ subjectId: each.saved.id, action, comment: each.sentence })),
  );
  return decided;
}

/** Gives the rows, with the days given back at once where there is nobody to decide on them. */
async function givenBackIfUnreviewed(ctx, rows, around) {
  // Everyone but an admin has the admins to review them.
  const choices = rows
    .filter(sickness => sickness.role === 'admin')
    .map(sickness => {
      const { schedule, records } = around(sickness.memberId);
      return { sickness, halves: giveBackHalves(schedule, sickness, records, ctx.today) };
    })
    .filter(({ halves }) => halves.length > 0);
  const memberId = choices.length > 0 && (await onlyReviewerId(ctx));
  const unreviewed = choices.filter(({ sickness }) => sickness.memberId === memberId);
  if (unreviewed.length === 0) return rows;

  const decided = await decideHalves({ ...ctx, member: null }, unreviewed, { accept: true });
  return rows.map(row => decided.find(({ saved }) => saved.id === row.id)?.saved ?? row);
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
  const notices = (await loadRequests(ctx, ids))
    .filter(sickness => sickness.giveBack)
    .map(sickness => {
      const detail = `Sick on ${formatDays(sickness.giveBack.days)} of leave`;
      return noticeToReviewers(ctx, sickness, 'giveBack', { detail });
    });
  await notifyReviewers(ctx, notices, { confidential: true });
  const owners = notices.map(notice => notice.memberId);
  await announceAbout(ctx, owners, ['requests', 'approvals']);
}

/** Works out again from when each sick record in scope, { memberIds?, from?, to? }, needs a decision. */
export async function refreshGiveBacks(ctx, scope) {
  const rows = await sicknessNearLeave(ctx, scope);
  if (rows.length === 0) return;

  const around = await surroundingsOfAll(ctx, rows);
  const changes = (await givenBackIfUnreviewed(ctx, rows, around)).flatMap(sickness => {
    const { schedule, records } = around(sickness.memberId);
    const due = giveBackDueOn(schedule, sickness, records, ctx.today);
    return due === sickness.giveBackDueOn ? [] : { id: sickness.id, due };
  });
  await ctx.db.run(sql`
    update requests r set give_back_due_on = change.due,
      give_back_told = give_back_told and (change.due <= ${ctx.today}) is true
    from jsonb_to_recordset(${json(changes)}) as change (id uuid, due date)
    where r.id = change.id`);
  await askForGiveBacks(ctx, scope);
}
