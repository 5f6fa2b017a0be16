import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { makeStyles } from '../../theme/makeStyles';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { CodeText } from '../ui/CodeText';
import { CopyButton } from '../ui/CopyButton';
import { Section } from '../ui/Section';
import { Page } from '../ui/Page';
import { Text } from '../ui/Text';

export function BackupCodes({ codes, onDone }) {
  const styles = useStyles();
  const { wide } = useLayout();
  return (
    <Page
      title="Backup codes"
      subtitle="Two-factor sign-in is on"
      width="narrow"
      footer={<Button title="I have saved them" onPress={onDone} />}
    >
      <Callout tone="warning" title="These are shown only now">
        Write them down or copy them, and keep them away from your phone.
      </Callout>
      <Section padded>
        <Text tone="soft">If you lose your phone, each code signs you in once.</Text>
        <View role="list" aria-label="Backup codes" style={styles.codes}>
          {codes.map(code => (
            <View key={code} role="listitem" style={styles.code}>
              <CodeText>{code}</CodeText>
            </View>
          ))}
        </View>
        <CopyButton
          title="Copy all"
          text={codes.join('\n')}
          done="Backup codes copied"
          style={wide && styles.copy}
        />
      </Section>
    </Page>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  codes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.page,
  },
  // Two columns, or one where large text leaves no room.
  code: { flexGrow: 1, minWidth: '50%', alignItems: 'center', padding: 6 },
  copy: { alignSelf: 'flex-start' },
}));
