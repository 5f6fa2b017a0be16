import { memoByValue } from '../../utils/memoByValue';
import { FieldFrame } from './FieldFrame';
import { useFormField } from './useFormField';

/** Makes a form field of any control that takes `label`, `value` and `onChange`. */
export function asField(Control) {
  const QuietControl = memoByValue(Control);
  return function BoundControl({ name, label, hint, onChange, ...props }) {
    const field = useFormField(name, { label, hint, onChange });
    return (
      <FieldFrame {...field.frame}>
        <QuietControl {...field.control} {...props} value={field.value} onChange={field.setValue} />
      </FieldFrame>
    );
  };
}
