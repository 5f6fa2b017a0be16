import { wholeList } from '../db/paging.js';
import { route } from '../http/route.js';
import { leaveTypesOf } from './queries.js';

export const routes = [
  route('GET /leave-types', {
    summary: 'List the leave types',
    handle: async ctx => wholeList(await leaveTypesOf(ctx)),
  }),
];
