import { REPORT_DEADLINE_MS } from '@awaybook/rules/reports/files';
import { api } from './api';
import { csvDownload } from './csvDownload';

const FILE_URLS = { report: '/reports.csv', payroll: '/reports/payroll.csv' };

export const { useGetReportQuery, useDownloadReportMutation } = api.injectEndpoints({
  endpoints: build => ({
    getReport: build.query({
      query: params => ({ url: '/reports', params, timeout: REPORT_DEADLINE_MS }),
      providesTags: ['reports'],
    }),
    downloadReport: build.mutation(
      csvDownload(({ kind, ...params }) => ({
        url: FILE_URLS[kind],
        params,
        timeout: REPORT_DEADLINE_MS,
      })),
    ),
  }),
});
