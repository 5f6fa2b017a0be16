import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { assertRefused } from '../../support/assertions.js';
import { queueOf } from '../../support/queue.js';
import { csv } from '../../support/spreadsheets.js';
import { createTeam } from '../../support/team.js';

const server = serverForThisFile();

const whoIsOut = item => item.overlaps.map(({ name, days }) => `${name} ${days}`);

const addDrivers = (admin, length) =>
  admin.post('/members/import', csv('Name', ...Array.from({ length }, (_, n) => `Driver ${n}`)));

for (const size of [3, 250]) {
  test(`with ${size} more in a team and in none, each request meets only its own colleagues`, async () => {
    const { admin, team, lena, omar, ben, cleo, ask } = await createTeam(server);
    const rows = Array.from({ length: size }, (_, n) => [`Baker ${n},Ovens`, `Driver ${n},`]);
    await admin.post('/members/import', csv('Name,Team', ...rows.flat()));
    await admin.patch(`/teams/${team.id}`, { minPresent: size + 1 });
    await ask(admin, '2027-03-01', '2027-03-03', { memberId: cleo.id });
    await ask(admin, '2027-04-01', '2027-04-01', { memberId: cleo.id });
    await ask(admin, '2027-03-03', '2027-03-04', { memberId: lena.id });

    await ask(ben, '2027-03-02', '2027-03-05');
    await ask(ben, '2027-05-03');
    await ask(omar, '2027-03-01', '2027-03-03');
    const queue = await queueOf(admin, { scope: 'everyone' });
    assert.deepEqual(queue.map(whoIsOut), [['Cleo Crust 2'], [], ['Lena Lead 1']]);
    assert.deepEqual(
      queue.map(item => item.shortDates),
      [['2027-03-02', '2027-03-03'], [], []],
    );
  });
}

test('the calendar of one’s colleagues is the team’s, everyone’s, or in a crowd the approver’s', async () => {
  const { admin, join, omar, ben, cleo, ask } = await createTeam(server);
  const dora = await join('Dora Dough', { approverId: omar.id });
  for (const { id } of [cleo, dora, omar])
    await ask(admin, '2027-03-01', undefined, { memberId: id });
  const day = { from: '2027-03-01', to: '2027-03-01' };
  const seenBy = async person =>
    (await person.get('/calendar', { ...day, scope: 'colleagues' })).items.map(item => item.name);
  const everyone = ['Cleo Crust', 'Dora Dough', 'Omar Other'];
  assert.deepEqual([await seenBy(ben), await seenBy(dora)], [['Cleo Crust'], everyone]);

  await addDrivers(admin, 200);
  assert.deepEqual([await seenBy(dora), await seenBy(admin)], [['Dora Dough'], everyone]);
  assertRefused(await ben.try.get('/calendar', { ...day, teamId: omar.id }), 404);
});

test('people with no team are colleagues, but from 200 on only under the same approver', async () => {
  const { admin, join, lena, omar, ask } = await createTeam(server);
  const [dora, emil, finn] = await Promise.all([
    join('Dora Dough', { approverId: omar.id }),
    join('Emil Egg', { approverId: omar.id }),
    join('Finn Flour', { approverId: lena.id }),
  ]);
  for (const person of [dora, emil, finn]) await ask(person, '2027-03-01');
  const besideDora = async () => whoIsOut((await queueOf(omar))[0]);

  // Six have no team so far.
  await addDrivers(admin, 193);
  assert.deepEqual(await besideDora(), ['Emil Egg 1', 'Finn Flour 1']);
  const { id } = await admin.post('/members', { name: 'One More' });
  assert.deepEqual(await besideDora(), ['Emil Egg 1']);
  await admin.patch(`/members/${id}`, { active: false });
  assert.deepEqual(await besideDora(), ['Emil Egg 1', 'Finn Flour 1']);
});
