import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { v4 as makeUuid } from 'uuid';
import { discardDraft, keepDraft, selectDrafts } from '../store/drafts';

/** A form's draft: the one with `draftId`, or a new one. `values` are those found on opening. */
export function useDraft(kind, draftId) {
  const store = useStore();
  return useMemo(() => {
    const id = draftId ?? makeUuid();
    // The form still holds its values if the device can't store them.
    const attempt = action => store.dispatch(action).catch(() => {});
    return {
      id,
      values: selectDrafts(store.getState()).find(draft => draft.id === id)?.values,
      keep: values => attempt(keepDraft({ id, kind, values })),
      discard: () => attempt(discardDraft(id)),
    };
  }, [store, kind, draftId]);
}
