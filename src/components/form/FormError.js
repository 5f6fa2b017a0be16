import { useContext } from 'react';
import { Callout } from '../ui/Callout';
import { FormContext } from './FormContext';

export function FormError() {
  const error = useContext(FormContext)?.error;
  return error ? <Callout tone="danger">{error}</Callout> : null;
}
