import { View } from 'react-native';

export function Dot({ color, size = 10 }) {
  return (
    <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: color }} />
  );
}
