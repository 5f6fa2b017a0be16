import { api } from './api';
import { deleteFrom, getFrom, postTo } from './calls';

// Requests and weeks name their reviewers, and an approver's leave asks for a deputy until it has one.
const invalidatesTags = ['deputies', 'approvals', 'requests', 'weeks'];

export const {
  useGetDeputiesQuery,
  useGetDeputyCandidatesQuery,
  useNameDeputyMutation,
  useRemoveDeputyMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getDeputies: build.query({ query: () => '/deputies', providesTags: ['deputies', 'members'] }),
    getDeputyCandidates: build.query({
      query: getFrom('/deputies/candidates'),
      providesTags: ['members', 'calendar'],
    }),
    nameDeputy: build.mutation({ query: postTo('/deputies'), invalidatesTags }),
    removeDeputy: build.mutation({ query: deleteFrom('/deputies'), invalidatesTags }),
  }),
});
