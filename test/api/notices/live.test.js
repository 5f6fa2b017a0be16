import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import WebSocket from 'ws';
import { serverForThisFile } from '../../support/api.js';
import { logHours } from '../../support/hours.js';
import { openLiveSocket } from '../../support/liveSocket.js';
import { createOrganization } from '../../support/people.js';

const server = serverForThisFile();

const announceToAll = admin => admin.post('/teams', { name: 'Ovens' });

test('a change reaches those concerned, as kinds and nothing else', async () => {
  const { admin, types, join } = await createOrganization(server, { allowance: 20 });
  const [ben, cleo] = await Promise.all([join('Ben'), join('Cleo')]);
  const [toAdmin, toBen, toCleo] = await Promise.all(
    [admin, ben, cleo].map(person => openLiveSocket(server, person)),
  );

  await logHours(ben, '2027-01-14');
  await ben.post('/requests', {
    leaveTypeId: types.annual,
    startDate: '2027-03-01',
    endDate: '2027-03-02',
  });
  await Promise.all([toAdmin.hears('approvals'), toBen.hears('weeks'), toBen.hears('balances')]);
  assert.deepEqual([...new Set(toAdmin.messages.flatMap(Object.keys))], ['kinds']);

  await announceToAll(admin);
  await toCleo.hears('teams');
  assert.equal(toCleo.messages.length, 1);
});

test('a socket closes when its sign-in is revoked', async () => {
  const { admin } = await createOrganization(server);
  const socket = await openLiveSocket(server, admin);
  await admin.post('/auth/sign-out');
  assert.equal(await socket.closeCode, 4401);
  await assert.rejects(openLiveSocket(server, admin), /401/);
});

test('someone deactivated hears no more of the organization', async () => {
  const { admin, join } = await createOrganization(server);
  const ben = await join('Ben');
  const socket = await openLiveSocket(server, ben);
  await admin.patch(`/members/${ben.id}`, { active: false });
  await socket.hears('me');

  await admin.post('/leave-types', { name: 'Training', color: '#088AB2', kind: 'leave' });
  await ben.post('/auth/sign-out');
  await socket.closeCode;
  assert.ok(!socket.kinds().includes('leaveTypes'));
});

test('another site cannot open a socket with the cookie', async () => {
  const { admin } = await createOrganization(server);
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/api/live`, {
    headers: { cookie: `awaybook_session=${admin.token}`, origin: 'https://elsewhere.example' },
  });
  await assert.rejects(once(socket, 'open'), /403/);
});
