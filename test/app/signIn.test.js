/* eslint-env jest */
import { fireEvent, screen } from '@testing-library/react-native';
import { createOrganization } from '../support/people';
import { setPhoneClock } from './support/clock';
import { startRealServer } from './support/realServer';
import { renderApp } from './support/renderApp';
import { realSocket, standInPhone } from './support/standInPhone';

let server;
beforeAll(async () => (server = await startRealServer()));
afterAll(() => server.stop());
beforeEach(() => {
  setPhoneClock();
});

test('signs in', async () => {
  const { admin } = await createOrganization(server);
  const phone = standInPhone({ serverUrl: server.url, openSocket: realSocket });
  renderApp(phone, { link: 'awaybook://needs-attention' });
  fireEvent.changeText(await screen.findByLabelText('E-mail'), admin.email);
  fireEvent.changeText(screen.getByLabelText('Password'), admin.password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByText('Nothing needs your attention');
});
