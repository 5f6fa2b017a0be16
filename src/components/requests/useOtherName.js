import { useMe } from '../../hooks/useMe';
import { useGetMemberQuery } from '../../services/members.service';

/** The name of the person on whose behalf a form is filled in, or null when it is one's own. */
export function useOtherName(memberId) {
  const { member } = useMe();
  const isOwn = !memberId || memberId === member.id;
  const { data } = useGetMemberQuery(memberId, { skip: isOwn });
  return isOwn ? null : data?.name ?? 'a colleague';
}
