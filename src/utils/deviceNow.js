import { format } from 'date-fns/format';
import { deviceDate } from './deviceDate';

/** The date and time that the device's own clock shows. */
export const deviceNow = (moment = new Date()) => ({
  date: deviceDate(moment),
  time: format(moment, 'HH:mm'),
});
