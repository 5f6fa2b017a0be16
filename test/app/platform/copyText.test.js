import { provideNativeModules } from './nativeModules';

const setString = jest.fn();
provideNativeModules({ RNCClipboard: { setString, addListener() {}, removeListeners() {} } });
const { copyText } = require('../../../src/platform/phone/copyText');

test('text reaches the clipboard with its line breaks', async () => {
  await copyText('one\ntwo');
  expect(setString).toHaveBeenCalledWith('one\ntwo');
});
