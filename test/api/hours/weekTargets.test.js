import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { logDays } from '../../support/hours.js';
import { textsInInbox } from '../../support/inbox.js';
import { createOrganization } from '../../support/people.js';

const server = serverForThisFile();

/** Ben has worked Monday to Wednesday, and the admin has approved the week: 16 hours short. */
async function approvedShortWeek() {
  const organization = await createOrganization(server, { allowance: 20 });
  const { admin, join } = organization;
  await admin.patch('/organization', { timeBankFrom: '2027-01-11' });
  const ben = await join('Ben Miller');
  await logDays(ben, '2027-01-11', '2027-01-13');
  await ben.post('/weeks/2027-W02/submit');
  await admin.post('/weeks/2027-W02/approve', { memberId: ben.id });
  return { ...organization, ben };
}

const bankOf = async person => (await person.get('/time-bank')).hours;

const targetNoticesOf = async person =>
  (await textsInInbox(person)).filter(text => /target/.test(text));

describe('the target of an approved week', () => {
  test('follows a new holiday, which its history and its reviewer are told', async () => {
    const { admin, ben } = await approvedShortWeek();
    assert.equal(await bankOf(ben), -16);
    await admin.post('/holidays', { date: '2027-01-14', name: 'Founders’ Day' });

    const { targetHours, history } = await ben.get('/weeks/2027-W02');
    assert.deepEqual([targetHours, await bankOf(ben)], [32, -8]);
    assert.match(history.at(-1).comment, /^The target went from 40 h to 32 h because .*holiday/);
    assert.deepEqual(await targetNoticesOf(admin), [
      'Ben Miller’s approved week of 11 – 17 Jan has a new target',
    ]);
  });

  test('is left alone by a holiday on a day off', async () => {
    const { admin, ben } = await approvedShortWeek();
    await admin.post('/holidays', { date: '2027-01-16', name: 'Founders’ Day' });

    assert.equal((await ben.get('/weeks/2027-W02')).history.at(-1).action, 'approved');
    assert.deepEqual(await targetNoticesOf(admin), []);
  });

  test('follows leave that is approved and then cancelled', async () => {
    const { admin, ben, types } = await approvedShortWeek();
    const dates = { startDate: '2027-01-14', endDate: '2027-01-15' };
    const { id } = await ben.post('/requests', { leaveTypeId: types.annual, ...dates });
    assert.equal(await bankOf(ben), -16);
    await admin.post(`/requests/${id}/approve`);
    assert.equal(await bankOf(ben), 0);
    await admin.post(`/requests/${id}/cancel`);
    assert.equal(await bankOf(ben), -16);
  });

  test('follows open sickness as the days pass', async () => {
    await server.travelTo('2027-01-14');
    const { ben, types } = await approvedShortWeek();
    await ben.post('/requests', { leaveTypeId: types.sick, startDate: '2027-01-14' });
    assert.equal(await bankOf(ben), -8);

    await server.travelTo('2027-01-15');
    await server.doChores();
    assert.equal(await bankOf(ben), 0);
  });

  test('reaches a former approver without its hours, and their successor with them', async () => {
    const { admin, join } = await createOrganization(server);
    const lea = await join('Lea Lead', { role: 'approver' });
    const { id: memberId } = await admin.post('/members', { name: 'Dora', approverId: lea.id });
    await lea.post('/weeks/2027-W02/submit', { memberId });
    await lea.post('/weeks/2027-W02/approve', { memberId });
    await admin.patch(`/members/${memberId}`, { approverId: null });
    await admin.post('/holidays', { date: '2027-01-14', name: 'Founders’ Day' });

    const detailFor = async person =>
      (await person.get('/notices')).items.find(({ text }) => /target/.test(text)).detail;
    assert.equal(await detailFor(lea), 'You need do nothing.');
    assert.equal(await detailFor(admin), 'It went from 40 h to 32 h.');
  });

  test('is told in one notice when many change at once', async () => {
    const { admin } = await approvedShortWeek();
    for (const name of ['Cleo Rye', 'Dan Spelt', 'Eve Oat']) {
      const theirs = { memberId: (await admin.post('/members', { name })).id };
      await admin.post('/weeks/2027-W02/submit', theirs);
      await admin.post('/weeks/2027-W02/approve', theirs);
    }
    await admin.post('/holidays', { date: '2027-01-14', name: 'Founders’ Day' });

    assert.deepEqual(await targetNoticesOf(admin), ['4 approved weeks have a new target']);
  });
});
