import { numberInQuery, wholeNumber } from '@awaybook/rules/schemas/fields';
import * as z from 'zod/mini';

const BAD_CURSOR = 'This list has changed. Load it again from the top.';

function decode(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return undefined;
  }
}

/**
 * The `cursor` and `limit` of a list's query. A cursor is read as the sort key of the last row
 * seen: an array with one value for each of the schemas given.
 */
export function pageQuery(keySchemas, defaultLimit = 50) {
  const key = z.tuple(keySchemas);
  return {
    cursor: z.optional(
      z
        .pipe(z.string(BAD_CURSOR), z.transform(decode))
        .check(z.refine(value => key.safeParse(value).success, BAD_CURSOR)),
    ),
    limit: z._default(numberInQuery(wholeNumber(1, 200)), defaultLimit),
  };
}

/** Makes `{items, nextCursor}` of rows that were read with `limit + 1`. */
export function pageOf(rows, limit, sortKeyOf) {
  const items = rows.slice(0, limit);
  const nextCursor =
    rows.length > limit
      ? Buffer.from(JSON.stringify(sortKeyOf(items.at(-1)))).toString('base64url')
      : null;
  return { items, nextCursor };
}

/** A list that is short enough to come whole. */
export const wholeList = items => ({ items, nextCursor: null });
