import { alreadyChanged, notFound } from '@awaybook/rules/errors/general';
import { Refusal } from '@awaybook/rules/errors/Refusal';
import { statusAfter } from '@awaybook/rules/hours/weekStates';
import { indexById } from '@awaybook/rules/lists';
import { assertUnchanged } from '@awaybook/rules/requests/states';
import { assertMayDecide, lockedStandings } from '../access/standing.js';
import { sql } from '../db/sql.js';
import { decideRequests, decisionOn } from '../requests/decisions.js';
import { chooseHalves, decideGiveBacks } from '../requests/giveBacks.js';
import { presentRequests } from '../requests/present.js';
import { requestsWhere } from '../requests/queries.js';
import { moveWeeks } from '../weeks/actions.js';
import { presentWeeks } from '../weeks/present.js';
import { weeksWithIds } from '../weeks/queries.js';

/** Locks the owners of the items, and then reads what the items stand for. */
async function openItems(ctx, ids) {
  const standings = await lockedStandings(
    ctx,
    sql`select member_id from requests where id = any(${ids})
      union select member_id from weeks where id = any(${ids})`,
  );
  const isLocked = row => standings.has(row.memberId);
  const requests = (await requestsWhere(ctx, sql`r.id = any(${ids})`)).filter(isLocked);
  const weeks = (await weeksWithIds(ctx, ids)).filter(isLocked);
  return {
    standings,
    requests: indexById(requests),
    presented: indexById(await presentRequests(ctx, requests)),
    weeks: indexById(await presentWeeks(ctx, weeks)),
  };
}

const WAITS_AS = { leave: 'pending', cancellation: 'cancel_requested' };

/** What approving an item comes to: a `week`, a `giveBack` or a `decision`. Or else it throws. */
function planFor(ctx, { kind, id, version, halves }, { standings, requests, presented, weeks }) {
  const subject = (kind === 'week' ? weeks : requests).get(id);
  if (!subject) throw notFound(kind === 'week' ? 'week' : 'request');
  assertMayDecide(standings.get(subject.memberId), { confidential: subject.private });

  if (kind === 'week') {
    statusAfter('approve', subject, version);
    return { week: subject };
  }
  if (kind === 'giveBack') {
    return { giveBack: chooseHalves(subject, presented.get(id).giveBack, halves) };
  }
  assertUnchanged(subject, { expectedStatus: WAITS_AS[kind], expectedVersion: version });
  return { decision: decisionOn(ctx, subject, 'approve') };
}

function planEach(ctx, items, opened) {
  const planned = new Set();
  return items.map(item => {
    try {
      if (planned.has(item.kind + item.id)) throw alreadyChanged();
      const plan = planFor(ctx, item, opened);
      planned.add(item.kind + item.id);
      return plan;
    } catch (refusal) {
      if (!(refusal instanceof Refusal)) throw refusal;
      return { refusal };
    }
  });
}

/** Sickness that is being cancelled has no days to give back. */
function withoutMoot(plans) {
  const decided = plans.map(plan => plan.decision?.request);
  const isMoot = ({ giveBack }) => giveBack && decided.includes(giveBack.sickness);
  return plans.map(plan => (isMoot(plan) ? { refusal: alreadyChanged() } : plan));
}

function resultOf({ kind, id }, refusal) {
  const { status, code, message } = refusal ?? {};
  return { kind, id, approved: !refusal, error: refusal ? { status, code, message } : null };
}

/**
 * Approves all the items that can be, in a fixed number of queries, and gives a result for each.
 * They are checked before any is approved, so that one does not make the next look stale.
 */
export async function approveSeveral(ctx, items) {
  const ids = items.map(item => item.id);
  const plans = withoutMoot(planEach(ctx, items, await openItems(ctx, ids)));
  const all = part => plans.flatMap(plan => plan[part] ?? []);

  // Weeks go first, so that what an absence then does to a target is written in their history.
  const approval = { action: 'approved', status: 'approved', reviewerId: ctx.member.id };
  await moveWeeks(ctx, all('week'), approval);
  await decideGiveBacks(ctx, all('giveBack'), { accept: true });
  const taken = (await decideRequests(ctx, all('decision'))).map(step => step.request);

  const refusalOf = ({ decision, refusal }) =>
    decision && !taken.includes(decision.request) ? alreadyChanged() : refusal;
  return { results: items.map((item, index) => resultOf(item, refusalOf(plans[index]))) };
}
