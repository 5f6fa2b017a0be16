import { api } from '../../services/api';
import { callServer } from '../../services/callServer';
import { editShelf, readShelf } from '../device/shelves';
import { selectAccountId } from '../session/slice';
import { baseOf, isWaiting } from './changes';
import { selectChanges } from './slice';

// Any other failure says nothing against the entry itself, so it is tried again.
const REFUSALS = [400, 403, 404, 409, 413, 422];

// Even an entry that was never confirmed is deleted on the server, where a delayed copy of it may
// yet arrive.
function requestFor({ entryId, memberId, deletes, values }, version) {
  const url = `/entries/${entryId}`;
  return deletes
    ? { url, method: 'DELETE', params: { memberId, version } }
    : { url, method: 'PUT', data: { ...values, memberId, version } };
}

function refusalOf(change, error, changes) {
  const conflict = error.status === 409;
  const current = conflict ? error.current : baseOf(change, changes);
  // Where the person has changed the entry again since, only their latest version matters.
  const status = changes.some(other => other.after === change.id) ? 'superseded' : 'refused';
  return { status, refusal: { message: error.message, conflict, current } };
}

/** Sends one change. Resolves with what became of it, or with null if it has to wait. */
const deliver = change => async (dispatch, getState) => {
  const changes = () => selectChanges(getState());
  const version = baseOf(change, changes())?.version;
  const { data, error } = await dispatch(callServer(requestFor(change, version)));
  if (change.deletes && (!error || error.status === 404)) return { status: 'sent', saved: null };
  if (data?.id === change.entryId) return { status: 'sent', saved: data };
  return REFUSALS.includes(error?.status) ? refusalOf(change, error, changes()) : null;
};

/**
 * Sends the waiting changes in order, until one gets no answer. A change is rewritten only after
 * the server has answered, so a crash at any point leads to a repeat, which the server accepts.
 */
export const sendWaiting =
  () =>
  (dispatch, getState, { tabs }) => {
    const accountId = selectAccountId(getState());
    const stillSignedIn = () => accountId === selectAccountId(getState());
    const next = () => stillSignedIn() && selectChanges(getState()).find(isWaiting);

    async function sendAll() {
      await dispatch(readShelf('changes', accountId));
      let settledAny = false;
      for (let change = next(); change; change = next()) {
        const outcome = await dispatch(deliver(change));
        // An answer that outlives the sign-in must not be left on the device.
        if (!outcome || !stillSignedIn()) break;
        const settled = { ...change, ...outcome, settledAt: Date.now() };
        await dispatch(editShelf('changes', shelf => shelf.put(settled), accountId));
        settledAny = true;
      }
      if (settledAny) dispatch(api.util.invalidateTags(['weeks']));
    }

    return tabs.takeTurn(sendAll);
  };
