import { policyFor } from '@awaybook/rules/balances/policies';
import { notFound } from '@awaybook/rules/errors/general';
import { chosenLeaveYear } from '../balances/years.js';
import { json, sql, when } from '../db/sql.js';
import { IS_LIVE } from '../requests/conditions.js';

const TYPE_COLUMNS = sql`
  id, org_id, name, color, kind, requires_approval, deducts_balance, private, source, archived`;

/** The organization's types in their order, archived ones too, without their policies. */
export const leaveTypesOf = ({ db, org }) =>
  db.all(sql`select ${TYPE_COLUMNS} from leave_types where org_id = ${org.id} order by position`);

/** The same with their `policies`, and on request with whether each has been `used`. */
export function typesWithPolicies({ db, org }, { withUse = false } = {}) {
  const use = sql`, exists (select from requests where leave_type_id = t.id offset 0)
    or exists (select from adjustments where leave_type_id = t.id offset 0) as used`;
  return db.all(sql`
    select ${TYPE_COLUMNS},
      (select json_agg(json_build_object('fromYear', from_year, 'accrual', accrual,
          'yearlyAllowanceDays', allowance_days, 'carryOverMaxDays', carry_over_max_days,
          'carryOverMonths', carry_over_months) order by from_year)
        from leave_policies where leave_type_id = t.id) as policies
      ${when(withUse, use)}
    from leave_types t where org_id = ${org.id} order by position`);
}

export function typeAmong(types, leaveTypeId) {
  const type = types.find(({ id }) => id === leaveTypeId);
  if (!type) throw notFound('leave type');
  return type;
}

/** A type with the values of one leave year's policy, by default the current one's. */
export const presentType = (ctx, type, year = chosenLeaveYear(ctx)) => ({
  ...type,
  ...policyFor(type, year),
});

export async function listTypes(ctx) {
  // That a private type has been used is already a hint, so only admins are told.
  const types = await typesWithPolicies(ctx, { withUse: ctx.member.role === 'admin' });
  return types.map(type => presentType(ctx, type));
}

/** Adds or updates a type, and replaces its policies. */
export async function saveType({ db, org }, type) {
  await db.run(sql`
    insert into leave_types (${TYPE_COLUMNS})
    values (${type.id}, ${org.id}, ${type.name}, ${type.color}, ${type.kind},
      ${type.requiresApproval}, ${type.deductsBalance}, ${type.private}, ${type.source},
      ${type.archived})
    on conflict (id) do update set
      (name, color, kind, requires_approval, deducts_balance, private, source, archived) =
      (excluded.name, excluded.color, excluded.kind, excluded.requires_approval,
        excluded.deducts_balance, excluded.private, excluded.source, excluded.archived)`);
  await db.run(sql`delete from leave_policies where leave_type_id = ${type.id}`);
  await db.run(sql`
    insert into leave_policies
      (leave_type_id, from_year, allowance_days, accrual, carry_over_max_days, carry_over_months)
    select ${type.id}, * from jsonb_to_recordset(${json(type.policies)})
      as policy ("fromYear" smallint, "yearlyAllowanceDays" numeric, accrual text,
        "carryOverMaxDays" numeric, "carryOverMonths" smallint)`);
}

/** The earliest date that is booked or adjusted under a type, or null. */
export async function firstUseOf({ db }, id) {
  const { date } = await db.one(sql`
    select least(
      (select min(start_date) from requests where leave_type_id = ${id} and ${IS_LIVE}),
      (select min(date) from adjustments where leave_type_id = ${id})) as date`);
  return date;
}

export const removeType = ({ db }, id) => db.run(sql`delete from leave_types where id = ${id}`);
