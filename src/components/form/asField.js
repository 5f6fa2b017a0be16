import { FieldFrame } from './FieldFrame';
import { useFormField } from './useFormField';

/** Makes a form field of any control that takes `label`, `value` and `onChange`. */
export function asField(Control) {
  return function BoundControl({ name, label, hint, onChange, ...props }) {
    const field = useFormField(name, { label, hint, onChange });
    return (
      <FieldFrame {...field.frame}>
        <Control {...field.control} {...props} value={field.value} onChange={field.setValue} />
      </FieldFrame>
    );
  };
}
