import { useNavigation } from '@react-navigation/native';
import { useMe } from '../../hooks/useMe';
import { Button } from '../ui/Button';
import { isTimeBank } from './BalanceRow';

/** Opens the request form for a balance's type: one's own, or on its member's behalf. */
export function BookButton({ balance }) {
  const navigation = useNavigation();
  const { leaveTypeId, memberId } = balance;
  const own = memberId === useMe().member.id;
  return (
    <Button
      icon="plus"
      title={`${own ? 'Request' : 'Record'} ${isTimeBank(balance) ? 'time off' : 'leave'}`}
      onPress={() =>
        navigation.navigate('RequestLeave', { leaveTypeId, ...(!own && { memberId }) })
      }
    />
  );
}
