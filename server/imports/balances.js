// The columns about balances: an allowance, and what is left of it today.
import { toHundredths } from '@awaybook/rules/amounts';
import { fullAllowanceOf } from '@awaybook/rules/balances/allowance';
import { balanceOf } from '@awaybook/rules/balances/balance';
import { usesTimeBank } from '@awaybook/rules/balances/leaveTypes';
import { policyFor } from '@awaybook/rules/balances/policies';
import { timeBankOf } from '@awaybook/rules/balances/timeBank';
import { formatAmount } from '@awaybook/rules/format';
import { distinct } from '@awaybook/rules/lists';
import { eachLedger } from '../balances/ledgers.js';
import { balanceNotice } from '../balances/notices.js';
import { saveAdjustments, saveAllowances } from '../balances/queries.js';
import { chosenLeaveYear } from '../balances/years.js';
import { announceToEveryone } from '../live/announce.js';
import { notify } from '../notices/send.js';
import { allowancesOf, openingsOf } from './queries.js';

/** A figure equal to the type's makes no personal allowance, so that a later rise reaches everyone. */
function allowanceChanges({ after, values }, fields, own, year) {
  return fields
    .filter(({ key, type }) => values[key] !== fullAllowanceOf(own, type, year).fullDays)
    .map(({ key, type }) => ({
      memberId: after.id,
      leaveTypeId: type.id,
      year,
      days: values[key] === policyFor(type, year).yearlyAllowanceDays ? null : values[key],
    }));
}

/** Gives each person the `allowances` to save, and the `openings` still to be made: [{ type, left }]. */
export async function planBalances(ctx, people, fields) {
  const year = chosenLeaveYear(ctx);
  const memberIds = people.flatMap(({ before }) => before?.id ?? []);
  const [allowances, openings] = await Promise.all([
    allowancesOf(ctx, memberIds),
    openingsOf(ctx, memberIds),
  ]);

  for (const person of people) {
    const { after, values, notes } = person;
    const given = what =>
      fields.filter(({ key, sets }) => sets === what && values[key] !== undefined);
    const isOpened = ({ type }) => openings.get(after.id)?.some(row => row.leaveTypeId === type.id);
    const own = allowances.get(after.id) ?? [];
    const isGranted = type =>
      usesTimeBank(type) ||
      given('allowance').some(field => field.type === type) ||
      fullAllowanceOf(own, type, year).fullDays > 0;

    person.allowances = allowanceChanges(person, given('allowance'), own, year);
    person.openings = given('opening')
      .filter(field => !isOpened(field))
      .map(({ key, type }) => ({ type, left: values[key], granted: isGranted(type) }));
    for (const { label } of given('opening').filter(isOpened)) {
      notes.push(`“${label}” was imported before, and is not applied again.`);
    }
  }
}

/** The types with days left but no allowance. One set afterwards would come on top of those days. */
export const typesLackingAllowance = people =>
  distinct(
    people.flatMap(({ openings }) =>
      openings.flatMap(({ granted, type }) => (granted ? [] : type)),
    ),
  ).map(({ id, name }) => ({ id, name }));

function openingAdjustment(ledger, { type, left }, year) {
  const { remaining, unit } = usesTimeBank(type)
    ? timeBankOf(ledger)
    : balanceOf(ledger, type, year);
  return {
    memberId: ledger.member.id,
    leaveTypeId: type.id,
    date: ledger.today,
    amount: toHundredths(left - remaining),
    reason: `Opening balance from a spreadsheet: ${formatAmount(left, unit)} left`,
    opening: true,
  };
}

async function saveOpenings(ctx, people) {
  if (people.length === 0) return;
  const year = chosenLeaveYear(ctx);
  const openingsById = new Map(people.map(({ after, openings }) => [after.id, openings]));
  const adjustments = [];
  await eachLedger(ctx, [...openingsById.keys()], ledger => {
    const openings = openingsById.get(ledger.member.id);
    adjustments.push(...openings.map(opening => openingAdjustment(ledger, opening, year)));
  });
  await saveAdjustments(ctx, adjustments);
}

export const changesBalances = ({ allowances, openings }) =>
  allowances.length + openings.length > 0;

/** Comes after the members are saved, since an opening depends on start date and allowance. */
export async function saveBalances(ctx, people) {
  await saveAllowances(
    ctx,
    people.flatMap(person => person.allowances),
  );
  await saveOpenings(
    ctx,
    people.filter(person => person.openings.length > 0),
  );
  const signingIn = people.filter(person => person.after.userId && changesBalances(person));
  const detail = 'It was brought in from a spreadsheet.';
  await notify(
    ctx,
    signingIn.map(({ after }) => balanceNotice(ctx, after.id, { detail })),
  );
  await announceToEveryone(ctx, ['balances', 'leaveTypes']);
}
