import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/useTheme';

export function Stack({ gap = 'lg', row, wrap, align, justify, style, ...props }) {
  const { space } = useTheme();
  return (
    <View
      {...props}
      style={[
        { gap: space[gap] ?? gap },
        row && styles.row,
        wrap && styles.wrap,
        align && { alignItems: align },
        justify && { justifyContent: justify },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
