import { useMe } from '../../hooks/useMe';
import { useGetWaitingCountQuery } from '../../services/approvals.service';
import { BlankSlate } from '../ui/BlankSlate';

/** An empty queue. An admin is also told of what waits with the other approvers. */
export function AllDone({ onShowEveryone }) {
  const { isAdmin } = useMe();
  const { currentData: others, isFetching } = useGetWaitingCountQuery(
    { scope: 'everyone' },
    { skip: !isAdmin },
  );
  const action = others?.count > 0 &&
    !isFetching && { label: `See ${others.count} waiting for others`, onPress: onShowEveryone };
  return (
    <BlankSlate
      icon="check-circle"
      title="Nothing is waiting for you"
      message="New requests and submitted weeks will appear here."
      action={action}
    />
  );
}
