import { v4 as makeUuid } from 'uuid';
import { editShelf, shelfOf } from '../device/shelves';
import { keepDraft } from '../drafts';
import { selectAccountId, selectMemberId } from '../session/slice';
import { nextChangeId } from './changes';
import { sendWaiting } from './send';
import { changeQueued, selectChanges, selectRefusedChanges, selectUnsentCount } from './slice';

const NOT_STORED = 'This device could not store the entry. Free up some space and try again.';
const SIGNED_OUT = 'You were signed out before the entry was saved. Sign in and try again.';

const valuesOf = ({ date, start, end, breakMinutes, location, note, endsNextDay }) => ({
  date,
  start,
  end,
  breakMinutes,
  location,
  note,
  endsNextDay,
});

const basisOf = entry => ({
  entryId: entry.id,
  memberId: entry.memberId,
  ...(entry.unsent ? { after: entry.changeId } : { base: entry }),
});

/** Writes a change to the device. `release` then shows it and has it sent. */
const storeChange =
  fields =>
  async (dispatch, getState, { tabs }) => {
    const accountId = selectAccountId(getState());
    if (!accountId) throw new Error(SIGNED_OUT);
    const id = nextChangeId(selectChanges(getState()), Date.now(), makeUuid());
    const change = { deletes: false, ...fields, id, status: 'waiting' };

    try {
      await dispatch(shelfOf('changes')).put(change);
      // Refused while its form was open. Left under Needs attention, it could be logged once more.
      const replaced = selectRefusedChanges(getState()).find(other => other.id === change.after);
      const supersede = shelf => shelf.put({ ...replaced, status: 'superseded' });
      if (replaced) await dispatch(editShelf('changes', supersede));
    } catch (cause) {
      throw new Error(NOT_STORED, { cause });
    }

    function release() {
      if (accountId === selectAccountId(getState())) dispatch(changeQueued(change));
      tabs.tell({ shelf: 'changes' });
    }
    return { entryId: change.entryId, release };
  };

const atOnce = storing => async dispatch => {
  const { entryId, release } = await dispatch(storing);
  release();
  return entryId;
};

const enqueue = fields => atOnce(storeChange(fields));

/** `entry` is the one being edited, as it was shown when the person opened it. */
export const storeEntry =
  ({ values, entry, memberId }) =>
  (dispatch, getState) => {
    const basis = entry
      ? basisOf(entry)
      : { entryId: makeUuid(), memberId: memberId ?? selectMemberId(getState()) };
    return dispatch(storeChange({ ...basis, values: valuesOf(values) }));
  };

/** Stores an entry on the device and resolves with its id; sending follows. */
export const saveEntry = details => atOnce(storeEntry(details));

export const deleteEntry = entry =>
  enqueue({ ...basisOf(entry), values: valuesOf(entry), deletes: true });

/** Sends what waits, and resolves with how many entries are still unsent or were just refused. */
export const sendEntriesNow = () => async (dispatch, getState) => {
  const earlier = new Set(selectRefusedChanges(getState()).map(change => change.id));
  await dispatch(sendWaiting());
  return {
    unsent: selectUnsentCount(getState()),
    refused: selectRefusedChanges(getState()).filter(change => !earlier.has(change.id)).length,
  };
};

export const discardChange = change => editShelf('changes', shelf => shelf.remove([change.id]));

/** Queues a refused change again, on top of the server's version. */
export const applyAgain = change => async dispatch => {
  const { memberId, deletes, values, refusal } = change;
  // The server never brings a deleted entry back, so the person's version becomes a new one.
  const entryId = refusal.conflict && !refusal.current ? makeUuid() : change.entryId;
  await dispatch(enqueue({ entryId, memberId, deletes, values, base: refusal.current }));
  await dispatch(discardChange(change));
};

/** Makes a refused new entry a draft of the form, to be corrected there. Resolves with its id. */
export const turnIntoDraft = (change, values) => async dispatch => {
  await dispatch(keepDraft({ id: change.entryId, kind: 'entry', values }));
  await dispatch(discardChange(change));
  return change.entryId;
};
