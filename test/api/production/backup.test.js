import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { createScratchDatabase } from '../../../dev/database.js';
import { SAMPLE_PASSWORD, SAMPLE_PEOPLE } from '../../../dev/sample/people.js';
import { seedSample } from '../../../dev/sample/seed.js';
import { serverForThisFile } from '../../support/api.js';
import { startTestServer } from '../../support/server.js';
import { signInAgain } from '../../support/signIn.js';

const server = serverForThisFile();

async function everyonesBalances(bakeryServer) {
  const login = { email: SAMPLE_PEOPLE.maya.email, password: SAMPLE_PASSWORD };
  const admin = await signInAgain(bakeryServer, login);
  const { items } = await admin.get('/members');
  return Promise.all(items.map(({ id }) => admin.get('/balances', { memberId: id })));
}

test('the sample bakery, backed up and restored as documented, has the same balances', async () => {
  await seedSample(server.url, server.clock);
  const original = await everyonesBalances(server);
  assert.ok(original.some(({ items }) => items[0].used > 0 && items[1].remaining > 0));

  const database = await createScratchDatabase('test');
  const input = execFileSync('pg_dump', ['--format=custom', server.database.url]);
  execFileSync('pg_restore', ['--no-owner', '--single-transaction', '--dbname', database.url], {
    input,
  });
  const restored = await startTestServer({ beside: { database } });
  const balances = await everyonesBalances(restored);
  await restored.stop();
  await database.drop();
  assert.deepEqual(balances, original);
});
