import { useNavigation } from '@react-navigation/native';
import { useMe } from '../../hooks/useMe';
import { useUnreadCount } from '../../hooks/useUnreadCount';
import { IconButton } from '../ui/IconButton';

export function InboxButton() {
  const navigation = useNavigation();
  const { alone } = useMe();
  const unread = useUnreadCount();
  if (alone) return null;
  return (
    <IconButton
      icon="bell"
      label={unread > 0 ? `Inbox, ${unread} new` : 'Inbox'}
      count={unread}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
