import { api } from './api';
import { getFrom } from './calls';
import { deletingAt, savingAt } from './sweepingChange';

export const { useGetTeamsQuery, useSaveTeamMutation, useDeleteTeamMutation } = api.injectEndpoints(
  {
    endpoints: build => ({
      getTeams: build.query({ query: getFrom('/teams'), providesTags: ['teams'] }),
      saveTeam: build.mutation(savingAt('/teams')),
      deleteTeam: build.mutation(deletingAt('/teams')),
    }),
  },
);
