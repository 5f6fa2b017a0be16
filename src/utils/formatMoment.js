import { formatDate } from '@awaybook/rules/format';
import { format } from 'date-fns/format';

/** An instant by the device's clock: "Fri 16 Apr, 09:30". */
export function formatMoment(instant, today) {
  const moment = new Date(instant);
  return `${formatDate(format(moment, 'yyyy-MM-dd'), today)}, ${format(moment, 'HH:mm')}`;
}
