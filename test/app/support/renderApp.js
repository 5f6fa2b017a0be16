/* eslint-env jest */
import NetInfo from '@react-native-community/netinfo';
import { act, configure, render } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';
import { App } from '../../../src/App';
import { SheetModal } from '../../../src/platform/phone/SheetModal';
import { DatePicker } from '../../../src/platform/web/DatePicker';
import { TimePicker } from '../../../src/platform/web/TimePicker';

// The first use of a screen has to compile it.
configure({ asyncUtilTimeout: 60_000 });

/**
 * Starts the whole app on a stand-in phone, opened by a deep `link` if given. It gets the browser's
 * pickers, which can be typed into.
 */
export function renderApp(phone, { link = null } = {}) {
  const window = { width: 390, height: 844, scale: 3, fontScale: 1 };
  Dimensions.set({ window, screen: window });
  Linking.getInitialURL.mockResolvedValue(link);
  // The app updates by itself as answers arrive, which no act() could enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  return render(<App platform={{ DatePicker, TimePicker, SheetModal, ...phone }} />);
}

/** Has the operating system report that the device has left or joined a network. */
export function reportConnected(isConnected) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  act(() => listener({ isConnected }));
}
