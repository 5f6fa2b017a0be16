import { useNavigation } from '@react-navigation/native';
import { useMe } from '../../hooks/useMe';
import { useUnreadCount } from '../../hooks/useUnreadCount';
import { IconAction } from '../ui/IconAction';

export function InboxButton() {
  const navigation = useNavigation();
  const { alone } = useMe();
  const unread = useUnreadCount();
  if (alone) return null;
  return (
    <IconAction
      icon="bell"
      label={unread > 0 ? `Inbox, ${unread} new` : 'Inbox'}
      count={unread}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
