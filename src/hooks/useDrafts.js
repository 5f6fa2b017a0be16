import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectDrafts } from '../store/drafts';

/** The unsent forms of one kind, newest first. */
export function useDrafts(kind) {
  const drafts = useSelector(selectDrafts);
  return useMemo(() => drafts.filter(draft => draft.kind === kind), [drafts, kind]);
}
