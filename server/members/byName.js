// Lists of people are searched, sorted and paged by name.
import { LIMITS } from '@awaybook/rules/limits';
import { id, text } from '@awaybook/rules/schemas/fields';
import { sql, when } from '../db/sql.js';

/** The condition that a member `m` has each word of a search in their name, accents aside. */
export const nameHas = search => sql`
  m.plain_name like all (array(
    select '%' || plain_text(word) || '%'
    from unnest(${search.replace(/[\\%_]/g, '\\$&').split(/\s+/)}::text[]) as word))`;

// In lower case a name can be longer than it was.
export const NAME_CURSOR = [text('', 2 * LIMITS.nameLength), id()];

/** Ends a condition on members `m`, so that it picks one page and one more. */
export const pageByName = ({ cursor, limit }) => sql`
  ${when(cursor, sql`and (lower(m.name), m.id) > (${cursor?.[0]}, ${cursor?.[1]})`)}
  order by lower(m.name), m.id
  limit ${limit + 1}`;
