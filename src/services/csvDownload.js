import { BYTE_ORDER_MARK } from '@awaybook/rules/reports/files';

/** The body of a mutation that fetches a CSV file as text. */
export const csvDownload = toRequest => ({
  query: input => ({ ...toRequest(input), responseType: 'text' }),
  // Most platforms drop the mark that tells Excel how the text is encoded.
  transformResponse: text => (text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text),
});
