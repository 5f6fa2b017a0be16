import { toHours } from '../amounts.js';
import { formatDate, formatHours } from '../format.js';

export const LOCATION_NAMES = { office: 'Office', home: 'Home' };

export const formatMinutes = minutes => formatHours(toHours(minutes));

/** "08:00 – 16:30", "22:00 – 06:00 next day" or, while the clock runs, "Since 08:00". */
export const formatTimes = ({ start, end, endsNextDay }) =>
  end ? `${start} – ${end}${endsNextDay ? ' next day' : ''}` : `Since ${start}`;

/** "Fri 16 Apr, 08:00 – 16:30" */
export const formatEntry = (entry, today) =>
  `${formatDate(entry.date, today)}, ${formatTimes(entry).toLowerCase()}`;

export const formatBreak = minutes => (minutes ? `${minutes} min break` : 'No break');

export const formatClockChange = minutes =>
  `The clocks went ${minutes < 0 ? 'forward' : 'back'} by ${formatMinutes(Math.abs(minutes))}`;
