// Random working lives for the property tests, built only of what the rules accept.
import { effectOf } from '@awaybook/rules/balances/effect';
import { addDays } from '@awaybook/rules/dates';
import { Refusal } from '@awaybook/rules/errors/Refusal';
import { checkRequest } from '@awaybook/rules/requests/check';
import { giveBackHalves } from '@awaybook/rules/requests/giveBack';
import { PARTS } from '@awaybook/rules/schedule';
import fc from 'fast-check';
import { ledgerWith } from './ledgers.js';

const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const quarters = (min, max) => between(min * 4, max * 4).map(count => count / 4);
const dateWithin = (from, days) => between(0, days).map(offset => addDays(from, offset));
const sometimes = arbitrary => fc.oneof(fc.constant(null), fc.constant(null), arbitrary);

// Half of all dates crowd around one new year, so that records meet each other and the year's end.
const anyDate = fc.oneof(dateWithin('2026-01-01', 1000), dateWithin('2026-12-15', 30));

const anyWorkDays = fc.uniqueArray(
  fc.record({
    weekday: between(1, 7),
    minutes: between(120, 600),
    part: fc.constantFrom(...PARTS),
  }),
  { minLength: 3, maxLength: 7, selector: day => day.weekday },
);

const anyTerms = fc.record({
  today: anyDate,
  startMonth: fc.constantFrom(1, 1, 4, 9),
  holidays: fc.array(anyDate),
  patterns: fc.array(fc.record({ from: anyDate, days: anyWorkDays }), { maxLength: 1 }),
  member: fc.record({
    startDate: sometimes(dateWithin('2025-06-01', 500)),
    endDate: sometimes(dateWithin('2027-02-01', 700)),
  }),
  policy: fc.record({
    yearlyAllowanceDays: quarters(0, 30),
    accrual: fc.constantFrom('yearly', 'monthly'),
    carryOverMaxDays: quarters(0, 10),
    carryOverMonths: fc.option(between(1, 12), { freq: 2 }),
  }),
});

export const anySpan = fc
  .record({
    startDate: anyDate,
    length: between(0, 12),
    startHalf: fc.boolean(),
    endHalf: fc.boolean(),
  })
  .map(({ length, ...span }) => ({ ...span, endDate: addDays(span.startDate, length) }));

const anyWish = fc
  .tuple(
    anySpan,
    fc.constantFrom('annual', 'annual', 'annual', 'unpaid', 'sick', 'home'),
    fc.constantFrom('pending', 'approved', 'cancel_requested'),
    fc.boolean(),
  )
  .map(([span, leaveTypeId, status, givesBack]) => ({
    ...span,
    leaveTypeId,
    status: leaveTypeId === 'sick' ? 'approved' : status,
    givesBack: givesBack && leaveTypeId === 'sick',
  }));

/** The ledger with the wish in it, or the same ledger where a rule refuses it. */
export function tryToBook(ledger, wish) {
  const { schedule, records, today } = ledger;
  try {
    const { type, overlap } = checkRequest(ledger, wish, today);
    const record = { ...wish, id: `wish ${records.length}`, kind: type.kind };
    if (overlap || effectOf(ledger, record).refusal) return ledger;
    if (wish.givesBack) record.givenBack = giveBackHalves(schedule, record, records, today);
    return { ...ledger, records: [...records, record] };
  } catch (error) {
    if (error instanceof Refusal) return ledger;
    throw error;
  }
}

/** Adjustments range from `leastAdjustment`; only a negative one can overdraw a balance. */
export const anyLedger = ({ leastAdjustment = -5 } = {}) =>
  fc
    .tuple(
      anyTerms,
      fc.array(
        fc.record({
          leaveTypeId: fc.constant('annual'),
          date: anyDate,
          amount: quarters(leastAdjustment, 5),
        }),
        { maxLength: 3 },
      ),
      fc.array(anyWish, { minLength: 5, maxLength: 30 }),
    )
    .map(([terms, adjustments, wishes]) =>
      wishes.reduce(tryToBook, ledgerWith({ ...terms, adjustments })),
    );
