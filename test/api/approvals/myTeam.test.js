import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { assertRefused } from '../../support/assertions.js';
import { logHours } from '../../support/hours.js';
import { createTeam } from '../../support/team.js';

const server = serverForThisFile();

const teamOf = async (person, filters) => (await person.get('/my-team', filters)).items;
const namesFor = async (...asked) => (await teamOf(...asked)).map(person => person.name);

test('an approver has their own people, an admin everyone who is still there', async () => {
  const { admin, lena, omar, ben, team } = await createTeam(server);
  await admin.patch(`/members/${omar.id}`, { active: false });
  assert.deepEqual(await namesFor(lena), ['Ben Bun', 'Cleo Crust']);
  assert.deepEqual(await namesFor(admin), ['Ben Bun', 'Cleo Crust', 'Lena Lead']);
  assert.deepEqual(await namesFor(admin, { teamId: team.id, search: 'LE' }), ['Cleo Crust']);
  const { nextCursor: cursor } = await admin.get('/my-team', { limit: 2 });
  assert.deepEqual(await namesFor(admin, { cursor }), ['Lena Lead']);
  assertRefused(await ben.try.get('/my-team'), 403);
});

test('it counts and lists who is in, at home, away and off today', async () => {
  const { admin, ben, cleo, types, ask } = await createTeam(server);
  await admin.post('/members', { name: 'Nina New', startDate: '2027-02-01' });
  await ask(ben, '2027-01-14', '2027-01-18', { leaveTypeId: types.sick });
  await ask(admin, '2027-01-15', '2027-01-15', { leaveTypeId: types.home, memberId: cleo.id });

  const counts = { people: 5, in: 2, home: 1, away: 1, off: 1, unsubmitted: 0 };
  assert.deepEqual(await admin.get('/my-team/summary'), counts);
  assert.deepEqual(await namesFor(admin, { show: 'home' }), ['Cleo Crust']);
  assert.deepEqual(
    (await teamOf(admin)).map(person => person.today),
    [
      { place: 'away', part: 'full', label: 'Absent', color: '#667085', until: '2027-01-18' },
      { place: 'home' },
      { place: 'in' },
      { place: 'off', startDate: '2027-02-01' },
      { place: 'in' },
    ],
  );
});

test('it shows whose last week has entries but is not submitted', async () => {
  const { lena, ben, cleo } = await createTeam(server);
  await Promise.all([logHours(ben, '2027-01-08'), logHours(cleo, '2027-01-08')]);
  await cleo.post('/weeks/2027-W01/submit');

  assert.equal((await lena.get('/my-team/summary')).unsubmitted, 1);
  const [{ name, lastWeek, thisWeek }, ...others] = await teamOf(lena, { show: 'unsubmitted' });
  assert.deepEqual([name, others], ['Ben Bun', []]);
  assert.deepEqual([lastWeek.isoWeek, lastWeek.status, lastWeek.hours], ['2027-W01', 'draft', 8]);
  assert.equal(thisWeek.hours, null);
});
