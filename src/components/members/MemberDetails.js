import { formatDate } from '@awaybook/rules/format';
import { ROLE_NAMES } from '@awaybook/rules/roles';
import { useState } from 'react';
import { useMe } from '../../hooks/useMe';
import { useGetMemberQuery } from '../../services/members.service';
import { Facts } from '../ui/Facts';
import { Section } from '../ui/Section';
import { QueryState } from '../ui/QueryState';
import { Stack } from '../ui/Stack';
import { approverOf } from './approverOf';
import { EditMemberSheet } from './EditMemberSheet';
import { MembershipActions } from './MembershipActions';
import { MemberStatus } from './MemberStatus';

function factsOf(member, me) {
  const knownToAll = [
    { label: 'Role', value: ROLE_NAMES[member.role] },
    member.team && { label: 'Team', value: member.team },
  ];
  if (!member.login) return knownToAll;
  return [
    { label: 'Status', value: <MemberStatus member={member} /> },
    member.email && { label: 'E-mail', value: member.email },
    ...knownToAll,
    { label: 'Approver', value: approverOf(member, me) },
    { label: 'Holidays', value: member.holidayCalendar },
    member.startDate && { label: 'Start date', value: formatDate(member.startDate) },
  ];
}

export function MemberDetails({ memberId }) {
  const me = useMe();
  const [editing, setEditing] = useState(false);
  return (
    <QueryState query={useGetMemberQuery(memberId)}>
      {member => (
        <Stack gap="sm">
          <Section
            title="Details"
            action={me.isAdmin && { label: 'Edit details', onPress: () => setEditing(true) }}
          >
            <Facts items={factsOf(member, me)} />
          </Section>
          {me.isAdmin && <MembershipActions member={member} />}
          {editing && <EditMemberSheet member={member} onClose={() => setEditing(false)} />}
        </Stack>
      )}
    </QueryState>
  );
}
