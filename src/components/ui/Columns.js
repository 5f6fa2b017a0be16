import { Children } from 'react';
import { useLayout } from '../../hooks/useLayout';
import { Stack } from './Stack';

/** Side by side on a wide screen (or `always`), one under the other on a phone. */
export function Columns({ weights = [], always, gap = always ? 'md' : 'xl', children }) {
  const { wide } = useLayout();
  const beside = wide || always;
  return (
    <Stack row={beside} gap={gap} align={beside ? 'flex-start' : 'stretch'}>
      {Children.toArray(children).map((child, index) =>
        beside ? (
          <Stack key={child.key} gap={gap} style={{ flex: weights[index] ?? 1 }}>
            {child}
          </Stack>
        ) : (
          child
        ),
      )}
    </Stack>
  );
}
