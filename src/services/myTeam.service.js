import { api } from './api';
import { getFrom } from './calls';
import { pagedQuery } from './paging';

const providesTags = ['members', 'teams', 'holidays', 'requests', 'weeks'];

export const { useGetMyTeamInfiniteQuery, useGetMyTeamSummaryQuery } = api.injectEndpoints({
  endpoints: build => ({
    getMyTeam: build.infiniteQuery({ ...pagedQuery('/my-team'), providesTags }),
    getMyTeamSummary: build.query({ query: getFrom('/my-team/summary'), providesTags }),
  }),
});
