import { formatDate } from '@awaybook/rules/format';
import { useMe } from '../../hooks/useMe';
import { Status } from '../ui/Status';

export function InviteStatus({ invite: { expired, expiresOn } }) {
  const when = formatDate(expiresOn, useMe().today);
  return (
    <Status
      label={`${expired ? 'Expired' : 'Expires'} ${when}`}
      tone={expired ? 'warning' : 'info'}
    />
  );
}
