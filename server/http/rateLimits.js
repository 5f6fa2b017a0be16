import { tooManyTries } from '@awaybook/rules/errors/general';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { DatabaseUnreachable } from '../db/database.js';
import { digest } from '../secrets.js';

/** Makes the function that counts a call against a route's limits, which all processes share. */
export function rateLimiter(pool, limits) {
  const counters = limits.map(({ name, points, minutes, by }) => ({
    by,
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

  return async (ctx, input) => {
    for (const { by, limiter } of counters) {
      await limiter.consume(digest(String(by(ctx, input))).toString('base64url')).catch(outcome => {
        throw outcome instanceof Error
          ? new DatabaseUnreachable(outcome)
          : tooManyTries(Math.max(1, Math.ceil(outcome.msBeforeNext / 1000)));
      });
    }
  };
}
