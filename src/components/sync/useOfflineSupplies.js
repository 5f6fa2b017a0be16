import { addWeeks, isoWeekOf } from '@awaybook/rules/dates';
import { useMe } from '../../hooks/useMe';
import { useGetLeaveTypesQuery } from '../../services/leaveTypes.service';
import { useGetRequestsInfiniteQuery } from '../../services/requests.service';
import { useGetWeekQuery } from '../../services/weeks.service';

/** Keeps on the device what is wanted offline and that Home does not read by itself. */
export function useOfflineSupplies() {
  const { member, today } = useMe();
  const skip = !member;
  useGetWeekQuery(member && { isoWeek: addWeeks(isoWeekOf(today), -1) }, { skip });
  useGetRequestsInfiniteQuery({}, { skip });
  useGetLeaveTypesQuery(undefined, { skip });
}
