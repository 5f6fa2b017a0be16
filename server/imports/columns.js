// Finds the row of headings, and settles what each column holds.
import { wordsOf } from './words.js';

/** How many rows may stand above the headings, as a title or notes. */
export const ROWS_TO_SEARCH = 50;

export const MOST_COLUMNS = 500;

const LONGEST_HEADING = 200;
const FILLERS = new Set(['days', 'in', 'optional', 'required', 'dd', 'mm', 'yy', 'yyyy']);

const keyOf = heading =>
  wordsOf(heading.slice(0, LONGEST_HEADING))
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

/**
 * [{ index, heading, field }], with no field for a column that is ignored. `choices` is the
 * admin's own, as in "2=team,5=ignored", and no field is read from two columns.
 */
export function assignColumns(headings, fields, choices = '') {
  const readHeading = headingReader(fields);
  const chosen = new Map(choices.split(',').map(choice => choice.split('=')));
  const claims = headings.map((heading, index) =>
    chosen.has(String(index))
      ? { field: fields.find(({ key }) => key === chosen.get(String(index))), rank: -1 }
      : { ...readHeading(heading) },
  );
  const winnerOf = field =>
    claims.filter(claim => claim.field === field).sort((a, b) => a.rank - b.rank)[0];
  return claims.map((claim, index) => ({
    index,
    heading: headings[index].slice(0, LONGEST_HEADING),
    field: claim.field && winnerOf(claim.field) === claim ? claim.field : null,
  }));
}
