import { date, name } from '@awaybook/rules/schemas/fields';
import {
  organizationChangesSchema,
  organizationSchema,
} from '@awaybook/rules/schemas/organization';
import * as z from 'zod/mini';
import { RECOUNTING_CHANGE, route } from '../http/route.js';
import { changeOrganization, createOrganization, dismissSetup } from './actions.js';
import {
  describeSetup,
  fixedSettings,
  formerOrganization,
  presentOrganization,
} from './queries.js';
import { listTimeZones } from './timeZones.js';
import { deleteWorkWeek } from './workWeeks.js';

export const routes = [
  route('GET /time-zones', {
    summary: 'The time zones, and which of them a device’s zone is',
    caller: 'user',
    query: z.object({ device: z.optional(name()) }),
    handle: (_ctx, { query }) => listTimeZones(query.device),
  }),
  route('POST /organizations', {
    summary: 'Create an organization and become its admin',
    caller: 'user',
    body: organizationSchema,
    status: 201,
    handle: (ctx, { body }) => createOrganization(ctx, body),
  }),
  route('GET /organizations/former', {
    summary: 'The name of the organization that the caller has left, or null',
    caller: 'user',
    handle: formerOrganization,
  }),
  route('GET /organization', {
    summary: 'The organization’s settings, and which of them booked leave has fixed',
    caller: 'admin',
    handle: async ctx =>
      Object.assign(...(await Promise.all([presentOrganization(ctx), fixedSettings(ctx)]))),
  }),
  route('PATCH /organization', {
    ...RECOUNTING_CHANGE,
    summary: 'Change the organization’s settings, and list what is recounted',
    body: organizationChangesSchema,
    handle: (ctx, { body }) => changeOrganization(ctx, body),
  }),
  route('DELETE /organization/work-weeks/:from', {
    ...RECOUNTING_CHANGE,
    summary: 'Take back the work week that starts on a date, and list what is recounted',
    params: z.object({ from: date() }),
    handle: (ctx, { params }) => deleteWorkWeek(ctx, params.from),
  }),
  route('GET /organization/setup', {
    summary: 'Which first steps are done, and which holiday calendars need filling',
    caller: 'admin',
    handle: describeSetup,
  }),
  route('POST /organization/setup/dismiss', {
    summary: 'Take the list of first steps off Home',
    caller: 'admin',
    handle: dismissSetup,
  }),
];
