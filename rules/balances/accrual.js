// With monthly accrual, the days booked through a date may not exceed those there by that date.
import { sumOf, toHundredths } from '../amounts.js';
import { nextDay } from '../dates.js';
import { distinct, groupBy } from '../lists.js';
import { bookingsOf } from './bookings.js';

/** Each change to what can be taken, by date. */
function movementsOf(ledger, type, balance) {
  const { releases, statement, useBy, expired, expiring, from, to } = balance;
  const halves = bookingsOf(ledger, [type], { from, to }).flatMap(booking => booking.halves);
  const movements = [
    ...releases,
    ...statement.filter(({ kind }) => kind === 'carriedOver' || kind === 'adjusted'),
    ...halves.map(({ date }) => ({ date, amount: -0.5 })),
    ...(useBy ? [{ date: nextDay(useBy), amount: -expired - expiring }] : []),
  ];
  return groupBy(movements, movement => movement.date);
}

/**
 * The first date on which a change books days before they are released, as { date, shortDays }.
 * `before` and `after` are each { ledger, balance }.
 */
export function firstShortfall(type, before, after) {
  const sides = [before, after].map(({ ledger, balance }) => movementsOf(ledger, type, balance));
  const dates = distinct(sides.flatMap(side => [...side.keys()])).sort();
  let available = [0, 0];
  for (const date of dates) {
    available = available.map((days, side) =>
      toHundredths(days + sumOf(sides[side].get(date) ?? [], movement => movement.amount)),
    );
    const [was, is] = available;
    if (is < 0 && is < was) return { date, shortDays: -is };
  }
  return null;
}
