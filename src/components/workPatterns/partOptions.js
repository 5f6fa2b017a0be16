import { PART_NAMES } from '@awaybook/rules/workPatterns';

export const PART_OPTIONS = Object.entries(PART_NAMES).map(([value, label]) => ({ value, label }));
