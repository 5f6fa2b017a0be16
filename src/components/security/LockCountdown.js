import { useEffect, useState } from 'react';
import { Callout } from '../ui/Callout';
import { Text } from '../ui/Text';

const asMinutesAndSeconds = seconds =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

export function LockCountdown({ seconds }) {
  const [left, setLeft] = useState(seconds);

  // Read from the clock, since timers stop while the app is in the background.
  useEffect(() => {
    const end = Date.now() + seconds * 1000;
    const timer = setInterval(
      () => setLeft(Math.max(0, Math.round((end - Date.now()) / 1000))),
      1000,
    );
    return () => clearInterval(timer);
  }, [seconds]);

  if (left === 0) return <Callout>You can try again now.</Callout>;
  return (
    <Callout tone="danger" icon="lock" title="Too many wrong codes">
      <Text role="timer" aria-live="off" tone="danger">
        Try again in {asMinutesAndSeconds(left)} minutes.
      </Text>
    </Callout>
  );
}
