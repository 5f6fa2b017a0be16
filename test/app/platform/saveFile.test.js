import { provideNativeModules } from './nativeModules';

const files = new Map();
const shareSheet = jest.fn(async () => ({ success: true }));
provideNativeModules({
  ReactNativeBlobUtil: {
    getConstants: () => ({ CacheDir: '/cache' }),
    writeFileArray: async (path, bytes) => files.set(path, Buffer.from(bytes)),
    fetchBlob() {},
    fetchBlobForm() {},
    addListener() {},
    removeListeners() {},
  },
  RNShare: { getConstants: () => ({}), open: shareSheet },
});
const { saveFile } = require('../../../src/platform/phone/saveFile');

const report = { name: 'report.csv', mimeType: 'text/csv', text: '\uFEFFName\r\nZoë\r\n' };

test('a file is written to the cache byte for byte, then offered to other apps', async () => {
  await saveFile(report);
  expect(files.get('/cache/report.csv')).toEqual(Buffer.from(report.text));
  expect(shareSheet).toHaveBeenLastCalledWith(
    expect.objectContaining({ urls: ['file:///cache/report.csv'], type: 'text/csv' }),
  );
});

test('a name with spaces and slashes still makes a valid file address', async () => {
  await saveFile({ ...report, name: 'Day/night shift.csv' });
  expect(files.has('/cache/Day-night-shift.csv')).toBe(true);
});

test('closing the share sheet is not a failure', async () => {
  shareSheet.mockResolvedValueOnce({ success: false });
  await expect(saveFile(report)).resolves.toBeUndefined();
});
