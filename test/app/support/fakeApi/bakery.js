import { isLive } from '@awaybook/rules/coverage';
import { notAllowed, notFound, selfApproval } from '@awaybook/rules/errors/general';
import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '../../../support/people';

export const TODAY = '2027-01-15';

export const SCHEDULE = {
  workWeeks: [{ from: TODAY, workDays: [1, 2, 3, 4, 5], dailyMinutes: 480 }],
  patterns: [],
  calendars: [],
};

const person = (name, email, role) => ({
  id: randomUUID(),
  name,
  email,
  role,
  password: TEST_PASSWORD,
  token: randomUUID(),
});

const leaveType = (name, kind, yearlyAllowanceDays) => ({
  id: randomUUID(),
  name,
  kind,
  color: '#4F46E5',
  source: 'allowance',
  requiresApproval: kind !== 'sick',
  deductsBalance: kind === 'leave',
  private: kind === 'sick',
  policies: [{ fromYear: 2027, yearlyAllowanceDays, accrual: 'yearly', carryOverMaxDays: 0 }],
});

/** All that the fake holds: one organization, in which Ada the admin reviews Ben. */
export function createBakery({ allowance }) {
  const members = [
    person('Ada Baker', 'ada@example.com', 'admin'),
    person('Ben Miller', 'ben@example.com', 'employee'),
  ];
  return {
    members,
    sessions: new Map(members.map(member => [member.token, member])),
    types: [leaveType('Annual leave', 'leave', allowance), leaveType('Sick leave', 'sick', 0)],
    entries: new Map(),
    deletedEntryIds: new Set(),
    weeks: new Map(),
    requests: new Map(),
  };
}

export const ownedBy = (member, records) =>
  [...records.values()].filter(record => record.memberId === member.id);

export const ledgerOf = ({ types, requests }, member) => ({
  today: TODAY,
  startMonth: 1,
  member: { id: member.id, addedOn: TODAY },
  schedule: SCHEDULE,
  types,
  records: ownedBy(member, requests).filter(isLive),
  allowances: [],
  adjustments: [],
  weeks: [],
});

export const hasReviewer = member => member.role !== 'admin';

export const reviewersIn = ({ members: [{ id, name }] }) => [
  { id, name, manages: true, signsIn: true },
];

export function memberToActFor({ members, caller }, memberId = caller.id) {
  const member = members.find(({ id }) => id === memberId);
  if (!member) throw notFound('person');
  if (member !== caller && caller.role !== 'admin') throw notAllowed();
  return member;
}

export function memberToDecideFor(ctx, memberId) {
  const member = memberToActFor(ctx, memberId);
  if (member === ctx.caller) throw selfApproval();
  return member;
}

export const historyLine = ({ caller }, action, comment = null) => ({
  action,
  comment,
  at: `${TODAY}T10:00:00.000Z`,
  actorId: caller.id,
  actorName: caller.name,
});
