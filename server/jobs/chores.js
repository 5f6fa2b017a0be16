import { settleUnreviewed } from '../approvals/unreviewed.js';
import { noteUnattended } from '../approvals/waiting.js';
import { sweepExpired } from '../auth/sweep.js';
import { lockOrganization } from '../db/locks.js';
import { sql } from '../db/sql.js';
import { sweepInvites } from '../invites/sweep.js';
import { sweepNotices } from '../notices/inbox.js';
import { sendReminders } from '../notices/reminders.js';
import { ORGANIZATION_COLUMNS, within } from '../organizations/context.js';
import { askForGiveBacks } from '../requests/giveBackDates.js';
import { retargetUnderOpenSickness } from '../weeks/retarget.js';

const ORGANIZATION_CHORES = [
  sweepInvites,
  settleUnreviewed,
  noteUnattended,
  askForGiveBacks,
  retargetUnderOpenSickness,
  sendReminders,
];

/** The hourly work. An organization's chores get the context of an action with no caller. */
export async function doChores(services) {
  const now = services.clock.now();
  await sweepExpired({ ...services, now });
  await sweepNotices({ ...services, now });

  const organizations = await services.db.all(
    sql`select ${ORGANIZATION_COLUMNS} from organizations`,
  );
  for (const org of organizations) {
    const ctx = within({ ...services, now, member: null }, org);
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
