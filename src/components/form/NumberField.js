import { StyleSheet } from 'react-native';
import { useTypedText } from '../../hooks/useTypedText';
import { parseNumber } from '../../utils/typedValues';
import { Input } from '../ui/Input';
import { Text } from '../ui/Text';
import { FieldFrame } from './FieldFrame';
import { useFormField } from './useFormField';

const format = value => (Number.isFinite(value) ? String(value) : '');

/** Holds a number, or null when empty. `whole` takes the point off the keypad. */
export function NumberField({ name, label, hint, onChange, unit, whole, ...props }) {
  const field = useFormField(name, { label, hint, onChange, typed: true });
  const { value, onChangeText } = useTypedText({
    value: field.value,
    onChange: field.setValue,
    parse: parseNumber,
    format,
  });
  return (
    <FieldFrame {...field.frame}>
      <Input
        {...field.control}
        inputMode={whole ? 'numeric' : 'decimal'}
        value={value}
        onChangeText={onChangeText}
        autoComplete="off"
        selectTextOnFocus
        {...field.returnKey}
        after={
          unit ? (
            <Text tone="faint" style={styles.unit}>
              {unit}
            </Text>
          ) : null
        }
        {...props}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ unit: { paddingRight: 12 } });
