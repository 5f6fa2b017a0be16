import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { assertHas, assertRefused } from '../../support/assertions.js';
import { createBakery } from '../../support/bakery.js';
import { balanceFor } from '../../support/balances.js';
import { textsInInbox } from '../../support/inbox.js';
import { csv, problemsIn } from '../../support/spreadsheets.js';

const server = serverForThisFile();

async function importingBakery() {
  const bakery = await createBakery(server);
  const { admin } = bakery;
  const members = async () => (await admin.get('/members')).items;
  return {
    ...bakery,
    members,
    member: async name => (await members()).find(each => each.name === name),
    preview: (...lines) => admin.post('/members/import?dryRun=true', csv(...lines)),
    bringIn: (...lines) => admin.post('/members/import', csv(...lines)),
  };
}

const STAFF = [
  'Name,E-mail,Team,Role,Approver,Start date',
  'Cy Rye,cy@example.com,Ovens,Employee,"Spelt, Di",2024-03-18',
  'Di Spelt,di@example.com,OVENS,,,',
  'Ed Oat,,Shop,,di@example.com,',
];

test('a preview saves nothing, and the import then adds members and teams but invites nobody', async () => {
  const { admin, preview, bringIn, members, member } = await importingBakery();
  assertHas(await preview(...STAFF), { newTeams: ['Ovens', 'Shop'] });
  assert.equal((await members()).length, 2);

  await bringIn(...STAFF);
  const di = await member('Di Spelt');
  assertHas(di, { role: 'approver', team: 'Ovens' });
  assertHas(await member('Cy Rye'), {
    teamId: di.teamId,
    approverId: di.id,
    startDate: '2024-03-18',
  });
  assertHas(await member('Ed Oat'), { email: null, team: 'Shop', approverId: di.id });
  assertHas(await admin.get('/invites'), { total: 0, uninvited: 2 });
});

test('a second run updates by e-mail, duplicates nobody and leaves empty cells alone', async () => {
  const { bringIn, members, member } = await importingBakery();
  await bringIn(...STAFF);
  assertHas((await bringIn(...STAFF)).counts, { added: 0, updated: 0, unchanged: 3 });

  await bringIn(
    'Name,E-mail,Team,Start date',
    'Cy Barley,CY@example.com,Shop,',
    'Ed Oat,ed@example.com,,',
  );
  assert.equal((await members()).length, 5);
  assertHas(await member('Cy Barley'), { team: 'Shop', startDate: '2024-03-18' });
  assertHas(await member('Ed Oat'), { team: 'Shop', email: 'ed@example.com' });
});

test('each problem is named at its row, and one is enough to save nothing', async () => {
  const { admin, members } = await importingBakery();
  const answer = await admin.try.post(
    '/members/import',
    csv(
      ...STAFF,
      ',nameless@example.com',
      'Fay,cy@example.com',
      'Gil,gil@,,Baker,Nobody,30 February 2020',
      'Hal,hal@example.com,,Approver,Hal',
      'Ida,ida@example.com,,,Cy Rye',
      'Jo, Junior,jo@example.com,Shop,,,,2020-01-01',
    ),
  );
  assertRefused(answer, 422, /Nothing was saved, because 6 rows have a problem/);
  const problems = problemsIn(answer.body);
  assert.match(problems[5], /Enter their name/);
  assert.match(problems[6], /Row 2 has this e-mail address too/);
  assert.match(
    problems[7],
    /e-mail address.*“Baker” is not a role.*not a date.*“Nobody” is neither/,
  );
  assert.match(problems[8], /their own approver/);
  assert.match(problems[9], /Cy Rye is not an approver/);
  assert.match(problems[10], /more cells than there are headings/);
  assert.equal((await members()).length, 2);
  assert.deepEqual((await admin.get('/teams')).items, []);
});

