import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { copyText } from './copyText';
import { credentials } from './credentials';
import { DatePicker } from './DatePicker';
import { EmbeddedPage } from './EmbeddedPage';
import { openSocket } from './openSocket';
import { saveFile } from './saveFile';
import { serverUrl } from './serverUrl';
import { SheetModal } from './SheetModal';
import { TimePicker } from './TimePicker';

export const phonePlatform = {
  serverUrl,
  credentials,
  openSocket,
  storage: createAsyncStorage('awaybook'),
  linkPrefixes: ['awaybook://'],
  copyText,
  saveFile,
  EmbeddedPage,
  DatePicker,
  TimePicker,
  SheetModal,
};
