import { useState } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import { makeStyles } from '../../theme/makeStyles';
import { Card } from '../ui/Card';
import { BlankSlate } from '../ui/BlankSlate';

function withEmail(url, email) {
  const address = new URL(url);
  address.searchParams.set('email', email);
  return address.toString();
}

export function SupportPage({ url, email }) {
  const styles = useStyles();
  const { EmbeddedPage } = usePlatform();
  const [failed, setFailed] = useState(false);
  if (failed) {
    return (
      <BlankSlate
        icon="alert-circle"
        title="Support could not be loaded"
        message="The support page is not answering just now."
        action={{ label: 'Try again', onPress: () => setFailed(false) }}
      />
    );
  }
  return (
    <Card style={styles.filling}>
      <EmbeddedPage url={withEmail(url, email)} title="Support" onError={() => setFailed(true)} />
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({ filling: { flex: 1, marginBottom: space.lg } }));
