import { reportFileName } from '@awaybook/rules/reports/files';
import { measuresOf } from '@awaybook/rules/reports/measures';
import { csvHeader, csvRows } from '../http/csv.js';
import { Download } from '../http/Download.js';
import { buildReport } from './report.js';

export async function reportFile(ctx, query) {
  const { leaveTypes, rows } = await buildReport(ctx, query);
  const columns = [
    ['Name', row => row.name],
    ['E-mail', row => row.email],
    ['Team', row => row.team],
    ...measuresOf(leaveTypes).map(measure => [`${measure.title} (${measure.unit})`, measure.of]),
  ];
  return new Download({
    name: reportFileName('report', query),
    content: csvHeader(columns) + csvRows(columns, rows),
  });
}
