// How a request reads on screens, in its history and in notices.
import { dateOfHalf } from './giveBack.js';
import { nextDay } from '../dates.js';
import { formatDate, formatRange } from '../format.js';

export const STATUS_LABELS = {
  pending: 'Waiting',
  approved: 'Approved',
  rejected: 'Rejected',
  cancelled: 'Cancelled',
  cancel_requested: 'Waiting to cancel',
};

/** "Fri 16 Apr, morning", "Fri 16 Apr (afternoon) – Mon 19 Apr" or, with no end, "From Fri 16 Apr". */
export function describeDates({ startDate, endDate, expectedEndDate, startHalf, endHalf }, today) {
  const lastDate = endDate ?? expectedEndDate;
  const startPart = startHalf ? ' (afternoon)' : '';
  if (!lastDate) return `From ${formatDate(startDate, today)}${startPart}`;
  if (!startHalf && !endHalf) return formatRange(startDate, lastDate, today);
  if (startDate === lastDate) {
    return `${formatDate(startDate, today)}, ${startHalf ? 'afternoon' : 'morning'}`;
  }
  const end = formatDate(lastDate, today) + (endHalf ? ' (morning)' : '');
  return `${formatDate(startDate, lastDate)}${startPart} – ${end}`;
}

/** Half keys, in order, as their unbroken stretches: "Thu 5 Aug – Fri 6 Aug; Mon 9 Aug, morning". */
export function describeHalves(keys, today) {
  const stretches = [];
  for (const key of keys) {
    const date = dateOfHalf(key);
    const isMorning = key.endsWith('morning');
    const last = stretches[stretches.length - 1];
    const follows =
      last?.endHalf === !isMorning && date === (isMorning ? nextDay(last.endDate) : last.endDate);
    const end = { endDate: date, endHalf: isMorning };
    if (follows) Object.assign(last, end);
    else stretches.push({ startDate: date, startHalf: !isMorning, ...end });
  }
  return stretches.map(stretch => describeDates(stretch, today)).join('; ');
}
