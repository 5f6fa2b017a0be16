import { useSelector } from 'react-redux';
import { RefusedChange } from '../../components/sync/RefusedChange';
import { BlankSlate } from '../../components/ui/BlankSlate';
import { Page } from '../../components/ui/Page';
import { Text } from '../../components/ui/Text';
import { selectRefusedChanges } from '../../store/queue/slice';

export default function NeedsAttentionScreen({ navigation }) {
  const refused = useSelector(selectRefusedChanges);
  return (
    <Page back title="Needs attention" width="narrow">
      {refused.length > 0 ? (
        <Text tone="soft">
          These changes could not be saved. They stay on this device until you apply them again or
          discard them.
        </Text>
      ) : (
        <BlankSlate
          icon="check"
          title="Nothing needs your attention"
          message="If an entry ever cannot be saved, it waits for you here."
          action={{ label: 'Open your timesheet', onPress: () => navigation.popTo('Timesheet') }}
        />
      )}
      {refused.map(change => (
        <RefusedChange key={change.id} change={change} />
      ))}
    </Page>
  );
}
