import { useGetWaitingCountQuery } from '../services/approvals.service';
import { useMe } from './useMe';

/** How many items wait for this person's decision. */
export function useWaitingCount() {
  const { isApprover, alone } = useMe();
  const { count } = useGetWaitingCountQuery(undefined, {
    skip: !isApprover || alone,
    selectFromResult: ({ currentData }) => ({ count: currentData?.count ?? 0 }),
  });
  return count;
}
