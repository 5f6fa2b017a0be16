import { api } from './api';
import { sweepingChange } from './sweepingChange';

const urlFor = memberId => `/members/${memberId}/work-patterns`;

export const { useGetWorkPatternsQuery, useSetWorkPatternMutation, useDeleteWorkPatternMutation } =
  api.injectEndpoints({
    endpoints: build => ({
      getWorkPatterns: build.query({ query: urlFor, providesTags: ['members'] }),
      setWorkPattern: build.mutation(
        sweepingChange(({ memberId, ...data }) => ({
          url: urlFor(memberId),
          method: 'POST',
          data,
        })),
      ),
      deleteWorkPattern: build.mutation(
        sweepingChange(({ memberId, from }) => ({
          url: `${urlFor(memberId)}/${from}`,
          method: 'DELETE',
        })),
      ),
    }),
  });
