import { useSelector } from 'react-redux';
import { RefusedChange } from '../../components/sync/RefusedChange';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Page } from '../../components/ui/Page';
import { Text } from '../../components/ui/Text';
import { selectRefusedChanges } from '../../store/queue/slice';

export default function NeedsAttentionScreen({ navigation }) {
  const refused = useSelector(selectRefusedChanges);
  return (
    <Page back title="Needs attention" width="narrow">
      {refused.length > 0 ? (
        <Text tone="soft">
          These changes couldn’t be saved. They stay on this device until you apply them again or
          discard them.
        </Text>
      ) : (
        <Card>
          <EmptyState
            icon="check"
            title="Nothing needs your attention"
            message="If an entry ever can’t be saved, it waits for you here."
            action={{ label: 'Open your timesheet', onPress: () => navigation.popTo('Timesheet') }}
          />
        </Card>
      )}
      {refused.map(change => (
        <RefusedChange key={change.id} change={change} />
      ))}
    </Page>
  );
}
