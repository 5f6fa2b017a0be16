import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { logHours } from '../../support/hours.js';
import { inboxOf, textsInInbox } from '../../support/inbox.js';
import { openLiveSocket } from '../../support/liveSocket.js';
import { createTeam, nameDeputy } from '../../support/team.js';

const server = serverForThisFile();

const linksIn = async person => (await inboxOf(person)).map(({ kind, path }) => `${kind} ${path}`);

test('each step of a request tells the other side, with a link to it', async () => {
  const { admin, lena, ben, ask } = await createTeam(server);
  const { id } = await ask(ben, '2027-03-01');
  await lena.post(`/requests/${id}/approve`);
  await ben.post(`/requests/${id}/cancel`);
  await lena.post(`/requests/${id}/reject`, { comment: 'Cover is booked' });

  assert.deepEqual(await linksIn(lena), Array(2).fill(`waiting /approvals?item=${id}`));
  assert.deepEqual(await linksIn(ben), [`approved /requests/${id}`, `rejected /requests/${id}`]);
  assert.equal((await inboxOf(ben))[1].detail, 'Cover is booked');
  assert.ok(!(await linksIn(admin)).some(link => link.includes(id)));
});

test('a request taken back tells its reviewer that it no longer waits', async () => {
  const { lena, ben, ask } = await createTeam(server);
  await ben.post(`/requests/${(await ask(ben, '2027-03-01')).id}/cancel`);
  assert.match((await textsInInbox(lena)).at(-1), /no longer needs a decision/);
});

test('each step of a week tells the other side, a deputy too', async () => {
  const { lena, omar, ben } = await createTeam(server);
  await nameDeputy(lena, omar);
  const review = step =>
    lena.post(`/weeks/2027-W01/${step}`, { memberId: ben.id, comment: 'Seen' });
  const { id } = await ben.post('/weeks/2027-W01/submit');
  await review('reject');
  await ben.post('/weeks/2027-W01/submit');
  await review('approve');
  await review('reopen');

  const waiting = Array(2).fill(`waiting /approvals?item=${id}`);
  assert.deepEqual(await linksIn(lena), waiting);
  assert.deepEqual(await linksIn(omar), ['deputy /deputies', ...waiting]);
  assert.deepEqual(
    await linksIn(ben),
    ['rejected', 'approved', 'reopened'].map(kind => `${kind} /timesheet?week=2027-W01`),
  );
});

test('sickness is mailed to the approver as an absence, and is no business of a deputy’s', async () => {
  const { lena, omar, ben, types, ask } = await createTeam(server);
  await nameDeputy(lena, omar);
  const sickness = { leaveTypeId: types.sick, reason: 'Migraine' };
  const { id } = await ask(ben, '2027-01-15', '2027-01-15', sickness);

  const mail = (await server.mailTo(lena.email)).find(({ subject }) => /Ben Bun/.test(subject));
  assert.match(mail.subject, /^Ben Bun is absent/);
  assert.ok(mail.text.includes(`${server.url}/requests/${id}`));
  assert.doesNotMatch(mail.text, /sick|migraine/i);
  assert.deepEqual(await linksIn(omar), ['deputy /deputies']);
});

test('of the only admin, approvers hear what waits for them, and nothing of sickness', async () => {
  const { admin, lena, types, ask } = await createTeam(server);
  await ask(admin, '2027-01-15', '2027-01-15', { leaveTypeId: types.sick });
  const { id } = await ask(admin, '2027-06-14', '2027-06-18');
  assert.deepEqual(
    (await inboxOf(lena)).map(({ detail, path }) => [detail, path]),
    [[null, `/approvals?item=${id}`]],
  );
});

test('people hear of what is recorded on their behalf, and of recounts', async () => {
  const { admin, lena, ben, ask } = await createTeam(server);
  const { id } = await ask(lena, '2027-06-14', '2027-06-18', { memberId: ben.id });
  await logHours(lena, '2027-01-14', { memberId: ben.id });
  await admin.post('/holidays', { date: '2027-06-14', name: 'Bread Day' });

  assert.deepEqual(await linksIn(ben), [
    `onBehalf /requests/${id}`,
    'onBehalf /timesheet?week=2027-W02',
    `recounted /requests/${id}`,
  ]);
  assert.deepEqual(await linksIn(lena), []);
});

test('with e-mails turned off, notices still reach the inbox and the open app', async () => {
  const { lena, ben, ask } = await createTeam(server);
  await lena.patch('/account', { emailNotices: false });
  const mailBefore = await server.mailTo(lena.email);
  const socket = await openLiveSocket(server, lena);
  await ask(ben, '2027-03-01');

  await socket.hears('notices');
  socket.close();
  assert.deepEqual(await lena.get('/notices/unread'), { count: 1 });
  assert.deepEqual(await server.mailTo(lena.email), mailBefore);
});

test('reading marks one’s own notices up to the one seen, and older ones are paged', async () => {
  const { lena, ben, ask } = await createTeam(server);
  for (const date of ['2027-03-01', '2027-03-02', '2027-03-03']) await ask(ben, date);
  const { items, nextCursor: cursor } = await lena.get('/notices', { limit: 2 });

  await ben.post('/notices/read', { throughId: items[0].id });
  assert.deepEqual(await lena.post('/notices/read', { throughId: items[1].id }), { count: 1 });
  const [oldest] = (await lena.get('/notices', { cursor })).items;
  assert.match(oldest.text, /Mon 1 Mar/);
  assert.equal(oldest.unread, false);
});

test('notices are kept for a year', async () => {
  const { lena, ben, ask } = await createTeam(server);
  await ask(lena, '2027-03-01', '2027-03-01', { memberId: ben.id });
  const counts = [];
  for (const date of ['2028-01-14', '2028-01-16']) {
    await server.travelTo(date);
    await server.doChores();
    counts.push((await inboxOf(ben)).length);
  }
  assert.deepEqual(counts, [1, 0]);
});
