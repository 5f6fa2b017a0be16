import { passwordSchema } from '@awaybook/rules/schemas/account';
import { FormSheet } from '../form/FormSheet';
import { PasswordField } from '../form/PasswordField';
import { useForm } from '../form/useForm';
import { Text } from '../ui/Text';

/** Asks for the password before a step that only the account's owner may take. */
export function ConfirmPasswordSheet({ message, onConfirm, children, ...props }) {
  const form = useForm({
    schema: passwordSchema,
    initialValues: { password: '' },
    onSubmit: input => onConfirm(input),
  });
  return (
    <FormSheet size="small" form={form} {...props}>
      <Text tone="soft">{message}</Text>
      {children}
      <PasswordField name="password" label="Password" />
    </FormSheet>
  );
}
