import { selectOffline } from '../store/connection';
import { shelfOf } from '../store/device/shelves';
import { selectLastSentId } from '../store/queue/slice';
import { selectAccountId } from '../store/session/slice';
import { callServer } from './callServer';
import { OFFLINE_ERROR } from './http';

// On a connection that merely hangs, the last known answer serves better than a long wait.
const PATIENCE_MS = 8000;

/** Reads from the server and keeps the answer on the device, to give it again when offline. */
export const readOrRecall = config => async (dispatch, getState) => {
  const accountId = selectAccountId(getState());
  const shelf = dispatch(shelfOf('answers'));
  const id = `${config.url} ${JSON.stringify(config.params ?? {})}`;
  // Says which of this device's own changes the answer is sure to include.
  const seenChange = selectLastSentId(getState());

  const result = selectOffline(getState())
    ? { error: OFFLINE_ERROR }
    : await dispatch(callServer({ timeout: PATIENCE_MS, ...config }));

  if (result.error) {
    const kept = result.error.offline && (await shelf.get(id).catch(() => null));
    return kept ? { data: kept.data } : result;
  }

  const data = { ...result.data, seenChange };
  if (accountId && accountId === selectAccountId(getState())) {
    // A full disk must not get in the way of an answer that has arrived.
    shelf.put({ id, data, savedAt: Date.now() }).catch(() => {});
  }
  return { data };
};
