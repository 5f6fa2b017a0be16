import { isoWeekOf } from '@awaybook/rules/dates';
import { formatCount, formatWeek } from '@awaybook/rules/format';
import { hasWaitedTooLong, isRemindingHour } from '@awaybook/rules/notices/reminders';
import { placeOn } from '@awaybook/rules/staffing/presence';
import { tz } from '@date-fns/tz';
import { differenceInDays } from 'date-fns/differenceInDays';
import { getHours } from 'date-fns/getHours';
import { currentMember } from '../access/routing.js';
import { waitingItems } from '../approvals/waiting.js';
import { dateIn, daysAfter } from '../clock.js';
import { sql } from '../db/sql.js';
import { lastMonday, unsubmittedLastWeek } from '../myTeam/unsubmitted.js';
import { loadRecords } from '../schedules/records.js';
import { loadSchedules } from '../schedules/schedules.js';
import { ownWeekPath } from './paths.js';
import { notify } from './send.js';

/**
 * Sends those of the notices whose members have had none of this kind for the date. Of several
 * processes that try at once, only the one that moves a member's row on sends theirs.
 */
async function remindOnce(ctx, { kind, date }, notices) {
  if (notices.length === 0) return;
  const claimed = await ctx.db.all(sql`
    insert into reminders (member_id, kind, sent_for)
    select id, ${kind}, ${date}
    from unnest(${notices.map(notice => notice.memberId)}::uuid[]) as id order by id
    on conflict (member_id, kind) do update set sent_for = excluded.sent_for
      where reminders.sent_for < excluded.sent_for
    returning member_id`);
  const due = new Set(claimed.map(row => row.memberId));
  await notify(
    ctx,
    notices.filter(each => due.has(each.memberId)).map(each => ({ ...each, kind: 'reminder' })),
  );
}

/** A reviewer is left in peace on their days off and while they are away. */
async function remindReviewers(ctx) {
  const { db, org, now, today } = ctx;
  const queues = await db.all(sql`
    with ${waitingItems(ctx)}
    select route.reviewer_id, count(distinct (waiting.kind, waiting.id)), min(waiting.since) as since
    from waiting join route using (member_id)
    where case when waiting.confidential then route.confidential else route.ordinary end
      and route.reviewer_id in (select id from reviewer where user_id is not null)
    group by route.reviewer_id`);
  if (queues.length === 0) return;

  const memberIds = queues.map(queue => queue.reviewerId);
  const schedules = await loadSchedules(ctx, { memberIds, to: today });
  const records = await loadRecords(ctx, { memberIds, from: today, to: today });

  function isDue({ reviewerId, since }) {
    const schedule = schedules.get(reviewerId);
    const { place } = placeOn(today, { schedule, records: records.get(reviewerId) });
    const wait = {
      sentOn: dateIn(org.timeZone, since),
      wholeDaysAgo: differenceInDays(now, since, { in: tz(org.timeZone) }),
    };
    return ['in', 'home'].includes(place) && hasWaitedTooLong(schedule, wait);
  }

  const notices = queues.filter(isDue).map(({ reviewerId, count }) => ({
    memberId: reviewerId,
    text: `${formatCount(count, 'approval is', 'approvals are')} still waiting for you`,
    path: '/approvals',
  }));
  await remindOnce(ctx, { kind: 'queue', date: today }, notices);
}

/** Someone whose week came back to them within the last day has only just been told of it. */
async function remindOfLastWeek(ctx) {
  const { db, org, now, today } = ctx;
  const yesterday = daysAfter(now, -1);
  const late = await db.all(sql`
    select m.id from members m cross join lateral ${unsubmittedLastWeek(today)} week
    where m.org_id = ${org.id} and m.user_id is not null and ${currentMember('m', today)}
      and not exists (select from history where subject_id = week.id and at > ${yesterday})`);

  const monday = lastMonday(today);
  const isoWeek = isoWeekOf(monday);
  const notices = late.map(({ id }) => ({
    memberId: id,
    text: `Your week of ${formatWeek(isoWeek, today)} is not submitted yet`,
    path: ownWeekPath(isoWeek),
  }));
  await remindOnce(ctx, { kind: 'week', date: monday }, notices);
}

export async function sendReminders(ctx) {
  if (!isRemindingHour(getHours(ctx.now, { in: tz(ctx.org.timeZone) }))) return;
  await remindReviewers(ctx);
  await remindOfLastWeek(ctx);
}
