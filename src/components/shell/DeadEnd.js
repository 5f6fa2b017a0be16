import { useNavigation } from '@react-navigation/native';
import { useMe } from '../../hooks/useMe';
import { BlankSlate } from '../ui/BlankSlate';
import { Page } from '../ui/Page';

/** Stands in for a screen that this address can't lead to. */
export function DeadEnd({ heading, ...explanation }) {
  const navigation = useNavigation();
  const wayOut = useMe().member
    ? { label: 'Go to Home', onPress: () => navigation.popTo('Home') }
    : { label: 'Go back', onPress: navigation.goBack };
  return (
    <Page title={heading} width="narrow">
      <BlankSlate {...explanation} action={wayOut} />
    </Page>
  );
}
