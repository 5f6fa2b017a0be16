// From a file's bytes to its headings and the rows under them.
import {
  brokenQuotes,
  noHeadings,
  tooManyColumns,
  tooManyRows,
  unreadableFile,
} from '@awaybook/rules/errors/imports';
import { Refusal } from '@awaybook/rules/errors/Refusal';
import { LIMITS } from '@awaybook/rules/limits';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { bestHeaded, headingReader, MOST_COLUMNS } from './columns.js';

const DELIMITERS = [',', ';', '\t', '|'];
const OPENING_CHARACTERS = 50_000;
// Empty rows do not count towards the limit, but there has to be an end to them too.
const MOST_LINES = 10 * LIMITS.importRows;

// More than any field takes, so a cell that is cut here is still refused as too long.
const LONGEST_CELL = 1000;

const tidy = cell =>
  cell
    .trim()
    .slice(0, LONGEST_CELL)
    // After a separator and a space, the CSV parser takes quotation marks for text.
    .replace(/^"([^"]*)"$/, '$1')
    .normalize()
    .replace(/[\u200b\u200e\u200f\u2060\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

/** The rows that hold something, as { row, cells }, numbered as a spreadsheet shows them. */
const filledRows = lines =>
  lines.flatMap((line, index) => {
    const length = line.findLastIndex(cell => cell.trim()) + 1;
    const cells = line.slice(0, Math.min(length, MOST_COLUMNS + 1)).map(tidy);
    return length > 0 ? { row: index + 1, cells } : [];
  });

/** The separator is the one under which the headings make most sense, whatever stands above them. */
function readCsv(bytes, readHeading) {
  const text = iconv.decode(bytes, chardet.detect(bytes)).replace(/\r\n?/g, '\n');
  const opening = text.slice(0, OPENING_CHARACTERS);
  const best = bestHeaded(
    DELIMITERS.map(delimiter => ({
      delimiter,
      rows: filledRows(Papa.parse(opening, { delimiter }).data),
    })),
    readHeading,
  );
  if (!best) return null;

  const { data, errors } = Papa.parse(text, {
    delimiter: best.delimiter,
    newline: '\n',
    preview: MOST_LINES,
    fastMode: false,
  });
  if (data.length >= MOST_LINES) throw tooManyRows();
  if (errors.length > 0) throw brokenQuotes(errors[0].row + 1);
  return { ...best, rows: filledRows(data) };
}

const isWorkbook = bytes => bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

async function readBestSheet(bytes, readHeading) {
  try {
    if (!isWorkbook(bytes)) return readCsv(bytes, readHeading);
    // Loading its libraries takes longer than reading most CSV files.
    const { readWorkbook } = await import('./workbook.js');
    const sheets = await readWorkbook(bytes);
    return bestHeaded(
      sheets.map(lines => ({ rows: filledRows(lines) })),
      readHeading,
    );
  } catch (error) {
    throw error instanceof Refusal ? error : unreadableFile();
  }
}

/** { headings, rows: [{ row, cells }] } of a CSV or .xlsx file. */
export async function readTable(bytes, fields) {
  const sheet = await readBestSheet(bytes, headingReader(fields));
  if (!sheet) throw noHeadings();
  const [{ cells: headings }, ...rows] = sheet.rows.filter(({ row }) => row >= sheet.headingRow);
  if (headings.length > MOST_COLUMNS) throw tooManyColumns();
  if (rows.length > LIMITS.importRows) throw tooManyRows();
  return { headings, rows };
}
