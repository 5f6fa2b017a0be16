import { teamNameTaken } from '@awaybook/rules/errors/members';
import { namesakeIn } from '../db/names.js';
import { assignments, json, sql } from '../db/sql.js';
import { announceToEveryone } from '../live/announce.js';
import { assertMayApprove } from '../members/references.js';
import { findTeam } from './queries.js';

const SHOW_TEAMS = ['teams', 'members', 'me', 'approvals', 'calendar', 'reports'];

async function assertNameFree(ctx, name, id) {
  if (await namesakeIn(ctx, 'teams', { id, name })) throw teamNameTaken();
}

/** Takes [{ name, leadId?, minPresent? }], already checked, and gives [{ id, name }]. */
export async function addTeams(ctx, teams) {
  const added = await ctx.db.all(sql`
    insert into teams (org_id, name, lead_id, min_present)
    select ${ctx.org.id}, name, "leadId", nullif("minPresent", 0)
    from jsonb_to_recordset(${json(teams)}) as team (name text, "leadId" uuid, "minPresent" integer)
    returning id, name`);
  await announceToEveryone(ctx, ['teams']);
  return added;
}

/** Takes [{ id, leadId }], already checked. */
export const setLeads = ({ db }, teams) =>
  db.run(sql`
    update teams t set lead_id = given."leadId"
    from jsonb_to_recordset(${json(teams)}) as given (id uuid, "leadId" uuid)
    where t.id = given.id`);

export async function addTeam(ctx, team) {
  await assertMayApprove(ctx, [team.leadId], 'leadId');
  await assertNameFree(ctx, team.name);
  const [{ id }] = await addTeams(ctx, [team]);
  return findTeam(ctx, id);
}

export async function changeTeam(ctx, id, { name, leadId, minPresent }) {
  const team = await findTeam(ctx, id);
  if (leadId !== team.leadId) await assertMayApprove(ctx, [leadId], 'leadId');
  if (name) await assertNameFree(ctx, name, id);
  const values = { name, lead_id: leadId, min_present: minPresent === 0 ? null : minPresent };
  await ctx.db.run(sql`update teams set ${assignments(values)} where id = ${id}`);
  await announceToEveryone(ctx, SHOW_TEAMS);
  return findTeam(ctx, id);
}

/** Its members stay, with no team. */
export async function deleteTeam(ctx, id) {
  await findTeam(ctx, id);
  await ctx.db.run(sql`update members set team_id = null where team_id = ${id}`);
  await ctx.db.run(sql`delete from teams where id = ${id}`);
  await announceToEveryone(ctx, SHOW_TEAMS);
}
