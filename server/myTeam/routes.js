import { myTeamQuery, myTeamSummaryQuery } from '@awaybook/rules/schemas/myTeam';
import * as z from 'zod/mini';
import { withKnownFilters } from '../access/knownFilters.js';
import { pageQuery } from '../db/paging.js';
import { route } from '../http/route.js';
import { NAME_CURSOR } from '../members/byName.js';
import { listMyTeam, summarizeMyTeam } from './reading.js';

export const routes = [
  route('GET /my-team', {
    summary: 'List the people you approve, with where they are today and their latest weeks',
    caller: 'approver',
    query: z.extend(myTeamQuery, pageQuery(NAME_CURSOR, 30)),
    handle: withKnownFilters(listMyTeam),
  }),
  route('GET /my-team/summary', {
    summary: 'Count the people you approve by where they are today',
    caller: 'approver',
    query: myTeamSummaryQuery,
    handle: withKnownFilters(summarizeMyTeam),
  }),
];
