import { daysOf, isApproved } from '@awaybook/rules/coverage';
import { alreadyChanged } from '@awaybook/rules/errors/general';
import { notSickness } from '@awaybook/rules/errors/requests';
import { formatDate } from '@awaybook/rules/format';
import { assertSoundDates, overlapRefusal } from '@awaybook/rules/requests/check';
import { decisionsStillCovered } from '@awaybook/rules/requests/giveBack';
import { recordHistory } from '../history/history.js';
import { followUp } from './followUp.js';
import { tellManagers, tellOwner } from './notices.js';
import { presentRequest, presentSaved, surroundingsOf } from './present.js';
import { updateRequest } from './queries.js';
import { requestToActOn } from './steps.js';

export function assertStandingSickness(request) {
  if (request.kind !== 'sick') throw notSickness();
  if (!isApproved(request)) throw alreadyChanged();
}

async function moveEnd(ctx, sickness, end, historyLine) {
  const { today } = ctx;
  const isRepeat = Object.entries(end).every(([field, value]) => sickness[field] === value);
  if (isRepeat) return presentRequest(ctx, sickness);

  const moved = { ...sickness, ...end };
  assertSoundDates(moved, today);
  const { schedule, records } = await surroundingsOf(ctx, sickness);
  const overlap = overlapRefusal({ schedule, records }, moved, { held: sickness, today });
  if (overlap) throw overlap;

  const { givenBack, keptAsLeave } = decisionsStillCovered(moved, today);
  const saved = await updateRequest(ctx, sickness.id, {
    end_date: moved.endDate,
    expected_end_date: moved.expectedEndDate,
    end_half: moved.endHalf,
    days: daysOf(schedule, moved, today),
    given_back: givenBack,
    kept_as_leave: keptAsLeave,
  });
  await recordHistory(ctx, [{ subjectId: saved.id, ...historyLine }]);
  await tellOwner(ctx, saved, 'recorded', { detail: historyLine.comment });
  await tellManagers(ctx, saved, 'changed', { detail: historyLine.comment });
  await followUp(ctx, [sickness, saved]);
  return presentSaved(ctx, saved);
}

/** Sets the last sick day, or corrects it. */
export async function markRecovered(ctx, id, { endDate, endHalf }) {
  const sickness = await requestToActOn(ctx, id);
  assertStandingSickness(sickness);
  const comment = `Last sick day: ${formatDate(endDate)}${endHalf ? ', until midday' : ''}.`;
  return moveEnd(ctx, sickness, { endDate, endHalf }, { action: 'recovered', comment });
}

export async function moveExpectedEnd(ctx, id, { expectedEndDate }) {
  const sickness = await requestToActOn(ctx, id);
  assertStandingSickness(sickness);
  if (sickness.endDate) throw alreadyChanged();
  const comment = expectedEndDate
    ? `Expected last sick day: ${formatDate(expectedEndDate)}.`
    : 'The last sick day is not known yet.';
  return moveEnd(
    ctx,
    sickness,
    { expectedEndDate, endHalf: false },
    { action: 'extended', comment },
  );
}
