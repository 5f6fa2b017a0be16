import { once } from 'node:events';
import pLimit from 'p-limit';
import pg from 'pg';

export class DatabaseUnreachable extends Error {
  constructor(cause) {
    super(cause.message || cause.code, { cause });
  }
}

// Connection faults, exhausted resources, shutdowns, and a database closed to connections.
const OUTAGE_CODES = /^(08|53|57P|55000)/;

export function rethrowOutage(error) {
  const answered = error instanceof pg.DatabaseError && !OUTAGE_CODES.test(error.code);
  throw answered ? error : new DatabaseUnreachable(error);
}

// Named statements are parsed and planned once for each connection.
const statements = new Map();

function statementFor(text) {
  if (!statements.has(text)) statements.set(text, { name: `s${statements.size}`, text });
  return statements.get(text);
}

const toCamelCase = column => column.replace(/_(\w)/g, (_match, letter) => letter.toUpperCase());

/** Copies of one blank row share its shape, which keeps wide rows quick to read and to copy. */
function rowMaker(fields) {
  const keys = fields.map(field => toCamelCase(field.name));
  const blank = Object.fromEntries(keys.map(key => [key, null]));
  return values => {
    const row = { ...blank };
    for (let index = 0; index < keys.length; index++) row[keys[index]] = values[index];
    return row;
  };
}

function queriesThrough(send) {
  async function execute(query) {
    const statement = statementFor(query.text);
    const { name, text } = statement;
    const sent = send({ name, text, values: query.values, rowMode: 'array' });
    const { fields, rows, rowCount } = await sent.catch(rethrowOutage);
    statement.toRow ??= rowMaker(fields);
    return { rows: rows.map(statement.toRow), rowCount };
  }
  return {
    /** Every row, with camelCase keys. */
    all: async query => (await execute(query)).rows,
    /** The first row, or undefined. */
    one: async query => (await execute(query)).rows[0],
    /** The number of rows changed. */
    run: async query => (await execute(query)).rowCount,
  };
}

/** A transaction's `each`: hands `visit` each row as it arrives, keyed as in SQL, and keeps none. */
async function eachRow(client, { text, values }, visit) {
  let failure;
  const query = new pg.Query({ name: statementFor(text).name, text, values }).on('row', row => {
    // Thrown from here, inside pg's reading of its socket, it would end the process.
    try {
      if (!failure) visit(row);
    } catch (error) {
      failure = error;
    }
  });
  await once(client.query(query), 'end').catch(rethrowOutage);
  if (failure) throw failure;
}

/** A connection takes one query at a time; this lets code use Promise.all in a transaction too. */
function inTurn(client) {
  const oneAtATime = pLimit(1);
  let ended = false;
  const enqueue = task =>
    ended ? Promise.reject(new Error('The transaction has ended.')) : oneAtATime(task);
  return {
    send: query => enqueue(() => client.query(query)),
    each: (query, visit) => enqueue(() => eachRow(client, query, visit)),
    end(statement) {
      ended = true;
      return oneAtATime(() => client.query(statement));
    },
  };
}

export function createDatabase(pool) {
  async function transaction(work, { commit = true } = {}) {
    const client = await pool.connect().catch(rethrowOutage);
    const { send, each, end } = inTurn(client);
    let broken;
    try {
      await send('begin').catch(rethrowOutage);
      const result = await work({ ...queriesThrough(send), each });
      await end(commit ? 'commit' : 'rollback').catch(rethrowOutage);
      return result;
    } catch (error) {
      await end('rollback').catch(failure => (broken = failure));
      throw error;
    } finally {
      client.release(broken);
    }
  }
  return { ...queriesThrough(query => pool.query(query)), transaction };
}
