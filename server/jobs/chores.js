import { sweepExpired } from '../auth/sweep.js';
import { dateIn } from '../clock.js';
import { lockOrganization } from '../db/locks.js';
import { sql } from '../db/sql.js';
import { sweepInvites } from '../invites/sweep.js';
import { sweepNotices } from '../notices/inbox.js';
import { sendReminders } from '../notices/reminders.js';
import { askForGiveBacks } from '../requests/giveBackDates.js';
import { settleUnreviewedRequests } from '../requests/unreviewed.js';
import { retargetUnderOpenSickness } from '../weeks/retarget.js';
import { settleUnreviewedWeeks } from '../weeks/unreviewed.js';

const ORGANIZATION_CHORES = [
  sweepInvites,
  settleUnreviewedRequests,
  settleUnreviewedWeeks,
  askForGiveBacks,
  retargetUnderOpenSickness,
  sendReminders,
];

/** The hourly work. An organization's chores get the context of an action with no caller. */
export async function doChores(services) {
  const now = services.clock.now();
  await sweepExpired({ ...services, now });
  await sweepNotices({ ...services, now });

  const organizations = await services.db.all(sql`
    select id, name, time_zone, leave_year_start_month, time_bank_from, default_calendar_id
    from organizations`);
  for (const org of organizations) {
    const ctx = { ...services, now, org, member: null, today: dateIn(org.timeZone, now) };
    for (const chore of ORGANIZATION_CHORES) {
      await services.db
        .transaction(async db => {
          await lockOrganization(db, org.id, { exclusive: false });
          await chore({ ...ctx, db });
        })
        .catch(err => services.log.error({ err }, `${chore.name} failed`));
    }
  }
}
