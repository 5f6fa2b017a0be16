import { useGetWaitingCountQuery } from '../services/approvals.service';
import { useMe } from './useMe';

/** How many items wait for this person's decision. */
export function useWaitingCount() {
  const { isApprover, alone } = useMe();
  const { currentData } = useGetWaitingCountQuery(undefined, { skip: !isApprover || alone });
  return currentData?.count ?? 0;
}
