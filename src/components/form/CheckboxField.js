import { Checkbox } from '../ui/Checkbox';
import { FieldFrame } from './FieldFrame';
import { useFormField } from './useFormField';

export function CheckboxField({ name, hint, ...props }) {
  const field = useFormField(name);
  return (
    <FieldFrame error={field.error}>
      <Checkbox note={hint} {...props} checked={field.value} onChange={field.setValue} />
    </FieldFrame>
  );
}
