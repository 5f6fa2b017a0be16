import { addDays, firstOfMonth, lastOfMonth } from '@awaybook/rules/dates';
import { APPROVERS, MEMBERS } from './callers.js';

const pastYear = ({ today }) => ({ data: { from: addDays(today, -364), to: today } });
const ofTeam = ({ teamId }) => ({ data: { teamId } });

export const overviewExamples = {
  'GET /approvals': [APPROVERS, () => ({ data: { limit: 30 } })],
  'GET /approvals/count': [APPROVERS],
  'GET /approvals/decided': [APPROVERS],
  'POST /approvals/approve': [
    APPROVERS,
    async stage => {
      const { id } = await stage.owner.post('/requests', stage.newRequest());
      return { data: { items: [{ kind: 'leave', id }] } };
    },
  ],
  'GET /my-team': [APPROVERS, ofTeam],
  'GET /my-team/summary': [APPROVERS, ofTeam],
  'GET /notices': [MEMBERS],
  'GET /notices/unread': [MEMBERS],
  'POST /notices/read': [MEMBERS, () => ({ data: { throughId: 1 } })],
  'GET /calendar': [
    MEMBERS,
    ({ teamId, today }) => ({
      data: { teamId, from: firstOfMonth(today), to: lastOfMonth(today) },
    }),
  ],
  'GET /reports': [APPROVERS, pastYear],
  'GET /reports.csv': [APPROVERS, pastYear],
  'GET /reports/payroll.csv': [APPROVERS, pastYear],
};
