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

/** Adds people whose names sort between Ben's and Cleo's, and books the day for all but one. */
async function bookCrowd({ admin, ask }, size, leaveTypeId) {
  const names = Array.from({ length: size }, (_, n) => `Bo ${n}`);
  await admin.post('/members/import', csv('Name', ...names));
  for (let cursor; cursor !== null; ) {
    const { items, nextCursor } = await admin.get('/members', { search: 'Bo', cursor });
    const booked = items.filter(({ name }) => name !== 'Bo 1');
    await Promise.all(booked.map(({ id }) => ask(admin, DAY, DAY, { memberId: id, leaveTypeId })));
    cursor = nextCursor;
  }
}

test('with hundreds away, a limit still gives the start of the whole list', async () => {
  const bakery = await createTeam(server);
  const { omar, types } = bakery;
  await bookCrowd(bakery, 220, types.annual);

  const whole = await omar.get('/calendar', { from: DAY, to: DAY });
  const { items, more } = await omar.get('/calendar', { from: DAY, to: DAY, limit: 30 });
  assert.equal(whole.items.length, 219);
  assert.deepEqual([items, more], [whole.items.slice(0, 30), true]);
});

for (const size of [5, 220]) {
  test(`among ${size} who work at home, a limit takes the absent first`, async () => {
    const bakery = await createTeam(server);
    const { admin, cleo, omar, types, ask } = bakery;
    await bookCrowd(bakery, size, types.home);
    await ask(admin, DAY, DAY, { memberId: cleo.id, leaveTypeId: types.home });
    await ask(admin, DAY, DAY, { memberId: cleo.id, endHalf: true });

    const { items, more } = await omar.get('/calendar', { from: DAY, to: DAY, limit: 2 });
    assert.deepEqual(
      [items.map(({ name, label }) => `${name}: ${label}`), more],
      [['Bo 0: Work from home', 'Cleo Crust: Annual leave', 'Cleo Crust: Work from home'], true],
    );
  });
}

test('a private home day takes its turn like any other absence', async () => {
  const bakery = await createTeam(server);
  const { admin, ben, omar, types, ask } = bakery;
  await admin.patch(`/leave-types/${types.home}`, { private: true });
  await ask(admin, DAY, DAY, { memberId: ben.id, leaveTypeId: types.home });
  await bookCrowd(bakery, 30, types.annual);

  const { items } = await omar.get('/calendar', { from: DAY, to: DAY, limit: 1 });
  assert.deepEqual(
    items.map(({ name, label }) => `${name}: ${label}`),
    ['Ben Bun: Absent'],
  );
});
