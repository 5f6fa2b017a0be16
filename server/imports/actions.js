import { rowsHaveProblems } from '@awaybook/rules/errors/imports';
import { ROLE_NAMES } from '@awaybook/rules/roles';
import { chosenLeaveYear } from '../balances/years.js';
import { listCalendars } from '../holidays/calendarQueries.js';
import { csvHeader, csvRows } from '../http/csv.js';
import { Download } from '../http/Download.js';
import { typesWithPolicies } from '../leaveTypes/queries.js';
import { planBalances, typesLackingAllowance } from './balances.js';
import { fieldsFor } from './fields.js';
import { planCalendars } from './planCalendars.js';
import { planMembers } from './planMembers.js';
import { presentPeople } from './preview.js';
import { refreshStatistics } from './queries.js';
import { readSpreadsheet } from './reader.js';
import { newAmong, savePeople } from './savePeople.js';

async function loadFields(ctx) {
  const [types, calendars] = await Promise.all([typesWithPolicies(ctx), listCalendars(ctx)]);
  const { timeBankFrom } = ctx.org;
  return fieldsFor({ types, calendars, year: chosenLeaveYear(ctx), timeBankFrom });
}

export async function readUpload(ctx, bytes, { dateOrder, columns: choices }) {
  const fields = await loadFields(ctx);
  return readSpreadsheet({ bytes, fields, choices, dateOrder, today: ctx.today });
}

/** Saves all of a spreadsheet's people or none, and tells how each column and row was read. */
export async function importMembers(ctx, { people, ...reading }, { dryRun }) {
  await planMembers(ctx, people);
  await planCalendars(ctx, people);
  await planBalances(ctx, people, await loadFields(ctx));

  const preview = {
    ...reading,
    newTeams: newAmong(people, 'team').map(team => team.name),
    newCalendars: newAmong(people, 'calendar').map(calendar => calendar.name),
    lackingAllowance: typesLackingAllowance(people),
    ...presentPeople(people),
  };
  if (preview.counts.problem > 0) {
    if (dryRun) return { ...preview, recounted: [] };
    throw rowsHaveProblems(preview);
  }
  const recounted = await savePeople(ctx, people);
  if (!dryRun) await refreshStatistics(ctx, preview.counts.added);
  return { ...preview, recounted };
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
