// Headings that mean something else in many files, and how a column's cells give that away.
import { distinct } from '@awaybook/rules/lists';
import { roleCalled } from './cells.js';
import { spellingOf } from './words.js';

const isMostOf = (some, all) => some.length * 2 > all.length;

const DOUBTS = {
  // "Employee" may hold staff numbers.
  name: cells =>
    isMostOf(
      cells.filter(cell => /^\d+$/.test(cell)),
      cells,
    ),

  // "Role" may hold job titles. One or two strange words are more likely slips, and are reported.
  role(cells) {
    const strange = cells.filter(cell => !roleCalled(cell));
    return distinct(strange).length > 2 && isMostOf(strange, cells);
  },

  // "Country" or "Office" may have nothing to do with holidays, so it adds no calendars unasked.
  holidayCalendar(cells, { field: { calendars }, rank }) {
    const known = cells.filter(cell => calendars.has(spellingOf(cell)));
    return rank > 0 && (cells.length === 0 || known.length < cells.length);
  },
};

/** `claim` is the { field, rank } that a heading suggests, and `cells` are those that are filled. */
export const isDoubtful = (claim, cells) => DOUBTS[claim.field.key]?.(cells, claim) ?? false;
