import { createOrganization } from './people.js';

/** An organization whose admin adds staff with no login, and records approved leave for them. */
export async function openBakery(server, settings) {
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
