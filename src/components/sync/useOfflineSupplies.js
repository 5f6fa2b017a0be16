import { addWeeks, isoWeekOf } from '@awaybook/rules/dates';
import { useMe } from '../../hooks/useMe';
import { useGetLeaveTypesQuery } from '../../services/leaveTypes.service';
import { useGetRequestsInfiniteQuery } from '../../services/requests.service';
import { useGetWeekQuery } from '../../services/weeks.service';

// The answers are only stored, so their arrival need not render anything.
const nothing = () => ({});

/** Keeps on the device what is wanted offline and that Home does not read by itself. */
export function useOfflineSupplies() {
  const { member, today } = useMe();
  const options = { skip: !member, selectFromResult: nothing };
  useGetWeekQuery(member && { isoWeek: addWeeks(isoWeekOf(today), -1) }, options);
  useGetRequestsInfiniteQuery({}, options);
  useGetLeaveTypesQuery(undefined, options);
}
