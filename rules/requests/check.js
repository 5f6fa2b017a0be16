// What a new request or sick report must satisfy, the balance aside.
import { daysOf, isApproved, lastDateOf } from '../coverage.js';
import { notFound } from '../errors/general.js';
import {
  archivedType,
  changeAlreadyWaiting,
  changeOfOtherType,
  coversNothing,
  endDateMissing,
  notChangeable,
  noWorkingDays,
  overlapsRecord,
} from '../errors/requests.js';
import { assertNearToday, assertRange, LIMITS } from '../limits.js';
import { findOverlap } from './overlap.js';

/** A request's dates as they are stored. Only sickness has an expected end. */
function datesOf(input, kind) {
  const endDate = input.endDate ?? null;
  const expectedEndDate = (kind === 'sick' && input.expectedEndDate) || null;
  return {
    startDate: input.startDate,
    endDate,
    expectedEndDate,
    startHalf: Boolean(input.startHalf),
    endHalf: Boolean(input.endHalf && (endDate ?? expectedEndDate)),
  };
}

export function assertSoundDates(request, today) {
  const { kind, startDate, endDate, expectedEndDate, startHalf, endHalf } = request;
  if (!endDate && kind !== 'sick') throw endDateMissing();
  assertNearToday({ startDate, endDate, expectedEndDate }, today);

  const lastDate = lastDateOf(request, today);
  const field = ['endDate', 'expectedEndDate', 'startDate'].find(name => request[name]);
  assertRange({ from: startDate, to: lastDate }, { field, years: LIMITS.requestYears });
  if (startHalf && endHalf && startDate === lastDate) throw coversNothing();
}

/** The refusal for the first record in the request's way, or null. */
export function overlapRefusal({ schedule, records, types }, request, { held, today }) {
  const overlap = findOverlap({ schedule, records }, request, { held, today });
  if (!overlap) return null;
  const type = types?.find(({ id }) => id === overlap.record.leaveTypeId);
  return overlapsRecord(overlap, type?.name, today);
}

function recordToReplace(records, { id, replacesId, leaveTypeId }) {
  const old = records.find(record => record.id === replacesId);
  if (!old || !isApproved(old) || old.kind === 'sick') throw notChangeable();
  if (old.leaveTypeId !== leaveTypeId) throw changeOfOtherType();
  const isRival = record =>
    record.replacesId === replacesId && record.status === 'pending' && record.id !== id;
  if (records.some(isRival)) throw changeAlreadyWaiting();
  return old;
}

/**
 * Takes a member's { schedule, records, types } and gives { request, type, days, overlap }. What
 * could never be booked is thrown. An overlap is returned, so that a form can show it with the cost.
 */
export function checkRequest(ledger, input, today) {
  const type = ledger.types.find(({ id }) => id === input.leaveTypeId);
  if (!type) throw notFound('leave type');
  if (type.archived && !input.replacesId) throw archivedType(type);

  const request = {
    id: input.id,
    leaveTypeId: type.id,
    kind: type.kind,
    replacesId: input.replacesId ?? null,
    ...datesOf(input, type.kind),
  };
  assertSoundDates(request, today);
  const held = request.replacesId && recordToReplace(ledger.records, request);
  const days = daysOf(ledger.schedule, request, today);
  if (days === 0 && type.kind === 'leave') throw noWorkingDays();
  return { request, type, days, overlap: overlapRefusal(ledger, request, { held, today }) };
}

/** Whether the input is what made this stored request. A sick record's end may have moved since. */
export function isRepeatOf(stored, input) {
  const { startDate, startHalf, ...end } = datesOf(input, stored.kind);
  const sent = {
    leaveTypeId: input.leaveTypeId,
    reason: input.reason ?? '',
    replacesId: input.replacesId ?? null,
    startDate,
    startHalf,
    ...(stored.kind === 'sick' && stored.version > 1 ? {} : end),
  };
  return Object.entries(sent).every(([field, value]) => stored[field] === value);
}
