import { addDays, yearOf } from '@awaybook/rules/dates';
import { ADMIN, APPROVERS, MANAGERS, OWNER_AND_MANAGERS, REVIEWERS } from './callers.js';

export const aboutOwner = ({ memberId }) => ({ data: { memberId } });

const book = (stage, type, fields) => stage.owner.post('/requests', stage.newRequest(type, fields));
const approvedLeave = stage => stage.admin.post('/requests', stage.newRequest());

const onWaitingRequest = data => async stage => ({ id: (await book(stage)).id, data });

const onOpenSickness = dataOf => async stage => ({
  id: (await book(stage, 'sick', { endDate: undefined, expectedEndDate: stage.day })).id,
  data: dataOf(stage),
});

const adjustment = ({ memberId, types, day }) => ({
  memberId,
  leaveTypeId: types.annual,
  date: day,
  amount: 0.5,
  reason: 'Worked the fair',
});

export const leaveExamples = {
  'GET /balances': [OWNER_AND_MANAGERS, aboutOwner],
  'GET /balances/:id': [
    OWNER_AND_MANAGERS,
    stage => ({ id: stage.types.annual, ...aboutOwner(stage) }),
  ],
  'GET /time-bank': [OWNER_AND_MANAGERS, aboutOwner],
  'GET /requests': [OWNER_AND_MANAGERS, aboutOwner],
  'GET /requests/unattended-sickness': [APPROVERS],
  'POST /requests/preview': [OWNER_AND_MANAGERS, stage => ({ data: stage.newRequest() })],
  'GET /requests/:id': [['owner', ...REVIEWERS], onWaitingRequest()],
  'POST /requests': [OWNER_AND_MANAGERS, stage => ({ data: stage.newRequest() })],
  'DELETE /requests/:id': [OWNER_AND_MANAGERS, onWaitingRequest()],
  'POST /requests/:id/approve': [REVIEWERS, onWaitingRequest({ expectedStatus: 'pending' })],
  'POST /requests/:id/reject': [REVIEWERS, onWaitingRequest({ comment: 'Busy week' })],
  'POST /requests/:id/cancel': [OWNER_AND_MANAGERS, onWaitingRequest()],
  'POST /requests/:id/withdraw': [
    OWNER_AND_MANAGERS,
    async stage => ({
      id: (await stage.owner.post(`/requests/${(await approvedLeave(stage)).id}/cancel`)).id,
    }),
  ],
  'POST /requests/:id/recover': [
    OWNER_AND_MANAGERS,
    onOpenSickness(({ day }) => ({ endDate: day })),
  ],
  'POST /requests/:id/extend': [
    OWNER_AND_MANAGERS,
    onOpenSickness(({ day }) => ({ expectedEndDate: addDays(day, 1) })),
  ],
  'POST /requests/:id/give-back': [
    MANAGERS,
    async stage => {
      await approvedLeave(stage);
      return { id: (await book(stage, 'sick')).id, data: { accept: true } };
    },
  ],
  'PUT /members/:id/allowances': [
    ADMIN,
    ({ memberId, types, day }) => ({
      id: memberId,
      data: { leaveTypeId: types.annual, year: yearOf(day), days: 30 },
    }),
  ],
  'POST /adjustments': [ADMIN, stage => ({ data: adjustment(stage) })],
  'POST /adjustments/:id/reverse': [
    ADMIN,
    async stage => ({ id: (await stage.admin.post('/adjustments', adjustment(stage))).id }),
  ],
};
