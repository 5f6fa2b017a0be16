import { tooManyColumns, tooManyRows, unpacksTooLarge } from '@awaybook/rules/errors/imports';
import { LIMITS } from '@awaybook/rules/limits';
import { Unzip, UnzipInflate } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { ROWS_TO_SEARCH } from './columns.js';

const SLICE_BYTES = 4096;
const MOST_CELLS = 2_000_000;

/** Unpacks a little at a time, since the sizes that an archive declares need not be true. */
function unpackSheets(bytes) {
  const sheets = [];
  let size = 0;
  const archive = new Unzip(file => {
    const isSheet = /sheet[^/]*\.xml$/i.test(file.name);
    const chunks = [];
    if (isSheet) sheets.push(chunks);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      size += chunk.length;
      if (isSheet) chunks.push(chunk);
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
    archive.push(bytes.subarray(at, at + SLICE_BYTES), at + SLICE_BYTES >= bytes.length);
    if (size > LIMITS.importUnpackedBytes) throw unpacksTooLarge();
  }
  return sheets.map(chunks => Buffer.concat(chunks).toString('latin1'));
}

const ADDRESSED_TAG = /\sr=["']([A-Z]*)(\d[^"'<>]*)["'][^<>]{0,500}?(\/?)>/g;

const columnNumber = letters =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

/** The reader fills in every cell up to the furthest one, so one stray value could fill the memory. */
function assertFits(sheetXml) {
  const filledRows = new Set();
  let lastRow = 0;
  let lastColumn = 1;
  for (const [, letters, row, isEmpty] of sheetXml.matchAll(ADDRESSED_TAG)) {
    if (letters && !isEmpty) {
      filledRows.add(row);
      lastRow = Math.max(lastRow, Number(row));
      lastColumn = Math.max(lastColumn, columnNumber(letters));
    }
    if (filledRows.size > LIMITS.importRows + ROWS_TO_SEARCH || Number(row) > MOST_CELLS)
      throw tooManyRows();
    if (lastRow * lastColumn > MOST_CELLS) throw tooManyColumns();
  }
}

// The reader gives a date cell as that date in UTC.
const asText = cell =>
  cell instanceof Date ? cell.toJSON()?.slice(0, 10) ?? '#' : String(cell ?? '');

export const isWorkbook = bytes => bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

/** Each sheet of an .xlsx file, as rows of text. */
export async function readWorkbook(bytes) {
  unpackSheets(bytes).forEach(assertFits);
  const sheets = await readExcelFile(bytes);
  return sheets.map(({ data }) => data.map(cells => cells.map(asText)));
}
