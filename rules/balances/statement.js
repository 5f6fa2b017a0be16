// A statement is a list of { kind, date, amount, balance, … } in date order, where `balance` is
// the running total. Every figure of a balance is the sum of one kind of line.
import { sumOf, toHundredths } from '../amounts.js';

export const bookingLine = ({ record, waiting, halves }, amount) => ({
  kind: waiting ? 'pending' : 'used',
  date: halves[0].date,
  endDate: halves[halves.length - 1].date,
  requestId: record.id,
  amount,
});

export const adjustmentLine = ({ id, leaveTypeId, ...adjustment }) => ({
  kind: 'adjusted',
  adjustmentId: id,
  ...adjustment,
});

export const inDateOrder = lines =>
  [...lines].sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date));

export const totalOf = lines => toHundredths(sumOf(lines, line => line.amount));

/** The terms of the balance formula, and the statement that adds up to `remaining`. */
export function addUp(lines) {
  const sums = { allowance: 0, carriedOver: 0, adjusted: 0, expired: 0, used: 0, pending: 0 };
  let remaining = 0;
  const statement = inDateOrder(lines).map(line => {
    sums[line.kind] = toHundredths(sums[line.kind] + line.amount);
    remaining = toHundredths(remaining + line.amount);
    return { ...line, balance: remaining };
  });
  const { expired, used, pending } = sums;
  return {
    ...sums,
    expired: 0 - expired,
    used: 0 - used,
    pending: 0 - pending,
    remaining,
    statement,
  };
}
