import { Field } from './Field';
import { useFormField } from './useFormField';

/** Makes a form field of any control that takes `label`, `value` and `onChange`. */
export function asField(Control) {
  return function BoundControl({ name, label, hint, onChange, ...props }) {
    const field = useFormField(name, { label, hint, onChange });
    return (
      <Field {...field.frame}>
        <Control {...field.control} {...props} value={field.value} onChange={field.setValue} />
      </Field>
    );
  };
}
