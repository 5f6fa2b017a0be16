import { hasAllowance, usesTimeBank } from '@awaybook/rules/balances/leaveTypes';
import { leaveYearName, leaveYearOf } from '@awaybook/rules/balances/leaveYears';
import { policyFor } from '@awaybook/rules/balances/policies';
import {
  typeHasNoAllowance,
  typeHasNoBalance,
  reversalIsFinal,
} from '@awaybook/rules/errors/balances';
import { alreadyChanged, notFound } from '@awaybook/rules/errors/general';
import { formatChange, formatDays } from '@awaybook/rules/format';
import { assertNearToday } from '@awaybook/rules/limits';
import { memberToActFor } from '../access/standing.js';
import { typeAmong, typesWithPolicies } from '../leaveTypes/queries.js';
import { announceAbout } from '../live/announce.js';
import { notify } from '../notices/send.js';
import { balanceNotice } from './notices.js';
import { findAdjustment, saveAdjustments, saveAllowances } from './queries.js';
import { chosenLeaveYear } from './years.js';

async function memberAndType(ctx, memberId, leaveTypeId) {
  const [member, types] = await Promise.all([
    memberToActFor(ctx, memberId),
    typesWithPolicies(ctx),
  ]);
  return { member, type: typeAmong(types, leaveTypeId) };
}

function tellOfChange(ctx, { member, type, year, detail }) {
  const statement = usesTimeBank(type) ? '/time-bank' : `/balances/${type.id}?year=${year}`;
  const notice = balanceNotice(ctx, member.id, { detail, path: type.private ? '/' : statement });
  return Promise.all([
    notify(ctx, [notice]),
    announceAbout(ctx, [member.id], ['balances', 'approvals']),
  ]);
}

export async function setAllowance(ctx, memberId, { leaveTypeId, days, ...fields }) {
  const year = chosenLeaveYear(ctx, fields.year);
  const { member, type } = await memberAndType(ctx, memberId, leaveTypeId);
  if (!hasAllowance(type)) throw typeHasNoAllowance(type);

  const allowance = { memberId, leaveTypeId, year, days };
  await saveAllowances(ctx, [allowance]);
  const yearly = formatDays(days ?? policyFor(type, year).yearlyAllowanceDays);
  const since = leaveYearName(year, ctx.org.leaveYearStartMonth);
  const detail = `${type.name}: ${yearly} a year from ${since}`;
  await tellOfChange(ctx, { member, type, year, detail });
  return allowance;
}

/** The saved adjustment, or nothing where it was there already. */
async function applyAdjustment(ctx, fields) {
  const { member, type } = await memberAndType(ctx, fields.memberId, fields.leaveTypeId);
  if (!type.deductsBalance) throw typeHasNoBalance(type);

  const [saved] = await saveAdjustments(ctx, [{ ...fields, memberId: member.id }]);
  if (saved) {
    const [name, unit] = usesTimeBank(type) ? ['Time bank', 'hours'] : [type.name, 'days'];
    const year = leaveYearOf(saved.date, ctx.org.leaveYearStartMonth);
    const detail = `${name}: ${formatChange(saved.amount, unit)}. ${saved.reason}`;
    await tellOfChange(ctx, { member, type, year, detail });
  }
  return saved;
}

const SAME_IN_A_RETRY = ['memberId', 'leaveTypeId', 'date', 'amount'];

export async function addAdjustment(ctx, { memberId = ctx.member.id, ...rest }) {
  const fields = { ...rest, memberId };
  assertNearToday({ date: fields.date }, ctx.today);
  const saved = (await applyAdjustment(ctx, fields)) ?? (await findAdjustment(ctx, fields.id));
  if (!SAME_IN_A_RETRY.every(field => saved?.[field] === fields[field])) throw alreadyChanged();
  return saved;
}

/** A reversal bears the original's date, so that every year ends as if neither had been made. */
export async function reverseAdjustment(ctx, id) {
  const original = await findAdjustment(ctx, id);
  if (!original) throw notFound('adjustment');
  if (original.reversesId) throw reversalIsFinal();

  const { memberId, leaveTypeId, date, amount, reason } = original;
  const reversal = await applyAdjustment(ctx, {
    memberId,
    leaveTypeId,
    date,
    amount: -amount,
    reason: `Reverses “${reason}”`,
    reversesId: id,
  });
  if (!reversal) throw alreadyChanged();
  return reversal;
}
