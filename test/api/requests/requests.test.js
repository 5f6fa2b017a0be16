import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { assertRefused } from '../../support/assertions.js';
import { createBakery } from '../../support/bakery.js';
import { logHours } from '../../support/hours.js';
import { openLiveSocket } from '../../support/liveSocket.js';

const server = serverForThisFile();

test('the preview gives cost, balance and reviewer, and saves nothing', async () => {
  const { ben, leave } = await createBakery(server);
  const preview = await ben.post('/requests/preview', leave('2027-04-16', '2027-04-19'));
  assert.deepEqual(
    [preview.days, preview.remaining, preview.problem, preview.skipsReview],
    [2, 18, null, null],
  );
  assert.deepEqual(
    preview.reviewers.map(({ name }) => name),
    ['Ada Baker'],
  );
  assert.deepEqual((await ben.get('/requests')).items, []);

  const acrossYears = await ben.post('/requests/preview', leave('2027-12-29', '2028-01-04'));
  assert.deepEqual(acrossYears.years, [
    { year: 2027, days: 3, before: 20, remaining: 17 },
    { year: 2028, days: 2, before: 20, remaining: 18 },
  ]);
});

test('the preview shows the cost along with what would block the request', async () => {
  const { ben, leave, ask, tryToAsk } = await createBakery(server, { allowance: 2 });
  await ask('2027-03-01');
  for (const [dates, code, days] of [
    [['2027-03-02', '2027-03-04'], 'over_balance', 3],
    [['2027-03-01', '2027-03-02'], 'overlap', 2],
  ]) {
    const preview = await ben.post('/requests/preview', leave(...dates));
    const { status, body } = await tryToAsk(...dates);
    assert.deepEqual([preview.days, status], [days, 422]);
    assert.deepEqual(preview.problem, { code, message: body.error.message });
  }
});

test('bad dates are refused at their field, in the preview too', async () => {
  const { ben, leave } = await createBakery(server);
  for (const [input, field] of [
    [leave('2027-03-10', '2027-03-09'), 'endDate'],
    [leave('2027-03-10', null), 'endDate'],
    [leave('2027-02-30', '2027-03-10'), 'startDate'],
    [leave('2027-03-13', '2027-03-14'), 'startDate'],
    [leave('2027-03-10', '2027-03-10', { startHalf: true, endHalf: true }), 'endHalf'],
    [leave('2027-03-10', '2030-03-10'), 'endDate'],
    [leave('2038-03-10'), 'startDate'],
  ]) {
    for (const path of ['/requests/preview', '/requests']) {
      const { status, body } = await ben.try.post(path, input);
      assert.deepEqual([status, Object.keys(body.error.fields)], [422, [field]]);
    }
  }
});

test('a morning and an afternoon share a date, and a second morning is refused', async () => {
  const { ask, tryToAsk, daysLeft } = await createBakery(server);
  await ask('2027-03-10', '2027-03-10', { endHalf: true });
  await ask('2027-03-10', '2027-03-10', { startHalf: true });
  assertRefused(await tryToAsk('2027-03-10', '2027-03-10', { endHalf: true }), 422, /Wed 10 Mar/);
  assert.equal(await daysLeft(), 19);
});

test('a type without approval is booked at once, and an archived one not at all', async () => {
  const { admin, types, ask, tryToAsk } = await createBakery(server);
  const atHome = { leaveTypeId: types.home };
  await admin.patch(`/leave-types/${types.home}`, { requiresApproval: false });
  const booked = await ask('2027-03-10', '2027-03-10', atHome);
  assert.deepEqual([booked.status, booked.reviewerId], ['approved', null]);

  await admin.patch(`/leave-types/${types.home}`, { archived: true });
  assertRefused(await tryToAsk('2027-03-11', '2027-03-11', atHome), 422, /no longer offered/);
});

test('a retry with the same id makes one request and one notice', async () => {
  const { admin, ask, tryToAsk, daysLeft } = await createBakery(server);
  const id = randomUUID();
  const tries = await Promise.all([1, 2, 3].map(() => ask('2027-03-10', '2027-03-11', { id })));
  assert.deepEqual(
    tries.map(request => request.id),
    [id, id, id],
  );
  assert.equal(await daysLeft(), 18);
  assert.equal(
    (await admin.get('/notices')).items.filter(({ kind }) => kind === 'waiting').length,
    1,
  );

  await admin.post(`/requests/${id}/approve`);
  assert.equal((await ask('2027-03-10', '2027-03-11', { id })).status, 'approved');
  assertRefused(await tryToAsk('2027-03-10', '2027-03-12', { id }), 409, /already sent/);
});

test('an id that belongs to another record opens nothing of that record', async () => {
  const { admin, leave, tryToAsk } = await createBakery(server);
  const hers = await admin.post('/requests', leave('2027-03-10'));
  const { weekId } = await logHours(admin, '2027-01-14');
  assertRefused(await tryToAsk('2027-03-10', '2027-03-10', { id: hers.id }), 409);
  assertRefused(await tryToAsk('2027-03-10', '2027-03-10', { id: weekId }), 404);
  assertRefused(await tryToAsk('2027-03-10', '2027-03-10', { replacesId: hers.id }), 404);
});

test('the list is paged with the latest first, and can be narrowed', async () => {
  const { admin, ben, ask, book, reportSick } = await createBakery(server);
  await book('2027-01-04');
  await ask('2027-01-05');
  await reportSick('2027-01-11', { expectedEndDate: '2027-01-12' });
  await book('2027-02-01');
  await admin.post(`/requests/${(await ask('2027-03-01')).id}/reject`, { comment: 'Busy week' });
  const datesIn = async query =>
    (await ben.get('/requests', query)).items.map(({ startDate }) => startDate.slice(5));

  const { nextCursor: cursor } = await ben.get('/requests', { limit: 3 });
  assert.deepEqual(await datesIn({ limit: 3 }), ['03-01', '02-01', '01-11']);
  assert.deepEqual(await datesIn({ limit: 3, cursor }), ['01-05', '01-04']);
  assert.deepEqual(await datesIn({ status: 'pending,rejected' }), ['03-01', '01-05']);
  assert.deepEqual(await datesIn({ from: '2027-01-12', to: '2027-02-01' }), ['02-01', '01-11']);
  assert.deepEqual(await datesIn({ current: true }), ['01-05', '01-11', '02-01']);
  assertRefused(await ben.try.get('/requests', { status: 'lost' }), 422);
});

test('a colleague’s app hears of a request only once it is in the calendar', async () => {
  const { admin, join, ask } = await createBakery(server);
  const cleo = await openLiveSocket(server, await join('Cleo Crust'));
  await admin.post(`/requests/${(await ask('2027-03-10')).id}/approve`);
  await cleo.hears('calendar');
  assert.ok(!cleo.kinds().includes('requests'));
  cleo.close();
});
