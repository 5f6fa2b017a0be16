import { connectionFound, connectionLost, selectOffline } from '../store/connection';
import { selectAccountId, selectToken, signInRefused } from '../store/session/slice';

/** Calls the server as whoever is signed in, and notes what the answer says of the connection. */
export const callServer =
  ({ isQuery, ...config }, formerToken) =>
  async (dispatch, getState, { http }) => {
    const token = formerToken ?? selectToken(getState());
    const accountId = selectAccountId(getState());
    const result = await http({
      ...config,
      headers: {
        ...config.headers,
        Authorization: token && `Bearer ${token}`,
        // Tabs share one cookie, so this stops an old tab from acting as the next person.
        'X-Account': accountId,
      },
    });
    if (config.signal?.aborted) return result;

    if (!selectOffline(getState())) {
      if (result.error?.offline) dispatch(connectionLost());
    } else if (!result.error?.offline && !isQuery) {
      // This repeats every query. If a query could cause it, one that works and one that does not
      // would set each other off without a pause.
      dispatch(connectionFound());
    }
    const sameSignIn =
      accountId && accountId === selectAccountId(getState()) && token === selectToken(getState());
    if (result.error?.status === 401 && sameSignIn) dispatch(signInRefused());
    return result;
  };
