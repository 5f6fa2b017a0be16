import { findTeam } from '../teams/queries.js';
import { findMember } from './standing.js';

/**
 * Makes a route's `handle` of a reader, `(ctx, query)`. Another organization's team or member is
 * then a 404 as a filter too, and not just an empty list.
 */
export function withKnownFilters(read) {
  return async (ctx, { query }) => {
    if (query.teamId) await findTeam(ctx, query.teamId);
    if (query.memberId) await findMember(ctx, query.memberId);
    return read(ctx, query);
  };
}
