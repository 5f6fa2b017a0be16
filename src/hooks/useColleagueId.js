import { useMe } from './useMe';

/** The id, or undefined where it is one's own, which addresses and queries leave out. */
export const useColleagueId = memberId => (memberId === useMe().member.id ? undefined : memberId);
