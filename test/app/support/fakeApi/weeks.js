import { weekRange } from '@awaybook/rules/dates';
import { tallyWeek } from '@awaybook/rules/hours/tally';
import { planDays } from '@awaybook/rules/hours/targets';
import { statusAfter } from '@awaybook/rules/hours/weekStates';
import { indexById } from '@awaybook/rules/lists';
import { rejectWeekSchema, reopenWeekSchema, weekStepSchema } from '@awaybook/rules/schemas/hours';
import { parseOrRefuse } from '@awaybook/rules/schemas/parse';
import { randomUUID } from 'node:crypto';
import {
  hasReviewer,
  historyLine,
  ledgerOf,
  memberToActFor,
  memberToDecideFor,
  ownedBy,
  reviewersIn,
  TODAY,
} from './bakery';

const UNREVIEWED = { reviewerId: null, reviewerName: null, comment: null };

function storedWeek({ weeks }, member, isoWeek) {
  const key = `${member.id} ${isoWeek}`;
  if (!weeks.has(key)) {
    weeks.set(key, { ...UNREVIEWED, id: randomUUID(), status: 'draft', version: 0, history: [] });
  }
  return weeks.get(key);
}

const mayReopen = ({ caller }, member) => caller !== member || !hasReviewer(member);

export function weekOf(ctx, member, isoWeek) {
  const stored = storedWeek(ctx, member, isoWeek);
  const ledger = { ...ledgerOf(ctx, member), types: indexById(ctx.types) };
  const days = planDays(ledger, { ...weekRange(isoWeek), today: TODAY });
  return {
    ...stored,
    ...tallyWeek(days, ownedBy(member, ctx.entries)),
    isoWeek,
    monday: days[0].date,
    memberId: member.id,
    memberName: member.name,
    reviewers: stored.status === 'submitted' ? reviewersIn(ctx) : [],
    canEdit: true,
    canDecide: stored.status === 'submitted' && member !== ctx.caller,
    canReopen: stored.status === 'approved' && mayReopen(ctx, member),
  };
}

const step =
  (name, action, schema = weekStepSchema) =>
  (ctx, { id: isoWeek, body }) => {
    const { memberId, version, comment = null } = parseOrRefuse(schema, body);
    const byOwner = name === 'submit' || name === 'withdraw';
    const mayBeOwn = byOwner || (name === 'reopen' && !hasReviewer(ctx.caller));
    const member = (mayBeOwn ? memberToActFor : memberToDecideFor)(ctx, memberId);
    const week = weekOf(ctx, member, isoWeek);
    const status = statusAfter(name, week, version);

    Object.assign(storedWeek(ctx, member, isoWeek), {
      ...(byOwner
        ? UNREVIEWED
        : { reviewerId: ctx.caller.id, reviewerName: ctx.caller.name, comment }),
      status: status === 'submitted' && !hasReviewer(member) ? 'approved' : status,
      version: week.version + 1,
      history: [...week.history, historyLine(ctx, action, comment)],
    });
    return weekOf(ctx, member, isoWeek);
  };

function listWeeks(ctx) {
  const items = [...ctx.weeks.keys()]
    .filter(key => key.startsWith(ctx.caller.id))
    .sort()
    .reverse()
    .map(key => weekOf(ctx, ctx.caller, key.split(' ')[1]))
    .filter(week => week.version > 0 || week.entries.length > 0);
  return { items, nextCursor: null };
}

export const weekRoutes = {
  'GET /weeks': listWeeks,
  'GET /weeks/:id': (ctx, { id, query }) => weekOf(ctx, memberToActFor(ctx, query.memberId), id),
  'POST /weeks/:id/submit': step('submit', 'submitted'),
  'POST /weeks/:id/withdraw': step('withdraw', 'withdrawn'),
  'POST /weeks/:id/approve': step('approve', 'approved'),
  'POST /weeks/:id/reject': step('reject', 'rejected', rejectWeekSchema),
  'POST /weeks/:id/reopen': step('reopen', 'reopened', reopenWeekSchema),
};
