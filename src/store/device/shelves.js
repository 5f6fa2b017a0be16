import { createAction } from '@reduxjs/toolkit';
import { selectAccountId } from '../session/slice';

/** The signed-in account's `changes`, `drafts` or last known `answers`. */
export const shelfOf =
  name =>
  (_dispatch, getState, { device }) =>
    device.shelf(selectAccountId(getState()), name);

/** Carries `{name, records}`: all that a shelf now holds. */
export const shelfRead = createAction('device/shelfRead');

/** Copies a shelf into the store. Storage is the truth, since other tabs write to it too. */
export const readShelf =
  (name, accountId) =>
  async (dispatch, getState, { device }) => {
    const records = await device.shelf(accountId, name).all();
    if (accountId === selectAccountId(getState())) dispatch(shelfRead({ name, records }));
    return records;
  };

/** Runs `edit(shelf)`, then brings the store and the other tabs up to date. */
export const editShelf =
  (name, edit, accountId) =>
  async (dispatch, getState, { device, tabs }) => {
    const owner = accountId ?? selectAccountId(getState());
    if (!owner) return;
    await edit(device.shelf(owner, name));
    tabs.tell({ shelf: name });
    await dispatch(readShelf(name, owner));
  };
