import { render, screen } from '@testing-library/react-native';
import { AppRegistry, Linking } from 'react-native';
import { createOrganization } from '../../support/people';
import { sharedRealServer } from '../support/realServer';
import { provideNativeModules } from './nativeModules';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

const emitter = { addListener() {}, removeListeners() {} };
const server = sharedRealServer();

test('the phone’s entry signs in from the keychain and opens a deep link', async () => {
  const { admin } = await createOrganization(server);
  provideNativeModules({
    RNCConfigModule: { getConfig: () => ({ config: { SERVER_URL: server.url } }) },
    RNKeychainManager: { getGenericPasswordForOptions: async () => ({ password: admin.token }) },
    ReactNativeBlobUtil: {
      ...emitter,
      getConstants: () => ({}),
      fetchBlob() {},
      fetchBlobForm() {},
    },
    RNCClipboard: emitter,
    RNCWebViewModule: {},
    RNShare: { getConstants: () => ({}) },
  });
  global.WebSocket = jest.fn(() => ({ close() {} }));
  Linking.getInitialURL.mockResolvedValue('awaybook://account');
  const register = jest.spyOn(AppRegistry, 'registerComponent');

  require('../../../index');
  const [name, getComponent] = register.mock.lastCall;
  const PhoneApp = getComponent();
  render(<PhoneApp />);

  expect(name).toBe('Awaybook');
  expect(await screen.findByText('Off', {}, { timeout: 60_000 })).toBeVisible();
  expect(screen.getByText(admin.email)).toBeVisible();
  expect(global.WebSocket.mock.lastCall[0]).toBe(`${server.url.replace('http', 'ws')}/api/live`);
});
