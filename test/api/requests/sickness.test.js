import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { assertRefused } from '../../support/assertions.js';
import { createBakery } from '../../support/bakery.js';

const server = serverForThisFile();

test('a sick report needs no approval, and the approver’s e-mail says only “absent”', async () => {
  const { admin, reportSick } = await createBakery(server);
  const { status, endDate, days } = await reportSick('2027-01-15', { reason: 'Migraine' });
  assert.deepEqual([status, endDate, days], ['approved', null, 1]);

  const mail = (await server.mailTo(admin.email)).at(-1);
  assert.equal(mail.subject, 'Ben Miller is absent from Fri 15 Jan');
  assert.doesNotMatch(mail.text, /sick|migraine/i);
});

test('it is refused for no balance, day off or leave, only for other sickness', async () => {
  const { admin, ben, types, sickness, reportSick, book } = await createBakery(server);
  await admin.patch(`/leave-types/${types.sick}`, { deductsBalance: true });
  await book('2027-01-11');
  assert.equal((await reportSick('2027-01-09', { endDate: '2027-01-10' })).days, 0);
  assert.equal(
    (await reportSick('2027-01-11', { endDate: '2027-01-12', endHalf: true })).days,
    1.5,
  );
  assert.equal(
    (await reportSick('2027-01-12', { endDate: '2027-01-12', startHalf: true })).days,
    0.5,
  );
  assertRefused(await ben.try.post('/requests', sickness('2027-01-12')), 422, /Tue 12 Jan/);
});

test('open sickness grows each day, and blocks leave only as far as it has come', async () => {
  const { ben, reportSick, ask, tryToAsk } = await createBakery(server);
  await reportSick('2027-01-14', { startHalf: true });
  assertRefused(await tryToAsk('2027-01-15'), 422, /sickness/);
  await ask('2027-01-20');

  await server.travelTo('2027-01-19');
  assert.equal((await ben.get('/requests')).items[1].days, 3.5);
});

test('Still sick moves the expected end, and Mark recovered sets the real one', async () => {
  const { ben, reportSick, read } = await createBakery(server);
  const { id } = await reportSick('2027-01-11', { expectedEndDate: '2027-01-12' });
  const daysAfter = async (step, body) => (await ben.post(`/requests/${id}/${step}`, body)).days;
  assert.equal((await read({ id })).days, 2);
  assert.equal(await daysAfter('extend', { expectedEndDate: '2027-01-19' }), 7);
  assert.equal(await daysAfter('extend', { expectedEndDate: null }), 5);
  assert.equal(await daysAfter('recover', { endDate: '2027-01-14', endHalf: true }), 3.5);
  assert.equal(await daysAfter('recover', { endDate: '2027-01-13' }), 3);
  assert.equal(await daysAfter('recover', { endDate: '2027-01-13' }), 3);

  assert.deepEqual(
    (await read({ id })).history.map(line => line.action),
    ['reported', 'extended', 'extended', 'recovered', 'recovered'],
  );
  assertRefused(await ben.try.post(`/requests/${id}/extend`, { expectedEndDate: null }), 409);
});

test('a last sick day cannot lie before the first, run into other sickness, or end leave', async () => {
  const { ben, reportSick, book } = await createBakery(server);
  const first = await reportSick('2027-01-05', { expectedEndDate: '2027-01-06' });
  await reportSick('2027-01-11', { endDate: '2027-01-11' });
  const tryToEnd = ({ id }, endDate) => ben.try.post(`/requests/${id}/recover`, { endDate });
  assertRefused(await tryToEnd(first, '2027-01-04'), 422, /on or after/);
  assertRefused(await tryToEnd(first, '2027-01-12'), 422, /Mon 11 Jan/);
  assertRefused(
    await tryToEnd(await book('2027-02-01', '2027-02-05'), '2027-02-02'),
    422,
    /sick report/,
  );
});

test('a report made by mistake is taken back through a cancellation, and stops growing', async () => {
  const { admin, ben, reportSick, read, ask } = await createBakery(server);
  const { id } = await reportSick('2027-01-15');
  assert.equal((await ben.post(`/requests/${id}/cancel`)).status, 'cancel_requested');
  assert.equal((await admin.post(`/requests/${id}/approve`)).status, 'cancelled');
  assertRefused(await ben.try.post(`/requests/${id}/recover`, { endDate: '2027-01-15' }), 409);

  await server.travelTo('2027-01-20');
  assert.equal((await read({ id })).days, 1);
  await ask('2027-01-15');
});

test('open sickness of someone with no login is put to their approver until it ends', async () => {
  const { admin, join, sickness, reportSick } = await createBakery(server);
  const lead = await join('Lena Roth', { role: 'approver' });
  const otto = await admin.post('/members', { name: 'Otto Weber', approverId: lead.id });
  const { id } = await admin.post('/requests', sickness('2027-01-14', { memberId: otto.id }));
  await reportSick('2027-01-15');
  const namesFor = async person =>
    (await person.get('/requests/unattended-sickness')).items.map(item => item.memberName);

  assert.deepEqual([await namesFor(lead), await namesFor(admin)], [['Otto Weber'], []]);
  await lead.post(`/requests/${id}/recover`, { endDate: '2027-01-14' });
  assert.deepEqual(await namesFor(lead), []);
});
