import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../theme/useTheme';

export function Spinner({ label = 'Loading' }) {
  const { colors, space } = useTheme();
  return (
    <ActivityIndicator aria-label={label} color={colors.accent} style={{ padding: space.xxl }} />
  );
}
