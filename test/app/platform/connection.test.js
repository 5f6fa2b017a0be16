import { provideNativeModules } from './nativeModules';

const connect = jest.fn();
provideNativeModules({
  RNCConfigModule: { getConfig: () => ({ config: { SERVER_URL: 'https://away.example/' } }) },
  WebSocketModule: { connect, addListener() {}, removeListeners() {} },
});
const { openSocket } = require('../../../src/platform/phone/openSocket');
const { serverUrl } = require('../../../src/platform/phone/serverUrl');

test("the server's address comes from the build, with or without a final slash", () => {
  expect(serverUrl).toBe('https://away.example');
});

test('the live socket carries the token in a header, not in its address', () => {
  global.WebSocket = jest.requireActual('react-native/Libraries/WebSocket/WebSocket').default;
  openSocket('wss://away.example/api/live', 'secret-token');
  expect(connect).toHaveBeenCalledWith(
    'wss://away.example/api/live',
    null,
    { headers: { Authorization: 'Bearer secret-token' } },
    expect.any(Number),
  );
});
