import { useState } from 'react';
import { Section } from './Section';
import { Stack } from './Stack';
import { Stepper } from './Stepper';

/** Shows a long list that is already at hand a page at a time. */
export function InPages({ title, unit = title.toLowerCase(), items, size, children }) {
  const [wanted, setFrom] = useState(0);
  const from = wanted < items.length ? wanted : 0;
  const to = Math.min(from + size, items.length);
  return (
    <Stack gap="sm">
      {items.length > size ? (
        <Stepper
          title={title}
          caption={`${from + 1} – ${to} of ${items.length}`}
          unit={unit}
          onPrevious={from > 0 ? () => setFrom(from - size) : undefined}
          onNext={to < items.length ? () => setFrom(to) : undefined}
        />
      ) : (
        <Section title={title} />
      )}
      {children(items.slice(from, to))}
    </Stack>
  );
}
