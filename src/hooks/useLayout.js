import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 900;

export function useLayout() {
  const { width } = useWindowDimensions();
  return { width, wide: width >= WIDE_FROM };
}
