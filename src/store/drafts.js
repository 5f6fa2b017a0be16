import { createSlice } from '@reduxjs/toolkit';
import { editShelf, shelfRead } from './device/shelves';
import { sessionClosed, sessionOpened } from './session/slice';

const newestFirst = drafts => [...drafts].sort((a, b) => b.savedAt - a.savedAt);

/** Forms that were filled in and not sent, as `{id, kind, values, savedAt}`. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: [],
  reducers: {
    draftDiscarded: (drafts, { payload: id }) => drafts.filter(draft => draft.id !== id),
  },
  extraReducers: builder =>
    builder
      .addCase(sessionOpened, (_drafts, { payload }) => newestFirst(payload.drafts))
      .addCase(sessionClosed, () => [])
      .addCase(shelfRead, (drafts, { payload }) =>
        payload.name === 'drafts' ? newestFirst(payload.records) : drafts,
      ),
});

export const selectDrafts = draftsSlice.selectSlice;

export const keepDraft = draft =>
  editShelf('drafts', shelf => shelf.put({ ...draft, savedAt: Date.now() }));

/** It leaves the screen at once, so that a form just sent does not show as a draft too. */
export const discardDraft = id => dispatch => {
  dispatch(draftsSlice.actions.draftDiscarded(id));
  return dispatch(editShelf('drafts', shelf => shelf.remove([id])));
};
