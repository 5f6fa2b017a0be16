// The one path of every API call: authenticate, validate, count, act, commit, answer.
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { alreadyChanged } from '@awaybook/rules/errors/general';
import { assertCaller, identify } from '../access/caller.js';
import { lockOrganization } from '../db/locks.js';
import {
  assertExpectedAccount,
  clearSessionCookie,
  isFromWebApp,
  setSessionCookie,
  tokenOf,
} from './credentials.js';
import { Download } from './Download.js';
import { inputReader } from './input.js';
import { rateLimiter } from './rateLimits.js';

function actInTransaction(route, ctx, input, token) {
  const act = async db => {
    if (ctx.org) await lockOrganization(db, ctx.org.id, route);
    // The caller may have been demoted, or the settings changed, while this waited for the lock.
    const caller = await identify(db, token, ctx.now);
    assertCaller(caller, route.caller);
    if (caller.org?.id !== ctx.org?.id) throw alreadyChanged();
    return route.handle({ ...ctx, ...caller, db }, input);
  };
  return ctx.db.transaction(act, { commit: !input.dryRun });
}

async function send(route, settings, req, res, answer) {
  if (route.session === 'ends') clearSessionCookie(res, settings);
  res.status(answer === undefined ? 204 : route.status);

  if (answer instanceof Download) {
    await pipeline(Readable.from(answer.content), res.attachment(answer.name));
  } else if (route.session === 'starts' && answer.token && isFromWebApp(req)) {
    setSessionCookie(res, settings, answer.token).json({ ...answer, token: undefined });
  } else {
    res.json(answer);
  }
}

export function serveRoute(route, services) {
  const readInput = inputReader(route);
  const withinLimits = rateLimiter(services.pool, route.limits);

  return async (req, res) => {
    const now = services.clock.now();
    const token = route.caller === 'anyone' ? undefined : tokenOf(req);
    const caller = await identify(services.db, token, now);
    assertExpectedAccount(req, caller);
    assertCaller(caller, route.caller);

    const ctx = { ...services, ...caller, now, ip: req.ip };
    const input = await readInput(req, res);
    if (route.prepare) input.body = await route.prepare(ctx, input);
    const answer = await withinLimits(ctx, input, () =>
      route.transaction ? actInTransaction(route, ctx, input, token) : route.handle(ctx, input),
    );
    await send(route, services.settings, req, res, answer);
  };
}
