// Adds and changes members, one or thousands, in the same number of queries.
import { notFound } from '@awaybook/rules/errors/general';
import { lastAdmin } from '@awaybook/rules/errors/members';
import { indexById } from '@awaybook/rules/lists';
import { NEW_MEMBER, reviseMember } from '@awaybook/rules/members';
import { BEGINNING } from '@awaybook/rules/schedule';
import { changing, followUpRevisions } from './followUp.js';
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

const newValues = (revisions, field) => changing(revisions, field).map(({ after }) => after[field]);

async function assertAdminStays(ctx, revisions) {
  const going = revisions
    .filter(({ before }) => before.role === 'admin')
    .map(({ after }) => after)
    .filter(member => member.role !== 'admin' || !member.active || member.endDate);
  const goingIds = going.map(member => member.id);
  if (going.length === 0 || (await hasOtherAdmin(ctx, goingIds))) return;
  throw lastAdmin(going[0].role === 'admin' ? undefined : 'role');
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
  return followUpRevisions(ctx, revisions);
}
