import { LIVE_KINDS } from '@awaybook/rules/liveKinds';
import { BYTE_ORDER_MARK } from '@awaybook/rules/reports/files';
import { api } from './api';

const LARGE_IMPORT_MS = 120_000;

const sendFile = ({ bytes, ...params }) => ({
  url: '/members/import',
  method: 'POST',
  params,
  data: bytes,
  headers: { 'Content-Type': 'application/octet-stream' },
  timeout: LARGE_IMPORT_MS,
});

export const { usePreviewImportMutation, useImportMembersMutation, useGetImportTemplateMutation } =
  api.injectEndpoints({
    endpoints: build => ({
      previewImport: build.mutation({ query: file => sendFile({ ...file, dryRun: true }) }),
      importMembers: build.mutation({ query: sendFile, invalidatesTags: LIVE_KINDS }),
      getImportTemplate: build.mutation({
        query: () => ({ url: '/members/import/template', responseType: 'text' }),
        // The browser drops the mark that tells Excel how the text is encoded.
        transformResponse: text => BYTE_ORDER_MARK + text,
      }),
    }),
  });
