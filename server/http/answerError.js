import {
  bodyTooLarge,
  notFound,
  serverFault,
  unavailable,
  unreadable,
} from '@awaybook/rules/errors/general';
import { Refusal } from '@awaybook/rules/errors/Refusal';
import { DatabaseUnreachable } from '../db/database.js';

function toRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error instanceof DatabaseUnreachable) return unavailable();
  // Express and its body parser put a status on what they refuse.
  if (error.status === 413) return bodyTooLarge(error.limit);
  if (error.status === 404) return notFound('page');
  if (error.status < 500) return unreadable();
  return serverFault();
}

export function answerError(error, req, res, _next) {
  const refusal = toRefusal(error);
  const callerLeft = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
  if (refusal.status >= 500 && !callerLeft) req.log.error({ err: error }, 'request failed');
  // Cutting a file short is the only way left to say that it is incomplete.
  if (res.headersSent) return res.destroy();
  if (refusal.retryAfter) res.set('Retry-After', String(refusal.retryAfter));
  return res.status(refusal.status).json(refusal.toBody());
}
