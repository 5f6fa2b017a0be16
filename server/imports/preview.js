import { changesBalances } from './balances.js';
import { changesMember } from './planMembers.js';

function outcomeOf(person) {
  const { problems, before } = person;
  if (problems.length > 0) return 'problem';
  if (!before) return 'added';
  return changesMember(person) || changesBalances(person) ? 'updated' : 'unchanged';
}

const presentPerson = person => ({
  row: person.row,
  outcome: outcomeOf(person),
  ...person.values,
  role: person.after.role,
  team: person.team?.name,
  holidayCalendar: person.calendar?.name,
  approver: person.approver?.name,
  problems: person.problems,
  notes: person.notes,
});

export function presentPeople(people) {
  const rows = people.map(presentPerson);
  const counts = { added: 0, updated: 0, unchanged: 0, problem: 0 };
  for (const { outcome } of rows) counts[outcome]++;
  return { counts, rows };
}
