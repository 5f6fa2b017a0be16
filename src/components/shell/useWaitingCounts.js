import { useSelector } from 'react-redux';
import { selectRefusedChanges } from '../../store/queue/slice';

/** How many things wait for the person at each destination. */
export function useWaitingCounts() {
  return { Timesheet: useSelector(selectRefusedChanges).length };
}
