// A leave type's rules, restated in plain sentences.
import { formatDays, monthName } from '../format.js';
import { usesTimeBank } from './leaveTypes.js';

/** "March", for the third month of a leave year that starts in January. */
export const nthMonthName = (count, startMonth) => monthName(startMonth + count - 1);

function describeCarryOver({ carryOverMaxDays, carryOverMonths }, startMonth) {
  if (!carryOverMaxDays) return 'Unused days do not carry over.';
  const deadline = carryOverMonths
    ? `, to be taken by the end of ${nthMonthName(carryOverMonths, startMonth)}`
    : '';
  return `Up to ${formatDays(carryOverMaxDays)} can be carried into the next year${deadline}.`;
}

export function describePolicy(policy, startMonth) {
  const { yearlyAllowanceDays: days, accrual } = policy;
  const carryOver = describeCarryOver(policy, startMonth);
  if (!days) {
    const none = '0 days a year, so it can be booked only with a personal allowance or adjustment.';
    return policy.carryOverMaxDays ? `${none} ${carryOver}` : none;
  }
  const pace = accrual === 'monthly' ? ', building up month by month' : '';
  return `${formatDays(days)} a year${pace}. ${carryOver}`;
}

function describeCounting(type, startMonth) {
  if (usesTimeBank(type)) return 'Paid for with hours saved in the time bank.';
  if (type.deductsBalance) return describePolicy(type, startMonth);
  return type.kind === 'wfh' ? 'Counts as work, with no limit.' : 'There is no limit on the days.';
}

/** `type` carries one year's policy values beside its own fields. */
export const describeType = (type, startMonth) =>
  [
    describeCounting(type, startMonth),
    type.requiresApproval ? 'It needs approval,' : 'It needs no approval,',
    type.private ? 'and colleagues see only “Absent”.' : 'and colleagues can see it.',
  ].join(' ');
