import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { assertHas, assertRefused } from '../../support/assertions.js';
import { createBakery } from '../../support/bakery.js';
import { balanceFor } from '../../support/balances.js';
import { inboxOf } from '../../support/inbox.js';
import { createOrganization } from '../../support/people.js';

const server = serverForThisFile();

const bonusFor = ({ ben, types }, fields) => ({
  memberId: ben.id,
  leaveTypeId: types.annual,
  date: '2027-01-10',
  amount: 1.5,
  reason: 'Worked on Christmas Eve',
  ...fields,
});

test('a personal allowance applies to one member, from its year on, until it is taken back', async () => {
  const { admin, ben, types, daysLeft } = await createBakery(server);
  const give = (year, days) =>
    admin.put(`/members/${ben.id}/allowances`, { leaveTypeId: types.annual, year, days });
  await give(2027, 16);
  await give(2029, null);
  const balances = await Promise.all(
    [2026, 2027, 2028, 2029].map(year => balanceFor(ben, types.annual, { year })),
  );
  assert.deepEqual(
    balances.map(balance => balance.allowance),
    [20, 16, 16, 20],
  );
  assert.equal(await daysLeft(admin), 20);
});

test('an adjustment shows with its reason and author, and its e-mail gives neither type nor reason', async () => {
  const bakery = await createBakery(server);
  const { admin, ben, types } = bakery;
  await admin.post('/adjustments', bonusFor(bakery));

  const { statement } = await ben.get(`/balances/${types.annual}`);
  assertHas(statement[1], {
    reason: 'Worked on Christmas Eve',
    authorName: 'Ada Baker',
    balance: 21.5,
  });
  assert.equal(
    (await inboxOf(ben)).at(-1).detail,
    'Annual leave: +1.5 days. Worked on Christmas Eve',
  );
  const mail = (await server.mailTo(ben.email)).find(({ subject }) => /balances/.test(subject));
  assert.doesNotMatch(mail.text, /Annual|Christmas/);
});

test('an adjustment is reversed once, in its own year, and both lines stay', async () => {
  const bakery = await createBakery(server);
  const { admin, ben, types } = bakery;
  const { id } = await admin.post('/adjustments', bonusFor(bakery, { date: '2026-12-24' }));
  const reversal = await admin.post(`/adjustments/${id}/reverse`);

  const { statement } = await ben.get(`/balances/${types.annual}`, { year: 2026 });
  assert.deepEqual(
    statement.map(line => line.balance),
    [20, 21.5, 20],
  );
  assertRefused(await admin.try.post(`/adjustments/${id}/reverse`), 409);
  assertRefused(await admin.try.post(`/adjustments/${reversal.id}/reverse`), 422);
});

test('an adjustment that is sent again counts once', async () => {
  const bakery = await createBakery(server);
  const bonus = bonusFor(bakery, { id: randomUUID() });
  await Promise.all([1, 2, 3].map(() => bakery.admin.post('/adjustments', bonus)));
  assertRefused(await bakery.admin.try.post('/adjustments', { ...bonus, amount: 9 }), 409);
  assert.equal(await bakery.daysLeft(), 21.5);
});

test('an adjustment needs an admin, an amount, a reason and a balance of this organization', async () => {
  const [bakery, other] = await Promise.all([createBakery(server), createOrganization(server)]);
  const tryWith = fields => bakery.admin.try.post('/adjustments', bonusFor(bakery, fields));

  assertRefused(await bakery.ben.try.post('/adjustments', bonusFor(bakery)), 403);
  assertRefused(await tryWith({ amount: 0 }), 422, /other than 0/);
  assertRefused(await tryWith({ amount: 0.125 }), 422, /two decimals/);
  assertRefused(await tryWith({ reason: ' ' }), 422, /Say why/);
  assertRefused(await tryWith({ date: '2040-01-01' }), 422, /within 10 years/);
  assertRefused(await tryWith({ leaveTypeId: bakery.types.unpaid }), 422, /no balance/);
  assertRefused(await tryWith({ leaveTypeId: other.types.annual }), 404);
  assertRefused(await tryWith({ memberId: other.admin.id }), 404);
});
