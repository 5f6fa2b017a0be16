import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { queueOf } from '../../support/queue.js';
import { csv } from '../../support/spreadsheets.js';
import { createTeam } from '../../support/team.js';

const server = serverForThisFile();

const whoIsOut = item => item.overlaps.map(({ name, days }) => `${name} ${days}`);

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
