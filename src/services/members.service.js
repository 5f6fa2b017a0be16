import { api, pagedQuery } from './api';
import { deletingAt, savingAt } from './sweepingChange';

export const {
  useGetMembersInfiniteQuery,
  useGetMemberQuery,
  useSaveMemberMutation,
  useRemoveMemberMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getMembers: build.infiniteQuery({ ...pagedQuery('/members'), providesTags: ['members'] }),
    getMember: build.query({ query: id => `/members/${id}`, providesTags: ['members'] }),
    saveMember: build.mutation(savingAt('/members')),
    removeMember: build.mutation(deletingAt('/members')),
  }),
});
