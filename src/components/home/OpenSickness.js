import { isOpenSickness } from '@awaybook/rules/requests/states';
import { useGetCurrentRequestsQuery } from '../../services/requests.service';
import { SicknessCard } from '../sickness/SicknessCard';

export function OpenSickness() {
  const requests = useGetCurrentRequestsQuery().data?.items ?? [];
  return requests
    .filter(isOpenSickness)
    .map(request => <SicknessCard key={request.id} request={request} />);
}
