import { sql } from '../db/sql.js';
import { route } from '../http/route.js';

export const routes = [
  route('GET /health', {
    summary: 'Check that the server and its database answer',
    caller: 'anyone',
    handle: ({ db }) => db.one(sql`select 'ok' as status`),
  }),
];
