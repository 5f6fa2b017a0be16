import { Stack } from '../ui/Stack';
import { FormContext } from './FormContext';

/** A real `<form>` in the browser, which password managers look for. */
export function Form({ form, ...props }) {
  return (
    <FormContext value={form}>
      <Stack role="form" {...props} />
    </FormContext>
  );
}
