import { mondayOf } from '@awaybook/rules/dates';
import { notFound } from '@awaybook/rules/errors/general';
import { entryOfAnotherPerson, staleEntry } from '@awaybook/rules/errors/hours';
import { isSameEntry, measureEntry, refusalOfEntry } from '@awaybook/rules/hours/entries';
import { assertUnlocked } from '@awaybook/rules/hours/weekStates';
import { assertNearToday } from '@awaybook/rules/limits';
import { memberToActFor, memberToSee } from '../access/standing.js';
import { ensureWeek, findWeek } from '../weeks/queries.js';
import { tellOfEntry } from './notices.js';
import { presentEntry } from './present.js';
import {
  entriesAround,
  eraseEntry,
  findClaim,
  findEntry,
  retireId,
  writeEntry,
} from './queries.js';
import { minutesIn } from './zoneMinutes.js';

async function assertIdIsUsable(ctx, { id, memberId }) {
  const claim = await findClaim(ctx, id);
  if (claim && claim.memberId !== memberId) {
    await memberToSee(ctx, claim.memberId);
    throw entryOfAnotherPerson();
  }
  if (claim?.deleted) throw staleEntry(null);
}

async function assertMayChange(ctx, stored, seenVersion) {
  if (seenVersion !== stored.version) throw staleEntry(await presentEntry(ctx, stored));
  const week = await findWeek(ctx, stored.memberId, mondayOf(stored.date));
  assertUnlocked(week.status);
}

export async function saveEntry(ctx, id, { memberId, version, ...values }) {
  const member = await memberToActFor(ctx, memberId);
  const entry = { ...values, id, memberId: member.id };
  assertNearToday({ date: entry.date }, ctx.today);

  const around = await entriesAround(ctx, entry);
  const before = around.find(other => other.id === id);
  // The answer to a write may have been lost, so its repeat succeeds even in a week locked since.
  if (before && isSameEntry(before, entry)) return presentEntry(ctx, before, around);
  if (before) {
    await assertMayChange(ctx, before, version);
  } else {
    await assertIdIsUsable(ctx, entry);
    if (version) throw staleEntry(null);
  }

  const week = await ensureWeek(ctx, member.id, mondayOf(entry.date));
  assertUnlocked(week.status);
  const minuteAt = minutesIn(ctx.org.timeZone);
  const others = around.filter(other => other !== before);
  const refusal = refusalOfEntry(entry, others, minuteAt);
  if (refusal) throw refusal;

  const after = await writeEntry(ctx, {
    ...entry,
    ...measureEntry(entry, minuteAt, before),
    weekId: week.id,
  });
  if (!after) throw notFound('entry');
  await tellOfEntry(ctx, { before, after });
  return presentEntry(ctx, after, around);
}

/** With no `version`, the device never saw the entry confirmed, and its write may still arrive. */
export async function deleteEntry(ctx, id, { memberId, version }) {
  const claim = await findClaim(ctx, id);
  if (!claim && version) throw notFound('entry');
  const member = await memberToActFor(ctx, claim?.memberId ?? memberId);

  const before = await findEntry(ctx, id);
  if (before?.memberId !== member.id) {
    await retireId(ctx, id, member.id);
    return;
  }
  await assertMayChange(ctx, before, version);
  await eraseEntry(ctx, id);
  await tellOfEntry(ctx, { before });
}
