import { formatBytes, formatCount } from '../format.js';
import { Refusal } from './Refusal.js';

export const unreadable = () =>
  new Refusal(400, 'unreadable', 'Awaybook could not read what was sent.');

export const notSignedIn = () => new Refusal(401, 'not_signed_in', 'Sign in to continue.');

export const notAllowed = (message = 'You are not allowed to do that.') =>
  new Refusal(403, 'not_allowed', message);

export const needsRole = role =>
  notAllowed(`Only ${role === 'admin' ? 'an admin' : 'an approver or an admin'} can do that.`);

export const noOrganization = () =>
  new Refusal(403, 'no_organization', 'Create or join an organization first.');

export const selfApproval = () =>
  new Refusal(403, 'self_approval', 'Nobody decides on their own requests or weeks.');

export const notFound = (thing = 'record') =>
  new Refusal(404, 'not_found', `That ${thing} was not found. It may have been deleted.`);

/** What the caller saw is out of date. */
export const stale = (message, beside) => new Refusal(409, 'stale', message, { beside });

export const alreadyChanged = () =>
  stale('This has been changed or decided in the meantime. Take another look.');

export const tooLarge = message => new Refusal(413, 'too_large', message);

export const bodyTooLarge = bytes =>
  tooLarge(`That is too large. The limit is ${formatBytes(bytes)}.`);

/** A broken rule, shown at `field` where there is one. */
export const brokenRule = (code, message, field) =>
  new Refusal(422, code, message, { fields: field && { [field]: message } });

export const invalidField = (field, message) => brokenRule('invalid', message, field);

export const invalidFields = fields =>
  new Refusal(422, 'invalid', Object.values(fields)[0], { fields });

export const tooManyTries = retryAfter =>
  new Refusal(
    429,
    'too_many_tries',
    `Too many tries. Try again in ${formatCount(Math.ceil(retryAfter / 60), 'minute')}.`,
    { retryAfter },
  );

export const serverFault = () =>
  new Refusal(500, 'server_fault', 'Something went wrong on our side. Please try again.');

export const unavailable = () =>
  new Refusal(503, 'unavailable', 'Awaybook cannot reach its records just now. Try again shortly.');
