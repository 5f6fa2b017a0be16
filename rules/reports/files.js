/** Tells Excel that a CSV file is UTF-8. */
export const BYTE_ORDER_MARK = '\uFEFF';

/** How long the app waits for a report, and the server keeps reading one. */
export const REPORT_DEADLINE_MS = 300_000;

/** `kind` is report or payroll. */
export const reportFileName = (kind, { from, to }) => `awaybook-${kind}-${from}-to-${to}.csv`;
