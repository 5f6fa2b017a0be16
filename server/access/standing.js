// What the caller may see of, and do for, one member.
import { notAllowed, notFound, selfApproval } from '@awaybook/rules/errors/general';
import { sql, when } from '../db/sql.js';
import { MEMBER_COLUMNS } from './caller.js';
import { routing } from './routing.js';

/** A member of the caller's organization, or a 404. A lock puts their writes in single file. */
export async function findMember(ctx, memberId, { lock = false } = {}) {
  if (memberId === ctx.member?.id && !lock) return ctx.member;
  const member = await ctx.db.one(sql`
    select ${MEMBER_COLUMNS} from members m where m.id = ${memberId} and m.org_id = ${ctx.org.id}
    ${when(lock, sql`for no key update`)}`);
  if (!member) throw notFound('person');
  return member;
}

/** An admin manages everyone and an employee nobody, so only an approver's are looked up. */
function routesToCaller(ctx, memberIds) {
  const { id, role } = ctx.member;
  if (role !== 'approver' || memberIds.every(memberId => memberId === id)) return [];
  return ctx.db.all(sql`
    with ${routing(ctx)} select member_id, via, ordinary, confidential from route
    where member_id = any(${memberIds}) and reviewer_id = ${id}`);
}

function standingOf(ctx, member, anyRoutes) {
  const routes = anyRoutes.filter(route => route.memberId === member.id);
  const isSelf = member.id === ctx.member.id;
  const manages =
    !isSelf && (ctx.member.role === 'admin' || routes.some(route => route.via === 'approver'));
  const mayDecide = ({ confidential }) =>
    manages || routes.some(route => (confidential ? route.confidential : route.ordinary));
  return { member, isSelf, manages, mayDecide };
}

/**
 * `manages`: the caller is the member's approver or an admin, and so sees all of their records.
 * `mayDecide({confidential})`: the caller may see and decide a waiting item, as a deputy also may.
 */
export async function standingTowards(ctx, memberId = ctx.member.id, { lock } = {}) {
  const [member, routes] = await Promise.all([
    findMember(ctx, memberId, { lock }),
    routesToCaller(ctx, [memberId]),
  ]);
  return standingOf(ctx, member, routes);
}

/**
 * The same by member id, for those whom a subquery names. They are locked in one order, so that two
 * callers at once cannot deadlock.
 */
export async function lockedStandings(ctx, memberIds) {
  const members = await ctx.db.all(sql`
    select ${MEMBER_COLUMNS} from members m
    where m.org_id = ${ctx.org.id} and m.id = any(array(${memberIds}))
    order by m.id for no key update`);
  const routes = await routesToCaller(
    ctx,
    members.map(member => member.id),
  );
  return new Map(members.map(member => [member.id, standingOf(ctx, member, routes)]));
}

async function ownOrManaged(ctx, memberId, options) {
  const { member, isSelf, manages } = await standingTowards(ctx, memberId, options);
  if (!isSelf && !manages) {
    throw notAllowed('Only this person, their approver and the admins have access to this.');
  }
  return member;
}

/** The member whose records are asked for, the caller by default. */
export const memberToSee = (ctx, memberId) => ownOrManaged(ctx, memberId);

/** The member whose records are to be changed, the caller by default, locked. */
export const memberToActFor = (ctx, memberId) => ownOrManaged(ctx, memberId, { lock: true });

export function assertMayDecide({ isSelf, mayDecide }, { confidential = false } = {}) {
  if (isSelf) throw selfApproval();
  if (!mayDecide({ confidential })) throw notAllowed('This is for another approver to decide.');
}

/** The caller's standing towards the member whose waiting item is to be decided, who is locked. */
export async function standingToDecide(ctx, memberId, item) {
  const standing = await standingTowards(ctx, memberId, { lock: true });
  assertMayDecide(standing, item);
  return standing;
}
