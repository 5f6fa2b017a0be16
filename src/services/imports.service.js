import { LIVE_KINDS } from '@awaybook/rules/liveKinds';
import { api } from './api';
import { csvDownload } from './csvDownload';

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
      getImportTemplate: build.mutation(csvDownload(() => ({ url: '/members/import/template' }))),
    }),
  });
