import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { createOrganization } from '../../support/people.js';
import { waitFor } from '../../support/waitFor.js';

const mailServer = new EventEmitter();
const ready = once(mailServer, 'ready');
const recipients = [];
const server = serverForThisFile({
  mailer: { sendMail: ({ to }) => ready.then(() => recipients.push(to)) },
});

test('a reset link overtakes the invitations that are waiting to go out', async () => {
  const { admin } = await createOrganization(server);
  for (let count = 0; count < 20; count++) {
    await admin.post('/invites', { email: `baker${count}@example.com` });
  }
  await server.anonymous.post('/auth/forgot-password', { email: admin.email });
  mailServer.emit('ready');
  await waitFor(() => recipients.length === 21);
  assert.ok(recipients.indexOf(admin.email) < 10, recipients.join());
});
