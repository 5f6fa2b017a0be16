import { isWaiting } from '@awaybook/rules/requests/states';
import { useNavigation } from '@react-navigation/native';
import { useGetCurrentRequestsQuery } from '../../services/requests.service';
import { RequestRow } from '../requests/RequestRow';
import { Section } from '../ui/Section';

const MOST_WAITING = 5;
const FEWEST_ROWS = 2;

/** One's waiting requests and, where that leaves room, the next that are booked. */
export function WaitingRequests() {
  const navigation = useNavigation();
  const requests = useGetCurrentRequestsQuery().data?.items ?? [];
  const waiting = requests.filter(isWaiting);
  const booked = requests.filter(request => !isWaiting(request) && request.kind !== 'sick');
  const rows = Math.min(Math.max(waiting.length, FEWEST_ROWS), MOST_WAITING);
  const shown = [...waiting, ...booked].slice(0, rows);
  if (shown.length === 0) return null;

  return (
    <Section
      title="My requests"
      action={{ label: 'All requests', onPress: () => navigation.navigate('Requests') }}
      note={waiting.length > rows && `${waiting.length - rows} more waiting`}
    >
      {shown.map(request => (
        <RequestRow
          key={request.id}
          request={request}
          onPress={() => navigation.navigate('Request', { id: request.id })}
        />
      ))}
    </Section>
  );
}
