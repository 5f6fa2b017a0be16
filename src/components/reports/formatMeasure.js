import { formatDays, formatDecimalHours } from '@awaybook/rules/format';

/** A report's hours are decimal, as in its CSV, because they get multiplied by a wage. */
export const formatMeasure = (measure, figures) =>
  (measure.unit === 'hours' ? formatDecimalHours : formatDays)(measure.of(figures));
