import { api } from './api';
import { postTo } from './calls';
import { pagedQuery } from './paging';
import { deletingAt, savingAt, sweepingChange } from './sweepingChange';

export const {
  useGetMembersInfiniteQuery,
  useGetMemberQuery,
  useSaveMemberMutation,
  useMoveMembersMutation,
  useRemoveMemberMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getMembers: build.infiniteQuery({ ...pagedQuery('/members'), providesTags: ['members'] }),
    getMember: build.query({ query: id => `/members/${id}`, providesTags: ['members'] }),
    saveMember: build.mutation(savingAt('/members')),
    moveMembers: build.mutation(sweepingChange(postTo('/members/move'))),
    removeMember: build.mutation(deletingAt('/members')),
  }),
});
