import { currentMember, needsReviewer } from '../access/routing.js';
import { findMember } from '../access/standing.js';
import { sql } from '../db/sql.js';
import { moveWeek } from './actions.js';
import { presentWeeks } from './present.js';
import { WEEK_COLUMNS } from './queries.js';

const adminsWhoWait = ({ db, org, today }) =>
  db.all(sql`
    select m.id from members m
    where m.org_id = ${org.id} and m.role = 'admin' and ${currentMember('m', today)}
      and exists (select from weeks
        where org_id = m.org_id and member_id = m.id and status = 'submitted')`);

const waitingWeeksOf = ({ db, org }, memberId) =>
  db.all(sql`
    select ${WEEK_COLUMNS} from weeks w
    where w.org_id = ${org.id} and w.member_id = ${memberId} and w.status = 'submitted'`);

/** When the last other reviewer goes, the only admin's waiting weeks take effect with none. */
export async function settleUnreviewedWeeks(callerCtx) {
  const ctx = { ...callerCtx, member: null };
  for (const { id } of await adminsWhoWait(ctx)) {
    if (await needsReviewer(ctx, id)) continue;
    await findMember(ctx, id, { lock: true });
    for (const week of await presentWeeks(ctx, await waitingWeeksOf(ctx, id))) {
      await moveWeek(ctx, week, { action: 'approved', status: 'approved' });
    }
  }
}
