import { useNavigation } from '@react-navigation/native';
import { itemsOf } from '../../services/api';
import { useGetRequestsInfiniteQuery } from '../../services/requests.service';
import { Group } from '../ui/Group';
import { QueryState } from '../ui/QueryState';
import { Row } from '../ui/Row';
import { RequestRow } from './RequestRow';

const PAGE_SIZE = 5;

/** Somebody's latest requests, for their approver and the admins. */
export function MemberRequests({ memberId }) {
  const navigation = useNavigation();
  const query = useGetRequestsInfiniteQuery({ memberId, limit: PAGE_SIZE });
  return (
    <QueryState query={query}>
      {data => (
        <Group title="Requests">
          {itemsOf(data).length === 0 && <Row icon="sun" title="No leave or sickness yet" />}
          {itemsOf(data).map(request => (
            <RequestRow
              key={request.id}
              request={request}
              onPress={() => navigation.navigate('Request', { id: request.id })}
            />
          ))}
          {query.hasNextPage && (
            <Row
              icon="chevron-down"
              title="Show earlier requests"
              chevron={false}
              onPress={query.fetchNextPage}
            />
          )}
        </Group>
      )}
    </QueryState>
  );
}
