import { formatDate, formatWithPart } from '@awaybook/rules/format';

/** "Fri 24 Dec" or "Fri 24 Dec, afternoon". The year stands above each list. */
export const holidayWhen = ({ date, part }) => formatWithPart(formatDate(date, date), part);
