import { LIVE_KINDS } from '@awaybook/rules/liveKinds';
import { deleteFrom, saveTo } from './calls';

/**
 * The body of a mutation that may change anybody's figures, so everything on screen is read again.
 * With `dryRun` in its argument the server only says what would happen.
 */
export const sweepingChange = toRequest => ({
  query: ({ dryRun, ...input }) => ({ ...toRequest(input), params: { dryRun } }),
  invalidatesTags: (_answer, error, { dryRun }) => (error || dryRun ? [] : LIVE_KINDS),
});

export const savingAt = url => sweepingChange(saveTo(url));

export const deletingAt = url => sweepingChange(({ id }) => deleteFrom(url)(id));
