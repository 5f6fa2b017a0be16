import { useGetUnreadCountQuery } from '../services/notices.service';
import { useMe } from './useMe';

/** How many notices in this person's inbox are new. */
export function useUnreadCount() {
  const { member, alone } = useMe();
  const { currentData } = useGetUnreadCountQuery(undefined, { skip: !member || alone });
  return currentData?.count ?? 0;
}
