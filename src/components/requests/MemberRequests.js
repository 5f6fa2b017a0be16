import { useNavigation } from '@react-navigation/native';
import { itemsOf } from '../../services/paging';
import { useGetRequestsInfiniteQuery } from '../../services/requests.service';
import { MoreItem } from '../ui/MoreItem';
import { Section } from '../ui/Section';
import { QueryState } from '../ui/QueryState';
import { ListItem } from '../ui/ListItem';
import { RequestRow } from './RequestRow';

const PAGE_SIZE = 5;

/** Somebody's latest requests, for their approver and the admins. */
export function MemberRequests({ memberId }) {
  const navigation = useNavigation();
  const query = useGetRequestsInfiniteQuery({ memberId, limit: PAGE_SIZE });
  return (
    <QueryState query={query}>
      {data => (
        <Section title="Requests">
          {itemsOf(data).length === 0 && <ListItem icon="sun" title="No leave or sickness yet" />}
          {itemsOf(data).map(request => (
            <RequestRow
              key={request.id}
              request={request}
              onPress={() => navigation.navigate('Request', { id: request.id })}
            />
          ))}
          {query.hasNextPage && (
            <MoreItem title="Show earlier requests" onPress={query.fetchNextPage} />
          )}
        </Section>
      )}
    </QueryState>
  );
}
