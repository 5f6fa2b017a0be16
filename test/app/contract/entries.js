/* eslint-env jest */
import { changeEntry, logHours } from '../../support/hours';
import { expectRefusal } from './expectRefusal';

const MONDAY = '2027-01-11';
const remove = (person, { id, version }) => person.delete(`/entries/${id}`, { version });

export function entriesContract(given) {
  it('saves an entry once, however often the write is repeated', async () => {
    const { ben } = given;
    const entry = await logHours(ben, MONDAY, { end: '18:00' });
    expect(entry).toMatchObject({ memberId: ben.id, hours: 9.5, overtimeHours: 1.5, version: 1 });
    expect(await changeEntry(ben, entry, { version: undefined })).toEqual(entry);

    const edited = await changeEntry(ben, entry, { note: 'Wedding cake' });
    expect(await changeEntry(ben, entry, { note: 'Wedding cake' })).toEqual(edited);
    expect((await ben.get('/entries/recent')).entries).toMatchObject([
      { version: 2, minutes: 570 },
    ]);
  });

  it('answers a stale edit or deletion with the entry as it stands', async () => {
    const { admin, ben } = given;
    const entry = await logHours(ben, MONDAY);
    const current = await changeEntry(admin, entry, { end: '17:00' });

    expect(current.changedByName).toBe('Ada Baker');
    await expectRefusal(changeEntry(ben, entry, { end: '19:00' }), 409, { code: 'stale', current });
    await expectRefusal(remove(ben, entry), 409, { current });
  });

  it('does not bring a deleted entry back for a late repeat of its write', async () => {
    const { ben } = given;
    const entry = await logHours(ben, MONDAY);
    await remove(ben, entry);
    await remove(ben, entry);

    await expectRefusal(changeEntry(ben, entry, { version: undefined }), 409, { current: null });
    expect((await ben.get('/weeks/2027-W02')).entries).toEqual([]);
  });

  it('refuses an early end, an overlap, a second clock and another person’s hours', async () => {
    const { admin, ben } = given;
    await logHours(ben, MONDAY);
    await logHours(ben, MONDAY, { end: null });

    await expectRefusal(logHours(ben, '2027-01-12', { end: '06:00' }), 422, {
      fields: { end: expect.stringContaining('Ends the next day') },
    });
    await expectRefusal(logHours(ben, MONDAY), 422, { code: 'entries_overlap' });
    await expectRefusal(logHours(ben, MONDAY, { end: null }), 422, { code: 'clock_running' });
    await expectRefusal(logHours(ben, MONDAY, { memberId: admin.id }), 403);
  });
}
