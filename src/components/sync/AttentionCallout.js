import { formatCount } from '@awaybook/rules/format';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectRefusedCount } from '../../store/queue/slice';
import { Callout } from '../ui/Callout';

/** Points to the entries that the server refused, for as long as there are any. */
export function AttentionCallout() {
  const navigation = useNavigation();
  const count = useSelector(selectRefusedCount);
  if (count === 0) return null;
  return (
    <Callout
      tone="warning"
      title={`${formatCount(count, 'entry needs', 'entries need')} attention`}
      action={{ label: 'Review', onPress: () => navigation.navigate('NeedsAttention') }}
    >
      What you entered could not be saved, so it does not count yet.
    </Callout>
  );
}
