import { DEFAULT_POLICY } from '@awaybook/rules/balances/policies';

const typeOf = (id, name, fields, policy) => ({
  id,
  name,
  kind: 'leave',
  source: 'allowance',
  deductsBalance: false,
  policies: [{ ...DEFAULT_POLICY, fromYear: 2026, ...policy }],
  ...fields,
});

/**
 * The ledger of someone who works 8 hours from Monday to Friday and was added in 2026. `policy` is
 * that of annual leave, the first type; the others have the ids sick, home, unpaid and lieu.
 */
export function ledgerWith({ policy, member, holidays = [], patterns = [], ...rest } = {}) {
  const holidayMap = new Map(holidays.map(date => [date, { name: 'Holiday', part: 'full' }]));
  return {
    today: '2027-01-15',
    startMonth: 1,
    timeBankFrom: null,
    member: { addedOn: '2026-01-01', ...member },
    schedule: {
      ...member,
      workWeeks: [{ from: '1900-01-01', workDays: [1, 2, 3, 4, 5], dailyMinutes: 480 }],
      patterns,
      calendars: [{ from: '1900-01-01', holidays: holidayMap }],
    },
    types: [
      typeOf(
        'annual',
        'Annual leave',
        { deductsBalance: true },
        { yearlyAllowanceDays: 20, ...policy },
      ),
      typeOf('sick', 'Sick leave', { kind: 'sick', private: true }),
      typeOf('home', 'Work from home', { kind: 'wfh' }),
      typeOf('unpaid', 'Unpaid leave', { private: true }),
      typeOf('lieu', 'Time off in lieu', { source: 'timeBank', deductsBalance: true }),
    ],
    records: [],
    allowances: [],
    adjustments: [],
    weeks: [],
    ...rest,
  };
}

let count = 0;
const KINDS = { sick: 'sick', home: 'wfh' };

/** Approved annual leave, unless `fields` say otherwise. */
export const booked = (startDate, endDate = startDate, fields = {}) => ({
  id: `record ${++count}`,
  leaveTypeId: 'annual',
  kind: KINDS[fields.leaveTypeId] ?? 'leave',
  status: 'approved',
  startDate,
  endDate,
  ...fields,
});

export const asked = (startDate, endDate, fields) =>
  booked(startDate, endDate, { status: 'pending', ...fields });

export const adjusted = (date, amount, leaveTypeId = 'annual') => ({
  id: `adjustment ${++count}`,
  leaveTypeId,
  date,
  amount,
});
