import { tooManyTries } from '@awaybook/rules/errors/general';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { DatabaseUnreachable } from '../db/database.js';
import { digest } from '../secrets.js';

function refuse(outcome) {
  throw outcome instanceof Error
    ? new DatabaseUnreachable(outcome)
    : tooManyTries(Math.max(1, Math.ceil(outcome.msBeforeNext / 1000)));
}

/**
 * Makes the function that counts a call against a route's limits, which all processes share, and
 * then runs it. A `failuresOnly` limit counts first too, so that simultaneous guesses cannot slip
 * past it, and gives the point back on success.
 */
export function rateLimiter(pool, limits) {
  const counters = limits.map(({ name, points, minutes, by, failuresOnly }) => ({
    by,
    failuresOnly,
    limiter: new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points,
      duration: minutes * 60,
    }),
  }));

  return async (ctx, input, act) => {
    const refunds = [];
    for (const { by, failuresOnly, limiter } of counters) {
      const key = digest(String(by(ctx, input))).toString('base64url');
      await limiter.consume(key).catch(refuse);
      if (failuresOnly) refunds.push(() => limiter.reward(key));
    }
    const answer = await act();
    await Promise.allSettled(refunds.map(refund => refund()));
    return answer;
  };
}
