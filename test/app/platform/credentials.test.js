import { provideNativeModules } from './nativeModules';

const items = new Map();
const keychain = {
  setGenericPasswordForOptions: async (options, username, password) =>
    items.set(options.service, { ...options, username, password }),
  getGenericPasswordForOptions: jest.fn(async ({ service }) => items.get(service) ?? false),
  resetGenericPasswordForOptions: async ({ service }) => items.delete(service),
};
provideNativeModules({ RNKeychainManager: keychain });
const { credentials } = require('../../../src/platform/phone/credentials');

beforeEach(() => items.clear());

test('a saved token is loaded again until it is cleared', async () => {
  expect(await credentials.load()).toBeNull();
  await credentials.save('secret-token');
  expect(await credentials.load()).toBe('secret-token');
  await credentials.clear();
  expect(await credentials.load()).toBeNull();
});

test('the token stays on this phone and needs no fingerprint', async () => {
  await credentials.save('secret-token');
  expect([...items.values()]).toMatchObject([
    { accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly', storage: 'KeystoreAESGCM_NoAuth' },
  ]);
});

test('a token that can no longer be decrypted counts as signed out', async () => {
  keychain.getGenericPasswordForOptions.mockRejectedValueOnce(new Error('Decryption failed'));
  expect(await credentials.load()).toBeNull();
});
