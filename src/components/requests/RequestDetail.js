import { useNavigation } from '@react-navigation/native';
import { useMe } from '../../hooks/useMe';
import { HistoryList } from '../history/HistoryList';
import { Callout } from '../ui/Callout';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import { newsOf } from './newsOf';
import { RequestActions } from './RequestActions';
import { RequestFacts } from './RequestFacts';

const NO_LONGER_THERE = [403, 404];

function News({ request }) {
  const navigation = useNavigation();
  const { today } = useMe();
  return newsOf(request, today).map(({ message, link, ...look }, index) => (
    <Callout
      key={index}
      {...look}
      action={
        link && { label: link.label, onPress: () => navigation.push(link.screen, link.params) }
      }
    >
      {message}
    </Callout>
  ));
}

/** Everything about one request. `query` is the result of useGetRequestQuery. */
export function RequestDetail({ query, onDeleted }) {
  if (NO_LONGER_THERE.includes(query.error?.status)) {
    return <EmptyState icon="slash" title="Nothing to show here" message={query.error.message} />;
  }
  return (
    <QueryState query={query}>
      {request => (
        <>
          <News request={request} />
          <RequestFacts request={request} />
          <RequestActions key={request.id} request={request} onDeleted={onDeleted} />
          <HistoryList history={request.history} />
        </>
      )}
    </QueryState>
  );
}
