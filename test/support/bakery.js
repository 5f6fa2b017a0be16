import { balanceFor } from './balances.js';
import { createOrganization } from './people.js';

/** An organization whose admin adds staff with no login, and records approved leave for them. */
export async function createEmptyBakery(server, settings) {
  const bakery = await createOrganization(server, { allowance: 30, ...settings });
  const { admin, types } = bakery;
  return {
    ...bakery,
    hire: (name, details) => admin.post('/members', { name, ...details }),
    record: (person, type, startDate, endDate = startDate, details = {}) =>
      admin.post('/requests', {
        memberId: person.id,
        leaveTypeId: types[type],
        startDate,
        endDate,
        ...details,
      }),
  };
}

/**
 * A bakery with 20 days of annual leave, an admin, and Ben, whose items go to her. The helpers act
 * as Ben; `fields` add to or replace what is sent.
 */
export async function createBakery(server, settings) {
  const bakery = await createOrganization(server, { allowance: 20, ...settings });
  const { admin, types } = bakery;
  const ben = await bakery.join('Ben Miller');

  const leave = (startDate, endDate = startDate, fields = {}) => ({
    leaveTypeId: types.annual,
    startDate,
    endDate,
    ...fields,
  });
  const sickness = (startDate, fields) => ({ leaveTypeId: types.sick, startDate, ...fields });
  const ask = (...details) => ben.post('/requests', leave(...details));

  return {
    ...bakery,
    ben,
    leave,
    sickness,
    ask,
    tryToAsk: (...details) => ben.try.post('/requests', leave(...details)),
    book: async (...details) => admin.post(`/requests/${(await ask(...details)).id}/approve`),
    reportSick: (...details) => ben.post('/requests', sickness(...details)),
    read: ({ id }) => ben.get(`/requests/${id}`),
    daysLeft: async (person = ben) =>
      (await balanceFor(person, types.annual, { year: 2027 })).remaining,
  };
}
