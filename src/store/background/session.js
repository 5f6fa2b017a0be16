import { isAnyOf } from '@reduxjs/toolkit';
import { readEverythingAgain } from '../../services/api';
import { sessionApi } from '../../services/session.service';
import { woke } from '../connection';
import { dropOldRecords } from '../device/tidy';
import { leaveDevice, updateMe } from '../session/lifecycle';
import { meChanged, selectMe, sessionClosed, sessionOpened, signInRefused } from '../session/slice';
import { asOf } from '../session/today';

// Timers stand still while a device sleeps, so one long wait could end hours late.
const MIDNIGHT_CHECK_MS = 30_000;

export const followMe = {
  matcher: sessionApi.endpoints.getMe.matchFulfilled,
  effect: ({ payload }, { dispatch }) => dispatch(updateMe(payload)),
};

export const returnToSignIn = {
  actionCreator: signInRefused,
  effect: (_action, { dispatch }) => dispatch(leaveDevice({ expired: true })),
};

export const tidyDevice = {
  actionCreator: sessionOpened,
  effect: ({ payload }, { extra }) => dropOldRecords(extra.device, payload.me.user.id),
};

export const watchForMidnight = {
  matcher: isAnyOf(sessionOpened, meChanged, sessionClosed),
  async effect(_action, listener) {
    listener.cancelActiveListeners();
    const me = selectMe(listener.getState());
    if (!me) return;

    while (asOf(me, Date.now()) === me) await listener.take(woke.match, MIDNIGHT_CHECK_MS);
    listener.dispatch(readEverythingAgain());
    listener.dispatch(meChanged(asOf(me, Date.now())));
  },
};
