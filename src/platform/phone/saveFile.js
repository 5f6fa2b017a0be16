/* global TextEncoder */
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

/** The file stays in the cache, since the chosen app may read it after the share sheet closes. */
export async function saveFile({ name, mimeType, text }) {
  const path = `${BlobUtil.fs.dirs.CacheDir}/${name.replace(/[^\w.-]+/g, '-')}`;
  // Written as bytes ('ascii'): iOS drops a string's byte-order mark, which Excel needs.
  await BlobUtil.fs.writeFile(path, Array.from(new TextEncoder().encode(text)), 'ascii');
  await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });
}
