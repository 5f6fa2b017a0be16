import { memo } from 'react';
import { Text as NativeText } from 'react-native';
import { inkOf } from '../../theme/inkOf';
import { makeStyles } from '../../theme/makeStyles';
import { useTheme } from '../../theme/useTheme';

export const Text = memo(function Text({
  variant = 'body',
  tone,
  align,
  heading,
  lines,
  style,
  ...props
}) {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <NativeText
      numberOfLines={lines}
      {...(heading && { role: 'heading', 'aria-level': Number(heading) })}
      {...props}
      style={[
        styles[variant],
        tone && { color: inkOf(theme, tone) },
        align && { textAlign: align },
        style,
      ]}
    />
  );
});

const useStyles = makeStyles(({ text }) => text);
