import { Platform } from 'react-native';

/**
 * The props for a one-line text field's Return key. On a phone people also press it to move on or
 * to close the keyboard, so there it sends only a form that has nothing left to fill in.
 */
export function returnKeyOf(name, { fields, submit }) {
  if (Platform.OS === 'web') return { onSubmitEditing: submit };

  const next = fields[fields.findIndex(field => field.name === name) + 1];
  if (next?.typed) {
    const onSubmitEditing = () => next.ref.current?.focus();
    return { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing };
  }
  return fields.every(field => field.typed)
    ? { enterKeyHint: 'go', onSubmitEditing: submit }
    : { enterKeyHint: 'done' };
}
