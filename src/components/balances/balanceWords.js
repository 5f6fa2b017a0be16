import { formatChange, formatDays } from '@awaybook/rules/format';

export const isTimeBank = balance => balance.unit === 'hours';

export const balanceName = balance => (isTimeBank(balance) ? 'Time bank' : balance.name);

/** "18 days left", or "+8 h" for the time bank. */
export const headlineOf = balance =>
  isTimeBank(balance)
    ? formatChange(balance.remaining, 'hours')
    : `${formatDays(balance.remaining)} left`;
