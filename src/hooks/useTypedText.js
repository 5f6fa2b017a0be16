import { useState } from 'react';

/**
 * Props for an input whose value is not its text: "7," stays as typed while the form holds 7,
 * and is tidied when the input is left.
 */
export function useTypedText({ value, onChange, parse, format }) {
  const [typed, setTyped] = useState(null);
  return {
    value: typed && Object.is(typed.value, value) ? typed.text : format(value),
    onChangeText(text) {
      const parsed = parse(text);
      setTyped({ text, value: parsed });
      onChange(parsed);
    },
    onBlur: () => setTyped(null),
  };
}
