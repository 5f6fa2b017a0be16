import { useFormik } from 'formik';
import { useCallback, useEffect, useRef, useState } from 'react';
import { messageOf } from '../../utils/messageOf';

// Anything quicker is over before a spinner could be seen, and would only wait for it to be drawn.
const BUSY_AFTER_MS = 100;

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
  const sending = useRef(false);
  const check = values => schema?.safeParse(toInput(values)) ?? { data: toInput(values) };

  const formik = useFormik({
    ...options,
    validateOnChange: false,
    validateOnBlur: false,
    validate: values => errorsOf(check(values)),
  });
  const { values, status: lastTry, validateForm } = formik;
  const tried = Boolean(lastTry);

  // Formik's own check on change sees stale values when two fields are set together.
  useEffect(() => {
    if (tried) validateForm();
  }, [values, tried, validateForm]);

  // What the server said holds only for the values that it was sent.
  const { refusal, saved } = lastTry?.values === values ? lastTry : {};
  const errors = { ...refusal?.fields, ...formik.errors };
  const paths = Object.keys(errors).filter(path => errors[path]);
  const errorAt = name => errors[paths.find(path => belongsTo(path, name))];
  const homeless = paths.find(path => !fields.some(field => belongsTo(path, field.name)));
  const firstInvalid = fields.find(field => errorAt(field.name));

  const focusedAfter = useRef();
  useEffect(() => {
    if (focusedAfter.current === lastTry) return;
    focusedAfter.current = lastTry;
    firstInvalid?.ref.current?.focus();
  });

  async function tryToSend() {
    const { data, error: invalid } = check(values);
    if (invalid) {
      await validateForm();
      return {};
    }
    const spinner = setTimeout(() => formik.setSubmitting(true), BUSY_AFTER_MS);
    try {
      await onSubmit(data, values);
      return { saved: true };
    } catch (error) {
      return { refusal: error };
    } finally {
      clearTimeout(spinner);
    }
  }

  // In place of Formik's submitForm, which would draw the whole form twice before it sent anything.
  async function submit() {
    if (sending.current) return;
    sending.current = true;
    // The last refusal goes, so that it is noticed if it comes again.
    if (refusal) formik.setStatus({ values });
    const outcome = await tryToSend();
    sending.current = false;
    formik.setSubmitting(false);
    formik.setStatus({ values, ...outcome });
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
