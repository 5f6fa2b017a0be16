import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, isoWeekOf } from '@awaybook/rules/dates';
import { stageWithEveryKindOfCaller } from '../../routes/cast.js';
import { examples } from '../../routes/examples.js';
import { serverForThisFile } from '../../support/api.js';
import { logHours } from '../../support/hours.js';
import { openLiveSocket } from '../../support/liveSocket.js';

const server = serverForThisFile();

const REASON = 'Marked-reason-7731';

/** The owner is off sick over booked leave, with a waiting week that shows the sick days. */
async function fallSick({ admin, owner, colleague, types, today }) {
  const soon = { startDate: today, endDate: addDays(today, 4) };
  await admin.post('/requests', {
    memberId: owner.id,
    leaveTypeId: types.annual,
    startDate: soon.endDate,
    endDate: soon.endDate,
  });
  const sickness = await owner.post('/requests', {
    leaveTypeId: types.sick,
    startDate: addDays(today, -1),
    expectedEndDate: soon.endDate,
    reason: REASON,
  });
  await logHours(owner, addDays(today, -3));
  await owner.post(`/weeks/${isoWeekOf(today)}/submit`);
  await colleague.post('/requests', { leaveTypeId: types.annual, ...soon });
  return { sickness, soon };
}

/** Every read, as its example has it and aimed at the sick record and at its type. */
async function* readsBy(person, stage, { sickness, soon }) {
  // The list of types names sickness for everybody, and says nothing of anybody.
  const reads = examples.filter(
    ({ route, name }) => route.method === 'GET' && name !== 'GET /leave-types',
  );
  for (const { name, fields, prepare, send } of reads) {
    const call = await prepare(stage);
    const aimed = [call, { ...call, id: sickness.id, data: { ...call.data, id: sickness.id } }];
    if (fields.includes('leaveTypeId')) {
      const filtered = await send(person, {
        data: { ...call.data, leaveTypeId: stage.types.sick },
      });
      assert.deepEqual(filtered.body.items, [], name);
    }
    for (const each of aimed) yield [name, (await send(person, each)).body];
    await stage.tidy();
  }
  yield [
    'a preview',
    await person.post('/requests/preview', { leaveTypeId: stage.types.annual, ...soon }),
  ];
}

test('no route, socket message or e-mail gives away a colleague’s sickness or its reason', async () => {
  const stage = await stageWithEveryKindOfCaller(server);
  const others = [stage.colleague, stage.otherApprover, stage.deputy];
  const sockets = await Promise.all(others.map(person => openLiveSocket(server, person)));
  const illness = await fallSick(stage);
  await Promise.all(sockets.map(socket => socket.hears('calendar')));

  const trace = new RegExp(
    `${REASON}|${illness.sickness.id}|${stage.types.sick}|sick|#D92D20`,
    'i',
  );
  for (const person of others) {
    for await (const [name, body] of readsBy(person, stage, illness)) {
      const text = JSON.stringify(body);
      // A report has a column for sick days, but no row for someone who is not the reader's.
      assert.doesNotMatch(
        text,
        name.includes('/reports') ? /Owner/ : trace,
        `${name} for ${person.name}`,
      );
    }
  }
  for (const person of [...others, stage.approver, stage.admin]) {
    const mail = JSON.stringify(await server.mailTo(person.email));
    assert.doesNotMatch(mail, new RegExp(`${REASON}|sick`, 'i'));
  }
  assert.doesNotMatch(JSON.stringify(sockets.map(socket => socket.messages)), trace);

  const { items } = await stage.colleague.get('/calendar', { from: stage.today, to: stage.today });
  assert.deepEqual(
    items.map(item => item.label),
    ['Absent'],
  );
  assert.equal((await stage.approver.get(`/requests/${illness.sickness.id}`)).reason, REASON);
});
