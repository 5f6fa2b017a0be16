// A reviewer's decision on sickness that fell on leave.
import { alreadyChanged } from '@awaybook/rules/errors/general';
import { notify } from '../notices/send.js';
import { followUp } from './followUp.js';
import { decideHalves } from './giveBackDates.js';
import { noticeToOwner } from './notices.js';
import { presentRequest, presentSaved } from './present.js';
import { assertStandingSickness } from './sickness.js';
import { requestToDecide } from './steps.js';

/** Of the halves of a `giveBack`, those that the reviewer was shown. Later ones stay in the queue. */
export function chooseHalves(sickness, giveBack, shown) {
  assertStandingSickness(sickness);
  const undecided = giveBack?.halves ?? [];
  const wanted = new Set(shown ?? undecided);
  const halves = undecided.filter(key => wanted.has(key));
  if (halves.length === 0 || halves.length < wanted.size) throw alreadyChanged();
  return { sickness, halves };
}

/** Takes one decision, { accept, comment }, on several such choices, whose members are locked. */
export async function decideGiveBacks(ctx, choices, decision) {
  if (choices.length === 0) return;
  const decided = await decideHalves(ctx, choices, decision);
  const event = decision.accept ? 'gaveBack' : 'keptAsLeave';
  await notify(
    ctx,
    decided.map(({ saved, sentence }) => noticeToOwner(ctx, saved, event, { detail: sentence })),
  );
  await followUp(
    ctx,
    decided.map(({ saved }) => saved),
  );
}

export async function decideGiveBack(ctx, id, { halves, ...decision }) {
  const sickness = await requestToDecide(ctx, id);
  const { giveBack } = await presentRequest(ctx, sickness);
  await decideGiveBacks(ctx, [chooseHalves(sickness, giveBack, halves)], decision);
  return presentSaved(ctx, sickness);
}
