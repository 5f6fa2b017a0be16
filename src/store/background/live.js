import { api, readEverythingAgain } from '../../services/api';
import { selectOffline, woke } from '../connection';
import { selectAccountId, selectMemberId, selectToken } from '../session/slice';
import { backOff } from './waiting';

const RETIRED_CLOSE_CODE = 1000;

/** Whom the socket speaks for, or null while there should be none. */
const selectListener = state =>
  selectAccountId(state) && !selectOffline(state)
    ? `${selectAccountId(state)} ${selectMemberId(state)}`
    : null;

/** Resolves when the socket ends. */
function listenOnce({ dispatch, getState, extra, signal }, onOpen) {
  const url = `${extra.serverUrl.replace(/^http/, 'ws')}/api/live`;
  const socket = extra.openSocket(url, selectToken(getState()));
  const retire = () => socket.close(RETIRED_CLOSE_CODE);
  signal.addEventListener('abort', retire);

  socket.onopen = () => {
    onOpen();
    dispatch(readEverythingAgain());
  };
  socket.onmessage = ({ data }) => dispatch(api.util.invalidateTags(JSON.parse(data).kinds));
  return new Promise(resolve => {
    socket.onerror = resolve;
    socket.onclose = resolve;
  }).finally(() => signal.removeEventListener('abort', retire));
}

/** Keeps a socket open on which the server names the kinds of record to read again. */
export const stayLive = {
  // A socket can die unnoticed while a device sleeps, so waking replaces it.
  predicate: (action, state, before) =>
    woke.match(action) || selectListener(state) !== selectListener(before),
  async effect(_action, listener) {
    listener.cancelActiveListeners();
    if (!selectListener(listener.getState())) return;

    for (let failures = 0; ; failures++) {
      await listener.pause(listenOnce(listener, () => (failures = 0)));
      // Reading `me` tells a revoked sign-in and a vanished server from a mere hiccup.
      listener.dispatch(api.util.invalidateTags(['me']));
      await backOff(listener, failures);
    }
  },
};
