import { StyleSheet, View } from 'react-native';
import { Dot } from './Dot';
import { FeatherIcon } from './FeatherIcon';
import { IconAction } from './IconAction';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useBoxStyles } from './useBoxStyles';

/** Looks like an input, shows a chosen value and opens its picker. */
export function PickerButton({
  label,
  text,
  placeholder,
  icon,
  color,
  invalid,
  onClear,
  style,
  ...props
}) {
  const box = useBoxStyles();
  const clearable = Boolean(onClear && text && !props.disabled);
  return (
    <View style={[box.box, invalid && box.invalid, props.disabled && box.disabled, style]}>
      <Touchable
        {...props}
        label={`${label}: ${text || placeholder}`}
        style={[box.content, styles.button, clearable && styles.beforeClear]}
      >
        {color ? <Dot color={color} /> : null}
        <Text tone={text ? undefined : 'faint'} lines={2} style={styles.text}>
          {text || placeholder}
        </Text>
        {!clearable && icon ? <FeatherIcon name={icon} tone="faint" /> : null}
      </Touchable>
      {clearable && <IconAction icon="x" size={18} label={`Clear ${label}`} onPress={onClear} />}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 8, borderRadius: 9, outlineOffset: 0 },
  beforeClear: { paddingRight: 0 },
  text: { flex: 1, fontSize: 16 },
});
