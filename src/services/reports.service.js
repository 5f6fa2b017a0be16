import { BYTE_ORDER_MARK } from '@awaybook/rules/reports/files';
import { api } from './api';

const FILE_URLS = { report: '/reports.csv', payroll: '/reports/payroll.csv' };
const LARGE_REPORT_MS = 300_000;

export const { useGetReportQuery, useDownloadReportMutation } = api.injectEndpoints({
  endpoints: build => ({
    getReport: build.query({
      query: params => ({ url: '/reports', params, timeout: LARGE_REPORT_MS }),
      providesTags: ['reports'],
    }),
    downloadReport: build.mutation({
      query: ({ kind, ...params }) => ({
        url: FILE_URLS[kind],
        params,
        responseType: 'text',
        timeout: LARGE_REPORT_MS,
      }),
      // Reading an answer as text drops its byte-order mark on most platforms.
      transformResponse: text => (text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text),
    }),
  }),
});
