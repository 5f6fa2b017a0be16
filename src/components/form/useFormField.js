import { getIn } from 'formik';
import { useContext, useEffect, useId, useRef } from 'react';
import { FormContext } from './FormContext';
import { returnKeyOf } from './returnKeyOf';

/**
 * Binds a control to the form around it. Spread `frame` on its FieldFrame and `control` on itself, and
 * on a `typed` one also `returnKey`.
 */
export function useFormField(name, { label, hint, onChange, typed } = {}) {
  const form = useContext(FormContext);
  const { values, setFieldValue, errorAt, showField } = form;
  const ref = useRef(null);
  const noteId = useId();
  useEffect(() => showField({ name, ref, typed }), [name, typed, showField]);

  const error = errorAt(name);
  return {
    value: getIn(values, name),
    error,
    returnKey: typed && returnKeyOf(name, form),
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
