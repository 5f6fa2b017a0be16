import { formatAs } from '@awaybook/rules/format';
import { pickDate } from './pages.js';

/** A day of the month grid that is in view. */
export const dayButton = (page, date) =>
  page.getByRole('button', { name: new RegExp(`^${formatAs(date, 'EEEE d MMMM yyyy')}`) });

/** Sets Request leave's range by typing it, whichever month is in view. */
export async function pickDays(page, from, to = from) {
  await pickDate(page, 'First day', from);
  await pickDate(page, 'Last day', to);
}

/** A request's row on Home or in My requests, by its dates in words. */
export const requestRow = (page, dates) =>
  page.getByRole('button', { name: new RegExp(`^${dates}`) });
