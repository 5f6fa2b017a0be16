import { api } from '../../services/api';
import { dropServerRecords } from '../device/tidy';
import { meChanged, selectAccountId, selectMemberId, sessionClosed, sessionOpened } from './slice';
import { asOf, withDayEnd } from './today';

/** The device's record of who is signed in: `{me}`, or `{signOutOwed}` after an offline sign-out. */
export const SIGN_IN = 'sign-in';

export const openSession =
  me =>
  async (dispatch, _getState, { device }) => {
    const [changes, drafts] = await Promise.all(
      ['changes', 'drafts'].map(name => device.shelf(me.user.id, name).all()),
    );
    dispatch(sessionOpened({ me: asOf(me, Date.now()), changes, drafts }));
  };

export const closeSession =
  ({ expired = false } = {}) =>
  dispatch => {
    dispatch(sessionClosed({ expired }));
    dispatch(api.util.resetApiState());
  };

/** Forgets the sign-in and the server's records. The person's unsent work stays for their return. */
export const leaveDevice =
  ({ expired, signOutOwed } = {}) =>
  async (dispatch, getState, { device, credentials, tabs }) => {
    const accountId = selectAccountId(getState());
    dispatch(closeSession({ expired }));

    // Another tab may have signed the next person in already.
    if ((await device.shared.get(SIGN_IN))?.me?.user.id === accountId) {
      // A full disk refuses the write, and the next start would open as this person.
      await device.shared
        .put({ id: SIGN_IN, signOutOwed })
        .catch(() => device.shared.remove([SIGN_IN]));
      await credentials.clear();
      tabs.tell({ signInChanged: true });
    }
    await dropServerRecords(device, accountId);
  };

/** Takes in a fresh answer from `GET /me`. */
export const updateMe =
  answer =>
  async (dispatch, getState, { device }) => {
    if (answer.user.id !== selectAccountId(getState())) return;
    const me = withDayEnd(answer, Date.now());
    const writes = [device.shared.put({ id: SIGN_IN, me })];

    const movedOrganization = (me.member?.id ?? null) !== selectMemberId(getState());
    dispatch(meChanged(me));
    if (movedOrganization) {
      writes.push(device.shelf(me.user.id, 'answers').clear());
      dispatch(api.util.resetApiState());
    }
    await Promise.all(writes);
  };
