import { addDays, yearOf } from '@awaybook/rules/dates';
import { addressFor } from '../support/people.js';
import { fullDays } from '../support/workDays.js';
import { ADMIN, APPROVERS, MANAGERS, MEMBERS, OWNER_AND_MANAGERS } from './callers.js';

const NEW_RECORDS = {
  '/invites': ({ approver, teamId }) => ({
    name: 'Nia',
    email: addressFor('Nia'),
    role: 'employee',
    teamId,
    approverId: approver.id,
  }),
  '/members': ({ approver, teamId, calendarId }) => ({
    name: 'Nia',
    teamId,
    approverId: approver.id,
    holidayCalendarId: calendarId,
  }),
  '/teams': ({ approver }) => ({ name: 'Pastry', leadId: approver.id, minPresent: 2 }),
  '/holiday-calendars': () => ({ name: 'Austria' }),
  '/holidays': ({ day, calendarId }) => ({ date: day, name: 'Town fair', calendarId }),
  '/leave-types': () => ({
    name: 'Training',
    color: '#088AB2',
    kind: 'leave',
    yearlyAllowanceDays: 5,
    requiresApproval: true,
    deductsBalance: true,
  }),
  '/deputies': ({ approver, otherApprover, day }) => ({
    memberId: approver.id,
    deputyId: otherApprover.id,
    startDate: day,
    endDate: day,
  }),
};

const toCreate = path => stage => {
  stage.later(record => record?.id && stage.admin.try.delete(`${path}/${record.id}`));
  return { data: NEW_RECORDS[path](stage) };
};

const existing =
  (path, { sendAgain } = {}) =>
  async stage => {
    const data = NEW_RECORDS[path](stage);
    return { id: (await stage.created(path, data)).id, data: sendAgain && data };
  };

/** The four routes of a kind of record that everyone reads and the admins keep. */
const keptByAdmins = path => ({
  [`GET ${path}`]: [MEMBERS],
  [`POST ${path}`]: [ADMIN, toCreate(path)],
  [`PATCH ${path}/:id`]: [ADMIN, existing(path, { sendAgain: true })],
  [`DELETE ${path}/:id`]: [ADMIN, existing(path)],
});

function newWorkWeek({ admin, day, later }) {
  later(() => admin.try.delete(`/organization/work-weeks/${day}`));
  return { dailyHours: 7.5, from: day };
}

function newPattern({ admin, memberId, day, later }) {
  later(() => admin.try.delete(`/members/${memberId}/work-patterns/${day}`));
  return { from: day, days: fullDays(1, 2, 3) };
}

const theOwner = ({ memberId }) => ({ id: memberId });

export const settingsExamples = {
  'GET /organization': [ADMIN],
  'PATCH /organization': [ADMIN, stage => ({ data: newWorkWeek(stage) })],
  'DELETE /organization/work-weeks/:from': [
    ADMIN,
    async stage => {
      await stage.admin.patch('/organization', newWorkWeek(stage));
      return { from: stage.day };
    },
  ],
  'GET /organization/setup': [ADMIN],
  'POST /organization/setup/dismiss': [ADMIN],

  'GET /invites': [ADMIN],
  'POST /invites': [ADMIN, toCreate('/invites')],
  'POST /invites/everyone': [ADMIN],
  'POST /invites/:id/resend': [ADMIN, existing('/invites')],
  'DELETE /invites/:id': [ADMIN, existing('/invites')],

  ...keptByAdmins('/members'),
  'GET /members/:id': [MEMBERS, theOwner],
  'POST /members/move': [
    ADMIN,
    ({ memberId, teamId }) => ({ data: { memberIds: [memberId], teamId } }),
  ],
  'GET /members/import/template': [ADMIN],
  'POST /members/import': [
    ADMIN,
    () => ({ data: Buffer.from('Name,E-mail\nImo Porter,imo@example.com\n') }),
  ],
  ...keptByAdmins('/teams'),

  'GET /schedule': [
    OWNER_AND_MANAGERS,
    ({ memberId, day }) => ({ data: { memberId, from: day, to: addDays(day, 41) } }),
  ],
  'GET /members/:id/work-patterns': [OWNER_AND_MANAGERS, theOwner],
  'POST /members/:id/work-patterns': [
    ADMIN,
    stage => ({ id: stage.memberId, data: newPattern(stage) }),
  ],
  'DELETE /members/:id/work-patterns/:from': [
    ADMIN,
    async stage => {
      await stage.admin.post(`/members/${stage.memberId}/work-patterns`, newPattern(stage));
      return { id: stage.memberId, from: stage.day };
    },
  ],

  ...keptByAdmins('/holiday-calendars'),
  ...keptByAdmins('/holidays'),
  'GET /holidays/countries': [ADMIN],
  'GET /holidays/suggestions': [
    ADMIN,
    ({ day }) => ({ data: { country: 'DE', region: 'BY', year: yearOf(day) } }),
  ],
  'POST /holidays/batch': [
    ADMIN,
    ({ admin, calendarId, day, later }) => {
      later(async () => {
        const { items } = await admin.get('/holidays', { calendarId, year: yearOf(day) });
        for (const { id } of items.filter(({ date }) => date === day))
          await admin.delete(`/holidays/${id}`);
      });
      return { data: { calendarId, holidays: [{ date: day, name: 'Town fair' }] } };
    },
  ],

  'GET /deputies': [APPROVERS],
  'GET /deputies/candidates': [
    APPROVERS,
    ({ day }) => ({ data: { startDate: day, endDate: day } }),
  ],
  'POST /deputies': [MANAGERS, toCreate('/deputies')],
  'DELETE /deputies/:id': [MANAGERS, existing('/deputies')],

  ...keptByAdmins('/leave-types'),
};
