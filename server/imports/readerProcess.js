// The entry of the process that reader.js starts: a job comes in, and its result goes out as JSON.
import { buffer } from 'node:stream/consumers';
import { deserialize } from 'node:v8';
import { Refusal } from '@awaybook/rules/errors/Refusal';
import { assignColumns, presentColumns } from './columns.js';
import { readPeople } from './rows.js';
import { readTable } from './table.js';

/** The file's `people`, and how its columns and dates were read. */
async function readSheet({ bytes, fields, choices, today, dateOrder }) {
  const table = await readTable(bytes, fields);
  const columns = assignColumns(table, fields, choices);
  return {
    ...presentColumns(table, columns, fields),
    ...readPeople(table, columns, { today, dateOrder }),
  };
}

function passOnRefusal(error) {
  if (!(error instanceof Refusal)) throw error;
  const { status, code, message } = error;
  return { refusal: { status, code, message } };
}

const job = deserialize(await buffer(process.stdin));
const result = await readSheet(job).then(sheet => ({ sheet }), passOnRefusal);
process.stdout.write(JSON.stringify(result));
