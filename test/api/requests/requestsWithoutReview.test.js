import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { assertRefused } from '../../support/assertions.js';
import { createBakery } from '../../support/bakery.js';
import { textsInInbox } from '../../support/inbox.js';

const server = serverForThisFile();

test('leave recorded on someone’s behalf is approved under the recorder’s name', async () => {
  const { admin, ben, leave, read } = await createBakery(server, { allowance: 2 });
  const forBen = (...dates) => ({ ...leave(...dates), memberId: ben.id });
  assert.equal(
    (await admin.post('/requests/preview', forBen('2027-03-10'))).skipsReview,
    'onBehalf',
  );

  const { status, reviewerId, history } = await read(
    await admin.post('/requests', forBen('2027-03-10')),
  );
  assert.deepEqual([status, reviewerId], ['approved', admin.id]);
  assert.deepEqual([history[0].action, history[0].actorName], ['recorded', 'Ada Baker']);
  assert.deepEqual(await textsInInbox(ben), ['Ada Baker recorded you as absent Wed 10 Mar']);

  assertRefused(await admin.try.post('/requests', forBen('2027-03-10')), 422, /overlaps/);
  assertRefused(
    await admin.try.post('/requests', forBen('2027-03-11', '2027-03-12')),
    422,
    /balance/,
  );
  assertRefused(
    await ben.try.post('/requests', { ...leave('2027-03-11'), memberId: admin.id }),
    403,
  );
});

test('a change or a cancellation on someone’s behalf takes effect at once', async () => {
  const { admin, ben, leave, book, read, daysLeft } = await createBakery(server, { allowance: 2 });
  const old = await book('2027-03-10', '2027-03-11');
  const fields = { memberId: ben.id, replacesId: old.id };
  const moved = await admin.post('/requests', leave('2027-04-14', '2027-04-15', fields));
  assert.deepEqual([moved.status, (await read(old)).status], ['approved', 'cancelled']);

  assert.equal((await admin.post(`/requests/${moved.id}/cancel`)).status, 'cancelled');
  assert.equal(await daysLeft(), 2);
});

test('with no other approver, leave, give-backs and cancellations take effect at once', async () => {
  const { admin, leave, sickness, daysLeft } = await createBakery(server);
  const week = leave('2027-08-02', '2027-08-06');
  const preview = await admin.post('/requests/preview', week);
  assert.deepEqual([preview.skipsReview, preview.reviewers], ['noReviewer', []]);

  const booked = await admin.post('/requests', week);
  assert.deepEqual(
    [booked.status, booked.reviewerId, await daysLeft(admin)],
    ['approved', null, 15],
  );
  const sick = await admin.post('/requests', sickness('2027-08-03', { endDate: '2027-08-04' }));
  assert.deepEqual([sick.giveBack, await daysLeft(admin)], [null, 17]);
  assert.equal((await admin.post(`/requests/${booked.id}/cancel`)).status, 'cancelled');
});

test('with no other approver, open sickness takes over later leave as it reaches it', async () => {
  const { admin, leave, sickness, daysLeft } = await createBakery(server);
  await admin.post('/requests', leave('2027-01-18', '2027-01-22'));
  await admin.post('/requests', sickness('2027-01-15'));
  await server.travelTo('2027-01-19');
  await server.doChores();
  assert.equal(await daysLeft(admin), 17);
});

test('what waits when the last other approver goes takes effect', async () => {
  const { admin, join, leave } = await createBakery(server);
  const lena = await join('Lena Lead', { role: 'approver' });
  const { id, status } = await admin.post('/requests', leave('2027-03-10'));
  assert.equal(status, 'pending');

  await admin.patch(`/members/${lena.id}`, { role: 'employee' });
  const settled = await admin.get(`/requests/${id}`);
  assert.deepEqual([settled.status, settled.reviewerId], ['approved', null]);
});
