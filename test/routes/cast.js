import { addDays } from '@awaybook/rules/dates';
import { createOrganization, signUp } from '../support/people.js';
import { setStage } from './stage.js';

/** An organization with one of each kind of caller around the owner of the records. */
export async function stageWithEveryKindOfCaller(server) {
  const { admin, types, join } = await createOrganization(server, { allowance: 30 });
  const [approver, otherApprover, deputy] = await Promise.all(
    ['Lead', 'Other lead', 'Deputy'].map(name => join(name, { role: 'approver' })),
  );
  const { id: teamId } = await admin.post('/teams', { name: 'Ovens', leadId: approver.id });
  const [owner, colleague, leaver] = await Promise.all(
    ['Owner', 'Colleague', 'Leaver'].map(name => join(name, { teamId })),
  );
  await admin.patch(`/members/${leaver.id}`, { active: false });
  const { today } = await admin.get('/me');
  await approver.post('/deputies', {
    deputyId: deputy.id,
    startDate: today,
    endDate: addDays(today, 7),
  });

  const strangers = { signedOut: server.anonymous, newcomer: await signUp(server) };
  return setStage({
    server,
    types,
    admin,
    approver,
    otherApprover,
    deputy,
    owner,
    colleague,
    leaver,
    ...strangers,
  });
}