test('namesakes need e-mail addresses, as rows and as approvers', async () => {
  const { preview } = await importingBakery();
  const problems = problemsIn(
    await preview(
      'Name,E-mail,Manager',
      'Al Day',
      'Al Day',
      'Bo Li,a@example.com',
      'Bo Li,b@example.com',
      'Cy,,Bo Li',
    ),
  );
  assert.deepEqual(Object.keys(problems), ['2', '3', '6']);
  for (const message of Object.values(problems)) assert.match(message, /More than one person/);
});

test('a file cannot demote the last admin who can sign in, nor bring back someone who left', async () => {
  const { admin, ben, preview, bringIn, member } = await importingBakery();
  const handOver = await preview(
    'Name,E-mail,Role',
    `Ada,${admin.email},Employee`,
    'Zed,zed@example.com,Admin',
  );
  assert.match(problemsIn(handOver)[2], /needs an admin/);

  await admin.patch(`/members/${ben.id}`, { endDate: '2027-01-08' });
  await bringIn('Name,E-mail,Team', `Ben Miller,${ben.email},Shop`);
  assertHas(await member('Ben Miller'), { team: 'Shop', endDate: '2027-01-08', current: false });
});

test('a new start date recounts booked leave, and the preview says so first', async () => {
  const { ben, book, read, preview, bringIn } = await importingBakery();
  const leave = await book('2027-02-08', '2027-02-12');
  const lines = ['Name,E-mail,Start date', `Ben Miller,${ben.email},2027-02-10`];
  assertHas((await preview(...lines)).recounted[0], { daysBefore: 5, days: 3 });
  await bringIn(...lines);
  assert.equal((await read(leave)).days, 3);
});

test('“Annual leave left” makes today’s balance that figure, once', async () => {
  const { ben, types, book, bringIn, daysLeft } = await importingBakery();
  await book('2027-02-08', '2027-02-09');
  const lines = ['Name;E-mail;Annual leave;Annual leave left', `Ben Miller;${ben.email};28;12,5`];
  await bringIn(...lines);
  assertHas(await balanceFor(ben, types.annual), {
    allowance: 28,
    used: 2,
    adjusted: -13.5,
    remaining: 12.5,
  });
  assert.equal((await textsInInbox(ben)).at(-1), 'Ada Baker changed one of your balances');

  await book('2027-03-01');
  assert.match((await bringIn(...lines)).rows[0].notes[0], /not applied again/);
  assert.equal(await daysLeft(), 11.5);
});

test('a figure that needed no adjustment is not applied again either', async () => {
  const { admin, ben, types, book, bringIn, daysLeft } = await importingBakery();
  const lines = ['Name,E-mail,Annual leave,Annual leave left', `Ben Miller,${ben.email},20,20`];
  await bringIn(...lines);
  await book('2027-03-01');
  await bringIn(...lines);
  await admin.patch(`/leave-types/${types.annual}`, { yearlyAllowanceDays: 22 });
  assert.equal(await daysLeft(), 21);
});

test('a joiner’s opening allows for pro-rata, and the time bank takes opening hours', async () => {
  const { admin, types, bringIn, member } = await importingBakery();
  await admin.patch('/organization', { timeBankFrom: '2027-01-04' });
  await bringIn(
    'Name,Start date,Holiday remaining (days),Time bank',
    'Cy Rye,1 July 2027,8 days,-3.5 h',
  );
  const query = { memberId: (await member('Cy Rye')).id };
  assertHas(await balanceFor(admin, types.annual, query), { allowance: 10, remaining: 8 });
  assertHas(await admin.get('/time-bank', query), { hours: -3.5 });
});

test('the template is read back whole, and changes nothing', async () => {
  const { admin, preview } = await importingBakery();
  const { columns, counts } = await preview(await admin.get('/members/import/template'));
  assert.deepEqual(
    columns.filter(({ ignored }) => !ignored).map(({ heading }) => heading),
    [...STAFF[0].split(','), 'Holiday calendar', 'Annual leave', 'Annual leave left'],
  );
  assertHas(counts, { added: 0, unchanged: 1 });
});
