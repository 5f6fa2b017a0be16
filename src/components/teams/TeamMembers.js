import { ROLE_NAMES } from '@awaybook/rules/roles';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { itemsOf } from '../../services/api';
import { useGetMembersInfiniteQuery, useSaveMemberMutation } from '../../services/members.service';
import { MoveMembersSheet } from '../members/MoveMembersSheet';
import { ShowMore } from '../ui/ShowMore';
import { Avatar } from '../ui/Avatar';
import { Group } from '../ui/Group';
import { IconButton } from '../ui/IconButton';
import { QueryState } from '../ui/QueryState';
import { Row } from '../ui/Row';

export function TeamMembers({ team }) {
  const [adding, setAdding] = useState(false);
  const query = useGetMembersInfiniteQuery({ teamId: team.id, status: 'current' });
  const members = itemsOf(query.currentData);
  const [save] = useSaveMemberMutation();
  const [takeOut] = useAction(id => save({ id, teamId: null }).unwrap(), {
    done: ({ name }) => `${name} is no longer in ${team.name}`,
  });

  return (
    <QueryState query={query}>
      {() => (
        <>
          <Group title="Members" action={{ label: 'Add people', onPress: () => setAdding(true) }}>
            {members.length === 0 && (
              <Row icon="user-plus" title="Add its first members" onPress={() => setAdding(true)} />
            )}
            {members.map(({ id, name, role }) => (
              <Row
                key={id}
                left={<Avatar name={name} />}
                title={name}
                subtitle={id === team.leadId ? 'Lead' : ROLE_NAMES[role]}
                actions={
                  <IconButton
                    icon="x"
                    label={`Take ${name} out of the team`}
                    onPress={() => takeOut(id)}
                  />
                }
              />
            ))}
          </Group>
          <ShowMore query={query} />
          {adding && (
            <MoveMembersSheet
              field="teamId"
              to={team}
              subtitle="Each person is in one team"
              onClose={() => setAdding(false)}
            />
          )}
        </>
      )}
    </QueryState>
  );
}
