import { changePasswordSchema } from '@awaybook/rules/schemas/account';
import { useChangePasswordMutation } from '../../services/account.service';
import { FormSheet } from '../form/FormSheet';
import { PasswordField } from '../form/PasswordField';
import { useForm } from '../form/useForm';
import { showToast } from '../ui/toast';

export function PasswordSheet({ onClose }) {
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({
    schema: changePasswordSchema,
    initialValues: { password: '', newPassword: '' },
    async onSubmit(input) {
      await changePassword(input).unwrap();
      onClose();
      showToast('Password changed');
    },
  });
  return (
    <FormSheet
      size="small"
      title="Change password"
      submitLabel="Save"
      form={form}
      onClose={onClose}
    >
      <PasswordField name="password" label="Current password" />
      <PasswordField
        isNew
        name="newPassword"
        label="New password"
        hint="At least 8 characters. Your other devices will be signed out."
      />
    </FormSheet>
  );
}
