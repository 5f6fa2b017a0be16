import { formatDate } from '@awaybook/rules/format';
import { deviceNow } from './deviceNow';

/** An instant by the device's clock: "Fri 16 Apr, 09:30". */
export function formatMoment(instant, today) {
  const { date, time } = deviceNow(new Date(instant));
  return `${formatDate(date, today)}, ${time}`;
}
