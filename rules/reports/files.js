/** Tells Excel that a CSV file is UTF-8. */
export const BYTE_ORDER_MARK = '\uFEFF';

/** `kind` is report or payroll. */
export const reportFileName = (kind, { from, to }) => `awaybook-${kind}-${from}-to-${to}.csv`;
