import { useNavigation } from '@react-navigation/native';
import { useWaitingCount } from '../../hooks/useWaitingCount';
import { useGetApprovalsInfiniteQuery } from '../../services/approvals.service';
import { itemsOf } from '../../services/paging';
import { keyOf } from '../approvals/asSeen';
import { WaitingRow } from '../approvals/ItemRow';
import { Section } from '../ui/Section';

const SHOWN = 3;

/** What has waited longest for this person's decision. A tap opens one, and the next approves it. */
export function WaitingApprovals() {
  const navigation = useNavigation();
  const count = useWaitingCount();
  const { currentData } = useGetApprovalsInfiniteQuery({ limit: SHOWN }, { skip: count === 0 });
  const items = itemsOf(currentData);
  if (count === 0 || items.length === 0) return null;

  const open = params => navigation.navigate('Approvals', params);
  return (
    <Section
      title="Waiting for your approval"
      action={{ label: count > SHOWN ? `See all ${count}` : 'See all', onPress: open }}
    >
      {items.map(item => (
        <WaitingRow key={keyOf(item)} item={item} onPress={() => open({ item: item.id })} />
      ))}
    </Section>
  );
}
