import { ROLE_NAMES } from '@awaybook/rules/roles';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { itemsOf } from '../../services/api';
import { useGetMembersInfiniteQuery, useSaveMemberMutation } from '../../services/members.service';
import { MemberOptions } from '../members/MemberOptions';
import { ShowMore } from '../members/ShowMore';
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
  const [move] = useAction((id, teamId) => save({ id, teamId }).unwrap(), {
    done: member => `${member.name} is ${member.teamId ? 'now' : 'no longer'} in ${team.name}`,
  });

  return (
    <QueryState query={query}>
      {() => (
        <>
          <Group title="Members" action={{ label: 'Add someone', onPress: () => setAdding(true) }}>
            {members.length === 0 && (
              <Row icon="user-plus" title="Add the first member" onPress={() => setAdding(true)} />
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
                    onPress={() => move(id, null)}
                  />
                }
              />
            ))}
          </Group>
          <ShowMore query={query} />
          {adding && (
            <MemberOptions
              title={`Add to ${team.name}`}
              excludeIds={members.map(member => member.id)}
              onChange={id => move(id, team.id)}
              onClose={() => setAdding(false)}
            />
          )}
        </>
      )}
    </QueryState>
  );
}
