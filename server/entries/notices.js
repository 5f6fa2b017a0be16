import { isoWeekOf } from '@awaybook/rules/dates';
import { formatDate } from '@awaybook/rules/format';
import { formatEntry, formatMinutes } from '@awaybook/rules/hours/wording';
import { distinct } from '@awaybook/rules/lists';
import { recordHistory } from '../history/history.js';
import { announceAbout } from '../live/announce.js';
import { ownWeekPath } from '../notices/paths.js';
import { notify } from '../notices/send.js';

const VERBS = { entryAdded: 'logged', entryChanged: 'changed', entryDeleted: 'deleted' };

const describe = (entry, today) => `${formatEntry(entry, today)} (${formatMinutes(entry.minutes)})`;

function actionOf({ before, after }) {
  if (!after) return 'entryDeleted';
  return before ? 'entryChanged' : 'entryAdded';
}

async function tellOwner(ctx, change) {
  const versions = [change.before, change.after].filter(Boolean);
  const { memberId, date } = versions.at(-1);
  const action = actionOf(change);
  const comment = distinct(versions.map(entry => describe(entry, ctx.today))).join(' became ');
  const weekIds = distinct(versions.map(entry => entry.weekId));

  await recordHistory(
    ctx,
    weekIds.map(subjectId => ({ subjectId, action, comment })),
  );
  await notify(ctx, [
    {
      memberId,
      kind: 'onBehalf',
      text: `${ctx.member.name} ${VERBS[action]} your hours for ${formatDate(date, ctx.today)}`,
      detail: comment,
      path: ownWeekPath(isoWeekOf(date)),
    },
  ]);
}

/**
 * Makes a change, { before?, after? }, known. One made on someone's behalf also goes in their inbox
 * and in the week's history.
 */
export async function tellOfEntry(ctx, change) {
  const { memberId } = change.after ?? change.before;
  if (memberId !== ctx.member.id) await tellOwner(ctx, change);
  await announceAbout(ctx, [memberId], ['weeks', 'reports']);
}
