import { useSelector } from 'react-redux';
import { useUnreadCount } from '../../hooks/useUnreadCount';
import { useWaitingCount } from '../../hooks/useWaitingCount';
import { selectRefusedChanges } from '../../store/queue/slice';

/** How many things wait for the person at each destination. */
export function useBadgeCounts() {
  return {
    Timesheet: useSelector(selectRefusedChanges).length,
    Approvals: useWaitingCount(),
    Inbox: useUnreadCount(),
  };
}
