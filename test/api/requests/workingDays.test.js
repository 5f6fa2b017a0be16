import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { assertRefused } from '../../support/assertions.js';
import { createBakery } from '../../support/bakery.js';
import { inboxOf } from '../../support/inbox.js';
import { fullDays } from '../../support/workDays.js';

const server = serverForThisFile();

test('a half day on a holiday takes nothing off: Easter from Friday midday costs 2 days', async () => {
  const { admin, ask } = await createBakery(server);
  await admin.post('/holidays', { date: '2027-03-26', name: 'Good Friday' });
  await admin.post('/holidays', { date: '2027-03-29', name: 'Easter Monday' });
  assert.equal((await ask('2027-03-26', '2027-03-31', { startHalf: true })).days, 2);
});

test('half of a Sunday is refused, as is the half of a day that is a holiday', async () => {
  const { admin, ask, tryToAsk } = await createBakery(server);
  await admin.post('/holidays', { date: '2027-12-24', name: 'Christmas Eve', part: 'afternoon' });
  assertRefused(
    await tryToAsk('2027-03-14', '2027-03-14', { endHalf: true }),
    422,
    /no working days/,
  );
  assertRefused(
    await tryToAsk('2027-12-24', '2027-12-24', { startHalf: true }),
    422,
    /no working days/,
  );
  assert.equal((await ask('2027-12-24')).days, 0.5);
});

test('a week with Wednesday afternoon off costs 4.5 days', async () => {
  const { admin, ben, ask } = await createBakery(server);
  const days = [...fullDays(1, 2, 4, 5), { weekday: 3, hours: 4, part: 'morning' }];
  await admin.post(`/members/${ben.id}/work-patterns`, { from: '2027-01-01', days });
  assert.equal((await ask('2027-09-06', '2027-09-10')).days, 4.5);
});

test('two weeks across a move to four days cost 9 days', async () => {
  const { admin, ben, ask } = await createBakery(server);
  await admin.post(`/members/${ben.id}/work-patterns`, {
    from: '2027-03-01',
    days: fullDays(1, 2, 3, 4),
  });
  assert.equal((await ask('2027-02-22', '2027-03-05')).days, 9);
});

test('a new holiday recounts the leave that it touches, and tells its owner why', async () => {
  const { admin, ben, book, read, daysLeft } = await createBakery(server);
  const [june, july] = [await book('2027-06-14', '2027-06-18'), await book('2027-07-01')];
  await admin.post('/holidays', { date: '2027-06-14', name: 'Founding day' });

  const { days, history } = await read(june);
  assert.deepEqual([days, await daysLeft(), (await read(july)).version], [4, 15, july.version]);
  assert.match(history.at(-1).comment, /^Now 4 days instead of 5 days, because a holiday/);
  assert.equal((await inboxOf(ben)).at(-1).detail, history.at(-1).comment);
});

test('a recount may leave the balance negative, and cancels nothing', async () => {
  const { admin, book, read, daysLeft } = await createBakery(server, { allowance: 5 });
  const week = await book('2027-06-14', '2027-06-20');
  await admin.patch('/organization', { workDays: [1, 2, 3, 4, 5, 6] });
  const { status, days } = await read(week);
  assert.deepEqual([status, days, await daysLeft()], ['approved', 6, -1]);
});

for (const step of ['ask', 'book']) {
  test(`a former holiday that two requests share is charged once (${step})`, async () => {
    const { admin, daysLeft, [step]: request } = await createBakery(server);
    const { id } = await admin.post('/holidays', { date: '2027-06-16', name: 'Town fair' });
    await request('2027-06-14', '2027-06-16');
    await request('2027-06-16', '2027-06-18');
    assert.equal(await daysLeft(), 16);
    await admin.delete(`/holidays/${id}`);
    assert.equal(await daysLeft(), 15);
  });
}

test('a home day is not leave, so it may be asked for on a day off', async () => {
  const { admin, ben, types, leave, ask } = await createBakery(server);
  const saturday = ['2027-03-13', '2027-03-13', { leaveTypeId: types.home }];
  assert.equal((await ben.post('/requests/preview', leave(...saturday))).days, 0);
  await ask(...saturday);
  assert.equal((await admin.get('/approvals')).items[0].request.days, 0);
});
