import * as z from 'zod/mini';
import { oneOf } from './fields.js';

const CHOOSE_AGAIN = 'Choose again what each column holds.';

export const importQuery = z.object({
  // The answer to the preview's `dateQuestion`.
  dateOrder: z.optional(oneOf(['dayFirst', 'monthFirst'], 'Use dayFirst or monthFirst.')),
  // Overrules how columns are read, by their index: "2=team,5=ignored".
  columns: z.optional(
    z.string(CHOOSE_AGAIN).check(z.regex(/^\d+=[\w:-]+(,\d+=[\w:-]+)*$/, CHOOSE_AGAIN)),
  ),
});
