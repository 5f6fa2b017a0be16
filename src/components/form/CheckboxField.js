import { Checkbox } from '../ui/Checkbox';
import { Field } from './Field';
import { useFormField } from './useFormField';

export function CheckboxField({ name, hint, onChange, ...props }) {
  const field = useFormField(name, { onChange });
  return (
    <Field error={field.error}>
      <Checkbox note={hint} {...props} checked={field.value} onChange={field.setValue} />
    </Field>
  );
}
