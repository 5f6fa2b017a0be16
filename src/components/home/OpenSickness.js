import { isOpenSickness } from '@awaybook/rules/requests/states';
import { useMe } from '../../hooks/useMe';
import {
  useGetCurrentRequestsQuery,
  useGetUnattendedSicknessQuery,
} from '../../services/requests.service';
import { lazyComponent } from '../../utils/lazyComponent';

// Most visits need neither the card nor the libraries behind its forms.
const SicknessCard = lazyComponent(() => import('../sickness/SicknessCard'), {
  name: 'SicknessCard',
});

/** One's own open sickness and that of one's people with no login or, with `memberId`, theirs. */
export function OpenSickness({ memberId }) {
  const { isApprover, alone } = useMe();
  const skip = Boolean(memberId) || !isApprover || alone;
  const queries = [
    useGetCurrentRequestsQuery(memberId),
    useGetUnattendedSicknessQuery(undefined, { skip }),
  ];
  return queries
    .flatMap(query => query.currentData?.items ?? [])
    .filter(isOpenSickness)
    .map(request => <SicknessCard key={request.id} request={request} />);
}
