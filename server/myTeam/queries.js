import { mondayOf } from '@awaybook/rules/dates';
import { currentMember, managedMemberIds } from '../access/routing.js';
import { sql, when } from '../db/sql.js';
import { nameHas, pageByName } from '../members/byName.js';
import { lastMonday, unsubmittedLastWeek } from './unsubmitted.js';

/** The condition that member `m` is one of the caller's people today. */
const isOneOfMine = (ctx, { teamId }) => sql`
  m.org_id = ${ctx.org.id} and m.id <> ${ctx.member.id} and ${currentMember('m', ctx.today)}
  ${when(ctx.member.role !== 'admin', sql`and m.id = any(array${managedMemberIds(ctx)})`)}
  ${when(teamId, sql`and m.team_id = ${teamId}`)}`;

const loggedSoFar = ({ today }) => sql`
  (select location from entries where member_id = m.id and date = ${today}
    order by start_time desc limit 1) as logged_at,
  ${unsubmittedLastWeek(today)} is not null as unsubmitted`;

const weekFrom = monday => sql`(
  select json_build_object('id', w.id, 'status', w.status, 'minutes', (
    select sum(minutes) from entries
    where member_id = m.id and date between w.monday and w.monday + 6))
  from weeks w where w.member_id = m.id and w.monday = ${monday})`;

/** One page and one more of the caller's people, by name. `among` narrows them to these ids. */
export const peopleOnPage = (ctx, { teamId, search, show, among, cursor, limit }) =>
  ctx.db.all(sql`
    select m.*, (select name from teams where id = m.team_id) as team,
      ${loggedSoFar(ctx)},
      ${weekFrom(mondayOf(ctx.today))} as this_week,
      ${weekFrom(lastMonday(ctx.today))} as last_week
    from (
      select m.id, m.name, lower(m.name) as sort_name, m.team_id from members m
      where ${isOneOfMine(ctx, { teamId })}
        ${when(among, sql`and m.id = any(${among})`)}
        ${when(search, search && sql`and ${nameHas(search)}`)}
        ${when(show === 'unsubmitted', sql`and exists ${unsubmittedLastWeek(ctx.today)}`)}
        ${pageByName({ cursor, limit })}
    ) m
    order by m.sort_name, m.id`);

/** All of the caller's people, with just what it takes to count them. */
export const peopleToCount = (ctx, { teamId }) =>
  ctx.db.all(sql`
    select m.id, ${loggedSoFar(ctx)} from members m where ${isOneOfMine(ctx, { teamId })}`);
