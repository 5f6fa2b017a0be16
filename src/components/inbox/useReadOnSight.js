import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useReadNoticesMutation } from '../../services/notices.service';

/**
 * Marks notices as read once they are on screen, so that nobody has to clear them by hand. It
 * gives a test for those that were new at this visit, which stay marked until the screen is left.
 */
export function useReadOnSight(notices) {
  const focused = useIsFocused();
  const [readNotices] = useReadNoticesMutation();
  const [oldestNewId, setOldestNewId] = useState(Infinity);
  const unread = notices.filter(notice => notice.unread);
  const [newestId, oldestId] = [unread[0]?.id, unread.at(-1)?.id];

  useEffect(() => {
    if (!focused || !newestId) return;
    setOldestNewId(known => Math.min(known, oldestId));
    readNotices({ throughId: newestId });
  }, [focused, newestId, oldestId, readNotices]);

  return notice => notice.unread || notice.id >= oldestNewId;
}
