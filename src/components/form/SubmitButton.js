import { useContext } from 'react';
import { Button } from '../ui/Button';
import { FormContext } from './FormContext';

export function SubmitButton({ title = 'Save', ...props }) {
  const form = useContext(FormContext);
  return <Button title={title} busy={form.isSubmitting} onPress={form.submit} {...props} />;
}
