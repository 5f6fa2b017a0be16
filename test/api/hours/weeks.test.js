import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { assertRefused, assertStatuses } from '../../support/assertions.js';
import { changeEntry, logHours } from '../../support/hours.js';
import { textsInInbox } from '../../support/inbox.js';
import { createOrganization } from '../../support/people.js';

const server = serverForThisFile();
const WEEK = '/weeks/2027-W02';

/** Ben, whose approver is Lea, has submitted a week with one entry. */
async function submittedWeek() {
  const organization = await createOrganization(server);
  const lea = await organization.join('Lea Lead', { role: 'approver' });
  const ben = await organization.join('Ben Miller', { approverId: lea.id });
  const entry = await logHours(ben, '2027-01-11');
  const week = await ben.post(`${WEEK}/submit`);
  return { ...organization, lea, ben, entry, week, his: { memberId: ben.id } };
}

describe('a submitted week', () => {
  test('is rejected, mended, approved and reopened, and its history tells it all', async () => {
    const { lea, ben, entry, his } = await submittedWeek();
    assertRefused(await lea.try.post(`${WEEK}/reject`, { ...his, comment: ' ' }), 422, /comment/);
    await lea.post(`${WEEK}/reject`, { ...his, comment: 'Monday was longer' });
    const mended = await changeEntry(ben, entry, { end: '18:00' });
    assert.equal((await ben.post(`${WEEK}/submit`)).comment, null);

    const approved = await lea.post(`${WEEK}/approve`, his);
    assert.deepEqual([approved.status, approved.reviewerId], ['approved', lea.id]);
    assertRefused(await changeEntry(lea.try, mended, { end: '19:00' }), 422, /reopened/);

    assertRefused(await lea.try.post(`${WEEK}/reopen`, his), 422, /comment/);
    await lea.post(`${WEEK}/reopen`, { ...his, comment: 'Tuesday is missing' });
    const { status, history } = await ben.get(WEEK);
    assert.equal(status, 'draft');
    assert.deepEqual(
      history.map(line => [line.actorName, line.action, line.comment]),
      [
        ['Ben Miller', 'submitted', null],
        ['Lea Lead', 'rejected', 'Monday was longer'],
        ['Ben Miller', 'submitted', null],
        ['Lea Lead', 'approved', null],
        ['Lea Lead', 'reopened', 'Tuesday is missing'],
      ],
    );
  });

  test('is told to its approver, and the decision to its owner', async () => {
    const { lea, ben, his } = await submittedWeek();
    await lea.post(`${WEEK}/approve`, his);

    assert.equal(
      (await textsInInbox(lea)).at(-1),
      'Ben Miller’s week of 11 – 17 Jan is waiting for you',
    );
    assert.equal((await textsInInbox(ben)).at(-1), 'Lea Lead approved your week of 11 – 17 Jan');
  });

  test('takes one of two decisions made at once', async () => {
    const { admin, lea, his } = await submittedWeek();
    const answers = await Promise.all([
      lea.try.post(`${WEEK}/approve`, his),
      admin.try.post(`${WEEK}/reject`, { ...his, comment: 'Too short' }),
    ]);
    assertStatuses(answers, [200, 409]);
  });

  test('refuses a decision on what was seen before it was withdrawn and edited', async () => {
    const { lea, ben, entry, week, his } = await submittedWeek();
    const approveAsSeen = ({ version }) => lea.try.post(`${WEEK}/approve`, { ...his, version });
    await ben.post(`${WEEK}/withdraw`);
    assertRefused(await approveAsSeen(week), 409);

    await changeEntry(ben, entry, { end: '23:00' });
    const again = await ben.post(`${WEEK}/submit`);
    assertRefused(await approveAsSeen(week), 409, /Take another look/);
    assert.equal((await approveAsSeen(again)).status, 200);
    assertRefused(await ben.try.post(`${WEEK}/withdraw`), 409, /already been approved/);
  });

  test('is decided by neither its owner nor another’s approver, who cannot reopen it', async () => {
    const { join, lea, ben, his } = await submittedWeek();
    const otto = await join('Otto Other', { role: 'approver' });
    for (const person of [ben, otto]) {
      assertRefused(await person.try.post(`${WEEK}/approve`, his), 403);
    }
    await lea.post(`${WEEK}/approve`, his);
    for (const person of [ben, otto]) {
      assertRefused(await person.try.post(`${WEEK}/reopen`, { ...his, comment: 'Oops' }), 403);
    }
  });

  test('shows a deputy "Absent" for sickness, and only while it waits', async () => {
    const { join, types, lea, ben, his } = await submittedWeek();
    const dan = await join('Dan Deputy', { role: 'approver' });
    const dates = { startDate: '2027-01-14', endDate: '2027-01-15' };
    await lea.post('/deputies', { deputyId: dan.id, ...dates });
    await ben.post('/requests', { leaveTypeId: types.sick, ...dates });

    const seen = await dan.get(WEEK, his);
    assert.equal((await lea.get(WEEK, his)).days[3].bookings[0].label, 'Sick leave');
    assert.equal(seen.days[3].bookings[0].label, 'Absent');
    assertRefused(await dan.try.post(`${WEEK}/withdraw`, his), 403);

    const decided = await dan.post(`${WEEK}/approve`, his);
    assert.doesNotMatch(JSON.stringify([seen, decided]), /sick|excused/i);
    assertRefused(await dan.try.get(WEEK, his), 403);
  });
});

