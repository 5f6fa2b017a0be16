import { Feather } from '@react-native-vector-icons/feather/static';
import { memo } from 'react';
import { inkOf } from '../../theme/inkOf';
import { useTheme } from '../../theme/useTheme';

/** Always decoration: the control around it carries the label. */
export const FeatherIcon = memo(function FeatherIcon({
  name,
  size = 18,
  tone = 'soft',
  color,
  style,
}) {
  const theme = useTheme();
  return (
    <Feather
      aria-hidden
      name={name}
      size={size}
      color={color ?? inkOf(theme, tone)}
      style={[{ minWidth: size, height: size, lineHeight: size }, style]}
    />
  );
});
