import { useSelector } from 'react-redux';
import { useUnreadCount } from '../../hooks/useUnreadCount';
import { useWaitingCount } from '../../hooks/useWaitingCount';
import { selectRefusedCount } from '../../store/queue/slice';

/** How many things wait for the person at each destination. */
export function useBadgeCounts() {
  return {
    Timesheet: useSelector(selectRefusedCount),
    Approvals: useWaitingCount(),
    Inbox: useUnreadCount(),
  };
}
