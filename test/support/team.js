import { createOrganization } from './people.js';

/**
 * A bakery with an allowance of 20 days. Lena leads the team Ovens, in which Ben and Cleo work, and
 * Omar is an approver who leads nobody. `ask` requests annual leave unless told another type.
 */
export async function createTeam(server, { minPresent } = {}) {
  const bakery = await createOrganization(server, { allowance: 20 });
  const { admin, join, types } = bakery;
  const [lena, omar] = await Promise.all(
    ['Lena Lead', 'Omar Other'].map(name => join(name, { role: 'approver' })),
  );
  const team = await admin.post('/teams', { name: 'Ovens', leadId: lena.id, minPresent });
  const [ben, cleo] = await Promise.all(
    ['Ben Bun', 'Cleo Crust'].map(name => join(name, { teamId: team.id })),
  );
  const ask = (person, startDate, endDate = startDate, fields) =>
    person.post('/requests', { leaveTypeId: types.annual, startDate, endDate, ...fields });
  return { ...bakery, team, lena, omar, ben, cleo, ask };
}

/** For the week in which the tests start, unless other dates are given. */
export const nameDeputy = (approver, deputy, fields) =>
  approver.post('/deputies', {
    deputyId: deputy.id,
    startDate: '2027-01-15',
    endDate: '2027-01-22',
    ...fields,
  });
