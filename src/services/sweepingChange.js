import { LIVE_KINDS } from '@awaybook/rules/liveKinds';

/**
 * The body of a mutation that may change anybody's figures, so everything on screen is read again.
 * With `dryRun` in its argument the server only says what would happen.
 */
export const sweepingChange = toRequest => ({
  query: ({ dryRun, ...input }) => ({ ...toRequest(input), params: { dryRun } }),
  invalidatesTags: (_answer, error, { dryRun }) => (error || dryRun ? [] : LIVE_KINDS),
});

/** Adds a record at `url`, or changes the one whose `id` is in the argument. */
export const savingAt = url =>
  sweepingChange(({ id, ...data }) =>
    id ? { url: `${url}/${id}`, method: 'PATCH', data } : { url, method: 'POST', data },
  );

export const deletingAt = url =>
  sweepingChange(({ id }) => ({ url: `${url}/${id}`, method: 'DELETE' }));