describe('someone with nobody to review them', () => {
  test('has a week approved at once with no reviewer, and may reopen it', async () => {
    const { admin } = await createOrganization(server);
    const week = await admin.post(`${WEEK}/submit`);
    assert.deepEqual([week.status, week.reviewerId], ['approved', null]);
    assertRefused(await admin.try.post(`${WEEK}/approve`), 403);

    assert.equal((await admin.get(WEEK)).canReopen, true);
    assert.equal(
      (await admin.post(`${WEEK}/reopen`, { comment: 'Forgot Monday' })).status,
      'draft',
    );
  });

  test('is not left waiting when the last approver goes', async () => {
    const { admin, join } = await createOrganization(server);
    const lea = await join('Lea Lead', { role: 'approver' });
    assert.equal((await admin.post(`${WEEK}/submit`)).status, 'submitted');

    await admin.patch(`/members/${lea.id}`, { endDate: '2027-01-15' });
    await server.travelTo('2027-01-16');
    await server.doChores();
    const week = await admin.get(WEEK);
    assert.deepEqual([week.status, week.reviewerId], ['approved', null]);
  });
});

describe('the week of someone with no login', () => {
  test('is logged, submitted and approved by an admin', async () => {
    const { admin } = await createOrganization(server);
    const hers = { memberId: (await admin.post('/members', { name: 'Nina Night' })).id };
    await logHours(admin, '2027-01-11', hers);

    assert.equal((await admin.post(`${WEEK}/submit`, hers)).status, 'submitted');
    assert.equal((await admin.post(`${WEEK}/approve`, hers)).totalHours, 8);
  });
});

describe('the list of weeks', () => {
  test('pages from the newest, without drafts that have been emptied', async () => {
    const { admin } = await createOrganization(server);
    for (const date of ['2026-12-21', '2027-01-01', '2027-01-11']) await logHours(admin, date);
    const { id, version } = await logHours(admin, '2027-01-04');
    await admin.delete(`/entries/${id}`, { version });

    const first = await admin.get('/weeks', { limit: 2 });
    const second = await admin.get('/weeks', { limit: 2, cursor: first.nextCursor });
    assert.deepEqual(
      [...first.items, ...second.items].map(week => `${week.isoWeek}: ${week.totalHours}`),
      ['2027-W02: 8', '2026-W53: 8', '2026-W52: 8'],
    );
    assert.equal(second.nextCursor, null);
  });
});

test('the only admin reopens their own week once the approver who decided it has left', async () => {
  const { admin, join } = await createOrganization(server);
  const lea = await join('Lea Lead', { role: 'approver' });
  await join('Max Lead', { role: 'approver' });
  await admin.post(`${WEEK}/submit`);
  await lea.post(`${WEEK}/approve`, { memberId: admin.id });
  const reopen = () => admin.try.post(`${WEEK}/reopen`, { comment: 'Friday is missing' });
  assertRefused(await reopen(), 403);

  await admin.patch(`/members/${lea.id}`, { active: false });
  assert.equal((await reopen()).body.status, 'draft');
  assert.equal((await admin.post(`${WEEK}/submit`)).status, 'submitted');
});
