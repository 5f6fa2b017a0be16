import { isLocked, isWorkedThrough } from '@awaybook/rules/hours/weekStates';
import { useNavigation } from '@react-navigation/native';
import { useMe } from '../../hooks/useMe';
import { useOffline } from '../../hooks/useOffline';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

export const hasMainButton = week => Boolean(week && (week.canDecide || !isLocked(week.status)));

/** Leads to what comes next for a week: submitting it, or deciding on it. */
export function WeekMainButton({ week, onSubmit }) {
  const navigation = useNavigation();
  const offline = useOffline();
  const { today } = useMe();
  if (week.canDecide) {
    const review = () => navigation.navigate('Approvals', { item: week.id });
    return <Button title="Approve or reject" onPress={review} />;
  }
  return (
    <>
      {offline && (
        <Text variant="small" align="center">
          Submitting needs a connection.
        </Text>
      )}
      <Button
        title="Submit week"
        variant={isWorkedThrough(week, today) ? 'primary' : 'secondary'}
        disabled={offline || week.assumed}
        onPress={onSubmit}
      />
    </>
  );
}
