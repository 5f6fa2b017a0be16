import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { DatePicker } from './DatePicker';
import { Dropdown } from './Dropdown';
import { EmbeddedPage } from './EmbeddedPage';
import { pickFile, saveFile } from './files';
import { createScreenFocus } from './screenFocus';
import { SheetModal } from './SheetModal';
import { tabs } from './tabs';
import { TimePicker } from './TimePicker';

// The server keeps the sign-in in an HttpOnly cookie, so scripts never hold a token.
const cookieCredentials = {
  headers: { 'X-Client': 'web' },
  load: async () => null,
  save: async () => {},
  clear: async () => {},
};

export const webPlatform = {
  serverUrl: window.location.origin,
  credentials: cookieCredentials,
  openSocket: url => new WebSocket(url),
  storage: createAsyncStorage('awaybook'),
  tabs,
  linkPrefixes: [],
  copyText: text => navigator.clipboard.writeText(text),
  reload: () => window.location.reload(),
  focusScreen: createScreenFocus(),
  saveFile,
  pickFile,
  EmbeddedPage,
  SheetModal,
  Dropdown,
  DatePicker,
  TimePicker,
};
