import { useLayout } from '../../hooks/useLayout';
import { Columns } from '../ui/Columns';
import { Stack } from '../ui/Stack';

// Below this, the statement's four columns need the page's whole width.
const BESIDE_FROM = 1200;

/** A statement, with its notes and tools beside it where there is room. */
export function StatementLayout({ aside, children }) {
  const { width } = useLayout();
  const parts = [<Stack key="main">{children}</Stack>, <Stack key="aside">{aside}</Stack>];
  return width < BESIDE_FROM ? <Stack>{parts}</Stack> : <Columns weights={[7, 3]}>{parts}</Columns>;
}
