// What the rows would make of the members, checked row by row under the rules of any other edit.
import { randomUUID } from 'node:crypto';
import { lastAdmin } from '@awaybook/rules/errors/members';
import { groupBy, indexById } from '@awaybook/rules/lists';
import { assertCanApprove, NEW_MEMBER, reviseMember } from '@awaybook/rules/members';
import { isCurrent } from '@awaybook/rules/roles';
import { hasOtherAdmin } from '../members/lastAdmin.js';
import { approverFinder, matchMembers } from './matching.js';
import { everyMember, teamsCalled } from './queries.js';
import { addProblem, attempt } from './rows.js';

function revise(person, today) {
  const { name, email, role, startDate } = person.values;
  const base = person.before ?? { ...NEW_MEMBER, id: randomUUID() };
  const changes = { name, email, role, startDate };
  person.after = attempt(person, null, () => reviseMember(base, changes, today)) ?? { ...base };
  if (!isCurrent(base, today)) person.notes.push('Has left, and is not reactivated.');
  if (person.before && (!email || !base.email)) person.notes.push('Matched to a member by name.');
}

/** Other tools list managers without roles, so being named as one is enough where no role is given. */
function promoteNamedApprovers(people) {
  const named = new Set(people.map(person => person.approver));
  for (const { after, values, notes } of people) {
    if (named.has(after) && after.role === 'employee' && !values.role) {
      after.role = 'approver';
      notes.push('Becomes an approver.');
    }
  }
}

function assignApprovers(people, members, today) {
  const everyone = indexById([...members, ...people.map(person => person.after)]);
  const findApprover = approverFinder([...everyone.values()], today);
  for (const person of people.filter(({ values }) => values.approver)) {
    person.approver = attempt(person, 'approver', () => findApprover(person.values.approver));
  }
  promoteNamedApprovers(people);

  for (const person of people) {
    const { approver, after } = person;
    if (!approver || approver.id === after.approverId) continue;
    attempt(person, 'approver', () => {
      person.after = reviseMember(after, { approverId: approver.id }, today);
      assertCanApprove(approver, today);
    });
  }
}

/** A new team is led by the one member whom all its others name, so nobody's approver changes. */
function findLeads(people) {
  const inNewTeams = people.filter(({ team }) => team && !team.id);
  for (const [team, members] of groupBy(inNewTeams, person => person.team)) {
    const reports = groupBy(members, ({ after }) => after.approverId);
    const lead = members.find(({ after }) => reports.get(after.id)?.length === members.length - 1);
    if (!lead) continue;
    team.leadId = lead.after.id;
    lead.notes.push('Leads the team.');
  }
}

async function checkAdminStays(ctx, people) {
  const demoted = people.filter(
    ({ before, after }) => before?.role === 'admin' && after.role !== 'admin',
  );
  const demotedIds = demoted.map(({ after }) => after.id);
  if (demoted.length === 0 || (await hasOtherAdmin(ctx, demotedIds))) return;
  for (const person of demoted) addProblem(person, lastAdmin('role'));
}

const IMPORTED_FIELDS = ['name', 'email', 'role', 'approverId', 'startDate'];

const isMove = (place, presentId) => Boolean(place && (!place.id || place.id !== presentId));

export const changesMember = ({ before, after, team, calendar }) =>
  IMPORTED_FIELDS.some(field => before[field] !== after[field]) ||
  isMove(team, before.teamId) ||
  isMove(calendar, before.holidayCalendarId);

/**
 * Gives each person the member `before` (if any) and `after`, their `approver`, and their `team`,
 * which has no id where it is new.
 */
export async function planMembers(ctx, people) {
  const [members, teams] = await Promise.all([
    everyMember(ctx),
    teamsCalled(
      ctx,
      people.flatMap(({ values }) => values.team ?? []),
    ),
  ]);
  matchMembers(people, members);
  for (const person of people) {
    person.team = teams.get(person.values.team);
    revise(person, ctx.today);
  }
  assignApprovers(people, members, ctx.today);
  findLeads(people);
  await checkAdminStays(ctx, people);
}
