import { isoWeekOf } from '@awaybook/rules/dates';
import { notFound } from '@awaybook/rules/errors/general';
import { staleEntry } from '@awaybook/rules/errors/hours';
import { isSameEntry, measureEntry, refusalOfEntry } from '@awaybook/rules/hours/entries';
import { assertUnlocked } from '@awaybook/rules/hours/weekStates';
import { entrySchema, entryVersionSchema } from '@awaybook/rules/schemas/hours';
import { parseOrRefuse } from '@awaybook/rules/schemas/parse';
import { memberToActFor, ownedBy } from './bakery';
import { weekOf } from './weeks';

const weekAround = (ctx, { memberId, date }) =>
  weekOf(ctx, memberToActFor(ctx, memberId), isoWeekOf(date));

const present = (ctx, entry) => weekAround(ctx, entry).entries.find(({ id }) => id === entry.id);

function assertMayChange(ctx, stored, version) {
  if (version !== stored.version) throw staleEntry(present(ctx, stored));
  assertUnlocked(weekAround(ctx, stored).status);
}

export const entryRoutes = {
  'GET /entries/recent': (ctx, { query }) => ({
    entries: ownedBy(memberToActFor(ctx, query.memberId), ctx.entries),
  }),

  'PUT /entries/:id'(ctx, { id, body }) {
    const { memberId, version, ...values } = parseOrRefuse(entrySchema, body);
    const member = memberToActFor(ctx, memberId);
    const entry = { ...values, ...measureEntry(values), id, memberId: member.id };
    const before = ctx.entries.get(id);
    if (before && isSameEntry(before, entry)) return present(ctx, before);
    if (before) assertMayChange(ctx, before, version);
    if (ctx.deletedEntryIds.has(id)) throw staleEntry(null);

    const week = weekAround(ctx, entry);
    assertUnlocked(week.status);
    const others = ownedBy(member, ctx.entries).filter(other => other !== before);
    const refusal = refusalOfEntry(entry, others);
    if (refusal) throw refusal;

    const changedByName = member === ctx.caller ? null : ctx.caller.name;
    const next = (before?.version ?? 0) + 1;
    ctx.entries.set(id, { ...entry, weekId: week.id, version: next, changedByName });
    return present(ctx, entry);
  },

  'DELETE /entries/:id'(ctx, { id, query }) {
    const { version } = parseOrRefuse(entryVersionSchema, query);
    if (ctx.deletedEntryIds.has(id)) return;
    if (ctx.entries.has(id)) assertMayChange(ctx, ctx.entries.get(id), version);
    else if (version) throw notFound('entry');
    ctx.entries.delete(id);
    ctx.deletedEntryIds.add(id);
  },
};
