// Dates as people and spreadsheets write them.
import { addDays, isDate, yearOf } from '@awaybook/rules/dates';
import { dateOrderUnknown, notADate } from '@awaybook/rules/errors/imports';
import { distinct } from '@awaybook/rules/lists';
import { wordsOf } from './words.js';

const ORDERS = ['dayFirst', 'monthFirst'];
const LANGUAGES = ['nl', 'es', 'fr', 'de', 'en-GB', 'en-US'];

const MONTHS = new Map(
  LANGUAGES.flatMap(language =>
    ['long', 'short'].flatMap(month => {
      const { format } = new Intl.DateTimeFormat(language, { month, timeZone: 'UTC' });
      return Array.from({ length: 12 }, (_, index) => [
        wordsOf(format(Date.UTC(2024, index)))[0],
        String(index + 1),
      ]);
    }),
  ),
);

const TIME_OF_DAY = /[T ]\d\d?:\d\d.*$/i;
const FILLER = /^(st|nd|rd|th|er|of|de|(mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?)$/;

// A spreadsheet that has lost a cell's format shows the days since this date.
const SERIAL_EPOCH = '1899-12-30';

function dateFrom(year, month, day, today) {
  // Nobody is listed more than a few years before they start.
  const century = 2000 + Number(year) > yearOf(today) + 5 ? '19' : '20';
  const date = [
    year.length === 2 ? century + year : year,
    month.padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');
  return isDate(date) ? date : null;
}

const certain = date => ({ dayFirst: date, monthFirst: date });

/** What a text means with the day first and with the month first: a date, or null. */
function readingsOf(text, today) {
  if (/^\d{5}(\.\d+)?$/.test(text)) return certain(addDays(SERIAL_EPOCH, parseInt(text, 10)));
  const spaced = text.replace(TIME_OF_DAY, '').replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3');
  const parts = wordsOf(spaced).filter(word => !FILLER.test(word));
  if (parts.length !== 3) return certain(null);

  const [first, second, third] = parts.map(part => MONTHS.get(part) ?? part);
  if (MONTHS.has(parts[2])) return certain(null);
  if (first.length === 4) return certain(dateFrom(first, second, third, today));
  const dayFirst = dateFrom(third, second, first, today);
  const monthFirst = dateFrom(third, first, second, today);
  if (MONTHS.has(parts[0])) return certain(monthFirst);
  return MONTHS.has(parts[1]) ? certain(dayFirst) : { dayFirst, monthFirst };
}

/**
 * For a column of dates: `read(text)`, and the `question` to ask where the column itself does not
 * show whether the day or the month comes first.
 */
export function dateColumn(texts, { today, dateOrder }) {
  const readings = new Map(distinct(texts).map(text => [text, readingsOf(text, today)]));
  const all = [...readings].map(([example, reading]) => ({ example, ...reading }));
  const twoWays = ({ dayFirst, monthFirst }) => dayFirst && monthFirst && dayFirst !== monthFirst;
  const proven = ORDERS.filter((order, index) =>
    all.some(each => each[order] && !each[ORDERS[1 - index]]),
  );
  const order = proven.length === 1 ? proven[0] : dateOrder;

  function read(text) {
    const reading = readings.get(text);
    if (twoWays(reading) && !order) throw dateOrderUnknown(text);
    const date = reading[order] ?? reading.dayFirst ?? reading.monthFirst;
    if (!date) throw notADate(text);
    return date;
  }
  return { read, question: proven.length === 1 ? null : all.find(twoWays) ?? null };
}
