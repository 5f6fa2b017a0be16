import { api } from './api';
import { postTo } from './postTo';

const invalidatesTags = ['deputies', 'approvals'];

export const {
  useGetDeputiesQuery,
  useGetDeputyCandidatesQuery,
  useNameDeputyMutation,
  useRemoveDeputyMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getDeputies: build.query({ query: () => '/deputies', providesTags: ['deputies', 'members'] }),
    getDeputyCandidates: build.query({
      query: params => ({ url: '/deputies/candidates', params }),
      providesTags: ['members', 'calendar'],
    }),
    nameDeputy: build.mutation({ query: postTo('/deputies'), invalidatesTags }),
    removeDeputy: build.mutation({
      query: id => ({ url: `/deputies/${id}`, method: 'DELETE' }),
      invalidatesTags,
    }),
  }),
});
