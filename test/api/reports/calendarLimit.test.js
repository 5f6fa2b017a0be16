import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { csv } from '../../support/spreadsheets.js';
import { createTeam } from '../../support/team.js';

const server = serverForThisFile();

const DAY = '2027-03-01';

// More than are read to spare, and fewer.
for (const sick of [0, 1, 40]) {
  test(`a limit gives the first people by name, and no sign of ${sick} with open sickness`, async () => {
    const { admin, ben, cleo, omar, types, ask } = await createTeam(server);
    for (const { id } of [ben, cleo]) await ask(admin, DAY, DAY, { memberId: id });
    for (let n = 0; n < sick; n++) {
      const { id: memberId } = await admin.post('/members', { name: `Bo ${n}` });
      await admin.post('/requests', { memberId, leaveTypeId: types.sick, startDate: '2027-01-15' });
    }

    const answers = [];
    for (const limit of [1, 2, 3]) {
      const { items, more } = await omar.get('/calendar', { from: DAY, to: DAY, limit });
      answers.push([items.map(item => item.name), more]);
    }
    assert.deepEqual(answers, [
      [['Ben Bun'], true],
      [['Ben Bun', 'Cleo Crust'], false],
      [['Ben Bun', 'Cleo Crust'], false],
    ]);
  });
}

test('with hundreds away, a limit still gives the start of the whole list', async () => {
  const { admin, omar, ask } = await createTeam(server);
  await admin.post(
    '/members/import',
    csv('Name', ...Array.from({ length: 320 }, (_, n) => `Bo ${n}`)),
  );
  for (let cursor; cursor !== null; ) {
    const { items, nextCursor } = await admin.get('/members', { search: 'Bo', cursor });
    await Promise.all(items.slice(1).map(({ id }) => ask(admin, DAY, DAY, { memberId: id })));
    cursor = nextCursor;
  }

  const whole = await omar.get('/calendar', { from: DAY, to: DAY });
  const { items, more } = await omar.get('/calendar', { from: DAY, to: DAY, limit: 30 });
  assert.equal(whole.items.length, 313);
  assert.deepEqual([items, more], [whole.items.slice(0, 30), true]);
});
