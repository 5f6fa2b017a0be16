import { BYTE_ORDER_MARK } from '@awaybook/rules/reports/files';
import Papa from 'papaparse';

const FOR_EXCEL = {
  newline: '\r\n',
  // Papa's own pattern misses text of several lines, leading spaces and full-width signs.
  escapeFormulae: /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/,
  // Much of Europe's Excel splits at semicolons.
  quotes: value => typeof value === 'string' && /[;\t]/.test(value),
};

const lines = rows => (rows.length > 0 ? Papa.unparse(rows, FOR_EXCEL) + FOR_EXCEL.newline : '');

/** Columns are [title, row => value]. Numbers stay numbers, and no text can become a formula. */
export const csvHeader = columns => BYTE_ORDER_MARK + lines([columns.map(([title]) => title)]);

export const csvRows = (columns, rows) =>
  lines(rows.map(row => columns.map(([, valueOf]) => valueOf(row))));
