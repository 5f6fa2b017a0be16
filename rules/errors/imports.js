import { formatBytes, formatCount } from '../format.js';
import { LIMITS } from '../limits.js';
import { brokenRule, tooLarge } from './general.js';
import { Refusal } from './Refusal.js';

export const unreadableFile = () =>
  brokenRule(
    'unreadable_file',
    'This file could not be read. Save it as .xlsx or .csv, with no password, and try again.',
  );

export const noHeadings = () =>
  brokenRule(
    'no_headings',
    'No headings were found. Use a .csv or .xlsx file with headings such as Name and E-mail above the people.',
  );

export const nobodyListed = () =>
  brokenRule('nobody_listed', 'There is nobody under the headings. Add a row for each person.');

export const brokenQuotes = row =>
  brokenRule('broken_quotes', `Row ${row} has a quotation mark without its pair. Remove it.`);

export const tooManyRows = () =>
  tooLarge(`The limit is ${LIMITS.importRows.toLocaleString('en')} rows. Split the file in parts.`);

export const tooManyColumns = () =>
  tooLarge('This file has too many columns. Copy those about people into a new file.');

export const farCell = address =>
  tooLarge(`A sheet reaches as far as cell ${address}. Copy the people into a new file.`);

export const tooMuchToRead = () =>
  tooLarge('This file holds too much to read. Copy the people into a new file.');

export const unpacksTooLarge = () =>
  tooLarge(
    `Unpacked, this file is over ${formatBytes(LIMITS.importUnpackedBytes)}. ` +
      'Copy the people into a new file.',
  );

export function rowsHaveProblems(preview) {
  const { row, problems } = preview.rows.find(each => each.problems.length > 0);
  const count = formatCount(preview.counts.problem, 'row has', 'rows have');
  const message = `Nothing was saved, because ${count} a problem. Row ${row}: ${problems[0].message}`;
  return new Refusal(422, 'import_problems', message, { beside: preview });
}

// The rest are problems of one row.

const quoted = text => `“${text.length > 60 ? `${text.slice(0, 60)}…` : text}”`;

export const extraCells = () =>
  brokenRule(
    'extra_cells',
    'This row has more cells than there are headings. Check it for a stray comma, or add the missing heading.',
  );

export const noNameColumn = () =>
  brokenRule('no_name_column', 'No column is read as the name. Say which one holds it.');

export const notADate = text =>
  brokenRule('invalid', `${quoted(text)} is not a date. Write it like 16 April 2024.`);

export const dateOrderUnknown = text =>
  brokenRule('date_order', `${quoted(text)} could be day first or month first. Say which it is.`);

export const notANumber = text =>
  brokenRule('invalid', `${quoted(text)} is not a number. Write it like 25 or 12.5.`);

export const notARole = text =>
  brokenRule(
    'invalid',
    `${quoted(text)} is not a role. Use Employee, Approver or Admin, or ignore this column.`,
  );

export const addressRepeated = row =>
  brokenRule(
    'repeated',
    `Row ${row} has this e-mail address too. Each person needs their own.`,
    'email',
  );

export const nameRepeated = name =>
  brokenRule(
    'repeated',
    `More than one person is called ${name}. Add an e-mail address, or make the names differ.`,
    'name',
  );

export const approverUnknown = text =>
  brokenRule(
    'approver_unknown',
    `${quoted(text)} is neither in this file nor a member. ` +
      'Check the spelling, or add a row for them.',
  );

export const approverUnclear = text =>
  brokenRule(
    'approver_unclear',
    `More than one person is called ${quoted(text)}. Use their e-mail address.`,
  );
