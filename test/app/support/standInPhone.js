/* eslint-env jest */
import { createAsyncStorage } from '@react-native-async-storage/async-storage/jest';
import { randomUUID } from 'node:crypto';
import WebSocket from 'ws';

function memoryKeychain(token) {
  return {
    load: async () => token ?? null,
    async save(next) {
      token = next;
    },
    async clear() {
      token = null;
    },
  };
}

const silentSocket = () => ({ close() {} });

export const realSocket = (url, token) =>
  new WebSocket(url, { headers: { Authorization: `Bearer ${token}` } });

/**
 * A platform with an empty storage and, if given, a `token` in its keychain. Handing the same one
 * to the app twice is like restarting it. It reaches `serverUrl`, or a fake through `httpAdapter`.
 */
export const standInPhone = ({ token, ...parts } = {}) => ({
  serverUrl: 'http://awaybook.test',
  credentials: memoryKeychain(token),
  openSocket: silentSocket,
  storage: createAsyncStorage(randomUUID()),
  linkPrefixes: ['awaybook://'],
  copyText: jest.fn(),
  saveFile: jest.fn(),
  EmbeddedPage: () => null,
  ...parts,
});
