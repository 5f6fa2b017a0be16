import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { memoByValue } from '../../utils/memoByValue';
import { FeatherIcon } from './FeatherIcon';
import { useBoxStyles } from './useBoxStyles';

const IN_BROWSER = Platform.OS === 'web';

export const Input = memoByValue(function Input({
  label,
  icon,
  after,
  invalid,
  disabled,
  onFocus,
  onBlur,
  onSubmitEditing,
  selectTextOnFocus,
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
      {icon ? <FeatherIcon name={icon} tone="faint" style={styles.icon} /> : null}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        selectTextOnFocus={selectTextOnFocus && !IN_BROWSER}
        readOnly={disabled}
        // iOS brings a text area above the keyboard only if it does not scroll by itself.
        scrollEnabled={props.multiline ? false : undefined}
        placeholderTextColor={colors.inkFaint}
        {...props}
        // Always handled, or Enter would make the browser submit the form and reload the page.
        onSubmitEditing={() => onSubmitEditing?.()}
        onFocus={event => {
          setFocused(true);
          // react-native-web would select after a delay, swallowing a quick typist's first key.
          if (selectTextOnFocus && IN_BROWSER) event.target.select();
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
});

const styles = StyleSheet.create({
  icon: { marginLeft: 12, marginRight: -4 },
  // The box around it shows the focus.
  input: { outlineWidth: 0, outlineStyle: 'solid', borderRadius: 9 },
  multiline: { minHeight: 76, verticalAlign: 'top' },
});
