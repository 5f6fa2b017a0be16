import { formatDate, formatDays } from '@awaybook/rules/format';
import { useMe } from '../../hooks/useMe';
import { Callout } from '../ui/Callout';

export function ExpiryWarning({ name, warning: { days, date, carried }, action }) {
  const { today } = useMe();
  const title = `${formatDays(days)} to take by ${formatDate(date, today)}`;
  return (
    <Callout tone="warning" icon="clock" title={title} action={action}>
      {name} that {carried ? 'was' : 'cannot be'} carried over expires then.
    </Callout>
  );
}
