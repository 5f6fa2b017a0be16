import { isAnyOf } from '@reduxjs/toolkit';
import { readEverythingAgain } from '../../services/api';
import { callServer } from '../../services/callServer';
import { connectionFound, connectionLost, selectOffline, woke } from '../connection';
import { backOff } from './waiting';

const PROBE_TIMEOUT_MS = 5000;

export const lookForServer = {
  actionCreator: connectionLost,
  async effect(_action, listener) {
    listener.cancelActiveListeners();
    for (let failures = 0; selectOffline(listener.getState()); failures++) {
      await backOff(listener, failures);
      await listener.dispatch(callServer({ url: '/health', timeout: PROBE_TIMEOUT_MS }));
    }
  },
};

export const catchUp = {
  matcher: isAnyOf(connectionFound, woke),
  effect(_action, { dispatch, getState }) {
    if (!selectOffline(getState())) dispatch(readEverythingAgain());
  },
};
