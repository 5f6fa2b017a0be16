// Workbooks written as raw XML, for sizes and shapes that a library is slow or unwilling to write.
import { zipSync } from 'fflate';

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** A row of up to 26 texts. */
export function sheetRow(row, texts) {
  const cell = (text, index) =>
    `<c r="${String.fromCharCode(65 + index)}${row}" t="inlineStr"><is><t>${text}</t></is></c>`;
  return `<row r="${row}">${texts.map(cell).join('')}</row>`;
}

/** An .xlsx file of one sheet, which spaces bring up to `unpackedBytes`. */
export function workbookOf(rows, { unpackedBytes = 0 } = {}) {
  const [workbook, relationships, sheet] = [
    `<workbook xmlns:r="${RELATIONSHIPS}"><sheets><sheet name="Staff" sheetId="1" r:id="a"/></sheets></workbook>`,
    `<Relationships><Relationship Id="a" Type="${RELATIONSHIPS}/worksheet" Target="sheet1.xml"/></Relationships>`,
    `<worksheet><sheetData>${rows}</sheetData></worksheet>`,
  ].map(xml => Buffer.from(xml));
  const missing = unpackedBytes - workbook.length - relationships.length - sheet.length;
  const parts = {
    'xl/workbook.xml': workbook,
    'xl/_rels/workbook.xml.rels': relationships,
    'xl/sheet1.xml': Buffer.concat([sheet, Buffer.alloc(Math.max(0, missing), ' ')]),
  };
  return Buffer.from(zipSync(parts, { level: 1 }));
}
