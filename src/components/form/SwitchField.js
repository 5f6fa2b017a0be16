import { Toggle } from '../ui/Toggle';
import { Field } from './Field';
import { useFormField } from './useFormField';

export function SwitchField({ name, hint, onChange, ...props }) {
  const field = useFormField(name, { onChange });
  return (
    <Field error={field.error}>
      <Toggle note={hint} {...props} value={field.value} onChange={field.setValue} />
    </Field>
  );
}
