import { rowsHaveProblems } from '@awaybook/rules/errors/imports';
import { distinct } from '@awaybook/rules/lists';
import { ROLE_NAMES } from '@awaybook/rules/roles';
import { Download } from '../http/route.js';
import { typesWithPolicies } from '../leaveTypes/queries.js';
import { saveMembers } from '../members/save.js';
import { csvHeader, csvRows } from '../reports/csv.js';
import { addTeams } from '../teams/actions.js';
import { planBalances, saveBalances } from './balances.js';
import { assignColumns } from './columns.js';
import { fieldsFor } from './fields.js';
import { changesMember, planMembers } from './planMembers.js';
import { presentColumns, presentPeople } from './preview.js';
import { readPeople } from './rows.js';
import { readTable } from './table.js';

const loadFields = async ctx => fieldsFor(await typesWithPolicies(ctx), ctx.org);

async function savePeople(ctx, people, newTeams) {
  const addedTeams = await addTeams(
    ctx,
    newTeams.map(name => ({ name })),
  );
  const teamIds = new Map(addedTeams.map(({ id, name }) => [name, id]));
  const toMember = ({ after, team }) => ({
    ...after,
    // Saying that someone is active would bring back a leaver.
    active: undefined,
    teamId: team && (team.id ?? teamIds.get(team.name)),
  });
  const { recounted } = await saveMembers(ctx, {
    added: people.filter(person => !person.before).map(toMember),
    changed: people.filter(person => person.before && changesMember(person)).map(toMember),
  });
  await saveBalances(ctx, people);
  return recounted;
}

/** Saves all of a spreadsheet's people or none, and tells how each column and row was read. */
export async function importMembers(ctx, bytes, { dateOrder, columns: choices, dryRun }) {
  const fields = await loadFields(ctx);
  const table = await readTable(bytes, fields);
  const columns = assignColumns(table.headings, fields, choices);
  const { people, ...reading } = readPeople(table, columns, { today: ctx.today, dateOrder });
  await planMembers(ctx, people);
  await planBalances(ctx, people, fields);

  const newTeams = distinct(people.flatMap(({ team }) => (team && !team.id ? team.name : [])));
  const preview = {
    ...presentColumns(table, columns, fields),
    ...reading,
    newTeams,
    ...presentPeople(people),
  };
  if (preview.counts.problem === 0)
    return { ...preview, recounted: await savePeople(ctx, people, newTeams) };
  if (dryRun) return { ...preview, recounted: [] };
  throw rowsHaveProblems(preview);
}

/** The caller is the example, so that a row left in by mistake adds nobody. */
export async function importTemplate(ctx) {
  const { name, email, role } = ctx.member;
  const columns = (await loadFields(ctx))
    .filter(({ key }) => key !== 'firstName' && key !== 'lastName')
    .map(({ key, label }) => [label, row => row[key]]);
  return new Download({
    name: 'awaybook-members.csv',
    content: csvHeader(columns) + csvRows(columns, [{ name, email, role: ROLE_NAMES[role] }]),
  });
}
