import Config from 'react-native-config';

export const serverUrl = Config.SERVER_URL.replace(/\/+$/, '');
