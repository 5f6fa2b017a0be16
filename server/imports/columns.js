// Finds the row of headings, and settles what each column holds.
import { distinct } from '@awaybook/rules/lists';
import { isBlank } from './cells.js';
import { isDoubtful } from './doubts.js';
import { wordsOf } from './words.js';

/** How many rows may stand above the headings, as a title or notes. */
const ROWS_TO_SEARCH = 50;

export const MOST_COLUMNS = 500;

const LONGEST_HEADING = 200;
const FILLERS = new Set('days tage in current optional required dd mm yy yyyy'.split(' '));

const keyOf = heading =>
  wordsOf(heading.slice(0, LONGEST_HEADING).replace(/(?<=.)#/, ' number'))
    .filter(word => !FILLERS.has(word))
    .join('');

/** Makes the function that gives a heading's { field, rank }, where it knows the heading. */
export function headingReader(fields) {
  const known = new Map();
  // Labels go last, so that a leave type's own name beats another type's nickname.
  for (const field of fields) {
    field.headings.forEach((heading, rank) => known.set(keyOf(heading), { field, rank }));
  }
  for (const field of fields.toReversed()) known.set(keyOf(field.label), { field, rank: 0 });
  known.delete('');
  return heading => known.get(keyOf(heading));
}

/** Of several ways to read a file, each with its `rows`, the one with the best row of headings. */
export function bestHeaded(readings, readHeading) {
  let best = { score: 0 };
  for (const reading of readings) {
    for (const { row, cells } of reading.rows.slice(0, ROWS_TO_SEARCH)) {
      const fields = cells.slice(0, MOST_COLUMNS).flatMap(cell => readHeading(cell)?.field ?? []);
      const score = new Set(fields).size;
      if (score > best.score) best = { ...reading, score, headingRow: row };
    }
  }
  return best.score > 0 ? best : null;
}

/** What a column seems to hold, going by its heading and then by its cells. */
function guessAt({ headings, rows }, index, readHeading) {
  const claim = readHeading(headings[index]);
  if (!claim) return {};
  const cells = rows
    .map(row => row.cells[index])
    .filter(cell => !isBlank(cell) && cell !== headings[index]);
  if (!isDoubtful(claim, cells)) return claim;
  return { namesPlaces: claim.field.key === 'holidayCalendar' && distinct(cells).length > 1 };
}

/**
 * [{ index, heading, field }], with no field for a column that is ignored; one that `namesPlaces`
 * could be read as holiday calendars. `choices` is the admin's own, as in "2=team,5=ignored", and
 * no field is read from two columns.
 */
export function assignColumns(table, fields, choices = '') {
  const { headings } = table;
  const readHeading = headingReader(fields);
  const chosen = new Map(choices.split(',').map(choice => choice.split('=')));
  const claims = headings.map((_, index) =>
    chosen.has(String(index))
      ? { field: fields.find(({ key }) => key === chosen.get(String(index))), rank: -1 }
      : guessAt(table, index, readHeading),
  );
  const winnerOf = field =>
    claims.filter(claim => claim.field === field).sort((a, b) => a.rank - b.rank)[0];
  return claims.map((claim, index) => ({
    index,
    heading: headings[index].slice(0, LONGEST_HEADING),
    field: claim.field && winnerOf(claim.field) === claim ? claim.field : null,
    namesPlaces: claim.namesPlaces,
  }));
}

const EXAMPLE_LENGTH = 60;

/** How each column was read, and the `fields` that it could be read as instead. */
export const presentColumns = ({ rows }, columns, fields) => ({
  fields: fields.map(({ key, label, sets }) => ({ key, label, sets })),
  columns: columns
    .map(({ index, heading, field, namesPlaces }) => ({
      index,
      heading,
      field: field?.key ?? null,
      ignored: !field,
      ...(namesPlaces && { namesPlaces }),
      example:
        rows.find(({ cells }) => cells[index])?.cells[index].slice(0, EXAMPLE_LENGTH) ?? null,
    }))
    .filter(({ heading, example }) => heading || example),
});
