import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';
import { useBoxStyles } from './useBoxStyles';

export function Input({
  label,
  icon,
  after,
  invalid,
  disabled,
  onFocus,
  onBlur,
  onSubmitEditing,
  style,
  ...props
}) {
  const box = useBoxStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        box.box,
        focused && box.focused,
        invalid && [box.invalid, focused && box.invalidFocused],
        disabled && box.disabled,
        style,
      ]}
    >
      {icon ? <Icon name={icon} tone="faint" style={styles.icon} /> : null}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        readOnly={disabled}
        placeholderTextColor={colors.inkFaint}
        {...props}
        // Always handled, or Enter would make the browser submit the form and reload the page.
        onSubmitEditing={() => onSubmitEditing?.()}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[box.content, box.text, styles.input, props.multiline && styles.multiline]}
      />
      {after}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { marginLeft: 12, marginRight: -4 },
  // The box around it shows the focus.
  input: { outlineWidth: 0, outlineStyle: 'solid', borderRadius: 9 },
  multiline: { minHeight: 76, verticalAlign: 'top' },
});
