// A person's name, from however many columns a file spreads it over.
import { noNameColumn } from '@awaybook/rules/errors/imports';
import { readName } from './cells.js';
import { wordsOf } from './words.js';

const NAME_FIELDS = ['name', 'firstName', 'lastName'];
const SURNAME_FIRST = /^([^,]+), ?([^,]+)$/;
const FEWEST_FOR_A_HABIT = 5;

/** Beside a column of first names, "Name" often holds only the surname. */
function fullNameOf({ name = '', firstName = '', lastName = '' }) {
  if (firstName && lastName) return name || `${firstName} ${lastName}`;
  const words = wordsOf(name);
  const unlessInName = part => (wordsOf(part).every(word => words.includes(word)) ? '' : part);
  return [unlessInName(firstName), name, unlessInName(lastName)].join(' ');
}

/** One comma may be a "Jo Day, Jr.", so it takes the heading's word or a whole column of them. */
function putsSurnamesFirst(column, rows) {
  if (!column) return false;
  const names = rows.map(({ cells }) => cells[column.index]).filter(Boolean);
  return (
    /^(last|surname)/i.test(column.heading) ||
    (names.length >= FEWEST_FOR_A_HABIT && names.every(name => name.includes(',')))
  );
}

/** Makes the function that reads a name from a row's texts, by field. */
export function nameReader(columns, rows) {
  const turnsRound = putsSurnamesFirst(
    columns.find(({ field }) => field?.key === 'name'),
    rows,
  );
  return texts => {
    if (!NAME_FIELDS.some(key => key in texts)) throw noNameColumn();
    const name = turnsRound ? texts.name?.replace(SURNAME_FIRST, '$2 $1') : texts.name;
    return readName(fullNameOf({ ...texts, name }));
  };
}
