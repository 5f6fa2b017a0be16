/* eslint-env jest */
import { changeEntry, logHours } from '../../support/hours';
import { expectRefusal } from './expectRefusal';

const WEEK = '/weeks/2027-W02';

export function weeksContract(given) {
  it('adds up its entries against a target that knows absence', async () => {
    const { ben, types } = given;
    await logHours(ben, '2027-01-11', { end: '18:00' });
    await ben.post('/requests', { leaveTypeId: types.sick, startDate: '2027-01-15' });

    const week = await ben.get(WEEK);
    expect(week).toMatchObject({ status: 'draft', canEdit: true, monday: '2027-01-11' });
    expect(week).toMatchObject({ totalHours: 9.5, overtimeHours: 1.5, targetHours: 32 });
    expect(week.days[4]).toMatchObject({ targetMinutes: 0, bookings: [{ label: 'Sick leave' }] });
  });

  it('is locked once submitted, against entries moved in or out too', async () => {
    const { ben } = given;
    const inside = await logHours(ben, '2027-01-11');
    const outside = await logHours(ben, '2027-01-04');
    await ben.post(`${WEEK}/submit`);

    const expectLocked = call => expectRefusal(call, 422, { code: 'week_locked' });
    await expectLocked(logHours(ben, '2027-01-12'));
    await expectLocked(changeEntry(ben, inside, { end: '18:00' }));
    await expectLocked(changeEntry(ben, inside, { date: '2027-01-05' }));
    await expectLocked(changeEntry(ben, outside, { date: '2027-01-12' }));
    await expectLocked(ben.delete(`/entries/${inside.id}`, { version: 1 }));
    expect(await changeEntry(ben, inside, { version: undefined })).toEqual(inside);
  });

  it('is listed once submitted, the newest first', async () => {
    const { ben } = given;
    await ben.post('/weeks/2027-W01/submit');
    await ben.post(`${WEEK}/submit`);
    expect((await ben.get('/weeks')).items).toMatchObject([
      { isoWeek: '2027-W02', status: 'submitted' },
      { isoWeek: '2027-W01', status: 'submitted' },
    ]);
  });

  it('cannot be submitted while its clock runs', async () => {
    await logHours(given.ben, '2027-01-15', { end: null });
    await expectRefusal(given.ben.post(`${WEEK}/submit`), 422, { code: 'clock_running' });
  });

  it('is decided once, by someone else, on what they saw', async () => {
    const { admin, ben } = given;
    const decide = (step, fields) => admin.post(`${WEEK}/${step}`, { memberId: ben.id, ...fields });
    const first = await ben.post(`${WEEK}/submit`);
    await ben.post(`${WEEK}/withdraw`);
    const { version } = await ben.post(`${WEEK}/submit`);
    expect((await ben.get(WEEK)).reviewers).toMatchObject([{ name: 'Ada Baker' }]);

    await expectRefusal(ben.post(`${WEEK}/approve`), 403, { code: 'self_approval' });
    await expectRefusal(decide('reject'), 422, { fields: { comment: expect.any(String) } });
    await expectRefusal(decide('approve', { version: first.version }), 409);
    expect(await decide('approve', { version })).toMatchObject({ reviewerName: 'Ada Baker' });
    await expectRefusal(decide('reject', { comment: 'Too late' }), 409);
    expect(await decide('reopen', { comment: 'Add Monday' })).toMatchObject({ status: 'draft' });
  });
}
