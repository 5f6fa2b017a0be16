import { ROLE_NAMES } from '@awaybook/rules/roles';
import { useNavigation } from '@react-navigation/native';
import { useLayout } from '../../hooks/useLayout';
import { useGetMembersInfiniteQuery } from '../../services/members.service';
import { itemsOf, pagingOf } from '../../services/paging';
import { joinFacts } from '../../utils/joinFacts';
import { Monogram } from '../ui/Monogram';
import { BlankSlate } from '../ui/BlankSlate';
import { PagedList } from '../ui/PagedList';
import { QueryState } from '../ui/QueryState';
import { ListItem } from '../ui/ListItem';
import { Scroller } from '../ui/Scroller';
import { Stack } from '../ui/Stack';
import { MemberStatus } from './MemberStatus';
import { MemberTable } from './MemberTable';
import { ShowMore } from '../ui/ShowMore';

const NOBODY_FOUND = {
  icon: 'search',
  title: 'Nobody found',
  message: 'Try fewer letters, or another team.',
};

const NOBODY_LEFT = {
  icon: 'users',
  title: 'Nobody has left',
  message: 'People who leave or are deactivated are kept here, with their records.',
};

/** The members that pass a filter: a table on a desktop, a list on a phone. */
export function MemberList({ filter }) {
  const navigation = useNavigation();
  const { roomForTables } = useLayout();
  const query = useGetMembersInfiniteQuery(filter);
  const open = member => navigation.navigate('Person', { memberId: member.id });

  const renderRow = member => (
    <ListItem
      left={<Monogram name={member.name} />}
      title={member.name}
      subtitle={joinFacts(ROLE_NAMES[member.role], member.team)}
      onPress={() => open(member)}
    >
      <MemberStatus unusualOnly member={member} />
    </ListItem>
  );

  function renderMembers(data) {
    const members = itemsOf(data);
    if (members.length === 0) {
      return <BlankSlate {...(filter.search || filter.teamId ? NOBODY_FOUND : NOBODY_LEFT)} />;
    }
    return roomForTables ? (
      <Scroller>
        <Stack gap="sm">
          <MemberTable members={members} onOpen={open} />
          <ShowMore query={query} />
        </Stack>
      </Scroller>
    ) : (
      <PagedList label="Members" {...pagingOf(query)} renderItem={renderRow} />
    );
  }

  return (
    <QueryState keepPrevious query={query}>
      {renderMembers}
    </QueryState>
  );
}
