import { promisify } from 'node:util';
import { notFound, unreadable } from '@awaybook/rules/errors/general';
import { LIMITS } from '@awaybook/rules/limits';
import { parseOrRefuse } from '@awaybook/rules/schemas/parse';
import express from 'express';
import * as z from 'zod/mini';

// A bare ?dryRun counts as true: the safe reading.
export const dryRunQuery = z.object({
  dryRun: z.optional(
    z.stringbool({ truthy: ['true', '1', ''], falsy: ['false', '0'], error: 'Use true or false.' }),
  ),
});

// A body that was passed over for its label would make a PATCH succeed and change nothing.
const anyContentType = () => true;

/** Makes the function that reads and validates a route's input: { params, query, body, dryRun }. */
export function inputReader(route) {
  const receiveBody = promisify(
    route.uploadBytes
      ? express.raw({ limit: route.uploadBytes, type: anyContentType })
      : express.json({ limit: LIMITS.jsonBytes, type: anyContentType }),
  );

  function bodyOf({ body }) {
    if (route.uploadBytes) return body ?? Buffer.alloc(0);
    if (Array.isArray(body)) throw unreadable();
    return route.body && parseOrRefuse(route.body, body ?? {});
  }

  return async (req, res) => {
    await receiveBody(req, res);
    const params = route.params?.safeParse(req.params);
    if (params?.error) throw notFound();
    return {
      params: params?.data,
      query: route.query && parseOrRefuse(route.query, req.query),
      body: bodyOf(req),
      dryRun: Boolean(route.dryRun && parseOrRefuse(dryRunQuery, req.query).dryRun),
    };
  };
}
