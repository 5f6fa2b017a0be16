import { Toggle } from '../ui/Toggle';
import { FieldFrame } from './FieldFrame';
import { useFormField } from './useFormField';

export function SwitchField({ name, hint, ...props }) {
  const field = useFormField(name);
  return (
    <FieldFrame error={field.error}>
      <Toggle note={hint} {...props} value={field.value} onChange={field.setValue} />
    </FieldFrame>
  );
}
