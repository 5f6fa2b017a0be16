// The PostgreSQL server that development, the tests and the benchmark make their databases on.
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

if (existsSync('.env')) process.loadEnvFile();

export const developmentUrl =
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(userInfo().username)}@localhost/awaybook_dev`;

const DATABASE_IN_URL = /^(\w+:\/\/[^/?]*)[^?]*/;
const urlOf = database => developmentUrl.replace(DATABASE_IN_URL, `$1/${database}`);

export class DatabaseSetupError extends Error {}

function explain(error, { host, port, user }) {
  const setting = 'DATABASE_URL=postgres://user:password@host:5432/awaybook_dev';
  if (error.syscall || error instanceof AggregateError || /timeout/.test(error.message)) {
    return new DatabaseSetupError(
      `PostgreSQL does not answer at ${host}:${port}.\n` +
        `Start it, or set ${setting} in the environment or in .env.`,
    );
  }
  if (error.code?.startsWith('28') || /password/.test(error.message)) {
    return new DatabaseSetupError(
      `PostgreSQL refused the login of "${user}".\n` +
        `Set ${setting} in the environment or in .env, with a role that may create databases.`,
    );
  }
  if (error.code === '42501') {
    return new DatabaseSetupError(
      `The PostgreSQL role "${user}" may not create databases.\n` +
        `Run ALTER ROLE "${user}" CREATEDB as a superuser, or name another role in DATABASE_URL.`,
    );
  }
  return error;
}

async function runOn(url, statement) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } catch (error) {
    throw explain(error, client);
  } finally {
    await client.end();
  }
}

/** Runs a statement from outside any of Awaybook's databases. */
export const administer = statement => runOn(urlOf('postgres'), statement);

export async function createDevelopmentDatabaseIfMissing() {
  await runOn(developmentUrl, 'select').catch(error => {
    if (error.code !== '3D000') throw error;
    const { database } = new pg.Client(developmentUrl);
    return administer(`create database ${pg.escapeIdentifier(database)}`);
  });
}

/** A database with a name of its own, to be dropped after use. */
export async function createScratchDatabase(purpose, template = 'template1') {
  const name = `awaybook_${purpose}_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name} template ${template}`);
  return { name, url: urlOf(name), drop: () => administer(`drop database ${name} with (force)`) };
}
