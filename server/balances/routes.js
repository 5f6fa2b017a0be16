import {
  adjustmentSchema,
  allowanceSchema,
  balancesQuery,
  timeBankQuery,
} from '@awaybook/rules/schemas/balances';
import { byId } from '@awaybook/rules/schemas/fields';
import { route } from '../http/route.js';
import { addAdjustment, reverseAdjustment, setAllowance } from './actions.js';
import { listBalances, showBalance, showTimeBank } from './reading.js';

export const routes = [
  route('GET /balances', {
    summary: 'List a member’s balances for a leave year',
    query: balancesQuery,
    handle: (ctx, { query }) => listBalances(ctx, query),
  }),
  route('GET /balances/:id', {
    summary: 'Show one leave type’s balance with its statement',
    params: byId,
    query: balancesQuery,
    handle: (ctx, { params, query }) => showBalance(ctx, params.id, query),
  }),
  route('GET /time-bank', {
    summary: 'Show a member’s time bank with its statement',
    query: timeBankQuery,
    handle: (ctx, { query }) => showTimeBank(ctx, query),
  }),
  route('PUT /members/:id/allowances', {
    summary: 'Give a member their own allowance from a leave year on',
    caller: 'admin',
    params: byId,
    body: allowanceSchema,
    handle: (ctx, { params, body }) => setAllowance(ctx, params.id, body),
  }),
  route('POST /adjustments', {
    summary: 'Adjust a balance in days, or the time bank in hours',
    caller: 'admin',
    body: adjustmentSchema,
    status: 201,
    handle: (ctx, { body }) => addAdjustment(ctx, body),
  }),
  route('POST /adjustments/:id/reverse', {
    summary: 'Undo an adjustment with an opposite one',
    caller: 'admin',
    params: byId,
    status: 201,
    handle: (ctx, { params }) => reverseAdjustment(ctx, params.id),
  }),
];
