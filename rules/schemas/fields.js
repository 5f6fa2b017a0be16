// The kinds of value that many forms share, each with a message that says what to do.
import * as z from 'zod/mini';
import { toHundredths } from '../amounts.js';
import { isDate, isIsoWeek } from '../dates.js';
import { LIMITS } from '../limits.js';

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const isStorable = value => !/[\0\ud800-\udfff]/u.test(value);

export const text = (message, maxLength) =>
  z
    .string(message)
    .check(
      z.trim(),
      z.maxLength(maxLength, `Shorten this to ${maxLength} characters or fewer.`),
      z.refine(isStorable, 'Retype this: it holds a character that cannot be saved.'),
    );

/** One line of text that must be there. */
export const name = (message = 'Enter a name.') =>
  text(message, LIMITS.nameLength).check(
    z.overwrite(value => value.replace(/\s+/g, ' ')),
    z.minLength(1, message),
  );

export const note = () => text('Write this as text.', LIMITS.noteLength);

export const requiredNote = message =>
  text(message, LIMITS.noteLength).check(z.minLength(1, message));

export const email = (message = 'Enter an e-mail address such as name@example.com.') =>
  text(message, 254).check(
    z.toLowerCase(),
    z.regex(z.regexes.html5Email, message),
    z.regex(/@.+\./, message),
  );

export const id = (message = 'Choose one from the list.') => z.guid(message).check(z.toLowerCase());

export const date = (message = 'Pick a date.') =>
  z.string(message).check(z.refine(isDate, { error: message, abort: true }));

export const time = (message = 'Enter a time such as 08:30.') =>
  z.string(message).check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/, { error: message, abort: true }));

export const isoWeek = (message = 'Pick a week.') =>
  z.string(message).check(z.refine(isIsoWeek, message));

export const yesOrNo = () => z.boolean('Choose yes or no.');

export const oneOf = (values, message = 'Choose one from the list.') => z.enum(values, message);

export const wholeNumber = (min, max, message = `Enter a whole number from ${min} to ${max}.`) =>
  z.int(message).check(z.gte(min, message), z.lte(max, message));

export const year = message => wholeNumber(1900, 2199, message);

/** A record's version, as far as PostgreSQL's integer goes. */
export const version = (first, message) => wholeNumber(first, 2 ** 31 - 1, message);

/** Days or hours, to two decimals. */
export const amount = (min, max, message = `Enter a number from ${min} to ${max}.`) =>
  z.number(message).check(
    z.gte(min, message),
    z.lte(max, message),
    z.refine(value => toHundredths(value) === value, 'Use two decimals at most.'),
  );

/** Values in an address are text, so numbers and switches there are converted first. */
export const numberInQuery = schema => z.pipe(z.coerce.number('Enter a number.'), schema);
export const switchInQuery = () => z.stringbool({ error: 'Use true or false.' });

export const byId = z.object({ id: id() });

/** The `memberId` that means the caller when it is left out. */
export const optionalMemberId = () => z.optional(id('Choose a person from the list.'));

export const searchText = () => z.optional(text('Type part of a name.', LIMITS.nameLength));

/** For a list of groups, whose members are counted only when asked. */
export const sizesQuery = z.object({ withSizes: z.optional(switchInQuery()) });

/** The check that an object's date at `field`, if there is one, is not before its `startDate`. */
export const notBeforeStart = field =>
  z.refine(values => !values[field] || values[field] >= values.startDate, {
    error: 'Pick a last day on or after the first.',
    path: [field],
  });

/** A code as typed or pasted: letter case, spaces and hyphens do not matter. */
export const code = (message = 'Enter the code.') =>
  text(message, LIMITS.nameLength).check(
    z.overwrite(value => value.replace(/[\s-]/g, '').toUpperCase()),
    z.minLength(1, message),
  );
