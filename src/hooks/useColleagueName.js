import { useGetMemberQuery } from '../services/members.service';
import { useColleagueId } from './useColleagueId';

/** The name of the person on whose behalf a form is filled in, or null when it is one's own. */
export function useColleagueName(memberId) {
  const colleagueId = useColleagueId(memberId);
  const { currentData } = useGetMemberQuery(colleagueId, { skip: !colleagueId });
  return colleagueId ? currentData?.name ?? 'a colleague' : null;
}
