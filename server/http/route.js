/**
 * Declares an API route, such as route('POST /requests/:id/approve', {…}).
 *
 *   summary       one line for the API reference
 *   caller        anyone, user, member (the default), approver or admin
 *   params, query, body   zod schemas
 *   uploadBytes   takes the body as a file of at most this size, in place of JSON
 *   limits        rate limits: [{ name, points, minutes, by: (ctx, input) => key, failuresOnly }]
 *   prepare       (ctx, input) => the `body` for `handle`: slow work, done before any lock is taken
 *   transaction   on for every method but GET; the answer follows the commit
 *   exclusive     the write has the organization to itself
 *   dryRun        offers ?dryRun=true, which does everything and then rolls it back
 *   session       'starts' hands a browser its `token` as a cookie; 'ends' clears that cookie
 *   status        of a success; 204 when `handle` returns nothing
 *   handle        (ctx, { params, query, body }) => the answer, or a Download
 */
export function route(methodAndPath, options) {
  const [method, path] = methodAndPath.split(' ');
  return {
    method,
    path,
    caller: 'member',
    limits: [],
    transaction: method !== 'GET',
    status: 200,
    ...options,
  };
}

/** The options of a route on which an admin changes what several members depend on. */
export const ADMIN_CHANGE = { caller: 'admin', exclusive: true };

/** The same where booked leave may be counted again, which the admin can see beforehand. */
export const RECOUNTING_CHANGE = { ...ADMIN_CHANGE, dryRun: true };
