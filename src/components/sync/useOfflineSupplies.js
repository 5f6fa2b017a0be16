import { useMe } from '../../hooks/useMe';
import { useGetLeaveTypesQuery } from '../../services/leaveTypes.service';
import { useGetRequestsInfiniteQuery } from '../../services/requests.service';

/** Keeps on the device what is wanted offline and that Home does not read by itself. */
export function useOfflineSupplies() {
  const skip = !useMe().member;
  useGetRequestsInfiniteQuery({}, { skip });
  useGetLeaveTypesQuery(undefined, { skip });
}
