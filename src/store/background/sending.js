import { isAnyOf } from '@reduxjs/toolkit';
import { selectOffline } from '../connection';
import { sendWaiting } from '../queue/send';
import { changeQueued, selectUnsentCount } from '../queue/slice';
import { sessionOpened } from '../session/slice';
import { backOff } from './waiting';

/** Tries for as long as anything waits. */
export const keepSending = {
  matcher: isAnyOf(sessionOpened, changeQueued),
  async effect(_action, listener) {
    listener.cancelActiveListeners();
    const anyWaiting = () => selectUnsentCount(listener.getState()) > 0;

    for (let failures = 0; anyWaiting(); failures++) {
      if (!selectOffline(listener.getState())) {
        // A failure of the device's storage is tried again like one of the network.
        await listener.dispatch(sendWaiting()).catch(() => {});
      }
      if (anyWaiting()) await backOff(listener, failures);
    }
  },
};
