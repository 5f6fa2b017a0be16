import { useContext } from 'react';
import { Platform } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Callout } from '../ui/Callout';
import { FormContext } from './FormContext';

export function FormError() {
  const { error, errorAt, firstInvalid } = useContext(FormContext) ?? {};
  useAnnouncement(error ?? (firstInvalid && errorAt(firstInvalid.name)));

  // A phone can focus, and so scroll to, only a text field. Any other may be out of sight.
  const mayBeMissed = Platform.OS !== 'web' && firstInvalid && !firstInvalid.typed;
  const message = error ?? (mayBeMissed && 'Check the marked field above.');
  return message ? <Callout tone="danger">{message}</Callout> : null;
}
