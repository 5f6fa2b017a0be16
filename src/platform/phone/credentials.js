import * as Keychain from 'react-native-keychain';

const service = 'app.awaybook.session';

export const credentials = {
  async load() {
    // Android can lose its keystore's keys, and signing in again is the only cure.
    const stored = await Keychain.getGenericPassword({ service }).catch(() => false);
    return stored ? stored.password : null;
  },

  save: token =>
    Keychain.setGenericPassword('token', token, {
      service,
      // Readable while the phone is locked, so that entries still go out, but on no other phone.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    }),

  clear: () => Keychain.resetGenericPassword({ service }),
};
