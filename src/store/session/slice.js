import { createAction, createSlice } from '@reduxjs/toolkit';

const SIGNED_OUT = { started: true, token: null, me: null, challenge: null, expired: false };

/** The server no longer accepts this sign-in. */
export const signInRefused = createAction('session/signInRefused');

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { ...SIGNED_OUT, started: false },
  reducers: {
    tokenLoaded(session, { payload: token }) {
      session.token = token ?? null;
    },
    sessionOpened: ({ token }, { payload: { me } }) => ({ ...SIGNED_OUT, token, me }),
    sessionClosed: (_session, { payload: { expired } }) => ({ ...SIGNED_OUT, expired }),
    meChanged(session, { payload: me }) {
      session.me = me;
    },
    secondFactorAsked(session, { payload: challenge }) {
      session.challenge = challenge;
    },
  },
  selectors: {
    selectStarted: session => session.started,
    selectToken: session => session.token,
    selectMe: session => session.me,
    selectAccountId: session => session.me?.user.id ?? null,
    selectMemberId: session => session.me?.member?.id ?? null,
    selectChallenge: session => session.challenge,
    selectExpired: session => session.expired,
  },
});

export const { tokenLoaded, sessionOpened, sessionClosed, meChanged, secondFactorAsked } =
  sessionSlice.actions;

export const {
  selectStarted,
  selectToken,
  selectMe,
  selectAccountId,
  selectMemberId,
  selectChallenge,
  selectExpired,
} = sessionSlice.selectors;
