import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { assertRefused } from '../../support/assertions.js';
import { createBakery } from '../../support/bakery.js';
import { EVERY_DAY, fullDays } from '../../support/workDays.js';

const server = serverForThisFile();

async function bakeryWithPatterns(settings) {
  const bakery = await createBakery(server, settings);
  return { ...bakery, patterns: `/members/${bakery.ben.id}/work-patterns` };
}

test('in a seven-day bakery, a week off costs a Friday-and-Saturday worker two days', async () => {
  const { admin, patterns, ask } = await bakeryWithPatterns({ workDays: EVERY_DAY });
  await admin.post(patterns, { from: '2027-01-01', days: fullDays(6, 5) });
  assert.equal((await ask('2027-02-01', '2027-02-07')).days, 2);
});

test('a dry run shows what would be recounted and the matching allowance, and saves nothing', async () => {
  const { admin, ben, patterns, book } = await bakeryWithPatterns();
  await book('2027-02-22', '2027-03-05');

  const { recounted, matchingAllowances } = await admin.post(`${patterns}?dryRun=true`, {
    from: '2027-03-01',
    days: fullDays(1, 2, 3, 4),
  });
  assert.deepEqual(
    recounted.map(({ daysBefore, days }) => [daysBefore, days]),
    [[10, 9]],
  );
  assert.deepEqual(matchingAllowances[0].years, [
    { year: 2027, daysBefore: 20, days: 17 },
    { year: 2028, daysBefore: 20, days: 16 },
  ]);
  assert.deepEqual((await ben.get(patterns)).items, []);
});

test('a pattern ends with a return to the work week, and either can be taken back', async () => {
  const { admin, patterns, book, read } = await bakeryWithPatterns();
  await admin.post(patterns, { from: '2027-03-01', days: fullDays(1, 2) });
  await admin.post(patterns, { from: '2027-03-08', days: null });
  const leave = await book('2027-03-01', '2027-03-12');
  assert.equal(leave.days, 7);

  await admin.delete(`${patterns}/2027-03-08`);
  assert.equal((await read(leave)).days, 4);
  assertRefused(await admin.try.delete(`${patterns}/2027-03-08`), 404);
});

test('a pattern needs at least one weekday, each once and with hours', async () => {
  const { admin, patterns } = await bakeryWithPatterns();
  for (const days of [[], fullDays(1, 1), fullDays(8), [{ weekday: 1, hours: 0 }]]) {
    assertRefused(await admin.try.post(patterns, { from: '2027-03-01', days }), 422);
  }
});

test('the schedule gives each date’s working part and holiday, and not to colleagues', async () => {
  const { admin, ben, patterns } = await bakeryWithPatterns();
  await admin.post(patterns, {
    from: '2027-03-01',
    days: [...fullDays(1), { weekday: 2, hours: 3.5, part: 'afternoon' }],
  });
  await admin.post('/holidays', { date: '2027-03-01', name: 'Fair', part: 'afternoon' });

  const range = { from: '2027-03-01', to: '2027-03-03' };
  assert.deepEqual((await ben.get('/schedule', range)).items, [
    { date: '2027-03-01', part: 'morning', hours: 4, holiday: { name: 'Fair', part: 'afternoon' } },
    { date: '2027-03-02', part: 'afternoon', hours: 3.5, holiday: null },
    { date: '2027-03-03', part: null, hours: 0, holiday: null },
  ]);
  assertRefused(await ben.try.get('/schedule', { ...range, memberId: admin.id }), 403);
});
