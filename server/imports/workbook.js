import { farCell, unpacksTooLarge } from '@awaybook/rules/errors/imports';
import { LIMITS } from '@awaybook/rules/limits';
import { Unzip, UnzipInflate } from 'fflate';
import readExcelFile from 'read-excel-file/node';

const SLICE_BYTES = 4096;
const MOST_CELLS = 2_000_000;
// An empty row takes about as much memory as this many cells.
const LEAST_WIDTH = 20;

const ADDRESSED_TAG = /\sr=["']([A-Z]{1,9})(\d{1,20})["'][^<>]{0,500}?(\/?)>/g;

const columnNumber = letters =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

/**
 * Makes the function that looks through each piece of one sheet. The library fills in every cell
 * up to the furthest one, so one stray value could fill the memory.
 */
function extentCheck() {
  let lastRow = 0;
  let lastColumn = LEAST_WIDTH;
  return piece => {
    const xml = Buffer.from(piece).toString('latin1');
    for (const [, letters, row, isEmpty] of xml.matchAll(ADDRESSED_TAG)) {
      if (isEmpty) continue;
      lastRow = Math.max(lastRow, Number(row));
      lastColumn = Math.max(lastColumn, columnNumber(letters));
      if (lastRow * lastColumn > MOST_CELLS) throw farCell(letters + row);
    }
  };
}

/** Unpacks a little at a time and keeps nothing, since declared sizes need not be true. */
function assertFits(bytes) {
  let [declared, unpacked] = [0, 0];
  const archive = new Unzip(file => {
    const check = /sheet[^/]*\.xml$/i.test(file.name) ? extentCheck() : null;
    declared += file.originalSize ?? 0;
    file.ondata = (error, piece) => {
      if (error) throw error;
      unpacked += piece.length;
      check?.(piece);
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
    archive.push(bytes.subarray(at, at + SLICE_BYTES), at + SLICE_BYTES >= bytes.length);
    if (Math.max(declared, unpacked) > LIMITS.importUnpackedBytes) throw unpacksTooLarge();
  }
}

// The library gives a date cell as that date in UTC.
const asText = cell =>
  cell instanceof Date ? cell.toJSON()?.slice(0, 10) ?? '#' : String(cell ?? '');

/** Each sheet of an .xlsx file, as rows of text. */
export async function readWorkbook(bytes) {
  assertFits(bytes);
  const sheets = await readExcelFile(bytes);
  return sheets.map(({ data }) => data.map(cells => cells.map(asText)));
}
