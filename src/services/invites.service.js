import { api } from './api';
import { postTo } from './calls';
import { pagedQuery } from './paging';
import { deletingAt, sweepingChange } from './sweepingChange';

export const {
  useGetInvitesInfiniteQuery,
  useInviteMutation,
  useInviteEveryoneMutation,
  useResendInviteMutation,
  useRevokeInviteMutation,
  usePreviewInviteQuery,
  useAcceptInviteMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getInvites: build.infiniteQuery({ ...pagedQuery('/invites'), providesTags: ['invites'] }),
    invite: build.mutation(sweepingChange(postTo('/invites'))),
    inviteEveryone: build.mutation({
      query: postTo('/invites/everyone'),
      invalidatesTags: ['invites', 'members'],
    }),
    resendInvite: build.mutation(
      sweepingChange(({ id }) => ({ url: `/invites/${id}/resend`, method: 'POST' })),
    ),
    revokeInvite: build.mutation(deletingAt('/invites')),
    // A POST, so that the code stays out of addresses and logs.
    previewInvite: build.query({ query: postTo('/invites/preview'), keepUnusedDataFor: 0 }),
    acceptInvite: build.mutation({ query: postTo('/invites/accept'), invalidatesTags: ['me'] }),
  }),
});
