import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import fc from 'fast-check';
import { sql } from '../../../server/db/sql.js';
import { serverForThisFile } from '../../support/api.js';
import { signUp } from '../../support/people.js';
import { idsInQueue, queueOf } from '../../support/queue.js';
import { createTeam, nameDeputy } from '../../support/team.js';

const server = serverForThisFile();

/** The queue goes by what its items have noted, and an item's own page by the people alone. */
async function assertQueueAgreesWithItems(admin, after) {
  const expected = [];
  for (const { id, isoWeek, memberId } of await queueOf(admin, { scope: 'everyone' })) {
    const path = isoWeek ? `/weeks/${isoWeek}?memberId=${memberId}` : `/requests/${id}`;
    const { reviewers } = await admin.get(path);
    if (reviewers.some(reviewer => reviewer.id === admin.id)) expected.push(id);
  }
  assert.deepEqual(await idsInQueue(admin), expected, after);
  assert.equal((await admin.get('/approvals/count')).count, expected.length, after);
  return expected.length;
}

test('the admin’s queue follows any run of changes to people and teams', async () => {
  const { admin, team, lena, omar, ben, ask } = await createTeam(server);
  const teams = [team, await admin.post('/teams', { name: 'Shop', leadId: omar.id })];
  await Promise.all([ask(ben, '2027-03-01'), ask(lena, '2027-03-01')]);
  await Promise.all([ben, omar].map(person => person.post('/weeks/2027-W01/submit')));
  const approved = await ask(admin, '2027-04-01', '2027-04-01', { memberId: ben.id });

  const oneOf = values => fc.constantFrom(...values);
  const idOrNone = records => oneOf([null, ...records.map(({ id }) => id)]);
  const patch = (path, records, fields) =>
    fc.tuple(oneOf(records), fc.record(fields)).map(([{ id, name }, change]) => ({
      what: `${name}: ${JSON.stringify(change)}`,
      make: () => admin.try.patch(`${path}/${id}`, change),
    }));
  const byBen = paths => oneOf(paths).map(path => ({ what: path, make: () => ben.try.post(path) }));
  const anyChange = fc.oneof(
    patch('/members', [ben, lena, omar], { approverId: idOrNone([lena, omar, admin]) }),
    patch('/members', [ben, lena, omar], { approverId: fc.constant(null) }),
    patch('/members', [ben, lena, omar], { teamId: idOrNone(teams) }),
    patch('/members', [lena, omar], { role: oneOf(['employee', 'approver', 'admin']) }),
    patch('/members', [omar], { active: fc.boolean() }),
    patch('/teams', teams, { leadId: idOrNone([lena, omar]) }),
    byBen(['/weeks/2027-W01/withdraw', '/weeks/2027-W01/submit']),
    byBen([`/requests/${approved.id}/cancel`, `/requests/${approved.id}/withdraw`]),
  );

  const sizes = new Set();
  for (const [{ what, make }, anHourPasses] of fc.sample(fc.tuple(anyChange, fc.boolean()), {
    seed: 1,
    numRuns: 150,
  })) {
    await make();
    if (anHourPasses) await server.doChores();
    sizes.add(await assertQueueAgreesWithItems(admin, what));
  }
  assert.ok(sizes.size >= 4);
});

test('items leave the admins when their approver first signs in, and return when they go', async () => {
  const { admin, team, ben, ask } = await createTeam(server);
  const nora = await signUp(server);
  const lead = await admin.post('/members', { name: 'Nora', email: nora.email, role: 'approver' });
  await admin.patch(`/teams/${team.id}`, { leadId: lead.id });
  const { id } = await ask(ben, '2027-03-01');
  assert.deepEqual(await idsInQueue(admin), [id]);

  const { code } = await admin.post('/invites', { email: nora.email, role: 'approver' });
  await nora.post('/invites/accept', { code });
  assert.deepEqual(await idsInQueue(admin), []);

  await nora.post('/account/deletion', { password: nora.password });
  assert.deepEqual(await idsInQueue(admin), [id]);
});

test('an item that reaches an admin in two ways is listed once', async () => {
  const { admin, join, omar, ask } = await createTeam(server);
  await nameDeputy(await join('Ida Also', { role: 'admin' }), admin);
  const { id } = await ask(omar, '2027-03-01');
  assert.deepEqual(await idsInQueue(admin), [id]);
});

test('pages of the admin’s queue keep the order, however each item came to it', async () => {
  const { admin, lena, omar, ben, cleo, ask } = await createTeam(server);
  await admin.patch(`/members/${ben.id}`, { approverId: admin.id });
  const sent = [];
  for (const person of [omar, ben, cleo, lena]) {
    sent.push((await ask(person, '2027-03-01')).id);
    sent.push((await person.post('/weeks/2027-W01/submit')).id);
  }
  await admin.patch(`/members/${cleo.id}`, { teamId: null });

  const listed = [];
  for (let cursor; cursor !== null; ) {
    const { items, nextCursor } = await admin.get('/approvals', { limit: 3, cursor });
    listed.push(...items.map(item => item.id));
    cursor = nextCursor;
  }
  assert.deepEqual(listed, sent);
});

test('an approver who has left starts afresh elsewhere without touching the old items', async () => {
  const { admin, lena, ben, ask } = await createTeam(server);
  await admin.patch(`/members/${lena.id}`, { active: false });
  const { id } = await ask(ben, '2027-03-01');
  const own = { name: 'Mill', timeZone: 'Europe/Berlin', workDays: [1], dailyHours: 8 };

  await server.db.transaction(async deciding => {
    await deciding.run(sql`select from requests where id = ${id} for no key update`);
    const giveUp = setTimeout(10_000, { name: 'still waiting' }, { ref: false });
    assert.equal((await Promise.race([lena.post('/organizations', own), giveUp])).name, 'Mill');
  });
});

test('items fall to the admins on the morning after their approver’s last day', async () => {
  const { admin, lena, ben, ask } = await createTeam(server);
  const before = await ask(ben, '2027-03-01');
  await admin.patch(`/members/${lena.id}`, { endDate: '2027-01-15' });
  const after = await ben.post('/weeks/2027-W01/submit');
  await server.doChores();
  assert.deepEqual(await idsInQueue(admin), []);

  await server.travelTo('2027-01-16');
  assert.deepEqual(await idsInQueue(admin), [before.id, after.id]);
});

test('a time zone that brings back an approver’s last day leaves no item out of sight', async () => {
  await server.travelTo('2027-01-20T01:00:00Z');
  const { admin, lena, ben, ask } = await createTeam(server);
  const absent = await admin.post('/members', { name: 'No Login', role: 'approver' });
  await admin.patch(`/members/${ben.id}`, { approverId: absent.id });
  await admin.patch(`/members/${absent.id}`, { endDate: '2027-01-19' });
  const { id } = await ask(ben, '2027-03-01');
  assert.deepEqual([await idsInQueue(lena), await idsInQueue(admin)], [[id], []]);

  await admin.patch('/organization', { timeZone: 'America/Los_Angeles' });
  assert.deepEqual([await idsInQueue(lena), await idsInQueue(admin)], [[], [id]]);
});
