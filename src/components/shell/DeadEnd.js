import { useGoBack } from '../../hooks/useGoBack';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Page } from '../ui/Page';

/** Stands in for a screen that this address can't lead to. */
export function DeadEnd({ heading, ...explanation }) {
  const goBack = useGoBack();
  return (
    <Page title={heading} width="narrow">
      <Card>
        <EmptyState {...explanation} action={{ label: 'Go back', onPress: goBack }} />
      </Card>
    </Page>
  );
}
