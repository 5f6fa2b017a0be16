import { RequestDetail } from '../../components/requests/RequestDetail';
import { Page } from '../../components/ui/Page';
import { useGoBack } from '../../hooks/useGoBack';
import { useGetRequestQuery } from '../../services/requests.service';

export default function RequestScreen({ route }) {
  const goBack = useGoBack();
  const query = useGetRequestQuery(route.params.id);
  return (
    <Page back title={query.currentData?.leaveTypeName ?? 'Request'} onRefresh={query.refetch}>
      <RequestDetail roomy query={query} onDeleted={goBack} />
    </Page>
  );
}
