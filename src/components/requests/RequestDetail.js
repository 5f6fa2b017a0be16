import { useNavigation } from '@react-navigation/native';
import { useMe } from '../../hooks/useMe';
import { HistoryList } from '../history/HistoryList';
import { Callout } from '../ui/Callout';
import { Columns } from '../ui/Columns';
import { BlankSlate } from '../ui/BlankSlate';
import { QueryState } from '../ui/QueryState';
import { Stack } from '../ui/Stack';
import { newsOf } from './newsOf';
import { RequestActions } from './RequestActions';
import { RequestBalance } from './RequestBalance';
import { RequestSummary } from './RequestSummary';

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

/**
 * Everything about one request. `query` is the result of useGetRequestQuery, and `roomy` puts the
 * history beside the rest on a desktop.
 */
export function RequestDetail({ query, roomy, onDeleted }) {
  if (NO_LONGER_THERE.includes(query.error?.status)) {
    return <BlankSlate icon="slash" title="Nothing to show here" message={query.error.message} />;
  }
  const Layout = roomy ? Columns : Stack;
  return (
    <QueryState query={query}>
      {request => (
        <Layout gap="xl">
          <Stack>
            <RequestSummary request={request} />
            <News request={request} />
            <RequestActions key={request.id} request={request} onDeleted={onDeleted} />
          </Stack>
          <Stack gap="xl">
            {request.deductsBalance && request.seesRecords && <RequestBalance request={request} />}
            <HistoryList history={request.history} />
          </Stack>
        </Layout>
      )}
    </QueryState>
  );
}
