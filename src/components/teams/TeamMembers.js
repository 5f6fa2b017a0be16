import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useMe } from '../../hooks/useMe';
import { useGetMembersInfiniteQuery, useSaveMemberMutation } from '../../services/members.service';
import { itemsOf } from '../../services/paging';
import { approverOf } from '../members/approverOf';
import { MoveMembersSheet } from '../members/MoveMembersSheet';
import { ShowMore } from '../ui/ShowMore';
import { Monogram } from '../ui/Monogram';
import { Section } from '../ui/Section';
import { IconAction } from '../ui/IconAction';
import { QueryState } from '../ui/QueryState';
import { ListItem } from '../ui/ListItem';
import { OtherApprovers } from './OtherApprovers';

export function TeamMembers({ team }) {
  const me = useMe();
  const navigation = useNavigation();
  const [adding, setAdding] = useState(false);
  const query = useGetMembersInfiniteQuery({ teamId: team.id, status: 'current' });
  const members = itemsOf(query.currentData);
  const [save] = useSaveMemberMutation();
  const [takeOut] = useAction(id => save({ id, teamId: null }).unwrap(), {
    done: ({ name }) => `${name} is no longer in ${team.name}`,
  });

  function noteOn(member) {
    if (member.id === team.leadId) return 'Lead';
    const goesToLead = team.leadApproves && (member.approverId ?? team.leadId) === team.leadId;
    return !goesToLead && `Approver: ${approverOf(member, me)}`;
  }

  return (
    <QueryState query={query}>
      {() => (
        <>
          <OtherApprovers team={team} members={members} />
          <Section title="Members" action={{ label: 'Add people', onPress: () => setAdding(true) }}>
            {members.length === 0 && (
              <ListItem
                icon="user-plus"
                title="Add its first members"
                onPress={() => setAdding(true)}
              />
            )}
            {members.map(member => (
              <ListItem
                key={member.id}
                left={<Monogram name={member.name} />}
                title={member.name}
                subtitle={noteOn(member)}
                chevron={false}
                onPress={() => navigation.navigate('Person', { memberId: member.id })}
                actions={
                  <IconAction
                    icon="x"
                    label={`Take ${member.name} out of the team`}
                    onPress={() => takeOut(member.id)}
                  />
                }
              />
            ))}
          </Section>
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
