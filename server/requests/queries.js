import { notFound } from '@awaybook/rules/errors/general';
import { unattendedNote } from '../access/routing.js';
import { json, raw, sql, when } from '../db/sql.js';
import { IS_LIVE, IS_WAITING, touches } from './conditions.js';

const RELATED = sql`
  select json_build_object('id', id, 'status', status, 'startDate', start_date, 'endDate', end_date,
    'startHalf', start_half, 'endHalf', end_half, 'days', days)
  from requests`;

const selectFrom = table => sql`
  select r.id, r.org_id, r.member_id, r.leave_type_id, r.kind, r.start_date, r.end_date,
    r.expected_end_date, r.start_half, r.end_half, r.days, r.reason, r.status, r.reviewer_id,
    r.review_comment, r.cancel_reason, r.replaces_id, r.given_back, r.kept_as_leave,
    r.give_back_due_on, r.waiting_since, r.version, r.created_at, r.updated_at,
    t.name as leave_type_name, t.color, t.private, t.source, t.deducts_balance,
    (select name from members where id = r.member_id) as member_name,
    (select name from members where id = r.reviewer_id) as reviewer_name,
    (${RELATED} where id = r.replaces_id) as replaces,
    (${RELATED} where replaces_id = r.id and ${IS_LIVE}) as replaced_by
  from ${raw(table)} r join leave_types t on t.id = r.leave_type_id`;

/** The rows of the requests `r` that meet a condition, which may end in an order and a limit. */
export const requestsWhere = ({ db }, condition) =>
  db.all(sql`${selectFrom('requests')} where ${condition}`);

export async function lookUpRequest(ctx, id) {
  const [row] = await requestsWhere(ctx, sql`r.id = ${id}`);
  return row?.orgId === ctx.org.id ? row : undefined;
}

export async function findRequest(ctx, id) {
  const row = await lookUpRequest(ctx, id);
  if (!row) throw notFound('request');
  return row;
}

/**
 * One more than a page of a member's requests, the latest first. With `current` they are those that
 * wait, are open or are still to come, the soonest first.
 */
export function pageOfRequests(ctx, memberId, { status, from, to, current, cursor, limit }) {
  const [beyond, order] = current ? [raw('>'), raw('asc')] : [raw('<'), raw('desc')];
  const isCurrent = sql`
    (${IS_WAITING} or (status = 'approved' and (r.end_date is null or r.end_date >= ${ctx.today})))`;
  return requestsWhere(
    ctx,
    sql`r.member_id = ${memberId}
      ${when(status, sql`and status = any(${status})`)}
      and ${touches({ from, to })}
      ${when(current, sql`and ${isCurrent}`)}
      ${when(cursor, sql`and (r.start_date, r.id) ${beyond} (${cursor?.[0]}, ${cursor?.[1]})`)}
      order by r.start_date ${order}, r.id ${order} limit ${limit + 1}`,
  );
}

/** Gives nothing when the id is taken. Weeks share the history table, so their ids count too. */
export const insertRequest = ({ db, org, now, today }, request) =>
  db.one(sql`
    with saved as (
      insert into requests (id, org_id, member_id, leave_type_id, kind, start_date, end_date,
        expected_end_date, start_half, end_half, days, reason, status, reviewer_id, replaces_id,
        waiting_since, unattended, created_at, updated_at)
      select ${request.id}, ${org.id}, ${request.memberId}, ${request.leaveTypeId},
        ${request.kind}, ${request.startDate}, ${request.endDate}, ${request.expectedEndDate},
        ${request.startHalf}, ${request.endHalf}, ${request.days}, ${request.reason},
        ${request.status}, ${request.reviewerId}, ${request.replacesId}, ${request.waitingSince},
        ${unattendedNote({ org, today }, request.memberId)}, ${now}, ${now}
      where not exists (select from weeks where id = ${request.id})
      on conflict do nothing
      returning *)
    ${selectFrom('saved')}`);

/** Takes [{ id, …values by column }], all with the same columns, and gives the rows in that order. */
export async function updateRequests(ctx, changes) {
  const ids = changes.map(change => change.id);
  const columns = Object.keys(changes[0]).filter(column => column !== 'id');
  const rows = await ctx.db.all(sql`
    with saved as (
      update requests item set ${raw(columns.map(name => `${name} = given.${name}`).join())},
        unattended = ${unattendedNote(ctx, raw('item.member_id'))},
        version = item.version + 1, updated_at = ${ctx.now}
      from jsonb_populate_recordset(null::requests, ${json(changes)}) given
      where item.id = given.id and item.id = any(${ids}) returning item.*)
    ${selectFrom('saved')}`);
  return ids.map(id => rows.find(row => row.id === id));
}

export const updateRequest = async (ctx, id, valuesByColumn) =>
  (await updateRequests(ctx, [{ id, ...valuesByColumn }]))[0];

export const markCancelled = ({ db, now }, ids) =>
  db.run(sql`
    update requests
    set status = 'cancelled', waiting_since = null, version = version + 1, updated_at = ${now}
    where id = any(${ids})`);

export const removeRequest = ({ db }, id) => db.run(sql`delete from requests where id = ${id}`);
