import { formatDate } from '@awaybook/rules/format';
import { useMe } from '../../hooks/useMe';
import { Status } from '../ui/Status';

const BY_LOGIN = {
  yes: { label: 'Active', tone: 'success' },
  invited: { label: 'Invited', tone: 'info' },
  expired: { label: 'Invitation expired', tone: 'warning' },
  no: { label: 'No login', tone: 'neutral' },
};

function statusOf({ active, current, endDate, login }, today) {
  if (!active) return { label: 'Deactivated', tone: 'neutral' };
  if (!endDate) return BY_LOGIN[login];
  const when = formatDate(endDate, today);
  return current
    ? { label: `Leaves ${when}`, tone: 'warning' }
    : { label: `Left ${when}`, tone: 'neutral' };
}

/** `unusualOnly` says nothing of someone who is simply here and signs in. */
export function MemberStatus({ member, unusualOnly }) {
  const status = statusOf(member, useMe().today);
  return unusualOnly && status === BY_LOGIN.yes ? null : <Status {...status} />;
}
