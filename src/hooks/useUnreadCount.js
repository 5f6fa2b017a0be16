import { useGetUnreadCountQuery } from '../services/notices.service';
import { useMe } from './useMe';

/** How many notices in this person's inbox are new. */
export function useUnreadCount() {
  const { member, alone } = useMe();
  const { count } = useGetUnreadCountQuery(undefined, {
    skip: !member || alone,
    selectFromResult: ({ currentData }) => ({ count: currentData?.count ?? 0 }),
  });
  return count;
}
