import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { v4 as makeUuid } from 'uuid';
import { discardDraft, keepDraft, selectDrafts } from '../store/drafts';

/** A form's draft: the one with `draftId`, or a new one. `values` are those found on opening. */
export function useDraft(kind, draftId) {
  const store = useStore();
  return useMemo(() => {
    const id = draftId ?? makeUuid();
    return {
      id,
      values: selectDrafts(store.getState()).find(draft => draft.id === id)?.values,
      keep: values => store.dispatch(keepDraft({ id, kind, values })),
      discard: () => store.dispatch(discardDraft(id)),
    };
  }, [store, kind, draftId]);
}
