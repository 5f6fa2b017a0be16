import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { api } from '../services/api';
import { createHttp } from '../services/http';
import { oneAtATime } from '../utils/oneAtATime';
import { stayLive } from './background/live';
import { catchUp, lookForServer } from './background/reconnecting';
import { keepSending } from './background/sending';
import { followMe, returnToSignIn, tidyDevice, watchForMidnight } from './background/session';
import { connectionSlice } from './connection';
import { readShelf } from './device/shelves';
import { createDeviceStorage } from './device/storage';
import { draftsSlice } from './drafts';
import { changeQueued, queueSlice } from './queue/slice';
import { followOtherTab, resumeSession } from './session/actions';
import { selectAccountId, sessionSlice } from './session/slice';

const BACKGROUND_WORK = [
  keepSending,
  stayLive,
  lookForServer,
  catchUp,
  followMe,
  returnToSignIn,
  tidyDevice,
  watchForMidnight,
];

const onlyTab = () => ({ tell() {}, listen: () => () => {}, takeTurn: oneAtATime() });

const hearOtherTab =
  ({ signInChanged, shelf }) =>
  async (dispatch, getState) => {
    if (signInChanged) await dispatch(followOtherTab());
    if (shelf) await dispatch(readShelf(shelf, selectAccountId(getState())));
    // The other tab may be closed before it has sent them.
    if (shelf === 'changes') dispatch(changeQueued());
  };

/**
 * Makes the store and starts its background work, until `stop`. `started` settles once it is known
 * who is signed in, and rejects if the device's storage can't be read.
 */
export function startStore(platform) {
  const { serverUrl, credentials, openSocket, storage, tabs = onlyTab() } = platform;
  const device = createDeviceStorage(storage);
  const extra = { serverUrl, credentials, openSocket, tabs, device, http: createHttp(platform) };

  const background = createListenerMiddleware({ extra });
  BACKGROUND_WORK.forEach(work => background.startListening(work));

  const store = configureStore({
    reducer: combineSlices(api, connectionSlice, sessionSlice, queueSlice, draftsSlice),
    middleware: defaults =>
      defaults({ thunk: { extraArgument: extra }, serializableCheck: false, immutableCheck: false })
        .prepend(background.middleware)
        .concat(api.middleware),
  });
  const stopHearingTabs = tabs.listen(message => store.dispatch(hearOtherTab(message)));

  return {
    store,
    started: store.dispatch(resumeSession()),
    stop() {
      stopHearingTabs();
      background.clearListeners();
      store.dispatch(api.util.resetApiState());
    },
  };
}
