import { calendarQuery } from '@awaybook/rules/schemas/calendar';
import { route } from '../http/route.js';
import { readCalendar } from './reading.js';

export const routes = [
  route('GET /calendar', {
    summary: 'Who is away or at home on each date, with the caller’s holidays',
    query: calendarQuery,
    handle: (ctx, { query }) => readCalendar(ctx, query),
  }),
];
