import { callServer } from '../../services/callServer';
import { shelfOf } from '../device/shelves';
import { closeSession, leaveDevice, openSession, SIGN_IN } from './lifecycle';
import { selectAccountId, selectToken, tokenLoaded } from './slice';
import { withDayEnd } from './today';

// Someone is looking at the launch screen while these calls run.
const SHORT_TIMEOUT_MS = 8000;

/** Asks the server whose sign-in this is and opens their session. Resolves with any error. */
const identify =
  () =>
  async (dispatch, _getState, { device, tabs }) => {
    const { data, error } = await dispatch(callServer({ url: '/me', timeout: SHORT_TIMEOUT_MS }));
    if (error) return error;
    const me = withDayEnd(data, Date.now());
    await device.shared.put({ id: SIGN_IN, me });
    await dispatch(openSession(me));
    tabs.tell({ signInChanged: true });
  };

/** Only the server can take a browser's cookie away, so this stays owed until it has answered. */
const revokeSignIn =
  token =>
  async (dispatch, _getState, { device }) => {
    const request = { url: '/auth/sign-out', method: 'POST', timeout: SHORT_TIMEOUT_MS };
    const { error } = await dispatch(callServer(request, token));
    const stillOwed = (await device.shared.get(SIGN_IN))?.signOutOwed;
    if (stillOwed && (!error || error.status === 401)) await device.shared.remove([SIGN_IN]);
  };

/** Opens the app as whoever last used it, without waiting for the server. */
export const resumeSession =
  () =>
  async (dispatch, _getState, { device, credentials }) => {
    const [token, last] = await Promise.all([credentials.load(), device.shared.get(SIGN_IN)]);
    dispatch(tokenLoaded(token));
    if (last?.me) return dispatch(openSession(last.me));

    if (last?.signOutOwed) await dispatch(revokeSignIn(token));
    // A cookie or a keychain can outlive the app's storage, and only the server sees the cookie.
    const mayBeSignedIn = !last?.signOutOwed && (token || credentials.headers);
    if (!mayBeSignedIn || (await dispatch(identify()))) dispatch(closeSession());
  };

/** Follows another tab, which has signed in or out. */
export const followOtherTab =
  () =>
  async (dispatch, getState, { device }) => {
    const me = (await device.shared.get(SIGN_IN))?.me;
    if ((me?.user.id ?? null) === selectAccountId(getState())) return;
    dispatch(closeSession());
    if (me) await dispatch(openSession(me));
  };

/** Completes a sign-in that the server has accepted. A browser has a cookie and no `token`. */
export const signIn =
  token =>
  async (dispatch, _getState, { credentials }) => {
    await credentials.save(token);
    dispatch(tokenLoaded(token));
    const error = await dispatch(identify());
    if (!error) return;
    // Told that it failed, the person may hand the phone on.
    dispatch(tokenLoaded(null));
    await credentials.clear();
    throw error;
  };

/** Clears the device of everything but unsent entries, which wait for this account's return. */
export const signOut = () => async (dispatch, getState) => {
  const token = selectToken(getState());
  await dispatch(shelfOf('drafts')).clear();
  await dispatch(leaveDevice({ signOutOwed: true }));
  await dispatch(revokeSignIn(token));
};

/** Clears the device of an account that has been deleted. */
export const forgetAccount =
  accountId =>
  async (dispatch, _getState, { device }) => {
    await dispatch(leaveDevice());
    await Promise.all(['drafts', 'changes'].map(name => device.shelf(accountId, name).clear()));
  };
