import { reportQuery } from '@awaybook/rules/schemas/reports';
import { route } from '../http/route.js';
import { payrollFile } from './payrollFile.js';
import { buildReport } from './report.js';
import { reportFile } from './reportFile.js';

export const routes = [
  route('GET /reports', {
    summary: 'Leave, sickness, home days and hours in a range, in total and by person',
    caller: 'approver',
    query: reportQuery,
    handle: (ctx, { query }) => buildReport(ctx, query),
  }),
  route('GET /reports.csv', {
    summary: 'The report’s rows as a CSV file',
    caller: 'approver',
    query: reportQuery,
    handle: (ctx, { query }) => reportFile(ctx, query),
  }),
  route('GET /reports/payroll.csv', {
    summary: 'Each finished entry with its week’s status, as a CSV file',
    caller: 'approver',
    query: reportQuery,
    handle: (ctx, { query }) => payrollFile(ctx, query),
  }),
];
