import { Toggle } from '../ui/Toggle';
import { FieldFrame } from './FieldFrame';
import { useFormField } from './useFormField';

export function SwitchField({ name, hint, onChange, ...props }) {
  const field = useFormField(name, { onChange });
  return (
    <FieldFrame error={field.error}>
      <Toggle note={hint} {...props} value={field.value} onChange={field.setValue} />
    </FieldFrame>
  );
}
