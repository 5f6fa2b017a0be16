/* eslint-env jest */
import { randomUUID } from 'node:crypto';
import { expectRefusal } from './expectRefusal';

export function requestsContract(given) {
  const fridayToMonday = fields => ({
    leaveTypeId: given.types.annual,
    startDate: '2027-01-22',
    endDate: '2027-01-25',
    ...fields,
  });

  it('cost their working days, once however often they are sent', async () => {
    const { ben } = given;
    const leave = fridayToMonday({ id: randomUUID() });
    const schedule = await ben.get('/schedule', { from: leave.startDate, to: leave.endDate });
    expect(schedule.items.map(day => day.part)).toEqual(['full', null, null, 'full']);
    expect(await ben.post('/requests/preview', leave)).toMatchObject({
      days: 2,
      remaining: 18,
      problem: null,
      outlook: { overlaps: [], shortDates: [] },
      reviewers: [{ name: 'Ada Baker' }],
    });

    await ben.post('/requests', leave);
    await ben.post('/requests', leave);
    expect((await ben.get('/requests')).items).toMatchObject([{ status: 'pending', days: 2 }]);
    expect((await ben.get('/balances')).items).toMatchObject([{ pending: 2, remaining: 18 }]);
  });

  it('are refused for an overlap and over the balance', async () => {
    const ask = fields => given.ben.post('/requests', fridayToMonday(fields));
    await ask();

    await expectRefusal(ask(), 422, { message: expect.stringContaining('Annual leave') });
    await expectRefusal(ask({ startDate: '2027-03-01', endDate: '2027-03-31' }), 422, {
      code: 'over_balance',
    });
  });

  it('are decided once, by someone else, and cancelled only by asking', async () => {
    const { admin, ben } = given;
    const path = `/requests/${(await ben.post('/requests', fridayToMonday())).id}`;

    await expectRefusal(ben.post(`${path}/approve`), 403, { code: 'self_approval' });
    expect(await admin.post(`${path}/approve`)).toMatchObject({ reviewerId: admin.id });
    await expectRefusal(admin.post(`${path}/approve`), 409);
    expect(await ben.post(`${path}/cancel`)).toMatchObject({ status: 'cancel_requested' });
    await expectRefusal(admin.post(`${path}/reject`), 422);
    await admin.post(`${path}/reject`, { comment: 'Busy week' });
    expect(await ben.get(path)).toMatchObject({ status: 'approved', reviewComment: 'Busy week' });
  });
}
