import { monthName } from '@awaybook/rules/format';
import { PART_NAMES } from '@awaybook/rules/workPatterns';

/** A record as one of a choice's `options`. */
export const optionOf = ({ id, name, color }) => ({ value: id, label: name, color });

/** Options from `{ value: label }`. */
export const optionsNamed = names =>
  Object.entries(names).map(([value, label]) => ({ value, label }));

export const PART_OPTIONS = optionsNamed(PART_NAMES);

export const MONTH_OPTIONS = Array.from({ length: 12 }, (_, index) => ({
  value: index + 1,
  label: monthName(index + 1),
}));
