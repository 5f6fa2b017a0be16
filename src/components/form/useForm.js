import { useFormik } from 'formik';
import { useCallback, useEffect, useRef, useState } from 'react';
import { messageOf } from '../../utils/messageOf';

const belongsTo = (path, name) => path === name || path.startsWith(`${name}.`);

function errorsOf(result) {
  const errors = {};
  for (const issue of result.error?.issues ?? []) errors[issue.path.join('.')] ??= issue.message;
  return errors;
}

/** The fields on screen, each `{ name, ref, typed }`, in the order in which they appeared. */
function useShownFields() {
  const [fields, setFields] = useState([]);
  const showField = useCallback(field => {
    setFields(shown => [...shown, field]);
    return () => setFields(shown => shown.filter(other => other !== field));
  }, []);
  return [fields, showField];
}

/**
 * Formik, checked by a zod schema and by the server. Errors appear from the first try to submit,
 * each at its field; one that has no field on screen becomes the form's own `error`.
 */
export function useForm({ schema, toInput = values => values, onSubmit, ...options }) {
  const [fields, showField] = useShownFields();
  const [outcome, setOutcome] = useState(null);
  const sending = useRef(false);
  const check = values => schema?.safeParse(toInput(values)) ?? { data: toInput(values) };

  const formik = useFormik({
    ...options,
    validateOnChange: false,
    validateOnBlur: false,
    validate: values => errorsOf(check(values)),
    async onSubmit(values) {
      try {
        await onSubmit(check(values).data, values);
        setOutcome({ values, saved: true });
      } catch (error) {
        setOutcome({ values, refusal: error });
      }
    },
  });
  const { values, submitCount, isSubmitting, validateForm } = formik;

  // Formik's own check on change sees stale values when two fields are set together.
  useEffect(() => {
    if (submitCount > 0) validateForm();
  }, [values, submitCount, validateForm]);

  // What the server said holds only for the values that it was sent.
  const { refusal, saved } = outcome?.values === values ? outcome : {};
  const errors = { ...refusal?.fields, ...formik.errors };
  const paths = Object.keys(errors).filter(path => errors[path]);
  const errorAt = name => errors[paths.find(path => belongsTo(path, name))];
  const homeless = paths.find(path => !fields.some(field => belongsTo(path, field.name)));
  const firstInvalid = fields.find(field => errorAt(field.name));

  const focusedAtTry = useRef(0);
  useEffect(() => {
    if (isSubmitting || focusedAtTry.current === submitCount) return;
    focusedAtTry.current = submitCount;
    firstInvalid?.ref.current?.focus();
  });

  async function submit() {
    if (sending.current) return;
    sending.current = true;
    setOutcome(null);
    try {
      await formik.submitForm();
    } finally {
      sending.current = false;
    }
  }

  return {
    ...formik,
    errors,
    errorAt,
    error: refusal && paths.length === 0 ? messageOf(refusal) : errors[homeless],
    refusal,
    unsaved: formik.dirty && !saved,
    isSending: () => sending.current,
    fields,
    firstInvalid,
    showField,
    submit,
  };
}
