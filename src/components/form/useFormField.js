import { getIn } from 'formik';
import { useContext, useEffect, useId, useRef } from 'react';
import { FormContext } from './FormContext';

/** Binds a control to the form around it. Spread `frame` on its Field and `control` on itself. */
export function useFormField(name, { label, hint, onChange } = {}) {
  const { values, setFieldValue, errorAt, showField, submit } = useContext(FormContext);
  const ref = useRef(null);
  const noteId = useId();
  useEffect(() => showField({ name, ref }), [name, showField]);

  const error = errorAt(name);
  return {
    value: getIn(values, name),
    error,
    submit,
    setValue(value) {
      setFieldValue(name, value);
      onChange?.(value);
    },
    frame: { label, hint, error, noteId },
    control: {
      ref,
      label,
      invalid: Boolean(error),
      'aria-describedby': error || hint ? noteId : undefined,
    },
  };
}
