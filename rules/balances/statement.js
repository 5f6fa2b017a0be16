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

const inDateOrder = lines =>
  [...lines].sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date));

export const totalOf = lines => toHundredths(sumOf(lines, line => line.amount));

/** The terms of the balance formula, and the statement that adds up to `remaining`. */
export function addUp(lines) {
  const terms = {
    allowance: 0,
    carriedOver: 0,
    adjusted: 0,
    expired: 0,
    used: 0,
    pending: 0,
    remaining: 0,
  };
  const statement = inDateOrder(lines).map(line => {
    terms[line.kind] = toHundredths(terms[line.kind] + line.amount);
    terms.remaining = toHundredths(terms.remaining + line.amount);
    return Object.assign({ balance: terms.remaining }, line);
  });
  for (const term of ['expired', 'used', 'pending']) terms[term] = Math.abs(terms[term]);
  return { terms, statement };
}
