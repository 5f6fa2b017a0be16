import { later, mondayOf } from '@awaybook/rules/dates';
import { isLocked } from '@awaybook/rules/hours/weekStates';
import { groupBy } from '@awaybook/rules/lists';
import { unattendedNote } from '../access/routing.js';
import { json, raw, sql, when } from '../db/sql.js';

/** A week `w`, as presentWeeks takes it. */
export const WEEK_COLUMNS = sql`
  w.id, w.member_id, w.monday, w.status, w.version, w.reviewer_id, w.comment, w.waiting_since,
  (select name from members where id = w.member_id) as member_name,
  (select name from members where id = w.reviewer_id) as reviewer_name`;

/** A week is stored from its first entry or its submission on. Until then it is this. */
export const blankWeek = (member, monday) => ({
  id: null,
  memberId: member.id,
  monday,
  status: 'draft',
  version: 0,
  reviewerId: null,
  comment: null,
  waitingSince: null,
  memberName: member.name,
  reviewerName: null,
});

export const findWeek = ({ db }, memberId, monday) =>
  db.one(sql`
    select ${WEEK_COLUMNS} from weeks w where w.member_id = ${memberId} and w.monday = ${monday}`);

/** The member must be locked. */
export const ensureWeek = async (ctx, memberId, monday) =>
  (await findWeek(ctx, memberId, monday)) ??
  ctx.db.one(sql`
    insert into weeks as w (org_id, member_id, monday)
    values (${ctx.org.id}, ${memberId}, ${monday}) returning ${WEEK_COLUMNS}`);

/** Newest first, leaving out drafts whose entries have all been deleted. */
export const weeksOf = ({ db }, memberId, { before, limit }) =>
  db.all(sql`
    select ${WEEK_COLUMNS} from weeks w
    where w.member_id = ${memberId} ${when(before, sql`and w.monday < ${before}`)}
      and (w.status <> 'draft' or (select true from entries where week_id = w.id limit 1))
    order by w.monday desc limit ${limit}`);

export const weeksWithIds = ({ db }, ids) =>
  db.all(sql`select ${WEEK_COLUMNS} from weeks w where w.id = any(${ids})`);

export function writeStatus(ctx, weeks, { status, reviewerId = null, comment = null }) {
  const totals = weeks.map(({ id, workedMinutes: worked, targetMinutes: target }) =>
    isLocked(status) ? { id, worked, target } : { id },
  );
  return ctx.db.all(sql`
    update weeks w set status = ${status}, version = version + 1,
      reviewer_id = ${reviewerId}, comment = ${comment},
      worked_minutes = total.worked, target_minutes = total.target,
      waiting_since = ${status === 'submitted' ? ctx.now : null},
      unattended = ${unattendedNote(ctx, raw('w.member_id'))}
    from jsonb_to_recordset(${json(totals)}) as total (id uuid, worked integer, target integer)
    where w.id = total.id and w.id = any(${weeks.map(week => week.id)})
    returning ${WEEK_COLUMNS}`);
}

const WORKED_BY_DATE = sql`
  (select json_object_agg(date, minutes) from (
    select date, sum(minutes) as minutes from entries where week_id = w.id group by date
  ) days) as worked_by_date`;

export const submittedWeeks = ({ db }, ids) =>
  db.all(sql`
    select w.id, w.monday, w.status, w.version, w.worked_minutes, w.target_minutes, ${WORKED_BY_DATE}
    from weeks w where w.id = any(${ids})`);

/** The locked weeks that touch a range, each with its stored target and its minutes by date. */
export function lockedWeeks({ db, org }, { memberIds, from, to }) {
  const members = memberIds ?? sql`array(select id from members where org_id = ${org.id})`;
  return db.all(sql`
    select ${WEEK_COLUMNS}, w.target_minutes, ${WORKED_BY_DATE} from weeks w
    where w.member_id = any(${members}) and w.status in ('submitted', 'approved')
      ${when(from, sql`and w.monday >= ${from && mondayOf(from)}`)}
      ${when(to, sql`and w.monday <= ${to}`)}
    order by w.monday`);
}

/** A week that still waits gets a new version, since its reviewer has not seen this target. */
export const writeTargets = ({ db }, weeks) =>
  db.run(sql`
    update weeks w
    set target_minutes = changed.minutes, version = version + (status = 'submitted')::integer
    from jsonb_to_recordset(${json(weeks.map(({ id, target }) => ({ id, minutes: target })))})
      as changed (id uuid, minutes integer)
    where w.id = changed.id`);

/**
 * The time bank's approved weeks that these requests, or the dates that they replace, lie in, by
 * member id. They are a ledger's `weeksAtStake`.
 */
export async function bankedWeeksUnder({ db, org }, requests) {
  if (requests.length === 0 || !org.timeBankFrom) return new Map();
  const spans = requests.flatMap(request =>
    [request, request.replaces].filter(Boolean).map(({ startDate, endDate }) => ({
      member: request.memberId,
      first: mondayOf(later(startDate, org.timeBankFrom)),
      last: endDate,
    })),
  );
  const weeks = await db.all(sql`
    select distinct on (w.id) w.member_id, w.monday, ${WORKED_BY_DATE}
    from jsonb_to_recordset(${json(spans)}) as span (member uuid, first date, last date), lateral (
      select id, member_id, monday from weeks where member_id = span.member
        and monday between span.first and span.last and status = 'approved' offset 0) w`);
  return groupBy(weeks, week => week.memberId);
}
