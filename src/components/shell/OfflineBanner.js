import { formatCount } from '@awaybook/rules/format';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useMe } from '../../hooks/useMe';
import { selectUnsentCount } from '../../store/queue/slice';
import { makeStyles } from '../../theme/makeStyles';
import { FeatherIcon } from '../ui/FeatherIcon';
import { Text } from '../ui/Text';

function outlook(member, unsent) {
  if (!member) return 'Check your connection.';
  if (unsent === 0) return 'You can still log hours.';
  return `${formatCount(unsent, 'entry', 'entries')} will sync later.`;
}

export function OfflineBanner() {
  const styles = useStyles();
  const { member } = useMe();
  const unsent = useSelector(selectUnsentCount);
  // The frame's live region speaks everywhere else.
  useAnnouncement(Platform.OS === 'ios' && 'You’re offline.');
  return (
    <View style={[styles.banner, { paddingTop: useSafeAreaInsets().top }]}>
      <FeatherIcon name="wifi-off" size={14} tone="warning" />
      <Text variant="small" tone="warning" style={styles.words}>
        <Text variant="label" tone="warning">
          You’re offline.
        </Text>{' '}
        {outlook(member, unsent)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ tones, space }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
    borderColor: `${tones.warning.dot}40`,
    backgroundColor: tones.warning.fill,
  },
  words: { flexShrink: 1, paddingVertical: space.sm },
}));
