import { LIMITS } from '@awaybook/rules/limits';
import { importQuery } from '@awaybook/rules/schemas/imports';
import { RECOUNTING_CHANGE, route } from '../http/route.js';
import { importMembers, importTemplate, readUpload } from './actions.js';

export const routes = [
  route('POST /members/import', {
    ...RECOUNTING_CHANGE,
    summary: 'Add and update members from a CSV or .xlsx file, all or nothing',
    uploadBytes: LIMITS.importBytes,
    query: importQuery,
    prepare: (ctx, { body, query }) => readUpload(ctx, body, query),
    handle: (ctx, { body, dryRun }) => importMembers(ctx, body, { dryRun }),
  }),
  route('GET /members/import/template', {
    summary: 'A CSV file with the headings that the import reads',
    caller: 'admin',
    handle: importTemplate,
  }),
];
