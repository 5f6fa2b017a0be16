import { format } from 'date-fns/format';

/** The date that a moment falls on by the device's own clock. */
export const deviceDate = (moment = new Date()) => format(moment, 'yyyy-MM-dd');
