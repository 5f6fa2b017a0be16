import { distinct, groupBy } from '@awaybook/rules/lists';
import { currentMember, reviewersOfEach } from '../access/routing.js';
import { json, sql } from '../db/sql.js';
import { announceTo } from '../live/announce.js';
import { linkTo, queueMail } from '../mail/queue.js';

/** Who a notice says acted. Chores have no caller. */
export const actorName = ({ member }) => member?.name ?? 'Awaybook';

const toMail = (ctx, { email, text, path }) => ({
  to: email,
  subject: text,
  text: [
    `${text}.`,
    `Open it in Awaybook: ${linkTo(ctx, path)}`,
    `You can turn these e-mails off: ${linkTo(ctx, '/account')}`,
  ].join('\n\n'),
});

/**
 * Puts notices, [{ memberId, kind, text, detail?, path }], in inboxes and e-mails them. `text` is
 * one line with no full stop. It is mailed, so it says "absent" and never a type, a reason or a
 * comment; those belong in `detail`, which stays in the app. Nobody hears of their own doing,
 * unless `evenToSelf` is set.
 */
export async function notify(ctx, notices) {
  const wanted = notices.filter(notice => notice.evenToSelf || notice.memberId !== ctx.member?.id);
  if (wanted.length === 0) return;

  const delivered = await ctx.db.all(sql`
    with added as (
      insert into notices (member_id, kind, text, detail, path, created_at)
      select n."memberId", n.kind, n.text, n.detail, n.path, ${ctx.now}
      from jsonb_to_recordset(${json(wanted)})
        as n ("memberId" uuid, kind text, text text, detail text, path text)
      where (select ${currentMember('m', ctx.today)} from members m where m.id = n."memberId")
      returning member_id, text, path)
    select member_id, text, path,
      (select u.email from members m join users u on u.id = m.user_id
        where m.id = added.member_id and u.email_notices) as email
    from added`);

  const recipients = distinct(delivered.map(notice => notice.memberId));
  const mails = delivered.filter(notice => notice.email).map(notice => toMail(ctx, notice));
  await Promise.all([announceTo(ctx, recipients, ['notices']), queueMail(ctx, mails)]);
}

/**
 * Sends each notice to those whose queue shows its member's items of this sort. One who only stands
 * in hears of nothing but the queue and, since an inbox outlasts the wait, gets no `detail`.
 */
export async function notifyReviewers(ctx, notices, { confidential = false } = {}) {
  if (notices.length === 0) return;
  const memberIds = distinct(notices.map(notice => notice.memberId));
  const reviewers = groupBy(
    await reviewersOfEach(ctx, memberIds, { confidential }),
    reviewer => reviewer.memberId,
  );
  const toEachReviewer = notice =>
    (reviewers.get(notice.memberId) ?? [])
      .filter(({ manages }) => manages || notice.path.startsWith('/approvals'))
      .map(({ id, manages }) => ({
        ...notice,
        memberId: id,
        detail: manages ? notice.detail : null,
      }));
  await notify(ctx, notices.flatMap(toEachReviewer));
}
