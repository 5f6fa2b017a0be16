import { formatDate } from '../format.js';
import { brokenRule, invalidField } from './general.js';
import { Refusal } from './Refusal.js';

export const endDateMissing = () => invalidField('endDate', 'Pick the last day.');

export const coversNothing = () =>
  brokenRule(
    'covers_nothing',
    'One day cannot both start and end at midday. Choose the morning or the afternoon.',
    'endHalf',
  );

export const noWorkingDays = () =>
  brokenRule(
    'no_working_days',
    'There are no working days in these dates, so there is nothing to book. Pick other dates.',
    'startDate',
  );

export function overlapsRecord({ record, date }, typeName, today) {
  const day = formatDate(date, today);
  const booked = record.status === 'pending' ? 'requested' : 'booked';
  const message =
    record.kind === 'sick'
      ? `This overlaps sickness already reported for ${day}. Pick other dates, or change that report.`
      : `This overlaps ${typeName} already ${booked} for ${day}. Pick other dates.`;
  return new Refusal(422, 'overlap', message, { beside: { overlappedId: record.id } });
}

export const archivedType = type =>
  brokenRule(
    'archived_type',
    `${type.name} is no longer offered. Choose another type.`,
    'leaveTypeId',
  );

export const notChangeable = () =>
  brokenRule('not_changeable', 'Only approved leave and home days can have their dates changed.');

export const changeOfOtherType = () =>
  brokenRule(
    'change_of_other_type',
    'New dates keep the type of the leave that they change. For another type, make a new request.',
    'leaveTypeId',
  );

export const changeAlreadyWaiting = () =>
  brokenRule(
    'change_already_waiting',
    'New dates for this leave are already waiting for a decision. Cancel that request first.',
  );

export const notDeletable = () =>
  brokenRule(
    'not_deletable',
    'Only a waiting request can be deleted. An approved one can be cancelled.',
  );

export const notSickness = () => brokenRule('not_sickness', 'This applies only to a sick report.');

export const idInUse = () =>
  new Refusal(
    409,
    'id_in_use',
    'This form was already sent, with other details. Check Requests before you send it again.',
  );
