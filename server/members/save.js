// Adds and changes members, one or thousands, in the same number of queries.
import { notFound } from '@awaybook/rules/errors/general';
import { lastAdmin } from '@awaybook/rules/errors/members';
import { indexById } from '@awaybook/rules/lists';
import { NEW_MEMBER, newLastDay, reviseMember } from '@awaybook/rules/members';
import { isCurrent } from '@awaybook/rules/roles';
import { dropInvitesTo, matchInviteRoles } from '../invites/queries.js';
import { announceAbout, announceTo, announceToEveryone } from '../live/announce.js';
import { BEGINNING } from '../organizations/workWeeks.js';
import { cancelLeaveAfter } from '../requests/leaving.js';
import { recountRequests } from '../requests/recount.js';
import { settleUnreviewedRequests } from '../requests/unreviewed.js';
import { settleUnreviewedWeeks } from '../weeks/unreviewed.js';
import { hasOtherAdmin } from './lastAdmin.js';
import {
  assertAddressesFree,
  assertCalendarsExist,
  assertMayApprove,
  assertTeamsExist,
} from './references.js';
import { loadMembers, storeCalendarMoves, storeMembers } from './store.js';

/** Each member `before` and `after`. A new one's `before` has no id. */
async function revise(ctx, { added = [], changed = [] }) {
  const { defaultCalendarId } = ctx.org;
  const existing = indexById(
    await loadMembers(
      ctx,
      changed.map(member => member.id),
    ),
  );

  function revisionOf(before, changes) {
    if (!before) throw notFound('person');
    const after = reviseMember(before, changes, ctx.today);
    after.holidayCalendarId ??= defaultCalendarId;
    return { before, after };
  }
  return [
    ...added.map(fields =>
      revisionOf({ ...NEW_MEMBER, holidayCalendarId: defaultCalendarId }, fields),
    ),
    ...changed.map(changes => revisionOf(existing.get(changes.id), changes)),
  ];
}

const changing = (revisions, ...fields) =>
  revisions.filter(({ before, after }) => fields.some(field => before[field] !== after[field]));

const newValues = (revisions, field) => changing(revisions, field).map(({ after }) => after[field]);

async function assertAdminStays(ctx, revisions) {
  const going = revisions
    .filter(({ before }) => before.role === 'admin')
    .map(({ after }) => after)
    .filter(member => member.role !== 'admin' || !member.active || member.endDate);
  if (
    going.length === 0 ||
    (await hasOtherAdmin(
      ctx,
      going.map(member => member.id),
    ))
  )
    return;
  throw lastAdmin(going[0].role === 'admin' ? undefined : 'role');
}

/** An open invitation must not outlive its address or its member, nor hand out an old role. */
async function keepInvitesTrue(ctx, revisions) {
  const ended = revisions.filter(
    ({ before, after }) =>
      before.email && (before.email !== after.email || !isCurrent(after, ctx.today)),
  );
  await dropInvitesTo(
    ctx,
    ended.map(({ before }) => before.email),
  );
  await matchInviteRoles(
    ctx,
    changing(revisions, 'role', 'email').map(({ after }) => after.id),
  );
}

async function cancelLaterLeave(ctx, revisions) {
  const cancelled = [];
  for (const { before, after } of revisions) {
    const lastDay = newLastDay(before, after, ctx.today);
    if (lastDay) cancelled.push(...(await cancelLeaveAfter(ctx, after, lastDay)));
  }
  return cancelled;
}

async function recount(ctx, revisions) {
  const redated = changing(revisions, 'startDate', 'endDate', 'active');
  const touched = new Set([...redated, ...changing(revisions, 'holidayCalendarId')]);
  if (touched.size === 0) return [];
  return recountRequests(ctx, {
    memberIds: [...touched].map(({ after }) => after.id),
    cause: redated.length > 0 ? 'the dates of employment changed' : 'the holiday calendar changed',
  });
}

function announce(ctx, revisions) {
  const members = revisions.map(({ after }) => after);
  const regrouped = changing(revisions, 'name', 'teamId').some(({ before }) => before.id);
  return Promise.all([
    announceToEveryone(ctx, ['members', 'teams', 'approvals', 'deputies', 'reports']),
    regrouped && announceToEveryone(ctx, ['calendar']),
    announceAbout(
      ctx,
      members.map(member => member.id),
      ['me', 'invites'],
    ),
    // Someone who is back is not yet listening as a member.
    announceTo(ctx, members.map(member => member.userId).filter(Boolean), ['me']),
  ]);
}

/**
 * `added` and `changed` list members' fields, each with an id. Gives the requests that this
 * `cancelled` and `recounted`. The caller has the organization to itself.
 */
export async function saveMembers(ctx, members) {
  const revisions = await revise(ctx, members);
  await assertTeamsExist(ctx, newValues(revisions, 'teamId'));
  await assertCalendarsExist(ctx, newValues(revisions, 'holidayCalendarId'));
  await assertAddressesFree(ctx, newValues(revisions, 'email'));
  await assertAdminStays(ctx, revisions);

  await storeMembers(
    ctx,
    revisions.map(({ after }) => after),
  );
  // Only now, since an approver may be among those just added or promoted.
  await assertMayApprove(ctx, newValues(revisions, 'approverId'), 'approverId');
  await storeCalendarMoves(
    ctx,
    changing(revisions, 'holidayCalendarId').map(({ before, after }) => ({
      memberId: after.id,
      from: before.id ? ctx.today : BEGINNING,
      calendarId: after.holidayCalendarId,
    })),
  );
  await keepInvitesTrue(ctx, revisions);

  const ofExisting = revisions.filter(({ before }) => before.id);
  const cancelled = await cancelLaterLeave(ctx, ofExisting);
  const recounted = await recount(ctx, ofExisting);
  if (changing(ofExisting, 'role', 'active', 'endDate').length > 0) {
    await settleUnreviewedRequests(ctx);
    await settleUnreviewedWeeks(ctx);
  }
  await announce(ctx, revisions);
  return { cancelled, recounted };
}
