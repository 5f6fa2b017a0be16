import { randomUUID } from 'node:crypto';
import { addDays, isoWeekOf, mondayOf } from '@awaybook/rules/dates';

async function firstFreeDay(owner, leaveTypeId, from) {
  for (let date = from; ; date = addDays(date, 1)) {
    const { body } = await owner.try.post('/requests/preview', {
      leaveTypeId,
      startDate: date,
      endDate: date,
    });
    if (body.days === 1 && !body.problem) return date;
  }
}

/**
 * Takes { server, types, admin, owner, approver, otherApprover } and adds what the examples need:
 * dates, ids, and makers of records. `tidy` undoes what they made, so that a call can be repeated.
 */
export async function setStage(cast) {
  const { admin, owner, types } = cast;
  const { today, member, organization } = await owner.get('/me');
  const day = await firstFreeDay(owner, types.annual, addDays(today, 28));
  const isoWeek = isoWeekOf(today);
  const memberId = owner.id;
  const undoSteps = [];
  const later = step => undoSteps.unshift(step);

  /** The body of a request on the free day. */
  function newRequest(type = 'annual', fields) {
    const id = randomUUID();
    later(async () => {
      await owner.try.post(`/requests/${id}/withdraw`);
      await admin.try.post(`/requests/${id}/cancel`);
    });
    return { id, memberId, leaveTypeId: types[type], startDate: day, endDate: day, ...fields };
  }

  /** The id and body of an entry in this week. */
  function newEntry() {
    const id = randomUUID();
    later(() => owner.try.delete(`/entries/${id}`, { version: 1 }));
    const times = { start: '19:00', end: '20:00', breakMinutes: 0 };
    return { id, data: { memberId, date: mondayOf(today), location: 'office', ...times } };
  }

  async function loggedWeek() {
    const { id, data } = newEntry();
    await owner.put(`/entries/${id}`, data);
    later(async () => {
      await owner.try.post(`/weeks/${isoWeek}/withdraw`);
      await admin.try.post(`/weeks/${isoWeek}/reopen`, { memberId, comment: 'Again' });
    });
    return id;
  }

  /** Has the admin create a record, and gives it. */
  async function created(path, data) {
    const record = await admin.post(path, data);
    later(() => admin.try.delete(`${path}/${record.id}`));
    return record;
  }

  return {
    ...cast,
    today,
    day,
    isoWeek,
    memberId,
    teamId: member.teamId,
    calendarId: organization.defaultCalendarId,
    later,
    newRequest,
    newEntry,
    loggedWeek,
    created,
    async tidy(answer) {
      for (const step of undoSteps.splice(0)) await step(answer);
    },
  };
}
