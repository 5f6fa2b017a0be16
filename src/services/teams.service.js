import { api } from './api';
import { deletingAt, savingAt } from './sweepingChange';

export const { useGetTeamsQuery, useSaveTeamMutation, useDeleteTeamMutation } = api.injectEndpoints(
  {
    endpoints: build => ({
      getTeams: build.query({
        query: params => ({ url: '/teams', params }),
        providesTags: ['teams'],
      }),
      saveTeam: build.mutation(savingAt('/teams')),
      deleteTeam: build.mutation(deletingAt('/teams')),
    }),
  },
);
