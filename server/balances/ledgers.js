import { firstBankMonday } from '@awaybook/rules/balances/timeBank';
import { indexById } from '@awaybook/rules/lists';
import { raw, sql } from '../db/sql.js';
import { typesWithPolicies } from '../leaveTypes/queries.js';
import { loadRecords, recordsIn, toRecords } from '../schedules/records.js';
import { loadSchedules } from '../schedules/schedules.js';

const ALLOWANCES = sql`
  select json_agg(json_build_object(
    'leaveTypeId', leave_type_id, 'fromYear', from_year, 'days', days) order by from_year)
  from member_allowances where member_id = m.id`;

const ADJUSTMENTS = sql`
  select json_agg(json_build_object(
      'id', a.id, 'leaveTypeId', a.leave_type_id, 'date', a.date, 'amount', a.amount,
      'reason', a.reason, 'reversesId', a.reverses_id, 'opening', a.opening,
      'authorName', (select name from members where id = a.author_id)) order by a.created_at)
  from adjustments a where a.member_id = m.id`;

const eachWeek = since => sql`
  select json_agg(json_build_object('monday', monday, 'status', status,
    'workedMinutes', worked_minutes, 'targetMinutes', target_minutes) order by monday)
  from weeks where member_id = m.id and monday >= ${since}`;

const approvedWeeksAsOne = since => sql`
  select json_build_array(json_build_object('monday', max(monday), 'status', 'approved',
    'workedMinutes', sum(worked_minutes), 'targetMinutes', sum(target_minutes)))
  from weeks where member_id = m.id and monday >= ${since} and status = 'approved'
  having count(*) > 0`;

function loadGrants({ db, org }, memberIds, { eachWeekFor = [], bankFor = memberIds }) {
  const since = firstBankMonday(org.timeBankFrom);
  return db.all(sql`
    select m.id, m.start_date, m.end_date, m.added_on,
      m.added_on <= (select (created_at + '1 day')::date from organizations where id = ${org.id})
        as founding,
      (${ALLOWANCES}) as allowances,
      (${ADJUSTMENTS}) as adjustments,
      case when m.id = any(${eachWeekFor}) then (${eachWeek(since)})
        when m.id = any(${bankFor}) then (${approvedWeeksAsOne(since)}) end as weeks
    from members m where m.id = any(${memberIds})`);
}

/** Home days and sickness are most of the records, and touch no balance unless one of them deducts. */
const onBalanceOrWithin = ({ org }, { from, to }) => sql`
  kind = 'leave' or fell_on_leave or (reach >= ${from} and start_date <= ${to})
  or exists (select from leave_types where org_id = ${org.id} and deducts_balance and kind <> 'leave')`;

/** Only time off in lieu makes records matter to the time bank. */
const withLieuAmong = ({ org }, memberIds) => sql`array(
  select distinct member_id from requests
  where member_id = any(${memberIds}) and (leave_type_id = any(array(
    select id from leave_types where org_id = ${org.id} and source = 'timeBank'))) is true)`;

/** Reads all but the records, and gives `(memberId, records) => ledger`. */
async function ledgerMaker(ctx, memberIds, bankOptions) {
  const [types, schedules, grants] = await Promise.all([
    typesWithPolicies(ctx),
    loadSchedules(ctx, { memberIds }),
    loadGrants(ctx, memberIds, bankOptions).then(indexById),
  ]);
  return (memberId, records) => {
    const { allowances, adjustments, weeks, ...member } = grants.get(memberId);
    return {
      today: ctx.today,
      startMonth: ctx.org.leaveYearStartMonth,
      timeBankFrom: ctx.org.timeBankFrom,
      types,
      member,
      schedule: schedules.get(memberId),
      records: records ?? [],
      allowances: allowances ?? [],
      adjustments: adjustments ?? [],
      weeks: weeks ?? [],
    };
  };
}

/**
 * The ledgers (see rules/balances/balance.js) of the members named, by member id, in a fixed
 * number of queries. The options read more or less:
 *
 *   eachWeekFor   whose weeks come one by one, for the bank's statement and unsubmitted weeks
 *   bankFor       whose time bank is wanted at all; everyone's by default
 *   onlyBankFor   of whom nothing else is wanted
 *   around        { from, to }: records that no balance depends on are read only within it
 */
export async function loadLedgers(ctx, memberIds, { around, onlyBankFor, ...bankOptions } = {}) {
  if (memberIds.length === 0) return new Map();
  const inFull = memberIds.filter(id => !onlyBankFor?.includes(id));
  const [records, ledgerOf] = await Promise.all([
    loadRecords(ctx, {
      memberIds: onlyBankFor ? sql`${inFull} || ${withLieuAmong(ctx, onlyBankFor)}` : inFull,
      where: around && onBalanceOrWithin(ctx, around),
    }),
    ledgerMaker(ctx, memberIds, bankOptions),
  ]);
  return new Map(memberIds.map(id => [id, ledgerOf(id, records.get(id))]));
}

export const loadLedger = async (ctx, memberId, options) =>
  (await loadLedgers(ctx, [memberId], options)).get(memberId);

/** Hands `visit` one ledger at a time, since years of records of thousands would not fit in memory. */
export async function eachLedger(ctx, memberIds, visit) {
  const ledgerOf = await ledgerMaker(ctx, memberIds, {});
  const where = onBalanceOrWithin(ctx, { from: ctx.today, to: ctx.today });
  const records = recordsIn(ctx, { memberIds: raw('array[m.id]'), where });
  await ctx.db.each(
    sql`select m.id, (${records}) from unnest(${memberIds}::uuid[]) as m (id)`,
    row => visit(ledgerOf(row.id, toRecords(row.records))),
  );
}
