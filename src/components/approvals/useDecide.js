import {
  useApproveRequestMutation,
  useGiveBackMutation,
  useRejectRequestMutation,
} from '../../services/requests.service';
import { useApproveWeekMutation, useRejectWeekMutation } from '../../services/weeks.service';

/** Gives `decide(item, { accept, comment })`, for an item of any kind. It throws when refused. */
export function useDecide() {
  const [approveRequest] = useApproveRequestMutation();
  const [rejectRequest] = useRejectRequestMutation();
  const [giveBack] = useGiveBackMutation();
  const [approveWeek] = useApproveWeekMutation();
  const [rejectWeek] = useRejectWeekMutation();

  return ({ kind, request, week, isoWeek, memberId }, { accept, comment }) => {
    if (kind === 'giveBack') return giveBack({ request, accept, comment }).unwrap();
    if (request) return (accept ? approveRequest : rejectRequest)({ request, comment }).unwrap();
    const seen = { isoWeek, memberId, version: week.version };
    return (accept ? approveWeek : rejectWeek)({ ...seen, comment }).unwrap();
  };
}
