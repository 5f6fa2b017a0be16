import { changesBalances } from './balances.js';
import { changesMember } from './planMembers.js';

const EXAMPLE_LENGTH = 60;

/** How each column was read, and the `fields` that it could be read as instead. */
export const presentColumns = ({ rows }, columns, fields) => ({
  fields: fields.map(({ key, label, sets }) => ({ key, label, sets })),
  columns: columns
    .map(({ index, heading, field }) => ({
      index,
      heading,
      field: field?.key ?? null,
      ignored: !field,
      example:
        rows.find(({ cells }) => cells[index])?.cells[index].slice(0, EXAMPLE_LENGTH) ?? null,
    }))
    .filter(({ heading, example }) => heading || example),
});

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
