import { useNavigation } from '@react-navigation/native';
import { useMe } from '../../hooks/useMe';

/** Opens one of a member's weeks: in the Timesheet tab where they are one's own. */
export function useOpenWeek(memberId) {
  const navigation = useNavigation();
  const { member } = useMe();
  return week =>
    memberId === member.id
      ? navigation.navigate('Timesheet', { week })
      : navigation.navigate('MemberTimesheet', { memberId, week });
}
