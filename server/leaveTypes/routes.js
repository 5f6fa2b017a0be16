import { byId } from '@awaybook/rules/schemas/fields';
import { leaveTypeChangesSchema, leaveTypeSchema } from '@awaybook/rules/schemas/leaveTypes';
import { wholeList } from '../db/paging.js';
import { ADMIN_CHANGE, route } from '../http/route.js';
import { addType, changeType, deleteType } from './actions.js';
import { listTypes } from './queries.js';

export const routes = [
  route('GET /leave-types', {
    summary: 'List the leave types, archived ones too, with their policies',
    handle: async ctx => wholeList(await listTypes(ctx)),
  }),
  route('POST /leave-types', {
    ...ADMIN_CHANGE,
    summary: 'Add a leave type',
    body: leaveTypeSchema,
    status: 201,
    handle: (ctx, { body }) => addType(ctx, body),
  }),
  route('PATCH /leave-types/:id', {
    ...ADMIN_CHANGE,
    summary: 'Change or archive a leave type; its policy changes from a leave year on',
    params: byId,
    body: leaveTypeChangesSchema,
    handle: (ctx, { params, body }) => changeType(ctx, params.id, body),
  }),
  route('DELETE /leave-types/:id', {
    ...ADMIN_CHANGE,
    summary: 'Delete a leave type that has never been used',
    params: byId,
    handle: (ctx, { params }) => deleteType(ctx, params.id),
  }),
];
