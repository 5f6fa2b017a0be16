import { formatDate, formatDays } from '@awaybook/rules/format';
import { useMe } from '../../hooks/useMe';
import { Callout } from '../ui/Callout';

export function ExpiryWarning({ name, warning: { days, date, carried }, action }) {
  const { today } = useMe();
  return (
    <Callout
      tone="warning"
      icon="clock"
      title={`${formatDays(days)} of ${name} to take by ${formatDate(date, today)}`}
      action={action}
    >
      {carried
        ? 'Days carried over from the year before expire after that.'
        : 'Days that cannot be carried over expire after that.'}
    </Callout>
  );
}
