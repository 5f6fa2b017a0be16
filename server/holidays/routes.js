import { byId, date, id, sizesQuery } from '@awaybook/rules/schemas/fields';
import {
  calendarChangesSchema,
  calendarSchema,
  holidayBatchSchema,
  holidayChangesSchema,
  holidayFilterSchema,
  holidaySchema,
  suggestionsSchema,
} from '@awaybook/rules/schemas/holidays';
import * as z from 'zod/mini';
import { pageQuery, wholeList } from '../db/paging.js';
import { ADMIN_CHANGE, RECOUNTING_CHANGE, route } from '../http/route.js';
import { addHoliday, addHolidays, changeHoliday, deleteHoliday } from './actions.js';
import { addCalendar, changeCalendar, deleteCalendar } from './calendarActions.js';
import { listCalendars } from './calendarQueries.js';
import { listHolidays } from './queries.js';
import { listCountries, suggestHolidays } from './suggestions.js';

export const routes = [
  route('GET /holiday-calendars', {
    summary: 'The holiday calendars, the default first',
    query: sizesQuery,
    handle: async (ctx, { query }) => wholeList(await listCalendars(ctx, query)),
  }),
  route('POST /holiday-calendars', {
    ...ADMIN_CHANGE,
    summary: 'Add a holiday calendar',
    body: calendarSchema,
    status: 201,
    handle: (ctx, { body }) => addCalendar(ctx, body),
  }),
  route('PATCH /holiday-calendars/:id', {
    ...ADMIN_CHANGE,
    summary: 'Rename a holiday calendar, or stop the reminder that a year of it is empty',
    params: byId,
    body: calendarChangesSchema,
    handle: (ctx, { params, body }) => changeCalendar(ctx, params.id, body),
  }),
  route('DELETE /holiday-calendars/:id', {
    ...ADMIN_CHANGE,
    summary: 'Delete a holiday calendar that nobody has followed',
    params: byId,
    handle: (ctx, { params }) => deleteCalendar(ctx, params.id),
  }),
  route('GET /holidays', {
    summary: 'The holidays of one calendar, or of all, by date',
    query: z.extend(holidayFilterSchema, pageQuery([date(), id()], 200)),
    handle: (ctx, { query }) => listHolidays(ctx, query),
  }),
  route('GET /holidays/countries', {
    summary: 'The countries and regions for which holidays can be suggested',
    caller: 'admin',
    handle: ctx => listCountries(ctx.org.timeZone),
  }),
  route('GET /holidays/suggestions', {
    summary: 'A country’s holidays in a year, the public ones selected',
    caller: 'admin',
    query: suggestionsSchema,
    handle: async (ctx, { query }) => wholeList(await suggestHolidays(ctx, query)),
  }),
  route('POST /holidays', {
    ...RECOUNTING_CHANGE,
    summary: 'Add a holiday, and list what is recounted',
    body: holidaySchema,
    status: 201,
    handle: (ctx, { body }) => addHoliday(ctx, body),
  }),
  route('POST /holidays/batch', {
    ...RECOUNTING_CHANGE,
    summary: 'Add several holidays, and list what is recounted',
    body: holidayBatchSchema,
    status: 201,
    handle: (ctx, { body }) => addHolidays(ctx, body),
  }),
  route('PATCH /holidays/:id', {
    ...RECOUNTING_CHANGE,
    summary: 'Change a holiday, and list what is recounted',
    params: byId,
    body: holidayChangesSchema,
    handle: (ctx, { params, body }) => changeHoliday(ctx, params.id, body),
  }),
  route('DELETE /holidays/:id', {
    ...RECOUNTING_CHANGE,
    summary: 'Delete a holiday, and list what is recounted',
    params: byId,
    handle: (ctx, { params }) => deleteHoliday(ctx, params.id),
  }),
];
