import sql, { empty, join, raw } from 'sql-template-tag';

// Values in a sql`…` template become parameters, and templates nest. Pass a list as one array
// (`= any(${ids})`, `unnest`, `jsonb_to_recordset`): each distinct text is prepared for good.
export { sql, raw };

/** A piece of SQL that is there only when the condition holds. */
export const when = (condition, fragment) => (condition ? fragment : empty);

export const unionAll = queries => join(queries, ' union all ');

/** A value as a jsonb parameter. pg would send a bare array as a PostgreSQL array. */
export const json = value => sql`${JSON.stringify(value)}::jsonb`;

/** `column = value, …` for an update, from columns named in code. Undefined values are left out. */
export const assignments = valuesByColumn =>
  join(
    Object.entries(valuesByColumn).map(([column, value]) =>
      value === undefined ? raw(`${column} = ${column}`) : sql`${raw(column)} = ${value}`,
    ),
  );
