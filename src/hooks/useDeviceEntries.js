import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { withChanges } from '../store/queue/changes';
import { selectChanges } from '../store/queue/slice';
import { selectMemberId } from '../store/session/slice';
import { useSelectorInFront } from './useSelectorInFront';

/**
 * The `entries` of a server's answer as this device knows them. Those not yet confirmed have
 * `unsent: true` and no hours. They come unsorted, and include changed entries of any date.
 */
export function useDeviceEntries(answer, memberId) {
  const changes = useSelectorInFront(selectChanges);
  const ownerId = useSelector(state => memberId ?? selectMemberId(state));

  return useMemo(() => {
    const theirs = changes.filter(change => change.memberId === ownerId);
    return withChanges(answer ?? {}, theirs);
  }, [answer, changes, ownerId]);
}
