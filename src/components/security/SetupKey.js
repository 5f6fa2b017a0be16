import { Linking, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useLayout } from '../../hooks/useLayout';
import { makeStyles } from '../../theme/makeStyles';
import { Button } from '../ui/Button';
import { CodeText } from '../ui/CodeText';
import { CopyButton } from '../ui/CopyButton';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { showToast } from '../ui/toast';

const inTwoLinesOfFours = key =>
  key
    .match(/.{16}/g)
    .map(line => line.match(/.{4}/g).join(' '))
    .join('\n');

const openAuthenticator = qrPayload =>
  Linking.openURL(qrPayload).catch(() =>
    showToast('Install an authenticator app first.', { tone: 'danger' }),
  );

export function SetupKey({ setupKey, qrPayload }) {
  const styles = useStyles();
  const { wide } = useLayout();
  return (
    <Stack row={wide} align="center" gap={wide ? 'xl' : 'md'}>
      <View accessible role="img" aria-label="QR code of the setup key" style={styles.qr}>
        <QRCode value={qrPayload} size={148} />
      </View>
      <Stack gap="sm" align={wide ? 'flex-start' : 'center'}>
        <Text variant="label">Setup key</Text>
        <CodeText>{inTwoLinesOfFours(setupKey)}</CodeText>
        <Stack row wrap gap="sm" justify="center">
          <CopyButton small title="Copy key" text={setupKey} done="Setup key copied" />
          {/* A phone cannot scan its own screen. */}
          {!wide && (
            <Button
              small
              variant="secondary"
              icon="external-link"
              title="Open the app"
              onPress={() => openAuthenticator(qrPayload)}
            />
          )}
        </Stack>
      </Stack>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  // Scanners need a white margin, in the dark theme too.
  qr: {
    padding: space.lg,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: 'white',
  },
}));
