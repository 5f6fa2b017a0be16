import { formatDate } from '@awaybook/rules/format';
import { isOpenSickness } from '@awaybook/rules/requests/states';
import { describeDates } from '@awaybook/rules/requests/wording';
import { useMe } from '../../hooks/useMe';
import { Facts } from '../ui/Facts';
import { Group } from '../ui/Group';
import { describeDays } from './RequestRow';
import { RequestStatus } from './RequestStatus';

export function RequestFacts({ request }) {
  const { member, today } = useMe();
  const { kind, memberId, memberName, expectedEndDate, reason, replaces } = request;
  const lastSickDay = expectedEndDate
    ? `Expected ${formatDate(expectedEndDate, today)}`
    : 'Not known yet';
  return (
    <Group>
      <Facts
        items={[
          memberId !== member.id && { label: 'Person', value: memberName },
          { label: 'Status', value: <RequestStatus request={request} /> },
          { label: 'Dates', value: describeDates(request, today) },
          replaces && { label: 'In place of', value: describeDates(replaces, today) },
          isOpenSickness(request) && { label: 'Last sick day', value: lastSickDay },
          { label: 'Working days', value: describeDays(request) },
          reason && { label: kind === 'sick' ? 'Note' : 'Reason', value: reason },
        ]}
      />
    </Group>
  );
}
