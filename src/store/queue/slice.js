import { createAction, createSelector, createSlice } from '@reduxjs/toolkit';
import { shelfRead } from '../device/shelves';
import { sessionClosed, sessionOpened } from '../session/slice';
import { inOrder, isRefused, isWaiting } from './changes';

/** Carries the change just stored, unless it was another tab that stored it. */
export const changeQueued = createAction('queue/changeQueued');

/** The store's copy of the changes on the device. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState: [],
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(sessionOpened, (_changes, { payload }) => inOrder(payload.changes))
      .addCase(sessionClosed, () => [])
      .addCase(changeQueued, (changes, { payload: change }) =>
        change && !changes.some(({ id }) => id === change.id)
          ? inOrder([...changes, change])
          : changes,
      )
      .addCase(shelfRead, (changes, { payload }) =>
        payload.name === 'changes' ? inOrder(payload.records) : changes,
      ),
});

export const selectChanges = queueSlice.selectSlice;

export const selectRefusedChanges = createSelector(selectChanges, all => all.filter(isRefused));

export const selectRefusedCount = state => selectRefusedChanges(state).length;

/** How many entries wait to be sent, however often each was edited. */
export const selectUnsentCount = createSelector(
  selectChanges,
  all => new Set(all.filter(isWaiting).map(change => change.entryId)).size,
);

export const selectLastSentId = state =>
  selectChanges(state).findLast(change => change.status === 'sent')?.id;
