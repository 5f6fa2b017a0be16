import { weekRange } from '@awaybook/rules/dates';
import { planDays } from '@awaybook/rules/hours/targets';
import { indexById } from '@awaybook/rules/lists';

const TYPES = indexById([
  { id: 'annual', name: 'Annual leave', kind: 'leave' },
  { id: 'unpaid', name: 'Unpaid leave', kind: 'leave', private: true },
  { id: 'lieu', name: 'Time off in lieu', kind: 'leave', source: 'timeBank' },
  { id: 'sick', name: 'Sick leave', kind: 'sick', private: true },
  { id: 'home', name: 'Work from home', kind: 'wfh' },
]);

/** An entry with no break, which ends the next day where its times call for that. */
export const shift = (date, start, end, fields) => ({
  date,
  start,
  end,
  endsNextDay: end <= start,
  breakMinutes: 0,
  location: 'office',
  note: '',
  ...fields,
});

export const booked = (leaveTypeId, date, fields) => ({
  leaveTypeId,
  kind: TYPES.get(leaveTypeId).kind,
  status: 'approved',
  startDate: date,
  endDate: date,
  ...fields,
});

/** The planned days of 11 to 17 January 2027: by default Monday to Friday, 8 hours each. */
export function plannedWeek({ records = [], holidays = {}, pattern, startDate, masked } = {}) {
  const from = '2020-01-01';
  const schedule = {
    startDate,
    workWeeks: [{ from, workDays: [1, 2, 3, 4, 5], dailyMinutes: 480 }],
    patterns: [{ from, days: pattern }],
    calendars: [{ from, holidays: new Map(Object.entries(holidays)) }],
  };
  const when = { ...weekRange('2027-W02'), today: '2027-01-13', masked };
  return planDays({ schedule, records, types: TYPES }, when);
}
