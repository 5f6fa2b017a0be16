import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { logHours } from '../../support/hours.js';
import { inboxOf } from '../../support/inbox.js';
import { startTestServer } from '../../support/server.js';
import { createTeam, nameDeputy } from '../../support/team.js';

const server = serverForThisFile();

const remindersOf = async person =>
  (await inboxOf(person)).filter(notice => notice.kind === 'reminder');

/** Runs the hourly chores at each Berlin time, and gives the person's reminders so far after each. */
async function countsAt(person, times) {
  const counts = [];
  for (const time of times) {
    await server.travelTo(`${time}:00+01:00`);
    await server.doChores();
    counts.push((await remindersOf(person)).length);
  }
  return counts;
}

test('a reviewer is reminded after two working days, once a day, in the daytime', async () => {
  const { lena, ben, cleo, ask } = await createTeam(server);
  await ask(ben, '2027-03-01');
  await cleo.post('/weeks/2027-W01/submit');

  const tuesday = ['2027-01-19T10:05', '2027-01-19T11:05', '2027-01-19T12:05'];
  assert.deepEqual(await countsAt(lena, tuesday), [0, 1, 1]);
  assert.deepEqual(await countsAt(lena, ['2027-01-20T03:05', '2027-01-20T08:05']), [1, 2]);
  assert.deepEqual(await countsAt(lena, ['2027-01-23T10:05']), [2]);
  const [{ text, path }] = await remindersOf(lena);
  assert.deepEqual([text, path], ['2 approvals are still waiting for you', '/approvals']);
});

test('while the approver is on leave, it is the deputy who is reminded', async () => {
  const { admin, lena, omar, ben, ask } = await createTeam(server);
  await ask(admin, '2027-01-18', '2027-01-22', { memberId: lena.id });
  await nameDeputy(lena, omar);
  await ask(ben, '2027-03-01');
  assert.deepEqual(await countsAt(omar, ['2027-01-20T08:05']), [1]);
  assert.deepEqual(await remindersOf(lena), []);
});

test('a week with entries that is not submitted gets a single reminder', async () => {
  const { omar, ben, cleo } = await createTeam(server);
  await Promise.all([logHours(ben, '2027-01-14'), logHours(cleo, '2027-01-14')]);
  await cleo.post('/weeks/2027-W02/submit');
  const { id, version } = await logHours(omar, '2027-01-14');
  await omar.delete(`/entries/${id}`, { version });

  const sundayOnwards = ['17', '18', '19', '25'].map(day => `2027-01-${day}T08:05`);
  assert.deepEqual(await countsAt(ben, sundayOnwards), [0, 1, 1, 1]);
  const [{ text, path }] = await remindersOf(ben);
  assert.equal(text, 'Your week of 11 – 17 Jan is not submitted yet');
  assert.equal(path, '/timesheet?week=2027-W02');
  assert.deepEqual([await remindersOf(cleo), await remindersOf(omar)], [[], []]);
});

test('someone whose week was just rejected has a day before they are reminded', async () => {
  const { lena, ben } = await createTeam(server);
  await logHours(ben, '2027-01-04');
  await ben.post('/weeks/2027-W01/submit');
  await lena.post('/weeks/2027-W01/reject', { memberId: ben.id, comment: 'Friday is missing' });
  assert.deepEqual(await countsAt(ben, ['2027-01-15T12:05', '2027-01-16T12:05']), [0, 1]);
});

test('two servers that do the chores at once mail each reminder once', async t => {
  const second = await startTestServer({ beside: server });
  t.after(second.stop);
  const { lena, ben, ask } = await createTeam(server);
  await Promise.all([ask(ben, '2027-03-01'), logHours(ben, '2027-01-14')]);

  await server.travelTo('2027-01-20');
  await Promise.all([server.doChores(), second.doChores()]);
  for (const person of [lena, ben]) {
    const mail = await server.mailTo(person.email);
    assert.equal(
      mail.filter(({ subject }) => /still waiting|not submitted/.test(subject)).length,
      1,
    );
  }
});
