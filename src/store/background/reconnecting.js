import { isAnyOf } from '@reduxjs/toolkit';
import { readEverythingAgain } from '../../services/api';
import { callServer } from '../../services/callServer';
import { connectionFound, connectionLost, selectOffline, woke } from '../connection';
import { backOff } from './waiting';

const PROBE_TIMEOUT_MS = 10_000;
const STEADY_AFTER_MS = 10_000;

/** Asks until the server answers. A connection that is lost again at once keeps its back-off. */
export const lookForServer = {
  actionCreator: connectionLost,
  async effect(_action, listener) {
    listener.unsubscribe();
    const isOffline = () => selectOffline(listener.getState());
    const dropsAgain = () => listener.condition(connectionLost.match, STEADY_AFTER_MS);

    for (let failures = 0; isOffline() || (await dropsAgain()); failures++) {
      await backOff(listener, failures);
      await listener.dispatch(callServer({ url: '/health', timeout: PROBE_TIMEOUT_MS }));
    }
    listener.subscribe();
  },
};

export const catchUp = {
  matcher: isAnyOf(connectionFound, woke),
  effect(_action, { dispatch, getState }) {
    if (!selectOffline(getState())) dispatch(readEverythingAgain());
  },
};
