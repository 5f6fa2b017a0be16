import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { assertRefused, assertStatuses } from '../../support/assertions.js';
import { changeEntry, logDays, logHours } from '../../support/hours.js';
import { createOrganization } from '../../support/people.js';

const server = serverForThisFile();
const NIGHT = { start: '22:00', end: '06:00', endsNextDay: true };

describe('the hours of an entry', () => {
  test('are 9.5, with 1.5 of overtime, from 08:00 to 18:00 with a 30-minute break', async () => {
    const { admin } = await createOrganization(server);
    const entry = await logHours(admin, '2027-01-11', { end: '18:00' });
    const week = await admin.get('/weeks/2027-W02');

    assert.deepEqual([entry.hours, entry.overtimeHours, entry.version], [9.5, 1.5, 1]);
    assert.deepEqual(week.entries, [entry]);
    assert.equal(entry.weekId, week.id);
  });

  test('belong to the date and the week in which a night shift starts', async () => {
    const { admin } = await createOrganization(server);
    await logHours(admin, '2027-01-03', NIGHT);

    assert.equal((await admin.get('/weeks/2026-W53')).totalHours, 7.5);
    assert.equal((await admin.get('/weeks/2027-W01')).totalHours, 0);
  });

  test('follow the clocks in the organization’s zone, and say that they changed', async () => {
    const { admin } = await createOrganization(server);
    const spring = await logHours(admin, '2027-03-27', { ...NIGHT, breakMinutes: 0 });
    const autumn = await logHours(admin, '2027-10-30', { ...NIGHT, breakMinutes: 0 });

    assert.deepEqual([spring.hours, spring.clockChangeMinutes], [7, -60]);
    assert.deepEqual([autumn.hours, autumn.clockChangeMinutes], [9, 60]);
  });

  test('stay as saved when the organization moves zone and the note is edited', async () => {
    const { admin } = await createOrganization(server);
    const entry = await logHours(admin, '2027-10-30', { ...NIGHT, breakMinutes: 0 });
    await admin.patch('/organization', { timeZone: 'Asia/Tokyo' });

    assert.equal((await changeEntry(admin, entry, { note: 'Long night' })).hours, 9);
  });

  test('are overtime above the daily hours that held on their date', async () => {
    const { admin } = await createOrganization(server);
    await admin.patch('/organization', { dailyHours: 7, from: '2027-01-20' });

    assert.equal((await logHours(admin, '2027-01-19')).overtimeHours, 0);
    assert.equal((await logHours(admin, '2027-01-20')).overtimeHours, 1);
  });
});

describe('an entry', () => {
  test('may not overlap the night shift of the week before', async () => {
    const { admin } = await createOrganization(server);
    await logHours(admin, '2027-01-10', NIGHT);

    assertRefused(await logHours(admin.try, '2027-01-11', { start: '05:59' }), 422, /Sun 10 Jan/);
    await logHours(admin, '2027-01-11', { start: '06:00' });
  });

  test('is saved only once when the same times arrive together under different ids', async () => {
    const { admin } = await createOrganization(server);
    const answers = await Promise.all([1, 2, 3].map(() => logHours(admin.try, '2027-01-11')));

    assertStatuses(answers, [200, 422, 422]);
  });

  test('names the field at fault', async () => {
    const { admin } = await createOrganization(server);
    const faults = [
      ['date', '2027-02-30'],
      ['date', '2038-01-01'],
      ['start', '24:00'],
      ['end', '08:00'],
      ['breakMinutes', 510],
      ['breakMinutes', 1.5],
      ['location', 'beach'],
      ['note', 'x'.repeat(2001)],
    ];
    for (const [field, value] of faults) {
      const answer = await logHours(admin.try, '2027-01-11', { [field]: value });
      assertRefused(answer, 422);
      assert.deepEqual(Object.keys(answer.body.error.fields), [field]);
    }
  });
});

describe('a running clock', () => {
  test('is worth nothing, overlaps nothing, and is the only one', async () => {
    const { admin } = await createOrganization(server);
    const clock = await logHours(admin, '2027-01-11', { start: '09:00', end: null });
    await logHours(admin, '2027-01-11');

    assert.equal(clock.hours, 0);
    assertRefused(await logHours(admin.try, '2027-02-01', { end: null }), 422, /Clock out first/);
  });

  test('is among the recent entries however many have been logged since', async () => {
    const { admin } = await createOrganization(server);
    const clock = await logHours(admin, '2026-11-02', { end: null });
    await logDays(admin, '2026-12-01', '2026-12-31');

    const { entries } = await admin.get('/entries/recent');
    assert.deepEqual([entries.length, entries[0].id], [31, clock.id]);
  });
});

describe('hours on someone’s behalf', () => {
  test('join their draft week under the approver’s name, and they are told', async () => {
    const { admin, join } = await createOrganization(server);
    const ben = await join('Ben Miller');
    const entry = await logHours(admin, '2027-01-11', { memberId: ben.id });
    const changed = await changeEntry(admin, entry, { end: '17:30' });
    const week = await ben.get('/weeks/2027-W02');

    assert.deepEqual([week.status, week.entries[0].changedByName], ['draft', 'Ada Baker']);
    assert.equal(
      week.history[1].comment,
      'Mon 11 Jan, 08:00 – 16:30 (8 h) became Mon 11 Jan, 08:00 – 17:30 (9 h)',
    );

    const own = await changeEntry(ben, changed, { end: '17:00' });
    assert.equal(own.changedByName, null);
    await admin.delete(`/entries/${entry.id}`, { version: own.version });
    const subjects = (await server.mailTo(ben.email)).map(mail => mail.subject);
    assert.deepEqual(subjects.filter(subject => /hours/.test(subject)).sort(), [
      'Ada Baker changed your hours for Mon 11 Jan',
      'Ada Baker deleted your hours for Mon 11 Jan',
      'Ada Baker logged your hours for Mon 11 Jan',
    ]);
  });

  test('are closed to colleagues and unknown to other organizations', async () => {
    const [{ admin, join }, { admin: stranger }] = await Promise.all([
      createOrganization(server),
      createOrganization(server),
    ]);
    const [ben, cleo] = await Promise.all([join('Ben Miller'), join('Cleo Rye')]);
    const entry = await logHours(ben, '2027-01-11');

    for (const [caller, status] of [
      [cleo, 403],
      [stranger, 404],
    ]) {
      assertRefused(await changeEntry(caller.try, entry, {}), status);
      assertRefused(await changeEntry(caller.try, entry, { memberId: caller.id }), status);
      assertRefused(await caller.try.delete(`/entries/${entry.id}`, { version: 9 }), status);
      assertRefused(await caller.try.get('/entries/recent', { memberId: ben.id }), status);
      assertRefused(await caller.try.get('/weeks/2027-W02', { memberId: ben.id }), status);
    }
    assertRefused(await changeEntry(admin.try, entry, { memberId: admin.id }), 422, /someone else/);
  });
});
