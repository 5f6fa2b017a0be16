import { MANAGERS, OWNER_AND_MANAGERS, REVIEWERS } from './callers.js';
import { aboutOwner } from './leaveExamples.js';

/** The owner's week after they, and then the admin, have taken these steps. */
const onWeekAfter =
  (...steps) =>
  async stage => {
    const { isoWeek, memberId, owner, admin } = stage;
    await stage.loggedWeek();
    for (const step of steps) {
      await (step === 'submit' ? owner : admin).post(`/weeks/${isoWeek}/${step}`, { memberId });
    }
    return { isoWeek, data: { memberId, comment: 'Check Monday' } };
  };

export const hoursExamples = {
  'GET /entries/recent': [OWNER_AND_MANAGERS, aboutOwner],
  'GET /weeks': [OWNER_AND_MANAGERS, aboutOwner],
  'GET /weeks/:isoWeek': [
    OWNER_AND_MANAGERS,
    stage => ({ isoWeek: stage.isoWeek, ...aboutOwner(stage) }),
  ],
  'PUT /entries/:id': [OWNER_AND_MANAGERS, stage => stage.newEntry()],
  'DELETE /entries/:id': [
    OWNER_AND_MANAGERS,
    async stage => ({ id: await stage.loggedWeek(), data: { version: 1 } }),
  ],
  'POST /weeks/:isoWeek/submit': [OWNER_AND_MANAGERS, onWeekAfter()],
  'POST /weeks/:isoWeek/withdraw': [OWNER_AND_MANAGERS, onWeekAfter('submit')],
  'POST /weeks/:isoWeek/approve': [REVIEWERS, onWeekAfter('submit')],
  'POST /weeks/:isoWeek/reject': [REVIEWERS, onWeekAfter('submit')],
  'POST /weeks/:isoWeek/reopen': [MANAGERS, onWeekAfter('submit', 'approve')],
};
