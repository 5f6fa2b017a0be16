// Checks that what an admin chose exists in their organization, and may be chosen.
import { notFound } from '@awaybook/rules/errors/general';
import { addressInUse } from '@awaybook/rules/errors/members';
import { distinct } from '@awaybook/rules/lists';
import { assertCanApprove } from '@awaybook/rules/members';
import { raw, sql } from '../db/sql.js';

async function findAll({ db, org }, table, thing, ids) {
  const wanted = distinct(ids.filter(Boolean));
  if (wanted.length === 0) return [];
  const found = await db.all(sql`
    select * from ${raw(table)} where org_id = ${org.id} and id = any(${wanted})`);
  if (found.length < wanted.length) throw notFound(thing);
  return found;
}

export const assertTeamsExist = (ctx, ids) => findAll(ctx, 'teams', 'team', ids);

export const assertCalendarsExist = (ctx, ids) =>
  findAll(ctx, 'holiday_calendars', 'holiday calendar', ids);

export async function assertMayApprove(ctx, memberIds, field) {
  for (const member of await findAll(ctx, 'members', 'person', memberIds)) {
    assertCanApprove(member, ctx.today, field);
  }
}

export async function assertAddressesFree({ db, org }, emails) {
  if (!emails.some(Boolean)) return;
  const holder = await db.one(sql`
    select name from members where org_id = ${org.id} and email = any(${emails}) limit 1`);
  if (holder) throw addressInUse(holder.name);
}
