import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { assertRefused } from '../../support/assertions.js';
import { createEmptyBakery } from '../../support/bakery.js';

const server = serverForThisFile();
const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

async function seenBy(person, filters) {
  const { items } = await person.get('/calendar', { ...JANUARY, ...filters });
  return items.map(({ date, name, part, label }) => `${date.slice(8)} ${name} ${part} ${label}`);
}

test('approved leave shows on its working halves, by date and then name', async () => {
  const { admin, hire, record } = await createEmptyBakery(server);
  await admin.post('/holidays', { date: '2027-01-25', name: 'Bakers’ Day' });
  await record(await hire('Tom'), 'annual', '2027-01-22', '2027-01-27', {
    startHalf: true,
    endHalf: true,
  });
  await record(await hire('Bea'), 'annual', '2027-01-26');

  assert.deepEqual(await seenBy(admin), [
    '22 Tom afternoon Annual leave',
    '26 Bea full Annual leave',
    '26 Tom full Annual leave',
    '27 Tom morning Annual leave',
  ]);
  const { holidays } = await admin.get('/calendar', JANUARY);
  assert.deepEqual(holidays, [{ date: '2027-01-25', name: 'Bakers’ Day', part: 'full' }]);
});

test('leave shows from its approval until its cancellation is approved', async () => {
  const { admin, types, join } = await createEmptyBakery(server);
  const tom = await join('Tom');
  const { id } = await tom.post('/requests', {
    leaveTypeId: types.annual,
    startDate: '2027-01-20',
    endDate: '2027-01-20',
  });
  assert.deepEqual(await seenBy(admin), []);

  await admin.post(`/requests/${id}/approve`, {});
  await tom.post(`/requests/${id}/cancel`, {});
  assert.deepEqual(await seenBy(admin), ['20 Tom full Annual leave']);

  await admin.post(`/requests/${id}/approve`, {});
  assert.deepEqual(await seenBy(admin), []);
});

test('a home day reads as working, and gives way to leave booked over it', async () => {
  const { admin, hire, record } = await createEmptyBakery(server);
  const tom = await hire('Tom');
  await record(tom, 'home', '2027-01-20');
  await record(tom, 'annual', '2027-01-20', '2027-01-20', { startHalf: true });

  const { items } = await admin.get('/calendar', JANUARY);
  assert.deepEqual(
    items.map(({ part, label, working }) => [part, label, working]),
    [
      ['morning', 'Work from home', true],
      ['afternoon', 'Annual leave', false],
    ],
  );
});

test('every private absence of another looks the same, to an admin too', async () => {
  const { admin, hire, record } = await createEmptyBakery(server);
  const [bea, sam, tom] = [await hire('Bea'), await hire('Sam'), await hire('Tom')];
  const date = '2027-01-15';
  await record(bea, 'sick', date, null, { reason: 'Migraine' });
  await record(sam, 'unpaid', date);
  await record(tom, 'unpaid', date, date, { endHalf: true });
  await record(tom, 'sick', date, date, { startHalf: true });

  const absent = {
    date,
    part: 'full',
    label: 'Absent',
    color: '#667085',
    leaveTypeId: null,
    working: false,
  };
  const { items } = await admin.get('/calendar', JANUARY);
  assert.deepEqual(
    items,
    [bea, sam, tom].map(({ id, name }) => ({ memberId: id, name, ...absent })),
  );
});

test('filtering by a private type finds only one’s own', async () => {
  const { admin, types, join, hire, record } = await createEmptyBakery(server);
  const [tom, bea] = [await join('Tom'), await hire('Bea')];
  await record(tom, 'sick', '2027-01-14');
  await record(bea, 'sick', '2027-01-14');
  await record(bea, 'annual', '2027-01-20');

  assert.deepEqual(await seenBy(tom, { leaveTypeId: types.sick }), ['14 Tom full Sick leave']);
  assert.deepEqual(await seenBy(admin, { leaveTypeId: types.sick }), []);
  assert.deepEqual(await seenBy(tom, { leaveTypeId: types.annual }), ['20 Bea full Annual leave']);
});

test('open sickness shows through today, and grows with each day', async () => {
  const { admin, hire, record } = await createEmptyBakery(server);
  await record(await hire('Tom'), 'sick', '2027-01-15', null);
  assert.deepEqual(await seenBy(admin), ['15 Tom full Absent']);

  await server.travelTo('2027-01-18');
  assert.deepEqual(await seenBy(admin), ['15 Tom full Absent', '18 Tom full Absent']);
});

test('the team filter keeps to that team', async () => {
  const { admin, hire, record } = await createEmptyBakery(server);
  const { id: teamId } = await admin.post('/teams', { name: 'Ovens' });
  await record(await hire('Tom', { teamId }), 'annual', '2027-01-20');
  await record(await hire('Bea'), 'annual', '2027-01-20');

  assert.deepEqual(await seenBy(admin, { teamId }), ['20 Tom full Annual leave']);
});

test('another organization’s team or type is not found, and a range ends at 93 days', async () => {
  const [{ admin }, other] = await Promise.all([
    createEmptyBakery(server),
    createEmptyBakery(server),
  ]);
  const { id: teamId } = await other.admin.post('/teams', { name: 'Ovens' });
  await other.record(await other.hire('Tom', { teamId }), 'annual', '2027-01-20');
  const ask = filters => admin.try.get('/calendar', { ...JANUARY, ...filters });

  assertRefused(await ask({ teamId }), 404);
  assertRefused(await ask({ leaveTypeId: other.types.annual }), 404);
  assert.deepEqual(await seenBy(admin, { to: '2027-04-03' }), []);
  assertRefused(await ask({ to: '2027-04-04' }), 422, /93 days/);
  assertRefused(await ask({ to: '2026-12-31' }), 422, /on or after/);
});
