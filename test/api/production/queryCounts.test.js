// The calls that take or touch many records. The benchmark counts every route's queries.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { createOrganization } from '../../support/people.js';
import { queryCounter } from '../../support/queryCount.js';
import { queueOf } from '../../support/queue.js';
import { csv } from '../../support/spreadsheets.js';
import { createTeam } from '../../support/team.js';

const server = serverForThisFile();

const listOf = (length, make) => Array.from({ length }, (_, index) => make(index));

/** `prepare(size)` gives the call to count. */
async function assertSameCount(sizes, prepare) {
  const queriesOf = queryCounter(server);
  const counts = [];
  for (const size of sizes) counts.push(await queriesOf(await prepare(size)));
  assert.ok(counts[0] > 0);
  assert.equal(counts[1], counts[0]);
}

async function teamOf(size) {
  const bakery = await createTeam(server);
  const joining = listOf(size, n => bakery.join(`Baker ${n}`, { teamId: bakery.team.id }));
  return { ...bakery, people: await Promise.all(joining) };
}

test('reading and approving a queue of every kind of item', () =>
  assertSameCount([1, 6], async size => {
    const { lena, people, types, ask } = await teamOf(size);
    for (const person of people) {
      await ask(lena, '2027-01-11', '2027-01-15', { memberId: person.id });
      const june = await ask(lena, '2027-06-07', '2027-06-11', { memberId: person.id });
      await person.post(`/requests/${june.id}/cancel`);
      await ask(person, '2027-01-12', '2027-01-13', { leaveTypeId: types.sick });
      await ask(person, '2027-01-04');
      await person.post('/weeks/2027-W01/submit');
    }
    return async () => {
      const { results } = await lena.post('/approvals/approve', { items: await queueOf(lena) });
      assert.equal(results.filter(result => result.approved).length, 4 * size);
    };
  }));

test('removing a holiday on which people were sick during leave', () =>
  assertSameCount([1, 4], async size => {
    const { admin, lena, people, types, ask } = await teamOf(size);
    const holiday = await admin.post('/holidays', { date: '2027-01-12', name: 'Fair' });
    for (const person of people) {
      await ask(lena, '2027-01-11', '2027-01-15', { memberId: person.id });
      await ask(person, '2027-01-12', '2027-01-12', { leaveTypeId: types.sick });
    }
    return async () => {
      await admin.delete(`/holidays/${holiday.id}`);
      const { items } = await lena.get('/notices');
      assert.equal(items.filter(({ text }) => text.endsWith('needs a decision')).length, size);
    };
  }));

test('demoting the last reviewer of the admin’s items', () =>
  assertSameCount([1, 4], async size => {
    const { admin, join, types } = await createOrganization(server, { allowance: 20 });
    const lena = await join('Lena Lead', { role: 'approver' });
    for (let n = 1; n <= size; n++) {
      const date = `2027-03-0${n}`;
      await admin.post('/requests', { leaveTypeId: types.annual, startDate: date, endDate: date });
      await admin.post(`/weeks/2026-W4${n}/submit`);
    }
    return async () => {
      await admin.patch(`/members/${lena.id}`, { role: 'employee' });
      assert.equal((await admin.get('/balances')).items[0].used, size);
    };
  }));

test('importing the days left of people who are already there', () =>
  assertSameCount([2, 1200], async size => {
    const { admin } = await createOrganization(server, { allowance: 20 });
    const rows = listOf(size, n => `Baker ${n},baker${n}@example.com`);
    await admin.post('/members/import', csv('Name,E-mail', ...rows));
    const file = csv('Name,E-mail,Annual leave left', ...rows.map(row => `${row},7`));
    return async () => {
      await admin.post('/members/import', file);
      const [{ id }] = (await admin.get('/members', { search: `baker${size - 1}@` })).items;
      assert.equal((await admin.get('/balances', { memberId: id })).items[0].remaining, 7);
    };
  }));
