import { formatPeople } from '@awaybook/rules/format';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useDeleteTeamMutation } from '../../services/teams.service';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Facts } from '../ui/Facts';
import { Section } from '../ui/Section';
import { Stack } from '../ui/Stack';
import { TeamMembers } from './TeamMembers';
import { TeamSheet } from './TeamSheet';

export function TeamDetail({ team, onDeleted }) {
  const [editing, setEditing] = useState(false);
  const [sendDelete] = useDeleteTeamMutation();
  const [remove, removing] = useAction(() => sendDelete(team).unwrap().then(onDeleted), {
    ask: {
      title: `Delete ${team.name}?`,
      message:
        'Its members stay, with no team. What its lead would have approved goes to the admins.',
      confirmLabel: 'Delete team',
      danger: true,
    },
    done: 'Team deleted',
  });

  return (
    <>
      {team.leadId && !team.leadApproves && (
        <Callout tone="warning">
          {team.leadName} can no longer approve, so the admins do. Choose a new lead.
        </Callout>
      )}
      <Stack gap="sm">
        <Section>
          <Facts
            items={[
              { label: 'Lead', value: team.leadName ?? 'No lead' },
              {
                label: 'Fewest present',
                value: team.minPresent ? formatPeople(team.minPresent) : 'No minimum',
              },
            ]}
          />
        </Section>
        <Stack row wrap gap="sm">
          <Button
            small
            variant="secondary"
            icon="edit-2"
            title="Edit team"
            onPress={() => setEditing(true)}
          />
          <Button small variant="danger" title="Delete" busy={removing} onPress={remove} />
        </Stack>
      </Stack>
      <TeamMembers team={team} />
      {editing && <TeamSheet team={team} onClose={() => setEditing(false)} />}
    </>
  );
}
