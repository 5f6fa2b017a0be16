import { lazy, Suspense } from 'react';

// Loaded on first use, which keeps the month grid out of the first download.
const DateSheet = lazy(() => import('./DateSheet'));

/** Open while mounted. It ends with `onPick(date)` or `onClose()`. */
export function DatePicker(props) {
  return (
    <Suspense>
      <DateSheet {...props} />
    </Suspense>
  );
}
