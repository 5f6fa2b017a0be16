import { currentMember, needsReviewer } from '../access/routing.js';
import { renewSession } from '../auth/sessions.js';
import { secondsLeftInDay } from '../clock.js';
import { sql } from '../db/sql.js';
import { presentOrganization } from '../organizations/queries.js';

const surroundingsOf = ({ db, member, today }) =>
  db.one(sql`
    select (select name from teams where id = ${member.teamId}) as team,
      not exists (select from members other
        where other.org_id = ${member.orgId} and other.id <> ${member.id}
          and ${currentMember('other', today)}) as alone`);

async function membershipOf(ctx) {
  if (!ctx.member) return { member: null, organization: null, alone: true, needsReviewer: false };
  const [organization, { team, alone }, reviewed] = await Promise.all([
    presentOrganization(ctx),
    surroundingsOf(ctx),
    needsReviewer(ctx, ctx.member.id),
  ]);
  return { member: { ...ctx.member, team }, organization, alone, needsReviewer: reviewed };
}

export async function describeCaller(ctx) {
  const [membership] = await Promise.all([membershipOf(ctx), renewSession(ctx)]);
  return {
    user: ctx.user,
    ...membership,
    today: ctx.today,
    secondsLeftToday: secondsLeftInDay(ctx.org?.timeZone ?? 'UTC', ctx.now),
    supportUrl: ctx.settings.supportUrl,
  };
}
