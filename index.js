// First, because Hermes has no crypto.getRandomValues and entries take their ids from it.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { phonePlatform } from './src/platform/phone/phonePlatform';

const PhoneApp = () => <App platform={phonePlatform} />;

AppRegistry.registerComponent(name, () => PhoneApp);
