// The server names the zones, since Hermes refuses some that are valid.
import { unknownTimeZone } from '@awaybook/rules/errors/organization';
import { wholeList } from '../db/paging.js';

// Intl goes on listing these cities under names that they have given up.
const RENAMED = {
  'Africa/Asmera': 'Africa/Asmara',
  'America/Godthab': 'America/Nuuk',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Atlantic/Faeroe': 'Atlantic/Faroe',
  'Europe/Kiev': 'Europe/Kyiv',
};

const currentName = zone => RENAMED[zone] ?? zone;

/** The listed name for any spelling or alias of a zone, or null if there is no such zone. */
function findTimeZone(timeZone) {
  // A bare offset knows nothing of summer time.
  if (!/^[a-z]/i.test(timeZone)) return null;
  try {
    return currentName(new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone);
  } catch {
    return null;
  }
}

export function knownTimeZone(given) {
  const timeZone = findTimeZone(given);
  if (!timeZone) throw unknownTimeZone();
  return timeZone;
}

const describe = timeZone => ({
  timeZone,
  name: new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longGeneric' })
    .formatToParts()
    .find(part => part.type === 'timeZoneName').value,
});

let described;

/** Every zone with its spoken name, and which of them is the device's, or null. */
export function listTimeZones(deviceZone) {
  described ??= [...Intl.supportedValuesOf('timeZone').map(currentName).sort(), 'UTC'].map(
    describe,
  );
  return { ...wholeList(described), device: deviceZone ? findTimeZone(deviceZone) : null };
}
