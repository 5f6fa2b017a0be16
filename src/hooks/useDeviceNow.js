import { useEffect, useState } from 'react';
import { deviceNow } from '../utils/deviceNow';

const CHECK_EVERY_MS = 1000;

/** The device's { date, time }, which renders again when the minute changes. */
export function useDeviceNow() {
  const [now, setNow] = useState(deviceNow);
  useEffect(() => {
    const timer = setInterval(() => {
      const next = deviceNow();
      if (next.time !== now.time || next.date !== now.date) setNow(next);
    }, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [now]);
  return now;
}
