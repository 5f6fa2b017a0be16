import { formatDecimalHours } from '@awaybook/rules/format';
import { useNavigation } from '@react-navigation/native';
import { useMe } from '../../hooks/useMe';
import { useWaitingCount } from '../../hooks/useWaitingCount';
import { Callout } from '../ui/Callout';

/** Says, before wages are paid on a period that is over, that some of its hours may still change. */
export function UnapprovedWarning({ hours, to }) {
  const navigation = useNavigation();
  const { today, alone } = useMe();
  const waiting = useWaitingCount();
  if (alone || !hours || to > today) return null;
  return (
    <Callout
      tone="warning"
      title={`${formatDecimalHours(hours)} can still change`}
      action={
        waiting > 0 && { label: 'Open approvals', onPress: () => navigation.navigate('Approvals') }
      }
    >
      Their weeks are not yet approved. Open a person below to see which.
    </Callout>
  );
}
