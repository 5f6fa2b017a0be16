import { api, pagedQuery } from './api';

const providesTags = ['members', 'teams', 'holidays', 'requests', 'weeks'];

export const { useGetMyTeamInfiniteQuery, useGetMyTeamSummaryQuery } = api.injectEndpoints({
  endpoints: build => ({
    getMyTeam: build.infiniteQuery({ ...pagedQuery('/my-team'), providesTags }),
    getMyTeamSummary: build.query({
      query: params => ({ url: '/my-team/summary', params }),
      providesTags,
    }),
  }),
});
