import { useNavigation } from '@react-navigation/native';
import { useColleagueId } from '../../hooks/useColleagueId';
import { Button } from '../ui/Button';
import { isTimeBank } from './balanceWords';

/** Opens the request form for a balance's type: one's own, or on its member's behalf. */
export function BookButton({ balance }) {
  const navigation = useNavigation();
  const memberId = useColleagueId(balance.memberId);
  return (
    <Button
      icon="plus"
      title={`${memberId ? 'Record' : 'Request'} ${isTimeBank(balance) ? 'time off' : 'leave'}`}
      onPress={() =>
        navigation.navigate('RequestLeave', { leaveTypeId: balance.leaveTypeId, memberId })
      }
    />
  );
}
