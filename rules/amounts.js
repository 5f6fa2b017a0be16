/** Days, and hours on their way out, are exact to two decimals. Adding 0 turns -0 into 0. */
export const toHundredths = amount => Math.round(amount * 100) / 100 + 0;

/** For display only: sums are made in minutes. */
export const toHours = minutes => toHundredths(minutes / 60);
export const toMinutes = hours => Math.round(hours * 60);

export const sumOf = (items, amountOf) => items.reduce((sum, item) => sum + amountOf(item), 0);
