import { useNavigation } from '@react-navigation/native';
import { useMe } from '../../hooks/useMe';
import { screenAt } from '../../navigation/addresses';
import { formatMoment } from '../../utils/formatMoment';
import { IconDisc } from '../ui/IconDisc';
import { ListItem } from '../ui/ListItem';
import { Stack } from '../ui/Stack';
import { Status } from '../ui/Status';
import { Text } from '../ui/Text';

const LOOKS = {
  waiting: { icon: 'check-square', tone: 'accent' },
  cancelled: { icon: 'slash' },
  approved: { icon: 'check', tone: 'success' },
  rejected: { icon: 'x', tone: 'danger' },
  reopened: { icon: 'unlock', tone: 'warning' },
  absence: { icon: 'user-x' },
  recounted: { icon: 'refresh-cw', tone: 'info' },
  balance: { icon: 'pie-chart', tone: 'info' },
  onBehalf: { icon: 'edit-3', tone: 'info' },
  deputy: { icon: 'user-check', tone: 'accent' },
  reminder: { icon: 'bell', tone: 'warning' },
};

export function NoticeRow({ notice, isNew }) {
  const navigation = useNavigation();
  const { today } = useMe();

  function open() {
    const { name, params } = screenAt(notice.path);
    navigation.navigate(name, params);
  }

  return (
    <ListItem
      left={<IconDisc icon="bell" {...LOOKS[notice.kind]} />}
      title={notice.text}
      titleLines={0}
      onPress={open}
    >
      {notice.detail ? (
        <Text variant="small" lines={3}>
          {notice.detail}
        </Text>
      ) : null}
      <Stack row wrap gap="sm">
        {isNew && <Status label="New" tone="accent" />}
        <Text variant="caption">{formatMoment(notice.createdAt, today)}</Text>
      </Stack>
    </ListItem>
  );
}
