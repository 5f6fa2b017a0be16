import { BYTE_ORDER_MARK, REPORT_DEADLINE_MS } from '@awaybook/rules/reports/files';
import { api } from './api';

const FILE_URLS = { report: '/reports.csv', payroll: '/reports/payroll.csv' };

export const { useGetReportQuery, useDownloadReportMutation } = api.injectEndpoints({
  endpoints: build => ({
    getReport: build.query({
      query: params => ({ url: '/reports', params, timeout: REPORT_DEADLINE_MS }),
      providesTags: ['reports'],
    }),
    downloadReport: build.mutation({
      query: ({ kind, ...params }) => ({
        url: FILE_URLS[kind],
        params,
        responseType: 'text',
        timeout: REPORT_DEADLINE_MS,
      }),
      // Reading an answer as text drops its byte-order mark on most platforms.
      transformResponse: text => (text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text),
    }),
  }),
});
