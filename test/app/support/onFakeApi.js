import { fireEventAsync, screen } from '@testing-library/react-native';
import { axiosCaller } from './axiosCaller';
import { setPhoneClock } from './clock';
import { createFakeApi } from './fakeApi';
import { renderApp } from './renderApp';
import { standInPhone } from './standInPhone';

/**
 * A fake API with callers for Ada and Ben, and `open`, which starts the app on Ben's phone. The
 * phone's own clock shows 11:00 on Friday 15 January 2027, whatever zone the test runs in.
 */
export function onFakeApi(options) {
  setPhoneClock('2027-01-15T11:00:00');
  const api = createFakeApi(options);
  const phone = standInPhone({ httpAdapter: api.httpAdapter, token: api.ben.token });
  return {
    api,
    phone,
    admin: axiosCaller(api, api.admin),
    ben: axiosCaller(api, api.ben),
    open: path => renderApp(phone, { link: path ? `awaybook://${path}` : null }),
  };
}

export const press = async (name, role = 'button') =>
  fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));

export const type = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);
