import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { assertHas, assertRefused } from '../../support/assertions.js';
import { createBakery } from '../../support/bakery.js';
import { balanceFor } from '../../support/balances.js';
import { createOrganization } from '../../support/people.js';

const server = serverForThisFile();

test('a new type is listed with its policy and gets a balance', async () => {
  const { admin, ben } = await createBakery(server);
  const training = {
    name: 'Training',
    color: '#1570EF',
    kind: 'leave',
    requiresApproval: false,
    deductsBalance: true,
    yearlyAllowanceDays: 6,
    accrual: 'monthly',
    carryOverMaxDays: 1.5,
    carryOverMonths: 2,
  };
  assertRefused(await ben.try.post('/leave-types', training), 403);
  const { id } = await admin.post('/leave-types', training);
  await admin.patch(`/leave-types/${id}`, { private: true });

  assertHas((await ben.get('/leave-types')).items.at(-1), {
    ...training,
    private: true,
    used: undefined,
  });
  assert.equal((await balanceFor(ben, id)).remaining, 6);
});

test('a sick type is always private and never waits for approval', async () => {
  const { admin, types } = await createOrganization(server);
  const changes = { private: false, requiresApproval: true };
  assertHas(await admin.patch(`/leave-types/${types.sick}`, changes), {
    private: true,
    requiresApproval: false,
  });
});

test('a name is used once, whatever its letter case', async () => {
  const { admin } = await createOrganization(server);
  const { body } = await admin.try.post('/leave-types', { name: ' annual  LEAVE' });
  assert.match(body.error.fields.name, /called Annual leave already/);
});

test('a used type keeps its kind, source and deduction, and is never deleted', async () => {
  const { admin, types, ask } = await createBakery(server);
  const path = `/leave-types/${types.annual}`;
  await ask('2027-02-08');

  for (const changes of [{ kind: 'wfh' }, { source: 'timeBank' }, { deductsBalance: false }]) {
    assertRefused(await admin.try.patch(path, changes), 422, /has been used/);
  }
  assertRefused(await admin.try.delete(path), 422, /Archive it instead/);
  assertHas(await admin.patch(path, { name: 'Holiday leave', kind: 'leave' }), {
    name: 'Holiday leave',
  });
});

test('an archived type takes no requests, and is listed only where it was used', async () => {
  const { admin, ben, types, book, ask, tryToAsk } = await createBakery(server);
  await book('2027-02-08');
  await admin.patch(`/leave-types/${types.annual}`, { archived: true });

  assertRefused(await tryToAsk('2027-02-09'), 422);
  assert.equal((await balanceFor(ben, types.annual)).used, 1);
  assert.equal(await balanceFor(ben, types.annual, { year: 2028 }), undefined);

  await admin.patch(`/leave-types/${types.annual}`, { archived: false });
  await ask('2027-02-09');
});

test('an unused type can be deleted, but not the last one for sickness or the time bank', async () => {
  const { admin, types } = await createOrganization(server);
  await admin.delete(`/leave-types/${types.unpaid}`);
  assert.equal((await admin.get('/leave-types')).items.length, 4);
  assertRefused(
    await admin.try.patch(`/leave-types/${types.sick}`, { archived: true }),
    422,
    /only type/,
  );
  assertRefused(await admin.try.delete(`/leave-types/${types.lieu}`), 422, /only type/);
});

test('changing a type’s first allowance leaves an earlier year alone once it holds leave', async () => {
  const { admin, ben, types, book } = await createBakery(server);
  const setTo = yearlyAllowanceDays =>
    admin.patch(`/leave-types/${types.annual}`, { yearlyAllowanceDays });
  await setTo(25);
  await book('2026-12-28', '2026-12-31');
  await setTo(2);

  assertHas(await balanceFor(ben, types.annual, { year: 2026 }), { allowance: 25, remaining: 21 });
  assertHas(await balanceFor(ben, types.annual), { allowance: 2 });
});
