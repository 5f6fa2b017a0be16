// Reads the rows under the headings as people: { row, values, problems, notes }.
import { extraCells, nobodyListed } from '@awaybook/rules/errors/imports';
import { Refusal } from '@awaybook/rules/errors/Refusal';
import { isBlank, readAmount, readCalendar, readEmail, readRole, readTeam } from './cells.js';
import { dateColumn } from './dates.js';
import { nameReader } from './names.js';

export function addProblem(person, { code, message, fields }, field) {
  person.problems.push({ field: field ?? Object.keys(fields ?? {})[0] ?? null, code, message });
}

/** The result of a step, or nothing where it is refused, which becomes a problem of the row. */
export function attempt(person, field, step) {
  try {
    return step();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    addProblem(person, error, field);
    return undefined;
  }
}

const TOTALS = /^((grand |sub)?totals?|sum|summe|gesamt|average|count)\b[^\p{L}]*$/iu;
const REMARK = /^[#*]|: |^(exported|generated|printed|page \d|end of )|^\d+ \p{L}+$/iu;

const UNIT_OR_RULE = /^([([].*[)\]]|days|hours|[^\p{L}\p{N}]+)$/iu;

/** Sums, footnotes, units, ruled lines and headings repeated for each page are not people. */
function isNobody({ cells }, headings) {
  const filled = cells.filter(Boolean);
  if (filled.length <= 1 && REMARK.test(filled[0])) return true;
  if (filled.some(cell => cell.includes('@'))) return false;
  if (filled.every(cell => UNIT_OR_RULE.test(cell))) return true;
  // Sum and Count are surnames too, but then more than figures follow.
  const isTotal =
    TOTALS.test(filled[0]) &&
    filled.slice(1).every(cell => /\d/.test(cell) || UNIT_OR_RULE.test(cell));
  return isTotal || cells.every((cell, index) => cell === headings[index]);
}

function readPerson({ row, cells }, columns, readers) {
  const person = { row, values: {}, problems: [], notes: [] };
  if (cells.length > columns.length) addProblem(person, extraCells());

  const used = columns.filter(({ field }) => field);
  const texts = Object.fromEntries(used.map(({ field, index }) => [field.key, cells[index]]));
  person.values.name = attempt(person, 'name', () => readers.fullName(texts));
  for (const { field } of used) {
    const read = field.type ? readAmount : readers[field.key];
    const text = texts[field.key];
    if (read && !isBlank(text)) {
      person.values[field.key] = attempt(person, field.key, () => read(text, field));
    }
  }
  return person;
}

/** `options` is { today, dateOrder? }. An empty cell gives no value, and so changes nothing. */
export function readPeople({ headings, rows }, columns, options) {
  const skipped = new Set(rows.filter(row => isNobody(row, headings)));
  const listed = rows.filter(row => !skipped.has(row));
  if (listed.length === 0) throw nobodyListed();

  const dateIndex = columns.findIndex(({ field }) => field?.key === 'startDate');
  const dates = dateColumn(
    listed.map(({ cells }) => cells[dateIndex] ?? ''),
    options,
  );
  const readers = {
    fullName: nameReader(columns, listed),
    email: readEmail,
    team: readTeam,
    role: readRole,
    approver: text => text,
    startDate: dates.read,
    holidayCalendar: readCalendar,
  };
  return {
    people: listed.map(row => readPerson(row, columns, readers)),
    skippedRows: [...skipped].map(({ row }) => row),
    dateQuestion: dates.question,
  };
}
