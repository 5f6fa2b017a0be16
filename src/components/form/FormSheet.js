import { useLayout } from '../../hooks/useLayout';
import { Button } from '../ui/Button';
import { TitledSheet } from '../ui/TitledSheet';
import { Form } from './Form';
import { FormContext } from './FormContext';
import { FormError } from './FormError';
import { SubmitButton } from './SubmitButton';
import { useDiscardQuestion } from './useDiscardQuestion';

/** A short form in a sheet. Mount it only while it is open, so that it starts fresh. */
export function FormSheet({
  form,
  submitLabel,
  submitDisabled,
  cancelLabel = 'Cancel',
  danger,
  footer,
  onClose,
  children,
  ...props
}) {
  const { wide } = useLayout();
  const mayClose = useDiscardQuestion(form);
  const close = async () => (await mayClose()) && onClose();
  const buttons = (
    <>
      {footer}
      {wide && <Button variant="secondary" title={cancelLabel} onPress={close} />}
      <SubmitButton
        title={submitLabel}
        disabled={submitDisabled}
        variant={danger ? 'destructive' : 'primary'}
      />
    </>
  );
  return (
    <FormContext value={form}>
      <TitledSheet {...props} onClose={close} notice={<FormError />} footer={buttons}>
        <Form form={form}>{children}</Form>
      </TitledSheet>
    </FormContext>
  );
}
