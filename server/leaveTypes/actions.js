import { randomUUID } from 'node:crypto';
import {
  assertEssentialsRemain,
  assertKeepsItsMeaning,
  settleType,
} from '@awaybook/rules/balances/leaveTypes';
import { leaveYearOf } from '@awaybook/rules/balances/leaveYears';
import {
  changePolicies,
  DEFAULT_POLICY,
  withPoliciesSince,
} from '@awaybook/rules/balances/policies';
import { typeNameTaken, usedTypeStays } from '@awaybook/rules/errors/balances';
import { chosenLeaveYear } from '../balances/years.js';
import { namesakeIn } from '../db/names.js';
import { announceToEveryone } from '../live/announce.js';
import {
  firstUseOf,
  presentType,
  removeType,
  saveType,
  typeAmong,
  typesWithPolicies,
} from './queries.js';

// A type's name, colour and privacy show wherever its requests do.
const SHOWS_IN = ['leaveTypes', 'balances', 'requests', 'approvals', 'calendar', 'reports'];

async function applyChanges(ctx, type, changes, others) {
  const fromYear = chosenLeaveYear(ctx, changes.fromYear, 'fromYear');
  if (type.used) assertKeepsItsMeaning(type, { ...type, ...changes });
  const policies = changePolicies(type, fromYear, changes);
  const changed = settleType({ ...type, ...changes, policies });
  assertEssentialsRemain([...others, changed]);
  const namesake = await namesakeIn(ctx, 'leave_types', changed);
  if (namesake) throw typeNameTaken(namesake);

  await saveType(ctx, changed);
  await announceToEveryone(ctx, SHOWS_IN);
  return presentType(ctx, changed, fromYear);
}

export async function addType(ctx, fields) {
  const blank = {
    id: randomUUID(),
    orgId: ctx.org.id,
    color: '#4F46E5',
    kind: 'leave',
    requiresApproval: true,
    deductsBalance: fields.yearlyAllowanceDays > 0,
    private: false,
    source: 'allowance',
    archived: false,
    used: false,
    policies: [{ ...DEFAULT_POLICY, fromYear: chosenLeaveYear(ctx, fields.fromYear, 'fromYear') }],
  };
  return applyChanges(ctx, blank, fields, await typesWithPolicies(ctx));
}

async function typeAndOthers(ctx, id) {
  const types = await typesWithPolicies(ctx, { withUse: true });
  return { type: typeAmong(types, id), others: types.filter(each => each.id !== id) };
}

export async function changeType(ctx, id, changes) {
  const { type, others } = await typeAndOthers(ctx, id);
  const firstUse = await firstUseOf(ctx, id);
  const dated = firstUse
    ? withPoliciesSince(type, leaveYearOf(firstUse, ctx.org.leaveYearStartMonth))
    : type;
  return applyChanges(ctx, dated, changes, others);
}

export async function deleteType(ctx, id) {
  const { type, others } = await typeAndOthers(ctx, id);
  if (type.used) throw usedTypeStays(type);
  assertEssentialsRemain(others);
  await removeType(ctx, id);
  await announceToEveryone(ctx, SHOWS_IN);
}
