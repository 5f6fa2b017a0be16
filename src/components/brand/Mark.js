import { Image } from 'react-native';
import mark from '../../assets/mark.png';

// A picture, so that react-native-svg stays out of the web app's first load.
export function Mark({ size = 32 }) {
  return <Image source={mark} aria-hidden style={{ width: size, height: size }} />;
}
